import type { Database } from '../database/database';
import { readPayableOrders, splitPayment, type ContactPaymentInput } from './contactPayment';
import type { Payment, PaymentChange } from './payment';
import { applyPaymentChange, buildPayment } from './paymentRows';

export interface CreditTransfer extends PaymentChange {
  /** The credit that was moved. */
  amount: number;
}

/**
 * Moves a contact's overpayments to that contact's unpaid orders, oldest first: a refund on each
 * overpaid order and a payment on each order that the credit reaches. The balance and every profit
 * stay the same. Undo with `revertPaymentChange`.
 */
export function applyContactCredit(
  database: Database,
  input: Pick<ContactPaymentInput, 'contactId' | 'saleCurrency' | 'note'>,
): Promise<CreditTransfer> {
  const { contactId, saleCurrency, note } = input;
  return database.write(async (executor) => {
    const overpaidOrders = await executor.getAllAsync<{ orderId: string; credit: number }>(
      `SELECT id AS orderId, paid_total - sale_total AS credit
       FROM orders INDEXED BY orders_by_contact
       WHERE contact_id = ? AND sale_currency = ? AND deleted_at IS NULL AND paid_total > sale_total
       ORDER BY order_date, number`,
      [contactId, saleCurrency],
    );
    const unpaidOrders = await readPayableOrders(executor, input);
    const amountDue = unpaidOrders.reduce((sum, order) => sum + order.amountDue, 0);

    const added: Payment[] = [];
    let amount = 0;
    for (const { orderId, credit } of overpaidOrders) {
      const usedCredit = Math.min(credit, amountDue - amount);
      if (usedCredit === 0) break;
      amount += usedCredit;
      added.push(buildPayment({ orderId, kind: 'refund', amount: -usedCredit, note }));
    }
    for (const { orderId, amount: share } of splitPayment(amount, unpaidOrders)) {
      if (share > 0) added.push(buildPayment({ orderId, kind: 'payment', amount: share, note }));
    }
    await applyPaymentChange(executor, { added, removed: [] });
    return { added, removed: [], amount };
  });
}
