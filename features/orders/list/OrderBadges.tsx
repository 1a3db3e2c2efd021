import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Row } from '../../../components/layout/Stack';
import type { OrderFlag, OrderListItem } from '../../../lib/orders/order';
import { flagAppearance, ORDER_FLAGS } from '../flagAppearance';

type OrderBadgesProps = Pick<OrderListItem, OrderFlag | 'paymentStatus' | 'statusLabel'>;

/** Takes values instead of the order, so that a recycled row keeps badges that are the same. */
export const OrderBadges = memo(function OrderBadges({
  paymentStatus,
  statusLabel,
  ...flags
}: OrderBadgesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap={5} wrap>
      {ORDER_FLAGS.map((flag) =>
        flag === 'paid' && paymentStatus === 'partPaid' ? (
          <Badge key={flag} tone="warning" icon="time" label={t('orders.deposit')} />
        ) : (
          <Badge
            key={flag}
            tone={flags[flag] ? flagAppearance[flag].tone : 'neutral'}
            icon={flags[flag] ? 'checkmark-circle' : 'ellipse-outline'}
            label={t(`orders.flags.${flag}.badge`)}
          />
        ),
      )}
      {statusLabel !== null && (
        <View style={styles.status}>
          <Badge tone="warning" label={statusLabel} />
        </View>
      )}
    </Row>
  );
});

const styles = StyleSheet.create({ status: { marginLeft: 'auto', maxWidth: '100%' } });
