import { refreshBoxes } from '../boxes/refreshBoxes';
import { readRequiredContact } from '../contacts/contactRows';
import type { SqlExecutor } from '../database/connection';
import type { Database } from '../database/database';
import { LedgerError } from '../database/ledgerError';
import { getFirstRow, insertRows, updateRows } from '../database/statements';
import { switchOrdersPaid } from '../payments/paidSwitch';
import { reverseOrderTransfers } from '../payments/transfers';
import { readRequiredOrder, readOrder } from './getOrder';
import { insertOrders } from './insertOrders';
import type { Order, OrderInput } from './order';
import { buildOrderRows } from './orderRows';

/**
 * What the seller did with the editor's Paid switch. `unchanged` records no money, so a paid order
 * whose total is raised becomes part-paid.
 */
export type PaidSwitch = 'on' | 'off' | 'unchanged';

/**
 * Creates the order with `input.id`, or updates it and keeps its number, payments and box. A change
 * of contact reverses its credit transfers.
 */
export function saveOrder(
  database: Database,
  input: OrderInput,
  paidSwitch: PaidSwitch = 'unchanged',
): Promise<Order> {
  return database.write((executor) => writeOrder(executor, input, paidSwitch));
}

export async function writeOrder(
  executor: SqlExecutor,
  input: OrderInput,
  paidSwitch: PaidSwitch,
): Promise<Order> {
  await readRequiredContact(executor, input.contactId);
  await assertProductsExist(executor, input);
  const order = { ...input, statusId: await findStatusId(executor, input.statusId) };
  // The switch was turned off at the saved total. At a higher one the order would no longer be paid,
  // and its settlement would stay.
  if (paidSwitch === 'off') await switchOrdersPaid(executor, [input.id], false);
  const savedOrder = await readOrder(executor, input.id);
  if (savedOrder) {
    await updateOrder(executor, order, savedOrder);
  } else {
    // `input` may be a spread Order, whose paid flag and creation time must not carry over.
    await insertOrders(executor, [{ ...order, paid: false, boxId: null, createdAt: Date.now() }]);
  }
  if (paidSwitch !== 'unchanged') await switchOrdersPaid(executor, [input.id], paidSwitch === 'on');
  return readRequiredOrder(executor, input.id);
}

async function assertProductsExist(executor: SqlExecutor, { lines }: OrderInput): Promise<void> {
  const missingProduct = await getFirstRow<{ id: string }>(
    executor,
    `SELECT value AS id FROM json_each(?)
     WHERE NOT EXISTS (SELECT 1 FROM products WHERE products.id = value)`,
    [JSON.stringify(lines.map((line) => line.productId))],
  );
  if (missingProduct) {
    throw new LedgerError('productNotFound', `no product with id ${missingProduct.id}`);
  }
}

/** A draft can outlive its status. Deleting a status clears it, so the draft is saved without it. */
async function findStatusId(executor: SqlExecutor, id: string | null): Promise<string | null> {
  if (id === null) return null;
  const status = await getFirstRow(executor, 'SELECT 1 FROM custom_statuses WHERE id = ?', [id]);
  return status ? id : null;
}

async function updateOrder(
  executor: SqlExecutor,
  input: OrderInput,
  savedOrder: Order,
): Promise<void> {
  if (savedOrder.deletedAt !== null) {
    throw new LedgerError('orderNotFound', `order ${input.id} is deleted`);
  }
  if (savedOrder.saleCurrency !== input.saleCurrency) {
    throw new LedgerError(
      'saleCurrencyMismatch',
      `order ${input.id} is in ${savedOrder.saleCurrency}, not ${input.saleCurrency}`,
    );
  }
  const { orderRow, lineRows } = buildOrderRows(input, { ...savedOrder, updatedAt: Date.now() });
  await executor.runAsync('DELETE FROM order_lines WHERE order_id = ?', [input.id]);
  await updateRows(executor, 'orders', [orderRow]);
  await insertRows(executor, 'order_lines', lineRows);
  await refreshBoxes(executor, [savedOrder.box?.id ?? null]);
  if (savedOrder.contactId !== input.contactId) await reverseOrderTransfers(executor, input.id);
}
