import type { SqlExecutor } from '../database/connection';
import { createId } from '../database/id';
import { LedgerError } from '../database/ledgerError';
import { groupRows, insertRows, JSON_LIST, updateRows, type SqlRow } from '../database/statements';
import { assertAmount, assertDate, cleanOptionalText, TEXT_LIMITS } from '../database/validation';
import { getToday } from '../dates/localDate';
import { calculatePaymentState, sumPayments, type Payment, type PaymentChange } from './payment';

interface OrderAmountsRow {
  id: string;
  discount: number;
  sale: number;
}

/** An SQL expression for `Payment.counterpartOrderNumber` in a query on `payments`. */
export const COUNTERPART_ORDER_NUMBER = `(SELECT number FROM payments AS counterpart
  JOIN orders ON orders.id = counterpart.order_id WHERE counterpart.id = payments.counterpart_id)`;

export const PAYMENT_COLUMNS = `id, order_id AS orderId, kind, amount,
  discount_increase AS discountIncrease, payment_date AS paymentDate, note, created_at AS createdAt,
  counterpart_id AS counterpartId, ${COUNTERPART_ORDER_NUMBER} AS counterpartOrderNumber`;

/** Returns the payments of `orderIds` by date, then in the order of entry. */
export function readPayments(
  executor: SqlExecutor,
  orderIds: readonly string[],
): Promise<Payment[]> {
  return executor.getAllAsync<Payment>(
    `SELECT ${PAYMENT_COLUMNS} FROM payments
     WHERE order_id IN ${JSON_LIST} ORDER BY payment_date, created_at, id`,
    [JSON.stringify(orderIds)],
  );
}

/** Validates a new payment and fills its defaults: a new id, today, and no note. */
export function buildPayment({
  id = createId(),
  orderId,
  kind,
  amount,
  discountIncrease = 0,
  paymentDate = getToday(),
  note = null,
  createdAt = Date.now(),
  counterpartId = null,
  counterpartOrderNumber = null,
}: Pick<Payment, 'orderId' | 'kind' | 'amount'> & Partial<Payment>): Payment {
  const isOutgoing = kind === 'refund' || (kind === 'transfer' && amount < 0);
  assertAmount(isOutgoing ? -amount : amount, 'amount');
  if (amount === 0 && kind !== 'settlement') throw new LedgerError('invalidAmount', 'amount is 0');
  assertDate(paymentDate, 'paymentDate');
  return {
    id,
    orderId,
    kind,
    amount,
    discountIncrease,
    paymentDate,
    note: cleanOptionalText(note, 'note', TEXT_LIMITS.note),
    createdAt,
    counterpartId,
    counterpartOrderNumber,
  };
}

/** Returns the stored payment columns of an order. */
export function buildPaymentColumns(sale: number, payments: readonly Payment[]): SqlRow {
  const paidTotal = sumPayments(payments);
  if (paidTotal < 0) {
    throw new LedgerError(
      'refundExceedsPayments',
      `refunds and outgoing transfers exceed payments by ${-paidTotal}`,
    );
  }
  const { paid, amountDue } = calculatePaymentState(sale, paidTotal, payments.length);
  return {
    payment_count: payments.length,
    paid_total: paidTotal,
    amount_due: amountDue,
    paid: Number(paid),
  };
}

export function insertPaymentRows(
  executor: SqlExecutor,
  payments: readonly Payment[],
): Promise<void> {
  const rows = payments.map((payment) => ({
    id: payment.id,
    order_id: payment.orderId,
    kind: payment.kind,
    amount: payment.amount,
    discount_increase: payment.discountIncrease,
    payment_date: payment.paymentDate,
    note: payment.note,
    created_at: payment.createdAt,
    counterpart_id: payment.counterpartId,
  }));
  return insertRows(executor, 'payments', rows);
}

function sumDiscountIncreases(payments: readonly Payment[] = []): number {
  return payments.reduce((sum, payment) => sum + payment.discountIncrease, 0);
}

/**
 * Adds and removes payments, and updates their orders' discounts and totals. A payment that is
 * already present, or already absent, is skipped, so applying a change twice has no further effect.
 * A payment whose id is in both lists is replaced.
 */
export async function applyPaymentChange(
  executor: SqlExecutor,
  change: PaymentChange,
): Promise<void> {
  const orderIds = Array.from(
    new Set([...change.added, ...change.removed].map((payment) => payment.orderId)),
  );
  if (orderIds.length === 0) return;
  const previousPayments = await readPayments(executor, orderIds);
  const previousIds = new Set(previousPayments.map((payment) => payment.id));
  const removedIds = new Set(change.removed.map((payment) => payment.id));
  const newPayments = change.added.filter(({ id }) => !previousIds.has(id) || removedIds.has(id));
  const payments = [...previousPayments.filter(({ id }) => !removedIds.has(id)), ...newPayments];

  const orders = await executor.getAllAsync<OrderAmountsRow>(
    `SELECT id, discount, sale_total AS sale FROM orders WHERE id IN ${JSON_LIST}`,
    [JSON.stringify(orderIds)],
  );
  const previousByOrder = groupRows(previousPayments, (payment) => payment.orderId);
  const currentByOrder = groupRows(payments, (payment) => payment.orderId);
  const rows = orders.map((order) =>
    buildOrderUpdate(order, previousByOrder.get(order.id), currentByOrder.get(order.id)),
  );

  await executor.runAsync(`DELETE FROM payments WHERE id IN ${JSON_LIST}`, [
    JSON.stringify(Array.from(removedIds)),
  ]);
  await insertPaymentRows(executor, newPayments);
  await updateRows(executor, 'orders', rows);
}

function buildOrderUpdate(
  order: OrderAmountsRow,
  previousPayments: readonly Payment[] = [],
  payments: readonly Payment[] = [],
): SqlRow & { id: string } {
  const discountChange = sumDiscountIncreases(payments) - sumDiscountIncreases(previousPayments);
  // The seller may have lowered the discount since a refund raised it.
  const discount = Math.max(order.discount + discountChange, 0);
  const sale = order.sale + order.discount - discount;
  const paymentColumns = buildPaymentColumns(sale, payments);
  if (sale < 0) {
    throw new LedgerError('discountTooLarge', `discount ${discount} exceeds the rest of the sale`);
  }
  return { id: order.id, discount, sale_total: sale, ...paymentColumns, updated_at: Date.now() };
}
