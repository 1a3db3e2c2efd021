export const PAGE_SIZE = 30;

export interface Page<Item, Cursor = number> {
  items: Item[];
  /** Null on the last page. */
  nextCursor: Cursor | null;
}

/** Builds a page from the result of `LIMIT PAGE_SIZE + 1 OFFSET offset`. */
export function buildOffsetPage<Item>(items: Item[], offset: number): Page<Item> {
  return {
    items: items.slice(0, PAGE_SIZE),
    nextCursor: items.length > PAGE_SIZE ? offset + PAGE_SIZE : null,
  };
}
