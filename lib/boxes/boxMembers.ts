import type { SqlExecutor } from '../database/connection';
import type { Database } from '../database/database';
import { groupRows, JSON_LIST } from '../database/statements';
import { writeOrderFlag, type OrderFlagUndo } from '../orders/orderFlags';
import { readBox, readRequiredBox } from './boxQueries';
import { readPurchaseTicks, writePurchaseTicks, type PurchaseTick } from './purchaseList';
import { refreshBoxes } from './refreshBoxes';

interface Membership {
  orderId: string;
  boxId: string | null;
}

export interface BoxMoveUndo {
  /** Each order that moved, with the box that it left. */
  previousMemberships: Membership[];
  previousTicks: PurchaseTick[];
}

/** Sets `box_id` without refreshing any box, and returns the memberships that it replaced. */
async function writeMemberships(
  executor: SqlExecutor,
  orderIds: readonly string[],
  boxId: string | null,
): Promise<Membership[]> {
  const memberships = await executor.getAllAsync<Membership>(
    `SELECT id AS orderId, box_id AS boxId FROM orders
     WHERE id IN ${JSON_LIST} AND deleted_at IS NULL AND box_id IS NOT ?`,
    [JSON.stringify(orderIds), boxId],
  );
  await executor.runAsync(
    `UPDATE orders SET box_id = ?, box_share = 0, cost_total = cost_total - box_share, updated_at = ?
     WHERE id IN ${JSON_LIST}`,
    [boxId, Date.now(), JSON.stringify(memberships.map((membership) => membership.orderId))],
  );
  return memberships;
}

export async function moveOrders(
  executor: SqlExecutor,
  orderIds: readonly string[],
  boxId: string | null,
): Promise<BoxMoveUndo> {
  if (boxId !== null) await readRequiredBox(executor, boxId);
  const previousMemberships = await writeMemberships(executor, orderIds, boxId);
  const previousBoxIds = Array.from(new Set(previousMemberships.map((member) => member.boxId)));
  const previousTicks = await readPurchaseTicks(executor, previousBoxIds);
  await refreshBoxes(executor, [...previousBoxIds, boxId]);
  return { previousMemberships, previousTicks };
}

/** An order whose earlier box has been deleted since ends up in no box. */
export async function restoreMemberships(executor: SqlExecutor, undo: BoxMoveUndo): Promise<void> {
  const changedBoxIds = new Set<string | null>();
  for (const [previousBoxId, members] of groupRows(
    undo.previousMemberships,
    ({ boxId }) => boxId,
  )) {
    const box = previousBoxId === null ? null : await readBox(executor, previousBoxId);
    const orderIds = members.map((member) => member.orderId);
    const replacedMemberships = await writeMemberships(executor, orderIds, box?.id ?? null);
    changedBoxIds.add(previousBoxId);
    for (const { boxId } of replacedMemberships) changedBoxIds.add(boxId);
  }
  await writePurchaseTicks(executor, undo.previousTicks);
  await refreshBoxes(executor, Array.from(changedBoxIds));
}

export async function readMemberIds(executor: SqlExecutor, boxId: string): Promise<string[]> {
  const source = 'SELECT id FROM orders WHERE box_id = ?';
  return (await executor.getAllAsync<{ id: string }>(source, [boxId])).map((row) => row.id);
}

/**
 * Adds or moves orders to `boxId`; null removes them from their boxes. Throws
 * `saleCurrencyMismatch`, and moves none, if an order is in another currency than the box.
 */
export function setOrdersBox(
  database: Database,
  orderIds: readonly string[],
  boxId: string | null,
): Promise<BoxMoveUndo> {
  return database.write((executor) => moveOrders(executor, orderIds, boxId));
}

export function revertBoxMove(database: Database, undo: BoxMoveUndo): Promise<void> {
  return database.write((executor) => restoreMemberships(executor, undo));
}

/** Sets supplier paid or shipped on every member. Undo with `revertOrderFlag`. */
export function markBox(
  database: Database,
  boxId: string,
  status: 'purchased' | 'shipped',
): Promise<OrderFlagUndo> {
  const flag = status === 'purchased' ? 'supplierPaid' : 'shipped';
  return database.write(async (executor) => {
    await readRequiredBox(executor, boxId);
    return writeOrderFlag(executor, await readMemberIds(executor, boxId), flag, true);
  });
}
