import type { TFunction } from 'i18next';

import type { Box, CurrencyAmount, PurchaseList, PurchaseRow } from '../../lib/boxes/box';
import type { BoxMoveUndo } from '../../lib/boxes/boxMembers';
import { formatMoney } from '../../lib/money/format';
import { formatLineName } from '../orders/orderText';

/** "3 orders · 12 items" */
export function describeContents(t: TFunction, { orderCount, itemCount }: Box): string {
  if (orderCount === 0) return t('boxes.noOrders');
  return `${t('common.orderCount', { count: orderCount })} · ${t('common.itemCount', { count: itemCount })}`;
}

export function describeBoxMove(t: TFunction, name: string, move: BoxMoveUndo): string {
  const count = move.previousMemberships.length;
  return count === 0 ? t('boxes.alreadyAdded', { name }) : t('boxes.added', { count, name });
}

function formatAmounts(amounts: readonly CurrencyAmount[]): string {
  return amounts.map(({ amount, currency }) => formatMoney(amount, currency)).join(' + ');
}

/** The unit cost, or the row's total where its lines have different costs. */
export function describeRowCost(t: TFunction, row: PurchaseRow): string {
  if (row.unitCost) return t('boxes.purchaseList.each', { amount: formatAmounts([row.unitCost]) });
  return [
    row.totals.length > 0 && t('boxes.purchaseList.inAll', { amount: formatAmounts(row.totals) }),
    row.hasMissingCost && t('orders.costMissing'),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Null unless the quantity has risen since the row was ticked. */
export function describeRemainder(t: TFunction, row: PurchaseRow): string | null {
  if (row.ticked || row.boughtQuantity === 0) return null;
  return t('boxes.purchaseList.remaining', {
    bought: row.boughtQuantity,
    remaining: row.quantity - row.boughtQuantity,
  });
}

/** The text goes to a buyer or supplier, so it names no customer and no sale price. */
export function buildPurchaseListText(t: TFunction, name: string, list: PurchaseList): string {
  const rowLines = list.rows.map((row) => {
    const details = [describeRowCost(t, row), describeRemainder(t, row)]
      .filter(Boolean)
      .join(' · ');
    return `${row.ticked ? '☑' : '☐'} ${formatLineName(row)} ×${row.quantity} (${details})`;
  });
  const totalLine = t('boxes.purchaseList.shareTotal', { amount: formatAmounts(list.totals) });
  return [
    t('boxes.purchaseList.shareHeading', { name }),
    rowLines.join('\n'),
    ...(list.totals.length > 0 ? [totalLine] : []),
  ].join('\n\n');
}
