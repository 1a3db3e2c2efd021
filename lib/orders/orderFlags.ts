import type { SqlExecutor } from '../database/connection';
import type { Database } from '../database/database';
import { LedgerError } from '../database/ledgerError';
import { JSON_LIST, updateRows } from '../database/statements';
import { cleanOptionalText, TEXT_LIMITS } from '../database/validation';
import { switchOrdersPaid, type PaidSwitchResult } from '../payments/paidSwitch';
import { applyPaymentChange } from '../payments/paymentRows';
import { invertPaymentChange } from '../payments/payments';
import { findRequiredStatus, readStatuses } from '../statuses/statuses';
import type { OrderFlag, OrderInput } from './order';

export interface OrderFlagUndo extends PaidSwitchResult {
  flag: OrderFlag;
  value: boolean;
}

export interface OrderStatusUndo {
  previousStatuses: { id: string; statusId: string | null }[];
}

const FLAG_COLUMNS = { supplierPaid: 'supplier_paid', shipped: 'shipped' } as const;

/** Deleted orders, and orders that already have `value`, are left alone. */
export async function writeOrderFlag(
  executor: SqlExecutor,
  orderIds: readonly string[],
  flag: OrderFlag,
  value: boolean,
): Promise<OrderFlagUndo> {
  if (flag === 'paid')
    return { flag, value, ...(await switchOrdersPaid(executor, orderIds, value)) };
  const column = FLAG_COLUMNS[flag];
  const rows = await executor.getAllAsync<{ id: string }>(
    `SELECT id FROM orders WHERE id IN ${JSON_LIST} AND deleted_at IS NULL AND ${column} <> ?`,
    [JSON.stringify(orderIds), Number(value)],
  );
  const changedOrderIds = rows.map((row) => row.id);
  await executor.runAsync(
    `UPDATE orders SET ${column} = ?, updated_at = ? WHERE id IN ${JSON_LIST}`,
    [Number(value), Date.now(), JSON.stringify(changedOrderIds)],
  );
  return {
    flag,
    value,
    changedOrderIds,
    blockedOrderIds: [],
    payments: { added: [], removed: [] },
  };
}

/** For `paid`, this is the Paid switch: see `blockedOrderIds` for orders that stay paid. */
export function setOrderFlag(
  database: Database,
  orderIds: readonly string[],
  flag: OrderFlag,
  value: boolean,
): Promise<OrderFlagUndo> {
  return database.write((executor) => writeOrderFlag(executor, orderIds, flag, value));
}

export function revertOrderFlag(database: Database, undo: OrderFlagUndo): Promise<void> {
  return database.write(async (executor) => {
    if (undo.flag === 'paid')
      await applyPaymentChange(executor, invertPaymentChange(undo.payments));
    else await writeOrderFlag(executor, undo.changedOrderIds, undo.flag, !undo.value);
  });
}

/** A null `statusId` clears the status. */
export function setOrderStatus(
  database: Database,
  orderIds: readonly string[],
  statusId: string | null,
): Promise<OrderStatusUndo> {
  return database.write(async (executor) => {
    if (statusId !== null) findRequiredStatus(await readStatuses(executor), statusId);
    const previousStatuses = await executor.getAllAsync<{ id: string; statusId: string | null }>(
      `SELECT id, status_id AS statusId FROM orders
       WHERE id IN ${JSON_LIST} AND deleted_at IS NULL AND status_id IS NOT ?`,
      [JSON.stringify(orderIds), statusId],
    );
    await executor.runAsync(
      `UPDATE orders SET status_id = ?, updated_at = ? WHERE id IN ${JSON_LIST}`,
      [statusId, Date.now(), JSON.stringify(previousStatuses.map((order) => order.id))],
    );
    return { previousStatuses };
  });
}

export function revertOrderStatus(database: Database, undo: OrderStatusUndo): Promise<void> {
  return database.write(async (executor) => {
    const statusIds = new Set((await readStatuses(executor)).map((status) => status.id));
    const rows = undo.previousStatuses.map(({ id, statusId }) => ({
      id,
      status_id: statusId !== null && statusIds.has(statusId) ? statusId : null,
      updated_at: Date.now(),
    }));
    await updateRows(executor, 'orders', rows);
  });
}

export function setOrderTracking(
  database: Database,
  orderId: string,
  { trackingNumber, carrierCode }: Pick<OrderInput, 'trackingNumber' | 'carrierCode'>,
): Promise<void> {
  return database.write(async (executor) => {
    const { changes } = await executor.runAsync(
      `UPDATE orders SET tracking_number = ?, carrier_code = ?, updated_at = ?
       WHERE id = ? AND deleted_at IS NULL`,
      [
        cleanOptionalText(trackingNumber, 'trackingNumber', TEXT_LIMITS.trackingNumber),
        carrierCode,
        Date.now(),
        orderId,
      ],
    );
    if (changes === 0) throw new LedgerError('orderNotFound', `no order with id ${orderId}`);
  });
}
