import type { LocalDate } from '../dates/localDate';

/**
 * A `settlement` is the payment that the Paid switch records. It is 0 for an order with no sale.
 * A `transfer` is one of the two rows that move credit between orders.
 */
export type PaymentKind = 'payment' | 'settlement' | 'refund' | 'transfer';

export interface Payment {
  id: string;
  orderId: string;
  kind: PaymentKind;
  /** In the order's sale currency; negative for a refund and for an outgoing transfer. */
  amount: number;
  /** How much this refund raised the order's discount. */
  discountIncrease: number;
  paymentDate: LocalDate;
  note: string | null;
  createdAt: number;
  /** The other row of a transfer, and the number of its order. Null for every other kind. */
  counterpartId: string | null;
  counterpartOrderNumber: number | null;
}

/** The payments that a write added and removed. Pass it to `revertPaymentChange` to undo. */
export interface PaymentChange {
  added: Payment[];
  removed: Payment[];
}

export type PaymentStatus = 'unpaid' | 'partPaid' | 'paid';

export interface PaymentState {
  paid: boolean;
  paymentStatus: PaymentStatus;
  /** Payments and incoming credit, less refunds and outgoing credit. */
  paidTotal: number;
  amountDue: number;
  /** The overpayment. */
  credit: number;
}

/** An order is paid when it has at least one payment and the payments cover `sale`. */
export function calculatePaymentState(
  sale: number,
  paidTotal: number,
  paymentCount: number,
): PaymentState {
  const paid = paymentCount > 0 && paidTotal >= sale;
  const unpaidStatus = paidTotal > 0 ? 'partPaid' : 'unpaid';
  return {
    paid,
    paymentStatus: paid ? 'paid' : unpaidStatus,
    paidTotal,
    amountDue: Math.max(sale - paidTotal, 0),
    credit: Math.max(paidTotal - sale, 0),
  };
}

export function sumPayments(payments: readonly Pick<Payment, 'amount'>[]): number {
  return payments.reduce((sum, payment) => sum + payment.amount, 0);
}

/** The part of a refund beyond any credit. Raising the discount by it creates no debt. */
export function calculateRefundDiscount(refundAmount: number, credit: number): number {
  return Math.max(refundAmount - credit, 0);
}
