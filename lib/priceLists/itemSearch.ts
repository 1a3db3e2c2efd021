import { buildProductNameKeys, type NameKeys } from '../search/initials';
import { foldSearchText } from '../search/searchText';
import type { PriceListItem } from './priceList';

/** Returns a search over `items` by the rule of product search: a prefix of the initials, or part of the name. */
export function createItemSearch(
  items: readonly PriceListItem[],
): (searchText: string) => readonly PriceListItem[] {
  // Pinyin for thousands of names is slow, so it waits for the first search.
  let nameKeys: NameKeys[] | undefined;
  return (searchText) => {
    const query = foldSearchText(searchText);
    if (query === '') return items;
    nameKeys ??= items.map((item) => buildProductNameKeys(item.name));
    const isMatch = nameKeys.map(
      ({ initials, searchName }) => initials.startsWith(query) || searchName.includes(query),
    );
    return items.filter((_, index) => isMatch[index]);
  };
}
