import type { SqlExecutor } from '../database/connection';
import type { Database } from '../database/database';
import { createId } from '../database/id';
import { LedgerError } from '../database/ledgerError';
import { assertAmount } from '../database/validation';
import type { LocalDate } from '../dates/localDate';
import type { PaymentChange } from './payment';
import { applyPaymentChange, buildPayment, readPayments } from './paymentRows';

export interface ContactPaymentInput {
  /** Supply one id per form, so that a double tap records the payment once. */
  id?: string;
  contactId: string;
  saleCurrency: string;
  amount: number;
  /** Defaults to today. */
  paymentDate?: LocalDate;
  note?: string | null;
}

export interface PayableOrder {
  orderId: string;
  orderNumber: number;
  orderDate: LocalDate;
  amountDue: number;
}

export interface PaymentAllocation extends PayableOrder {
  /** What this order receives, including `credit`. It is 0 for orders that the money does not reach. */
  amount: number;
  remainingDue: number;
  credit: number;
}

/** Spreads `amount` over `orders`, which are oldest first. Any excess is credit on the newest. */
export function splitPayment(amount: number, orders: readonly PayableOrder[]): PaymentAllocation[] {
  let remainingAmount = amount;
  return orders.map((order, index) => {
    const settledAmount = Math.min(remainingAmount, order.amountDue);
    remainingAmount -= settledAmount;
    const credit = index === orders.length - 1 ? remainingAmount : 0;
    return {
      ...order,
      amount: settledAmount + credit,
      remainingDue: order.amountDue - settledAmount,
      credit,
    };
  });
}

/** Returns the orders with an amount due, oldest first, or the newest order if nothing is due. */
export async function readPayableOrders(
  executor: SqlExecutor,
  { contactId, saleCurrency }: Pick<ContactPaymentInput, 'contactId' | 'saleCurrency'>,
): Promise<PayableOrder[]> {
  const selection = `SELECT id AS orderId, number AS orderNumber, order_date AS orderDate,
    amount_due AS amountDue FROM orders`;
  const condition = 'contact_id = ? AND sale_currency = ? AND deleted_at IS NULL';
  const unpaidOrders = await executor.getAllAsync<PayableOrder>(
    `${selection} INDEXED BY orders_with_amount_due
     WHERE ${condition} AND amount_due > 0 ORDER BY order_date, number`,
    [contactId, saleCurrency],
  );
  if (unpaidOrders.length > 0) return unpaidOrders;
  return executor.getAllAsync<PayableOrder>(
    `${selection} INDEXED BY orders_by_contact
     WHERE ${condition} ORDER BY order_date DESC, number DESC LIMIT 1`,
    [contactId, saleCurrency],
  );
}

/** For a live preview, load the orders once and call `splitPayment` on each keystroke. */
export function listPayableOrders(
  database: Database,
  contactId: string,
  saleCurrency: string,
): Promise<PayableOrder[]> {
  return database.read((executor) => readPayableOrders(executor, { contactId, saleCurrency }));
}

/** Records one payment per order that `splitPayment` reaches. Undo with `revertPaymentChange`. */
export function applyContactPayment(
  database: Database,
  input: ContactPaymentInput,
): Promise<PaymentChange> {
  const { id = createId(), amount, paymentDate, note } = input;
  return database.write(async (executor) => {
    assertAmount(amount, 'amount');
    if (amount === 0) throw new LedgerError('invalidAmount', 'amount is 0');
    const recordedChange = await readRecordedChange(executor, id);
    if (recordedChange) return recordedChange;

    const orders = await readPayableOrders(executor, input);
    if (orders.length === 0) {
      throw new LedgerError(
        'noOrdersToSettle',
        `contact ${input.contactId} has no order in ${input.saleCurrency}`,
      );
    }
    const added = splitPayment(amount, orders)
      .filter((allocation) => allocation.amount > 0)
      .map((allocation) =>
        buildPayment({
          id: `${id}-${allocation.orderNumber}`,
          orderId: allocation.orderId,
          kind: 'payment',
          amount: allocation.amount,
          paymentDate,
          note,
        }),
      );
    await applyPaymentChange(executor, { added, removed: [] });
    return { added, removed: [] };
  });
}

/** The parts of one contact payment have the ids `<id>-<order number>`; "." sorts right after "-". */
async function readRecordedChange(
  executor: SqlExecutor,
  id: string,
): Promise<PaymentChange | null> {
  const rows = await executor.getAllAsync<{ orderId: string }>(
    'SELECT order_id AS orderId FROM payments WHERE id > ? AND id < ?',
    [`${id}-`, `${id}.`],
  );
  if (rows.length === 0) return null;
  const orderIds = rows.map((row) => row.orderId);
  const payments = await readPayments(executor, orderIds);
  return { added: payments.filter((payment) => payment.id.startsWith(`${id}-`)), removed: [] };
}
