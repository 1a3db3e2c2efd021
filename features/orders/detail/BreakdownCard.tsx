import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { Column, Row } from '../../../components/layout/Stack';
import { Text } from '../../../components/Text';
import { formatMoney } from '../../../lib/money/format';
import type { Order, OrderLine } from '../../../lib/orders/order';
import { RETAIL_LEVEL } from '../../../lib/products/product';
import { PaymentSummary } from '../../payments/PaymentSummary';
import { formatLineName } from '../orderText';

interface BreakdownRow {
  label: string;
  detail?: string;
  cost?: string;
  price?: string;
  isCostMissing?: boolean;
}

const AVERAGE_CHARACTER_WIDTH = 8;
const MIN_COLUMN_WIDTH = 70;
/** The card's margins and the narrowest useful label. */
const RESERVED_WIDTH = 170;

function useBreakdownRows(order: Order): BreakdownRow[] {
  const { t } = useTranslation();
  const formatSale = (amount: number): string => formatMoney(amount, order.saleCurrency);

  function describeUnitAmounts({
    unitSale,
    unitCost,
    purchaseCurrency,
    exchangeRate,
  }: OrderLine): string {
    if (unitCost === null) return t('orders.detail.unitPrice', { price: formatSale(unitSale) });
    const rate =
      purchaseCurrency !== order.saleCurrency && exchangeRate ? ` × ${exchangeRate}` : '';
    return t('orders.detail.unitAmounts', {
      cost: formatMoney(unitCost, purchaseCurrency) + rate,
      price: formatSale(unitSale),
    });
  }

  function describeAgentLevel({ priceLevel: level, retailFallback }: OrderLine): string | null {
    if (level === RETAIL_LEVEL) return null;
    return t(retailFallback ? 'orders.editor.retailFallback' : 'common.level', { level });
  }

  const rows: BreakdownRow[] = order.lines.map((line) => ({
    label: `${formatLineName(line)} ×${line.quantity}`,
    detail: [describeUnitAmounts(line), describeAgentLevel(line)].filter(Boolean).join(' · '),
    cost: line.lineCost === null ? t('orders.detail.missing') : formatSale(line.lineCost),
    price: formatSale(line.lineSale),
    isCostMissing: line.lineCost === null,
  }));
  if (order.shippingFee > 0)
    rows.push({ label: t('orders.shippingCharged'), price: formatSale(order.shippingFee) });
  if (order.discount > 0)
    rows.push({ label: t('orders.discount'), price: formatSale(-order.discount) });
  if (order.otherFees > 0)
    rows.push({ label: t('orders.otherFees'), cost: formatSale(order.otherFees) });
  if (order.box)
    rows.push({ label: t('orders.detail.boxShare'), cost: formatSale(order.boxShare) });
  return rows;
}

/** Every amount behind the cost and the sale, side by side, followed by the payments. */
export function BreakdownCard({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const rows = useBreakdownRows(order);
  const { width, fontScale } = useWindowDimensions();
  const longestAmount = Math.max(
    ...rows.flatMap(({ cost = '', price = '' }) => [cost.length, price.length]),
  );
  const column = {
    minWidth:
      Math.max(longestAmount * AVERAGE_CHARACTER_WIDTH, MIN_COLUMN_WIDTH) *
      Math.min(fontScale, 1.3),
  };
  // Where the amounts leave no room for a label, the label takes a line of its own.
  const labelStyle = 2 * column.minWidth + RESERVED_WIDTH > width ? styles.fullLabel : styles.label;
  const amountProps = { align: 'right', maxFontSizeMultiplier: 1.3, style: column } as const;

  return (
    <Card gap={8}>
      <Row gap={6} align="baseline">
        <Text role="heading" variant="label" style={styles.label}>
          {t('orders.items')}
        </Text>
        <Text variant="caption" color="muted" {...amountProps}>
          {t('common.cost')}
        </Text>
        <Text variant="caption" color="muted" {...amountProps}>
          {t('common.price')}
        </Text>
      </Row>
      {rows.map(({ label, detail, cost, price, isCostMissing }, index) => (
        <Column key={index} accessible>
          <Row wrap gap={0} align="flex-start" justify="flex-end" style={styles.amounts}>
            <Text variant="detail" style={labelStyle}>
              {label}
            </Text>
            <Text variant="detail" color={isCostMissing ? 'warning' : 'muted'} {...amountProps}>
              {cost}
            </Text>
            <Text variant="detail" weight="semibold" {...amountProps}>
              {price}
            </Text>
          </Row>
          {detail ? (
            <Text variant="caption" color="muted">
              {detail}
            </Text>
          ) : null}
        </Column>
      ))}
      <Divider />
      <PaymentSummary order={order} />
    </Card>
  );
}

const styles = StyleSheet.create({
  amounts: { columnGap: 6 },
  label: { flex: 1 },
  fullLabel: { width: '100%' },
});
