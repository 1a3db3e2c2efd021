import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { Row } from '../../../components/layout/Stack';
import { MetricRow } from '../../../components/MetricRow';
import { getProfitColor } from '../../../components/ProfitText';
import { Text } from '../../../components/Text';
import { IconTile } from '../../../components/Tile';
import { Touchable } from '../../../components/Touchable';
import { useAsyncPress } from '../../../hooks/useAsyncPress';
import { useIsTextLarge } from '../../../hooks/useIsTextLarge';
import { formatMoney } from '../../../lib/money/format';
import type { Order, OrderFlag } from '../../../lib/orders/order';
import { flagAppearance, ORDER_FLAGS } from '../flagAppearance';
import { useOrderActions } from '../useOrderActions';

function FlagSwitch({ order, flag }: { order: Order; flag: OrderFlag }): ReactElement {
  const { t } = useTranslation();
  const { changeFlag } = useOrderActions();
  const isTextLarge = useIsTextLarge();
  const isSet = order[flag];
  // A second write would change nothing, and its Undo would replace that of the first.
  const { handlePress } = useAsyncPress(() => changeFlag([order.id], flag, !isSet));
  const isPartPaid = flag === 'paid' && order.paymentStatus === 'partPaid';
  const { icon, tone } = flagAppearance[flag];
  return (
    <Touchable
      role="switch"
      aria-label={t(`orders.flags.${flag}.on`)}
      aria-checked={isSet}
      disabled={order.deletedAt !== null}
      onPress={handlePress}
      style={isTextLarge ? styles.flagRow : styles.flag}
    >
      {isPartPaid ? (
        <IconTile icon="time" tone="warning" size={40} />
      ) : (
        <IconTile
          icon={isSet ? 'checkmark-circle' : icon}
          tone={isSet ? tone : 'neutral'}
          size={40}
        />
      )}
      <Text
        variant="caption"
        weight="medium"
        align={isTextLarge ? 'left' : 'center'}
        style={[styles.label, !isPartPaid && styles.inset]}
      >
        {isPartPaid
          ? t('orders.detail.amountDue', {
              amount: formatMoney(order.amountDue, order.saleCurrency),
            })
          : t(`orders.flags.${flag}.${isSet ? 'on' : 'off'}`)}
      </Text>
    </Touchable>
  );
}

/** Sale, cost and profit, over the three flags, which switch in place. */
export function OrderSummaryCard({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { saleCurrency } = order;
  return (
    <Card gap={10}>
      <MetricRow
        metrics={[
          { label: t('common.sale'), value: formatMoney(order.sale, saleCurrency) },
          { label: t('common.cost'), value: formatMoney(order.cost, saleCurrency) },
          {
            label: t('common.profit'),
            value: formatMoney(order.profit, saleCurrency, { signed: true }),
            color: getProfitColor(order.profit),
          },
        ]}
      />
      <Divider />
      <Row wrap gap={0} align="flex-start">
        {ORDER_FLAGS.map((flag) => (
          <FlagSwitch key={flag} order={order} flag={flag} />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  flag: { flex: 1, alignItems: 'center', gap: 4 },
  flagRow: {
    width: '100%',
    paddingVertical: 3,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  label: { flexShrink: 1 },
  // An amount due may fill its whole column, so its neighbour keeps the distance.
  inset: { paddingHorizontal: 5 },
});
