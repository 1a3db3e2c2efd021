import type { TFunction } from 'i18next';

import type { Order } from '../../lib/orders/order';
import type { Payment } from '../../lib/payments/payment';

/** A first payment that does not cover the order is called a deposit. */
export function describePaymentKind(t: TFunction, payment: Payment, order: Order): string {
  if (payment.kind === 'refund') return t('payments.refund.name');
  if (payment.kind === 'transfer') {
    const direction = payment.amount < 0 ? 'outgoing' : 'incoming';
    return t(`payments.transfer.${direction}`, { number: payment.counterpartOrderNumber });
  }
  const isDeposit =
    payment.kind === 'payment' &&
    payment.id === order.payments[0]?.id &&
    payment.amount < order.sale;
  return t(isDeposit ? 'orders.deposit' : 'payments.payment.name');
}
