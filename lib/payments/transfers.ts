import type { SqlExecutor } from '../database/connection';
import { createId } from '../database/id';
import { JSON_LIST } from '../database/statements';
import type { Payment } from './payment';
import { buildPayment, COUNTERPART_ORDER_NUMBER, PAYMENT_COLUMNS } from './paymentRows';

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
 * Returns the incoming transfers that a deletion of `orderIds` reverses: those whose source order
 * remains, and whose amount the deleted order has neither refunded nor transferred onward.
 */
export async function findReversibleTransfers(
  executor: SqlExecutor,
  orderIds: readonly string[],
): Promise<Payment[]> {
  const transfers = await executor.getAllAsync<Payment & { paidTotal: number }>(
    `SELECT ${PAYMENT_COLUMNS}, (SELECT paid_total FROM orders WHERE id = order_id) AS paidTotal
     FROM payments
     WHERE order_id IN ${JSON_LIST} AND kind = 'transfer' AND amount > 0
       AND EXISTS (SELECT 1 FROM orders WHERE number = ${COUNTERPART_ORDER_NUMBER}
         AND deleted_at IS NULL AND id NOT IN ${JSON_LIST})
     ORDER BY created_at, id`,
    [JSON.stringify(orderIds), JSON.stringify(orderIds)],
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
