import type { SqlExecutor } from '../database/connection';
import { groupRows, JSON_LIST } from '../database/statements';
import { calculatePaymentState, sumPayments, type Payment, type PaymentChange } from './payment';
import { applyPaymentChange, buildPayment, readPayments } from './paymentRows';

export interface PaidSwitchResult {
  payments: PaymentChange;
  changedOrderIds: string[];
  /** Orders that stay paid because of typed payments or refunds, which only the seller may remove. */
  blockedOrderIds: string[];
}

/**
 * Returns the newest settlements whose removal leaves the order unpaid. Returns null if there are
 * none, or if their removal would leave a refund of money that was never received.
 */
function findSettlementsToRemove(sale: number, payments: readonly Payment[]): Payment[] | null {
  const settlements = payments.filter((payment) => payment.kind === 'settlement').reverse();
  for (let count = 1; count <= settlements.length; count += 1) {
    const removed = settlements.slice(0, count);
    const paidTotal = sumPayments(payments) - sumPayments(removed);
    if (paidTotal < 0) return null;
    if (!calculatePaymentState(sale, paidTotal, payments.length - count).paid) return removed;
  }
  return null;
}

/** On records each order's amount due as a settlement; off removes settlements. */
export async function switchOrdersPaid(
  executor: SqlExecutor,
  orderIds: readonly string[],
  paid: boolean,
): Promise<PaidSwitchResult> {
  const orders = await executor.getAllAsync<{ id: string; sale: number; amountDue: number }>(
    `SELECT id, sale_total AS sale, amount_due AS amountDue FROM orders
     WHERE id IN ${JSON_LIST} AND deleted_at IS NULL AND paid <> ?`,
    [JSON.stringify(orderIds), Number(paid)],
  );
  const ids = orders.map((order) => order.id);
  const payments: PaymentChange = { added: [], removed: [] };
  const blockedIds = new Set<string>();

  if (paid) {
    payments.added = orders.map(({ id, amountDue }) =>
      buildPayment({ orderId: id, kind: 'settlement', amount: amountDue }),
    );
  } else {
    const paymentsByOrder = groupRows(await readPayments(executor, ids), ({ orderId }) => orderId);
    for (const order of orders) {
      const settlements = findSettlementsToRemove(order.sale, paymentsByOrder.get(order.id) ?? []);
      if (settlements) payments.removed.push(...settlements);
      else blockedIds.add(order.id);
    }
  }

  await applyPaymentChange(executor, payments);
  return {
    payments,
    changedOrderIds: ids.filter((id) => !blockedIds.has(id)),
    blockedOrderIds: Array.from(blockedIds),
  };
}
