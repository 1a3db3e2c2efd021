import type { SqlExecutor } from '../database/connection';
import { createId } from '../database/id';
import { JSON_LIST, type SqlFragment } from '../database/statements';
import type { Payment } from './payment';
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
 * Returns the incoming rows that meet `condition`, oldest first, except those whose amount the
 * destination order has refunded or transferred onward.
 */
async function selectReversibleTransfers(
  executor: SqlExecutor,
  condition: SqlFragment,
): Promise<Payment[]> {
  const transfers = await executor.getAllAsync<Payment & { paidTotal: number }>(
    `SELECT ${PAYMENT_COLUMNS}, (SELECT paid_total FROM orders WHERE id = order_id) AS paidTotal
     FROM payments WHERE kind = 'transfer' AND amount > 0 AND ${condition.sql}
     ORDER BY created_at, id`,
    condition.parameters,
  );
  const remainingByOrderId = new Map<string, number>();
  const reversibleTransfers: Payment[] = [];
  for (const { paidTotal, ...transfer } of transfers) {
    const remainingTotal =
      (remainingByOrderId.get(transfer.orderId) ?? paidTotal) - transfer.amount;
    if (remainingTotal < 0) continue;
    remainingByOrderId.set(transfer.orderId, remainingTotal);
    reversibleTransfers.push(transfer);
  }
  return reversibleTransfers;
}

/** Returns the transfers that a deletion of `orderIds` reverses: those from an order that remains. */
export function findTransfersToReturn(
  executor: SqlExecutor,
  orderIds: readonly string[],
): Promise<Payment[]> {
  return selectReversibleTransfers(executor, {
    sql: `order_id IN ${JSON_LIST} AND EXISTS (SELECT 1 FROM orders
      WHERE number = ${COUNTERPART_ORDER_NUMBER} AND deleted_at IS NULL AND id NOT IN ${JSON_LIST})`,
    parameters: [JSON.stringify(orderIds), JSON.stringify(orderIds)],
  });
}

/** Reverses the transfers to and from an order, so that no credit passes to another contact. */
export async function reverseOrderTransfers(executor: SqlExecutor, orderId: string): Promise<void> {
  const transfers = await selectReversibleTransfers(executor, {
    sql: 'id IN (SELECT iif(amount > 0, id, counterpart_id) FROM payments WHERE order_id = ?)',
    parameters: [orderId],
  });
  const removed = await includeCounterparts(executor, transfers);
  await applyPaymentChange(executor, { added: [], removed });
}
