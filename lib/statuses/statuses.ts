import type { SqlExecutor } from '../database/connection';
import type { Database } from '../database/database';
import { createId } from '../database/id';
import { LedgerError } from '../database/ledgerError';
import { insertRows, JSON_LIST, updateRows } from '../database/statements';
import { cleanRequiredText, TEXT_LIMITS } from '../database/validation';
import { foldSearchText } from '../search/searchText';

export interface CustomStatus {
  id: string;
  label: string;
  position: number;
  /** Orders that carry the status and are not deleted. */
  orderCount: number;
}

export interface StatusDeletionUndo {
  status: CustomStatus;
  orderIds: string[];
}

export function readStatuses(executor: SqlExecutor): Promise<CustomStatus[]> {
  return executor.getAllAsync<CustomStatus>(
    `SELECT id, label, position,
       (SELECT ifnull(sum(order_count), 0) FROM order_flag_totals
        WHERE status_id = custom_statuses.id) AS orderCount
     FROM custom_statuses ORDER BY position, id`,
    [],
  );
}

function cleanLabel(label: string, otherStatuses: readonly CustomStatus[]): string {
  const cleanedLabel = cleanRequiredText(label, 'label', TEXT_LIMITS.statusLabel);
  if (otherStatuses.some((other) => foldSearchText(other.label) === foldSearchText(cleanedLabel))) {
    throw new LedgerError('duplicateStatus', `label "${cleanedLabel}" exists`);
  }
  return cleanedLabel;
}

export function findRequiredStatus(statuses: readonly CustomStatus[], id: string): CustomStatus {
  const status = statuses.find((other) => other.id === id);
  if (!status) throw new LedgerError('statusNotFound', `no status with id ${id}`);
  return status;
}

export async function insertStatus(executor: SqlExecutor, label: string): Promise<CustomStatus> {
  const statuses = await readStatuses(executor);
  const position = (statuses[statuses.length - 1]?.position ?? -1) + 1;
  const row = { id: createId(), label: cleanLabel(label, statuses), position };
  await insertRows(executor, 'custom_statuses', [row]);
  return { ...row, orderCount: 0 };
}

export function listStatuses(database: Database): Promise<CustomStatus[]> {
  return database.read(readStatuses);
}

export function addStatus(database: Database, label: string): Promise<CustomStatus> {
  return database.write((executor) => insertStatus(executor, label));
}

export function renameStatus(database: Database, id: string, label: string): Promise<void> {
  return database.write(async (executor) => {
    const statuses = await readStatuses(executor);
    const status = findRequiredStatus(statuses, id);
    const otherStatuses = statuses.filter((other) => other !== status);
    await updateRows(executor, 'custom_statuses', [
      { id, label: cleanLabel(label, otherStatuses) },
    ]);
  });
}

/** `orderedIds` lists every status in its new order. */
export function reorderStatuses(database: Database, orderedIds: readonly string[]): Promise<void> {
  const rows = orderedIds.map((id, position) => ({ id, position }));
  return database.write((executor) => updateRows(executor, 'custom_statuses', rows));
}

/** Also clears the status from every order, deleted ones included. */
export function deleteStatus(database: Database, id: string): Promise<StatusDeletionUndo> {
  return database.write(async (executor) => {
    const status = findRequiredStatus(await readStatuses(executor), id);
    const orders = await executor.getAllAsync<{ id: string }>(
      'SELECT id FROM orders WHERE status_id = ?',
      [id],
    );
    await executor.runAsync('UPDATE orders SET status_id = NULL WHERE status_id = ?', [id]);
    await executor.runAsync('DELETE FROM custom_statuses WHERE id = ?', [id]);
    return { status, orderIds: orders.map((order) => order.id) };
  });
}

/** An order that has been given another status since keeps that one. */
export function revertStatusDeletion(
  database: Database,
  { status, orderIds }: StatusDeletionUndo,
): Promise<void> {
  return database.write(async (executor) => {
    const label = cleanLabel(status.label, await readStatuses(executor));
    await insertRows(executor, 'custom_statuses', [
      { id: status.id, label, position: status.position },
    ]);
    await executor.runAsync(
      `UPDATE orders SET status_id = ? WHERE id IN ${JSON_LIST} AND status_id IS NULL`,
      [status.id, JSON.stringify(orderIds)],
    );
  });
}
