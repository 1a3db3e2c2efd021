import { moveOrders, restoreMemberships, type BoxMoveUndo } from '../boxes/boxMembers';
import type { SqlExecutor } from '../database/connection';
import type { Database } from '../database/database';
import { JSON_LIST } from '../database/statements';
import type { PaymentChange } from '../payments/payment';
import { applyPaymentChange } from '../payments/paymentRows';
import { invertPaymentChange } from '../payments/payments';
import { buildCreditReturn, reverseTransfersToDeletedOrders } from '../payments/transfers';

export interface OrderDeletionUndo {
  orderIds: string[];
  boxMove: BoxMoveUndo;
  /** The transfers that were reversed. */
  payments: PaymentChange;
}

/** Sums, per sale currency, the received money that deleting `orderIds` removes from the totals. */
export function sumDeletedPayments(
  database: Database,
  orderIds: readonly string[],
): Promise<{ saleCurrency: string; amount: number }[]> {
  return database.read(async (executor) => {
    const { added, removed } = await buildCreditReturn(executor, orderIds);
    const deletedIds = new Set(orderIds);
    const amountChanges = [...added, ...removed.map((row) => ({ ...row, amount: -row.amount }))]
      .filter(({ orderId }) => deletedIds.has(orderId))
      .map(({ orderId, amount }) => [orderId, amount]);
    return executor.getAllAsync(
      `SELECT saleCurrency, sum(part) AS amount FROM (
         SELECT sale_currency AS saleCurrency, paid_total AS part FROM orders
         WHERE id IN ${JSON_LIST} AND +deleted_at IS NULL
         UNION ALL
         SELECT sale_currency, value ->> 1 FROM json_each(?)
           CROSS JOIN orders ON orders.id = value ->> 0 WHERE +deleted_at IS NULL
       ) GROUP BY saleCurrency HAVING amount > 0`,
      [JSON.stringify(orderIds), JSON.stringify(amountChanges)],
    );
  });
}

/**
 * Soft deletion: the orders leave their boxes and every total, and keep their lines and payments.
 * Credit that they received returns to its source orders, so that the contact does not lose it.
 */
export function deleteOrders(
  database: Database,
  orderIds: readonly string[],
): Promise<OrderDeletionUndo> {
  return database.write(async (executor) => {
    const rows = await executor.getAllAsync<{ id: string }>(
      `SELECT id FROM orders WHERE id IN ${JSON_LIST} AND deleted_at IS NULL`,
      [JSON.stringify(orderIds)],
    );
    const deletedIds = rows.map((row) => row.id);
    const boxMove = await moveOrders(executor, deletedIds, null);
    const payments = await buildCreditReturn(executor, deletedIds);
    await applyPaymentChange(executor, payments);
    const now = Date.now();
    await executor.runAsync(
      `UPDATE orders SET deleted_at = ?, updated_at = ? WHERE id IN ${JSON_LIST}`,
      [now, now, JSON.stringify(deletedIds)],
    );
    return { orderIds: deletedIds, boxMove, payments };
  });
}

async function clearDeletion(executor: SqlExecutor, orderIds: readonly string[]): Promise<void> {
  await executor.runAsync(
    `UPDATE orders SET deleted_at = NULL, updated_at = ?
     WHERE id IN ${JSON_LIST} AND +deleted_at IS NOT NULL`,
    [Date.now(), JSON.stringify(orderIds)],
  );
}

/** Undo returns each order to its box, with the credit that it had received. */
export function revertOrderDeletion(database: Database, undo: OrderDeletionUndo): Promise<void> {
  return database.write(async (executor) => {
    await clearDeletion(executor, undo.orderIds);
    await restoreMemberships(executor, undo.boxMove);
    await applyPaymentChange(executor, invertPaymentChange(undo.payments));
  });
}

/**
 * Restores orders from "Recently deleted", without a box or returned credit. Credit that they gave
 * to an order that is still deleted returns to them.
 */
export function restoreOrders(database: Database, orderIds: readonly string[]): Promise<void> {
  return database.write(async (executor) => {
    await clearDeletion(executor, orderIds);
    await reverseTransfersToDeletedOrders(executor, orderIds);
  });
}
