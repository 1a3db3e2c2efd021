import type { SqlExecutor } from '../database/connection';
import type { Database } from '../database/database';
import { LedgerError } from '../database/ledgerError';
import { getFirstRow } from '../database/statements';
import type { LocalDate } from '../dates/localDate';
import { calculateRefundDiscount, type Payment, type PaymentChange } from './payment';
import { applyPaymentChange, buildPayment, readPayments } from './paymentRows';
import { includeCounterparts } from './transfers';

export interface PaymentInput {
  /** Supply one id per form, so that a double tap records one payment. */
  id?: string;
  orderId: string;
  /** Above 0, for a refund too. */
  amount: number;
  /** Defaults to today. */
  paymentDate?: LocalDate;
  note?: string | null;
}

export interface RefundInput extends PaymentInput {
  /** Defaults to true. When false, the part of the refund beyond any credit becomes due again. */
  raisesDiscount?: boolean;
}

async function readOrderAmounts(
  executor: SqlExecutor,
  orderId: string,
): Promise<{ credit: number; discount: number }> {
  const order = await getFirstRow<{ credit: number; discount: number }>(
    executor,
    `SELECT amount_due - (sale_total - paid_total) AS credit, discount FROM orders
     WHERE id = ? AND deleted_at IS NULL`,
    [orderId],
  );
  if (!order) throw new LedgerError('orderNotFound', `no order with id ${orderId}`);
  return order;
}

async function insertPayment(executor: SqlExecutor, payment: Payment): Promise<PaymentChange> {
  const change = { added: [payment], removed: [] };
  await applyPaymentChange(executor, change);
  return change;
}

/** Records a deposit, part payment or overpayment. */
export function addPayment(database: Database, input: PaymentInput): Promise<PaymentChange> {
  return database.write(async (executor) => {
    await readOrderAmounts(executor, input.orderId);
    return insertPayment(executor, buildPayment({ ...input, kind: 'payment' }));
  });
}

/** Throws `refundExceedsPayments` if `amount` is above what the order has received. */
export function addRefund(
  database: Database,
  { amount, raisesDiscount = true, ...input }: RefundInput,
): Promise<PaymentChange> {
  return database.write(async (executor) => {
    const { credit } = await readOrderAmounts(executor, input.orderId);
    const discountIncrease = raisesDiscount ? calculateRefundDiscount(amount, credit) : 0;
    const refund = buildPayment({ ...input, kind: 'refund', amount: -amount, discountIncrease });
    return insertPayment(executor, refund);
  });
}

/**
 * Removing a refund also takes back the discount that it added, and a transfer is removed from both
 * of its orders. Throws `refundExceedsPayments` if an order's remaining rows would sum below 0.
 */
export function removePayment(
  database: Database,
  { id, orderId }: Pick<Payment, 'id' | 'orderId'>,
): Promise<PaymentChange> {
  return database.write(async (executor) => {
    const { discount } = await readOrderAmounts(executor, orderId);
    const payment = (await readPayments(executor, [orderId])).find((other) => other.id === id);
    if (!payment) throw new LedgerError('paymentNotFound', `no payment with id ${id}`);
    // Undo must add back only the discount that the removal takes away.
    const discountIncrease = Math.min(payment.discountIncrease, discount);
    const removed = await includeCounterparts(executor, [{ ...payment, discountIncrease }]);
    const change = { added: [], removed };
    await applyPaymentChange(executor, change);
    return change;
  });
}

export function invertPaymentChange({ added, removed }: PaymentChange): PaymentChange {
  return { added: removed, removed: added };
}

export function revertPaymentChange(database: Database, change: PaymentChange): Promise<void> {
  return database.write((executor) => applyPaymentChange(executor, invertPaymentChange(change)));
}
