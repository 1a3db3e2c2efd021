import type { SqlExecutor } from '../database/connection';
import type { Database } from '../database/database';
import { getFirstRow } from '../database/statements';
import type { LocalDate } from '../dates/localDate';
import { calculatePaymentState, sumPayments, type PaymentStatus } from '../payments/payment';
import { COUNTERPART_ORDER_NUMBER } from '../payments/paymentRows';
import { readSettings, type LedgerSettings } from '../settings/settings';

// A customer sees these types. Their queries name each column, so that no cost, profit, rate,
// price level or note is ever loaded into one.

export type Shop = Pick<LedgerSettings, 'shopName' | 'paymentInstructions' | 'paymentQrPhotoKey'>;

export interface ReceiptLine {
  name: string;
  variant: string;
  quantity: number;
  unitPrice: number;
  amount: number;
}

export interface ReceiptPayment {
  date: LocalDate;
  /** Negative for a refund and for outgoing credit. */
  amount: number;
  /** The order that credit moved to or from; null when money was paid or refunded. */
  counterpartOrderNumber: number | null;
}

interface ReceiptOrder {
  orderNumber: number;
  orderDate: LocalDate;
  customerName: string;
  currency: string;
  subtotal: number;
  shippingFee: number;
  discount: number;
  total: number;
}

export interface Receipt extends ReceiptOrder {
  shop: Shop;
  lines: ReceiptLine[];
  payments: ReceiptPayment[];
  paymentStatus: PaymentStatus;
  amountDue: number;
  credit: number;
}

export async function readShop(executor: SqlExecutor): Promise<Shop> {
  const { shopName, paymentInstructions, paymentQrPhotoKey } = await readSettings(executor);
  return { shopName, paymentInstructions, paymentQrPhotoKey };
}

/** Returns null when the order does not exist or is deleted. */
export function getReceipt(database: Database, orderId: string): Promise<Receipt | null> {
  return database.read(async (executor) => {
    const order = await getFirstRow<ReceiptOrder>(
      executor,
      `SELECT number AS orderNumber, order_date AS orderDate, contacts.name AS customerName,
         sale_currency AS currency, line_sale_total AS subtotal, shipping_fee AS shippingFee,
         discount, sale_total AS total
       FROM orders JOIN contacts ON contacts.id = contact_id
       WHERE orders.id = ? AND deleted_at IS NULL`,
      [orderId],
    );
    if (!order) return null;
    const lines = await executor.getAllAsync<ReceiptLine>(
      `SELECT name, variant, quantity, unit_sale AS unitPrice, line_sale AS amount
       FROM order_lines WHERE order_id = ? ORDER BY position`,
      [orderId],
    );
    const payments = await executor.getAllAsync<ReceiptPayment>(
      `SELECT payment_date AS date, amount, ${COUNTERPART_ORDER_NUMBER} AS counterpartOrderNumber
       FROM payments WHERE order_id = ? ORDER BY payment_date, created_at, rowid`,
      [orderId],
    );
    const { paymentStatus, amountDue, credit } = calculatePaymentState(
      order.total,
      sumPayments(payments),
      payments.length,
    );
    return {
      ...order,
      shop: await readShop(executor),
      lines,
      payments,
      paymentStatus,
      amountDue,
      credit,
    };
  });
}
