import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { Column, Row } from '../../../components/layout/Stack';
import { Text } from '../../../components/Text';
import { MAX_FONT_SCALE } from '../../../constants/typography';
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
/** The gutters, the card's padding and the gaps between its columns. */
const CARD_MARGINS = 72;
const MIN_LABEL_WIDTH = 98;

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
  const baseWidth = Math.max(longestAmount * AVERAGE_CHARACTER_WIDTH, MIN_COLUMN_WIDTH);
  // The amounts follow the text size only as far as both columns fit the card.
  const maxScale = Math.min(Math.max((width - CARD_MARGINS) / 2 / baseWidth, 1), MAX_FONT_SCALE);
  const column = { minWidth: baseWidth * Math.min(fontScale, maxScale) };
  // Where the amounts leave no room for a label, the label takes a line of its own.
  const labelWidth = width - CARD_MARGINS - 2 * column.minWidth;
  const labelStyle = labelWidth < MIN_LABEL_WIDTH * fontScale ? styles.fullLabel : styles.label;
  const amountProps = { align: 'right', maxFontSizeMultiplier: maxScale, style: column } as const;

  return (
    <Card gap={8}>
      <Row wrap gap={0} align="baseline" justify="flex-end" style={styles.amounts}>
        <Text role="heading" variant="label" style={labelStyle}>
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
            <Text variant="detail" style={cost ? labelStyle : styles.label}>
              {label}
            </Text>
            {cost ? (
              <Text variant="detail" color={isCostMissing ? 'warning' : 'muted'} {...amountProps}>
                {cost}
              </Text>
            ) : null}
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
