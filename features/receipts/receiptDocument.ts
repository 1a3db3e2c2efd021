import type { TFunction } from 'i18next';

import { createDateFormat } from '../../hooks/useDateFormat';
import { formatMoney } from '../../lib/money/format';
import type { Receipt, ReceiptPayment } from '../../lib/receipts/receipt';
import { formatLineName } from '../orders/orderText';
import type { CustomerDocument } from './customerDocument';

export function buildReceiptDocument(receipt: Receipt, t: TFunction): CustomerDocument {
  const { formatDate } = createDateFormat(t);
  const { currency, shippingFee, discount, credit } = receipt;

  function buildAmountField(label: string, amount: number): { label: string; value: string } {
    return { label, value: formatMoney(amount, currency) };
  }

  function describePayment({
    date,
    amount,
    counterpartOrderNumber: number,
  }: ReceiptPayment): string {
    if (number !== null)
      return t(amount < 0 ? 'receipts.creditTo' : 'receipts.creditFrom', { number });
    return t(amount < 0 ? 'receipts.refund' : 'receipts.payment', { date: formatDate(date) });
  }

  const adjustments = [
    ...(shippingFee > 0 ? [buildAmountField(t('receipts.shipping'), shippingFee)] : []),
    ...(discount > 0 ? [buildAmountField(t('receipts.discount'), -discount)] : []),
  ];
  return {
    title: t('receipts.receipt'),
    fileName: `receipt-${receipt.orderNumber}`,
    shop: receipt.shop,
    status: receipt.paymentStatus,
    fields: [
      { label: t('receipts.customer'), value: receipt.customerName },
      { label: t('receipts.orderNumber'), value: String(receipt.orderNumber) },
      { label: t('receipts.date'), value: formatDate(receipt.orderDate) },
    ],
    columnLabels: { rows: t('receipts.item'), amounts: t('receipts.amount') },
    rows: receipt.lines.map((line) => ({
      title: formatLineName(line),
      details: [`${line.quantity} × ${formatMoney(line.unitPrice, currency)}`],
      amount: formatMoney(line.amount, currency),
    })),
    totals: [
      ...(adjustments.length > 0
        ? [buildAmountField(t('receipts.subtotal'), receipt.subtotal), ...adjustments]
        : []),
      { ...buildAmountField(t('receipts.total'), receipt.total), isEmphasized: true },
      ...receipt.payments.map((payment) =>
        buildAmountField(describePayment(payment), -payment.amount),
      ),
      ...(credit > 0 ? [buildAmountField(t('receipts.credit'), credit)] : []),
    ],
    balance: buildAmountField(t('receipts.amountDue'), receipt.amountDue),
    requestsPayment: receipt.amountDue > 0,
  };
}
