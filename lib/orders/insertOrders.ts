import { refreshBoxes } from '../boxes/refreshBoxes';
import type { SqlExecutor } from '../database/connection';
import { insertRows, JSON_LIST, type SqlRow } from '../database/statements';
import { calculatePaymentState, sumPayments, type Payment } from '../payments/payment';
import { buildPayment, insertPaymentRows } from '../payments/paymentRows';
import type { OrderInput } from './order';
import { readLastOrderNumber } from './orderCounter';
import { buildOrderRows, validateOrder } from './orderRows';

export interface NewOrder extends OrderInput {
  /** Payments already received. */
  deposits?: Pick<Payment, 'amount' | 'paymentDate'>[];
  /** Records what `deposits` leave due as a settlement on the order's date. */
  paid?: boolean;
  boxId?: string | null;
  /** Also the initial `updated_at`. Defaults to now. */
  createdAt?: number;
}

/** Returns the first of `count` new numbers. A counter is kept so that no number is ever reused. */
async function reserveOrderNumbers(executor: SqlExecutor, count: number): Promise<number> {
  const lastNumber = await readLastOrderNumber(executor);
  await executor.runAsync('UPDATE ledger_settings SET last_order_number = ?', [lastNumber + count]);
  return lastNumber + 1;
}

function buildInitialPayments(order: NewOrder, createdAt: number): Payment[] {
  const base = { orderId: order.id, createdAt };
  const payments = (order.deposits ?? []).map((deposit) =>
    buildPayment({ ...base, ...deposit, kind: 'payment' }),
  );
  if (!order.paid) return payments;
  const { sale } = validateOrder(order);
  const { paid, amountDue } = calculatePaymentState(sale, sumPayments(payments), payments.length);
  if (paid) return payments;
  return [
    ...payments,
    buildPayment({ ...base, kind: 'settlement', amount: amountDue, paymentDate: order.orderDate }),
  ];
}

/** Inserts orders in batches, numbered in the given order. Their contacts and products must exist. */
export async function insertOrders(
  executor: SqlExecutor,
  orders: readonly NewOrder[],
): Promise<void> {
  const firstNumber = await reserveOrderNumbers(executor, orders.length);
  const now = Date.now();
  const orderRows: SqlRow[] = [];
  const lineRows: SqlRow[] = [];
  const allPayments: Payment[] = [];
  for (const [index, order] of orders.entries()) {
    const { boxId = null, createdAt = now } = order;
    const number = firstNumber + index;
    const payments = buildInitialPayments(order, createdAt);
    const rows = buildOrderRows(order, { number, boxShare: 0, payments, updatedAt: createdAt });
    orderRows.push(Object.assign(rows.orderRow, { number, box_id: boxId, created_at: createdAt }));
    lineRows.push(...rows.lineRows);
    allPayments.push(...payments);
  }
  await insertRows(executor, 'orders', orderRows);
  await insertRows(executor, 'order_lines', lineRows);
  await insertPaymentRows(executor, allPayments);
  await refreshBoxes(
    executor,
    orders.map((order) => order.boxId ?? null),
  );
}

/** Removes orders permanently, with their lines and payments. The app's Delete is `deleteOrders`. */
export async function purgeOrders(executor: SqlExecutor, ids: readonly string[]): Promise<void> {
  const parameters = [JSON.stringify(ids)];
  const boxes = await executor.getAllAsync<{ boxId: string | null }>(
    `SELECT DISTINCT box_id AS boxId FROM orders WHERE id IN ${JSON_LIST}`,
    parameters,
  );
  await executor.runAsync(`DELETE FROM payments WHERE order_id IN ${JSON_LIST}`, parameters);
  await executor.runAsync(`DELETE FROM order_lines WHERE order_id IN ${JSON_LIST}`, parameters);
  await executor.runAsync(`DELETE FROM orders WHERE id IN ${JSON_LIST}`, parameters);
  await refreshBoxes(
    executor,
    boxes.map((box) => box.boxId),
  );
}
