import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../components/layout/Screen';
import { Column, Row } from '../../components/layout/Stack';
import { LinkButton } from '../../components/LinkButton';
import { PagedList } from '../../components/PagedList';
import { EmptyState } from '../../components/states/EmptyState';
import { Text } from '../../components/Text';
import { useDateFormat } from '../../hooks/useDateFormat';
import { usePagedLedgerQuery } from '../../hooks/useLedgerQuery';
import { useLedgerWrite } from '../../hooks/useLedgerWrite';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { listDeletedOrders } from '../../lib/orders/listOrders';
import type { OrderListItem } from '../../lib/orders/order';
import { restoreOrders } from '../../lib/orders/orderDeletion';
import { OrderCard } from './list/OrderCard';

export function RecentlyDeletedScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const writeLedger = useLedgerWrite();
  const { formatDateTime } = useDateFormat();
  const query = usePagedLedgerQuery<OrderListItem, number>(['deletedOrders'], listDeletedOrders);
  return (
    <Screen title={t('orders.trash.title')} subtitle={t('orders.trash.subtitle')}>
      <PagedList
        query={query}
        header={<View style={styles.spacer} />}
        keyExtractor={(order) => order.id}
        empty={
          <EmptyState
            icon="trash-outline"
            tone="neutral"
            title={t('orders.trash.emptyTitle')}
            message={t('orders.trash.emptyMessage')}
          />
        }
        renderItem={({ item: order }) => (
          <Column>
            <Row justify="space-between" style={styles.heading}>
              <Text variant="caption" color="muted" style={styles.caption}>
                {t('orders.trash.deletedAt', {
                  number: order.number,
                  time: formatDateTime(order.deletedAt ?? 0),
                })}
              </Text>
              <LinkButton
                icon="arrow-undo-outline"
                label={t('common.restore')}
                onPress={() =>
                  writeLedger((database) => restoreOrders(database, [order.id]), {
                    message: t('orders.trash.restored'),
                  })
                }
              />
            </Row>
            <OrderCard
              order={order}
              onPress={({ id }) => navigation.navigate('OrderDetail', { orderId: id })}
            />
          </Column>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  spacer: { height: 6 },
  heading: { paddingHorizontal: 2, paddingVertical: 11 },
  caption: { flexShrink: 1 },
});
