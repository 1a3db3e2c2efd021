import type { TFunction } from 'i18next';

import { createDateFormat } from '../../hooks/useDateFormat';
import type { LocalDate } from '../../lib/dates/localDate';
import { formatMoney } from '../../lib/money/format';
import type { Statement, StatementOrder } from '../../lib/receipts/statement';
import { formatLineName } from '../orders/orderText';
import type { CustomerDocument, DocumentRow } from './customerDocument';

function buildOrderRow(order: StatementOrder, currency: string, t: TFunction): DocumentRow {
  const details = order.lines.map((line) => `${formatLineName(line)} ×${line.quantity}`);
  if (order.omittedLineCount > 0)
    details.push(t('receipts.moreLines', { count: order.omittedLineCount }));
  if (order.paidTotal > 0) {
    details.push(
      t('receipts.partPaid', {
        total: formatMoney(order.total, currency),
        paid: formatMoney(order.paidTotal, currency),
      }),
    );
  }
  return {
    title: `${t('receipts.order', { number: order.orderNumber })} · ${createDateFormat(t).formatDate(order.orderDate)}`,
    details,
    amount: formatMoney(order.amountDue, currency),
  };
}

export function buildStatementDocument(
  statement: Statement,
  today: LocalDate,
  t: TFunction,
): CustomerDocument {
  const { currency, broughtForward, credit, amountDue } = statement;
  const rows = statement.orders.map((order) => buildOrderRow(order, currency, t));
  if (broughtForward.orderCount > 0) {
    rows.unshift({
      title: t('receipts.broughtForward'),
      details: [t('common.orderCount', { count: broughtForward.orderCount })],
      amount: formatMoney(broughtForward.amountDue, currency),
    });
  }
  const creditFields = [
    { label: t('receipts.unpaidTotal'), value: formatMoney(statement.unpaidTotal, currency) },
    { label: t('receipts.otherCredit'), value: formatMoney(-credit, currency) },
  ];
  return {
    title: t('receipts.statement'),
    fileName: `statement-${today}`,
    shop: statement.shop,
    status: amountDue > 0 ? 'unpaid' : 'paid',
    fields: [
      { label: t('receipts.customer'), value: statement.customerName },
      { label: t('receipts.date'), value: createDateFormat(t).formatDate(today) },
      { label: t('receipts.unpaidOrders'), value: String(statement.unpaidOrderCount) },
    ],
    columnLabels: { rows: t('receipts.orders'), amounts: t('receipts.due') },
    rows,
    totals: credit > 0 ? creditFields : [],
    balance: { label: t('receipts.amountDue'), value: formatMoney(amountDue, currency) },
    requestsPayment: amountDue > 0,
  };
}
