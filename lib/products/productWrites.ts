import type { SqlExecutor } from '../database/connection';
import type { Database } from '../database/database';
import { LedgerError } from '../database/ledgerError';
import { updateRows } from '../database/statements';
import type { Product, ProductInput } from './product';
import { hasProductOrders } from './productQueries';
import { buildProductRow, insertProducts, readProducts } from './productRows';

export interface ProductDeletionUndo {
  product: Product;
}

async function readRequiredProduct(executor: SqlExecutor, id: string): Promise<Product> {
  const [product] = await readProducts(executor, [id]);
  if (!product) throw new LedgerError('productNotFound', `no product with id ${id}`);
  return product;
}

/** Creates the product with `input.id`, or updates it. Saved orders do not change. */
export function saveProduct(database: Database, input: ProductInput): Promise<Product> {
  return database.write(async (executor) => {
    const [existingProduct] = await readProducts(executor, [input.id]);
    const now = Date.now();
    if (existingProduct) {
      await updateRows(executor, 'products', [buildProductRow(input, now)]);
    } else {
      // `input` may be a duplicated Product, whose state and times must not carry over.
      await insertProducts(executor, [
        { ...input, archived: false, createdAt: now, updatedAt: now },
      ]);
    }
    return readRequiredProduct(executor, input.id);
  });
}

/** To undo, call it again with the opposite value. */
export function setProductArchived(
  database: Database,
  id: string,
  archived: boolean,
): Promise<void> {
  return database.write(async (executor) => {
    await readRequiredProduct(executor, id);
    await updateRows(executor, 'products', [
      { id, archived: Number(archived), updated_at: Date.now() },
    ]);
  });
}

/** Throws `productInUse` if any order refers to the product. */
export function deleteProduct(database: Database, id: string): Promise<ProductDeletionUndo> {
  return database.write(async (executor) => {
    const product = await readRequiredProduct(executor, id);
    if (await hasProductOrders(executor, id)) {
      throw new LedgerError('productInUse', `an order refers to product ${id}`);
    }
    await executor.runAsync('DELETE FROM products WHERE id = ?', [id]);
    return { product };
  });
}

export function revertProductDeletion(
  database: Database,
  { product }: ProductDeletionUndo,
): Promise<void> {
  return database.write((executor) => insertProducts(executor, [product]));
}
