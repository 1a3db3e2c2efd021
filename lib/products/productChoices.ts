import type { Database } from '../database/database';
import { moveItemsFirst } from '../database/leadingItems';
import type { Page } from '../database/page';
import type { Product } from './product';
import { listProducts, listRecentProducts } from './productQueries';

/** Active products for a picker. Without `searchText`, the recent ones come first. */
export async function listProductChoices(
  database: Database,
  searchText: string,
  cursor: number | null,
): Promise<Page<Product>> {
  const page = await listProducts(database, { searchText }, cursor);
  if (searchText.trim() !== '') return page;
  return moveItemsFirst(page, await listRecentProducts(database), cursor === null);
}
