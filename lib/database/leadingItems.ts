import type { Page } from './page';

/** Moves `leadingItems` to the start of a paged list. Pass the same items with every page. */
export function moveItemsFirst<Item extends { id: string }>(
  page: Page<Item>,
  leadingItems: readonly Item[],
  isFirstPage: boolean,
): Page<Item> {
  const leadingIds = new Set(leadingItems.map((item) => item.id));
  const otherItems = page.items.filter((item) => !leadingIds.has(item.id));
  return { ...page, items: isFirstPage ? [...leadingItems, ...otherItems] : otherItems };
}
