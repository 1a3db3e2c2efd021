import { moveOrders, restoreMemberships, type BoxMoveUndo } from '../boxes/boxMembers';
import type { SqlExecutor } from '../database/connection';
import type { Database } from '../database/database';
import { JSON_LIST } from '../database/statements';

export interface OrderDeletionUndo {
  orderIds: string[];
  boxMove: BoxMoveUndo;
}

/** Soft deletion: the orders leave their boxes and every total, and keep their lines and payments. */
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
    const now = Date.now();
    await executor.runAsync(
      `UPDATE orders SET deleted_at = ?, updated_at = ? WHERE id IN ${JSON_LIST}`,
      [now, now, JSON.stringify(deletedIds)],
    );
    return { orderIds: deletedIds, boxMove };
  });
}

async function clearDeletion(executor: SqlExecutor, orderIds: readonly string[]): Promise<void> {
  await executor.runAsync(
    `UPDATE orders SET deleted_at = NULL, updated_at = ?
     WHERE id IN ${JSON_LIST} AND +deleted_at IS NOT NULL`,
    [Date.now(), JSON.stringify(orderIds)],
  );
}

/** Undo returns each order to its box. */
export function revertOrderDeletion(database: Database, undo: OrderDeletionUndo): Promise<void> {
  return database.write(async (executor) => {
    await clearDeletion(executor, undo.orderIds);
    await restoreMemberships(executor, undo.boxMove);
  });
}

/** Restores orders from "Recently deleted", without a box. */
export function restoreOrders(database: Database, orderIds: readonly string[]): Promise<void> {
  return database.write((executor) => clearDeletion(executor, orderIds));
}
