import type { Database } from '../database/database';
import { readPayableOrders, type ContactPaymentInput } from './contactPayment';
import type { Payment, PaymentChange } from './payment';
import { applyPaymentChange } from './paymentRows';
import { buildTransfer, type OrderReference } from './transfers';

export interface CreditTransfer extends PaymentChange {
  /** The credit that was moved. */
  amount: number;
}

/**
 * Moves a contact's overpayments to that contact's unpaid orders, oldest first, with one transfer
 * per pair of orders. The balance and every profit stay the same. Undo with `revertPaymentChange`.
 */
export function applyContactCredit(
  database: Database,
  input: Pick<ContactPaymentInput, 'contactId' | 'saleCurrency'>,
): Promise<CreditTransfer> {
  return database.write(async (executor) => {
    const overpaidOrders = await executor.getAllAsync<OrderReference & { credit: number }>(
      `SELECT id AS orderId, number AS orderNumber, paid_total - sale_total AS credit
       FROM orders INDEXED BY orders_by_contact
       WHERE contact_id = ? AND sale_currency = ? AND deleted_at IS NULL AND paid_total > sale_total
       ORDER BY order_date, number`,
      [input.contactId, input.saleCurrency],
    );
    const unpaidOrders = await readPayableOrders(executor, input);

    const added: Payment[] = [];
    let amount = 0;
    for (const source of overpaidOrders) {
      for (const destination of unpaidOrders) {
        const share = Math.min(source.credit, destination.amountDue);
        if (share === 0) continue;
        source.credit -= share;
        destination.amountDue -= share;
        amount += share;
        added.push(...buildTransfer(source, destination, share));
      }
    }
    await applyPaymentChange(executor, { added, removed: [] });
    return { added, removed: [], amount };
  });
}
