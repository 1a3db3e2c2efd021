import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { PressableCard } from '../../../components/Card';
import { CheckMark } from '../../../components/CheckMark';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/layout/Stack';
import { ProductPhoto } from '../../../components/ProductPhoto';
import { ProfitText } from '../../../components/ProfitText';
import { Text } from '../../../components/Text';
import { formatMoney } from '../../../lib/money/format';
import type { OrderListItem } from '../../../lib/orders/order';
import { ORDER_FLAGS } from '../flagAppearance';
import { formatLineName } from '../orderText';
import { OrderBadges } from './OrderBadges';

interface OrderCardProps {
  order: OrderListItem;
  onPress: (order: OrderListItem) => void;
  onLongPress?: (order: OrderListItem) => void;
  /** Set only while the list is in selection mode. */
  isSelected?: boolean;
}

/** The amounts move under the name when less than this width would be left for it. */
const MIN_IDENTITY_WIDTH = 104;

function formatItemSummary(t: TFunction, { lines, lineCount }: OrderListItem): string {
  const summary = lines
    .map((line) => `${formatLineName(line)} ×${line.quantity}`)
    .join(t('common.listSeparator'));
  return lineCount > lines.length ? `${summary}…` : summary;
}

/** Spells out the states that the card shows as icons. */
function buildAccessibleName(t: TFunction, order: OrderListItem, itemSummary: string): string {
  return [
    t('orders.orderNumber', { number: order.number }),
    order.contactName,
    itemSummary,
    formatMoney(order.sale, order.saleCurrency),
    order.missingCostCount > 0
      ? t('orders.costMissing')
      : `${t('common.profit')} ${formatMoney(order.profit, order.saleCurrency)}`,
    order.paymentStatus === 'partPaid' && t('orders.deposit'),
    ...ORDER_FLAGS.map((flag) => t(`orders.flags.${flag}.${order[flag] ? 'on' : 'off'}`)),
    order.statusLabel,
    order.boxName,
  ]
    .filter(Boolean)
    .join(', ');
}

export const OrderCard = memo(function OrderCard({
  order,
  onPress,
  onLongPress,
  isSelected,
}: OrderCardProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const itemSummary = formatItemSummary(t, order);
  return (
    <PressableCard
      label={buildAccessibleName(t, order, itemSummary)}
      isSelected={isSelected}
      onPress={() => onPress(order)}
      onLongPress={onLongPress && (() => onLongPress(order))}
      style={styles.card}
    >
      <Row>
        {isSelected !== undefined && <CheckMark isChecked={isSelected} />}
        <ProductPhoto name={order.lines[0]?.name ?? ''} photoKey={order.photoKey} />
        <Row grow wrap gap={0} style={styles.details}>
          <Column style={[styles.identity, { flexBasis: MIN_IDENTITY_WIDTH * fontScale }]}>
            <Row gap={4}>
              <Text variant="label" numberOfLines={1} style={styles.name}>
                {order.contactName}
                {order.agentLevel !== null && (
                  <Text variant="caption" weight="semibold" color="highlight">
                    {` · ${t('common.level', { level: order.agentLevel })}`}
                  </Text>
                )}
              </Text>
              {order.boxId !== null && <Icon name="cube-outline" size={14} color="muted" />}
            </Row>
            <Text variant="caption" color="muted" numberOfLines={1}>
              {itemSummary}
            </Text>
          </Column>
          <Column align="flex-end" style={styles.amounts}>
            <Text variant="amount" color="primary">
              {formatMoney(order.sale, order.saleCurrency)}
            </Text>
            {order.missingCostCount > 0 ? (
              <Text variant="caption" weight="medium" color="warning">
                {t('orders.costMissing')}
              </Text>
            ) : (
              <ProfitText profit={order.profit} currency={order.saleCurrency} />
            )}
          </Column>
        </Row>
      </Row>
      <OrderBadges
        paid={order.paid}
        supplierPaid={order.supplierPaid}
        shipped={order.shipped}
        paymentStatus={order.paymentStatus}
        statusLabel={order.statusLabel}
      />
    </PressableCard>
  );
});

const styles = StyleSheet.create({
  card: { gap: 8, paddingVertical: 11 },
  details: { columnGap: 10 },
  identity: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  name: { flexShrink: 1 },
  amounts: { marginLeft: 'auto' },
});
