import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/layout/Stack';
import { Text } from '../../../components/Text';
import { Avatar } from '../../../components/Tile';
import { Touchable } from '../../../components/Touchable';
import { TOUCH_TARGET } from '../../../constants/theme';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { formatMoney } from '../../../lib/money/format';
import type { OrderListItem } from '../../../lib/orders/order';

interface MemberRowProps {
  order: OrderListItem;
  onShowMenu: (order: OrderListItem) => void;
}

export const MemberRow = memo(function MemberRow({
  order,
  onShowMenu,
}: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { saleCurrency, number } = order;
  const sale = formatMoney(order.sale, saleCurrency);
  const share = t('boxes.detail.shippingShare', {
    amount: formatMoney(order.boxShare, saleCurrency),
  });
  const payment = order.paid
    ? t('orders.flags.paid.on')
    : t('boxes.detail.due', { amount: formatMoney(order.amountDue, saleCurrency) });
  return (
    <Row gap={0} style={styles.row}>
      <Touchable
        aria-label={[
          t('orders.orderNumber', { number }),
          order.contactName,
          sale,
          share,
          payment,
        ].join(', ')}
        onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
        onLongPress={() => onShowMenu(order)}
        style={styles.target}
      >
        <Avatar name={order.contactName} size={38} />
        <Column grow>
          <Row gap={0} wrap justify="space-between" style={styles.line}>
            <Text variant="label" numberOfLines={1} style={styles.name}>
              {order.contactName}
              <Text variant="caption" color="muted">{` #${number}`}</Text>
            </Text>
            <Text variant="amount" color="primary">
              {sale}
            </Text>
          </Row>
          <Row gap={0} wrap justify="space-between" style={styles.line}>
            <Text variant="caption" color="muted">
              {share}
            </Text>
            <Text variant="caption" weight="medium" color={order.paid ? 'success' : 'warning'}>
              {payment}
            </Text>
          </Row>
        </Column>
      </Touchable>
      <IconButton
        icon="ellipsis-vertical"
        color="muted"
        label={t('boxes.detail.orderActions', { number })}
        onPress={() => onShowMenu(order)}
      />
    </Row>
  );
});

const styles = StyleSheet.create({
  // The menu button's touch target extends into the card's padding.
  row: { marginRight: -14 },
  target: { flex: 1, minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 10 },
  line: { columnGap: 8 },
  name: { flexShrink: 1 },
});
