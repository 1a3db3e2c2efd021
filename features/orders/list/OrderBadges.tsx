import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Row } from '../../../components/layout/Stack';
import type { OrderListItem } from '../../../lib/orders/order';
import { flagAppearance, ORDER_FLAGS } from '../flagAppearance';

export function OrderBadges({ order }: { order: OrderListItem }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap={5} wrap>
      {ORDER_FLAGS.map((flag) =>
        flag === 'paid' && order.paymentStatus === 'partPaid' ? (
          <Badge key={flag} tone="warning" icon="time" label={t('orders.deposit')} />
        ) : (
          <Badge
            key={flag}
            tone={order[flag] ? flagAppearance[flag].tone : 'neutral'}
            icon={order[flag] ? 'checkmark-circle' : 'ellipse-outline'}
            label={t(`orders.flags.${flag}.badge`)}
          />
        ),
      )}
      {order.statusLabel !== null && (
        <View style={styles.status}>
          <Badge tone="warning" label={order.statusLabel} />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ status: { marginLeft: 'auto', maxWidth: '100%' } });
