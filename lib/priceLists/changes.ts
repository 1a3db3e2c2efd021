import type { PriceListItem } from './priceList';

function buildItemKey({ name, price, photoKey }: PriceListItem): string {
  return `${price}/${photoKey ?? ''}/${name}`;
}

/** Counts the items that differ, in any order. An edited item counts once, not as two. */
export function countChangedItems(
  publishedItems: readonly PriceListItem[],
  currentItems: readonly PriceListItem[],
): number {
  const unmatchedCounts = new Map<string, number>();
  for (const key of publishedItems.map(buildItemKey)) {
    unmatchedCounts.set(key, (unmatchedCounts.get(key) ?? 0) + 1);
  }
  let matchCount = 0;
  for (const key of currentItems.map(buildItemKey)) {
    const unmatchedCount = unmatchedCounts.get(key) ?? 0;
    if (unmatchedCount === 0) continue;
    unmatchedCounts.set(key, unmatchedCount - 1);
    matchCount += 1;
  }
  return Math.max(publishedItems.length, currentItems.length) - matchCount;
}
