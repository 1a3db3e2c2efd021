import type { SqlExecutor } from '../database/connection';
import { createId } from '../database/id';
import { JSON_LIST, type SqlFragment } from '../database/statements';
import type { Payment, PaymentChange } from './payment';
import {
  applyPaymentChange,
  buildPayment,
  COUNTERPART_ORDER_NUMBER,
  PAYMENT_COLUMNS,
} from './paymentRows';

export interface OrderReference {
  orderId: string;
  orderNumber: number;
}

/** Returns the outgoing and the incoming row that move `amount` from `source` to `destination`. */
export function buildTransfer(
  source: OrderReference,
  destination: OrderReference,
  amount: number,
): Payment[] {
  const outgoingId = createId();
  const incomingId = createId();
  return [
    buildPayment({
      id: outgoingId,
      orderId: source.orderId,
      kind: 'transfer',
      amount: -amount,
      counterpartId: incomingId,
      counterpartOrderNumber: destination.orderNumber,
    }),
    buildPayment({
      id: incomingId,
      orderId: destination.orderId,
      kind: 'transfer',
      amount,
      counterpartId: outgoingId,
      counterpartOrderNumber: source.orderNumber,
    }),
  ];
}

/** Returns `payments` and the other row of each transfer among them. */
export async function includeCounterparts(
  executor: SqlExecutor,
  payments: Payment[],
): Promise<Payment[]> {
  const counterpartIds = payments.flatMap((payment) => payment.counterpartId ?? []);
  if (counterpartIds.length === 0) return payments;
  const counterparts = await executor.getAllAsync<Payment>(
    `SELECT ${PAYMENT_COLUMNS} FROM payments WHERE id IN ${JSON_LIST}`,
    [JSON.stringify(counterpartIds)],
  );
  return [...payments, ...counterparts];
}

/**
 * Returns the change that reverses the transfers whose incoming row meets `condition`. A transfer
 * that its destination order has partly refunded or transferred onward is reduced to that part.
 */
async function buildReversal(
  executor: SqlExecutor,
  condition: SqlFragment,
): Promise<PaymentChange> {
  // Newest first, because reversing an onward transfer makes the one that funded it reversible.
  const incomingRows = await executor.getAllAsync<Payment>(
    `SELECT ${PAYMENT_COLUMNS} FROM payments
     WHERE kind = 'transfer' AND amount > 0 AND ${condition.sql} ORDER BY created_at DESC, id DESC`,
    condition.parameters,
  );
  const change: PaymentChange = { added: [], removed: [] };
  if (incomingRows.length === 0) return change;
  const rows = await includeCounterparts(executor, incomingRows);
  const rowsByCounterpartId = new Map(rows.map((row) => [row.counterpartId, row]));
  const orders = await executor.getAllAsync<{ id: string; paidTotal: number }>(
    `SELECT id, paid_total AS paidTotal FROM orders WHERE id IN ${JSON_LIST}`,
    [JSON.stringify(rows.map((row) => row.orderId))],
  );
  const paidTotals = new Map(orders.map(({ id, paidTotal }) => [id, paidTotal]));

  for (const incoming of incomingRows) {
    const outgoing = rowsByCounterpartId.get(incoming.id);
    const destinationTotal = paidTotals.get(incoming.orderId) ?? 0;
    const returnedAmount = Math.min(incoming.amount, destinationTotal);
    if (!outgoing || returnedAmount === 0) continue;
    paidTotals.set(incoming.orderId, destinationTotal - returnedAmount);
    paidTotals.set(outgoing.orderId, (paidTotals.get(outgoing.orderId) ?? 0) + returnedAmount);
    change.removed.push(incoming, outgoing);
    const amount = incoming.amount - returnedAmount;
    if (amount > 0) change.added.push({ ...incoming, amount }, { ...outgoing, amount: -amount });
  }
  return change;
}

/** Returns the change that a deletion of `orderIds` makes: it reverses transfers from other orders. */
export function buildCreditReturn(
  executor: SqlExecutor,
  orderIds: readonly string[],
): Promise<PaymentChange> {
  return buildReversal(executor, {
    sql: `order_id IN ${JSON_LIST} AND EXISTS (SELECT 1 FROM orders
      WHERE number = ${COUNTERPART_ORDER_NUMBER} AND deleted_at IS NULL AND id NOT IN ${JSON_LIST})`,
    parameters: [JSON.stringify(orderIds), JSON.stringify(orderIds)],
  });
}

/** Reverses the transfers from `orderIds` to deleted orders, whose credit counts in no balance. */
export async function reverseTransfersToDeletedOrders(
  executor: SqlExecutor,
  orderIds: readonly string[],
): Promise<void> {
  const change = await buildReversal(executor, {
    sql: `id IN (SELECT counterpart_id FROM payments WHERE order_id IN ${JSON_LIST})
      AND (SELECT deleted_at FROM orders WHERE id = order_id) IS NOT NULL`,
    parameters: [JSON.stringify(orderIds)],
  });
  await applyPaymentChange(executor, change);
}

/** Reverses the transfers to and from an order, so that no credit passes to another contact. */
export async function reverseOrderTransfers(executor: SqlExecutor, orderId: string): Promise<void> {
  const change = await buildReversal(executor, {
    sql: 'id IN (SELECT iif(amount > 0, id, counterpart_id) FROM payments WHERE order_id = ?)',
    parameters: [orderId],
  });
  await applyPaymentChange(executor, change);
}
