import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import type { HeaderAction } from '../../../components/layout/Header';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { Notice } from '../../../components/Notice';
import { showMenu } from '../../../components/overlays/menuStore';
import { Text } from '../../../components/Text';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useLedgerWrite } from '../../../hooks/useLedgerWrite';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import type { Order } from '../../../lib/orders/order';
import { restoreOrders } from '../../../lib/orders/orderDeletion';
import { TrackingCard } from '../../tracking/TrackingCard';
import { useOrderActions } from '../useOrderActions';
import { BreakdownCard } from './BreakdownCard';
import { HandlingCard } from './HandlingCard';
import { OrderSummaryCard } from './OrderSummaryCard';
import { RecipientCard } from './RecipientCard';
import { useOrderParcels } from './useOrderParcels';

export function OrderDetail({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const writeLedger = useLedgerWrite();
  const { formatDate } = useDateFormat();
  const { removeOrders } = useOrderActions();
  const { parcels, refreshParcels, scanTrackingNumber } = useOrderParcels(order);
  const orderId = order.id;
  const title = t('orders.orderNumber', { number: order.number });
  const isDeleted = order.deletedAt !== null;
  const openEditor = (): void => navigation.navigate('OrderEditor', { orderId });

  function showMoreMenu(): void {
    showMenu({
      title,
      items: [
        {
          icon: 'wallet-outline',
          tone: 'success',
          label: t('payments.historyAction'),
          onPress: () => navigation.navigate('OrderPayments', { orderId }),
        },
        {
          icon: 'barcode-outline',
          tone: 'info',
          label: t('orders.detail.scanNumber'),
          onPress: scanTrackingNumber,
        },
        {
          icon: 'trash-outline',
          tone: 'danger',
          label: t('common.delete'),
          onPress: async () => {
            if (await removeOrders([orderId])) navigation.goBack();
          },
        },
      ],
    });
  }

  const headerActions: HeaderAction[] = [
    { icon: 'create-outline', label: t('common.edit'), onPress: openEditor },
    { icon: 'ellipsis-horizontal', label: t('common.more'), onPress: showMoreMenu },
  ];
  const footer = isDeleted ? (
    <Button
      grow
      icon="arrow-undo-outline"
      label={t('common.restore')}
      onPress={() =>
        writeLedger((database) => restoreOrders(database, [orderId]), {
          message: t('orders.trash.restored'),
        })
      }
    />
  ) : (
    <>
      <Button
        grow="largeText"
        variant="secondary"
        icon="copy-outline"
        label={t('common.copy')}
        onPress={() => navigation.navigate('OrderEditor', { copyFromId: orderId })}
      />
      <Button
        grow="largeText"
        variant="secondary"
        label={t('orders.detail.track')}
        onPress={parcels.length > 0 ? refreshParcels : scanTrackingNumber}
      />
      <Button
        grow
        icon="share-outline"
        label={t('orders.detail.receipt')}
        onPress={() => navigation.navigate('Receipt', { orderId })}
      />
    </>
  );

  return (
    <ScrollScreen
      overlapsHeader
      title={title}
      subtitle={[formatDate(order.orderDate), order.box?.name].filter(Boolean).join(' · ')}
      actions={isDeleted ? [] : headerActions}
      onRefresh={parcels.length > 0 && !isDeleted ? refreshParcels : undefined}
      footer={footer}
    >
      <OrderSummaryCard order={order} />
      {isDeleted && (
        <Notice tone="danger" icon="trash-outline" message={t('orders.detail.deletedNotice')} />
      )}
      {order.missingCostCount > 0 && !isDeleted && (
        <Notice
          tone="warning"
          message={t('orders.detail.costMissingNotice')}
          action={{ label: t('orders.detail.addCost'), onPress: openEditor }}
        />
      )}
      <RecipientCard order={order} />
      <BreakdownCard order={order} />
      {!isDeleted &&
        parcels.map((parcel) => <TrackingCard key={parcel.trackingNumber} {...parcel} />)}
      {!isDeleted && <HandlingCard order={order} />}
      {order.note !== null && (
        <Card title={t('orders.note')} gap={6}>
          <Text variant="detail" selectable>
            {order.note}
          </Text>
        </Card>
      )}
    </ScrollScreen>
  );
}
