import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { EmptyState } from '../../../components/states/EmptyState';
import { useLedgerQuery } from '../../../hooks/useLedgerQuery';
import { useLedgerWrite } from '../../../hooks/useLedgerWrite';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import type { BoxDetail } from '../../../lib/boxes/box';
import { getBox } from '../../../lib/boxes/boxQueries';
import { setBoxTracking } from '../../../lib/boxes/boxWrites';
import { TrackingCard } from '../../tracking/TrackingCard';
import { useRefreshTracking } from '../../tracking/useRefreshTracking';
import { describeContents } from '../boxText';
import { MissingBoxScreen } from '../MissingBoxScreen';
import { useBoxMenu } from '../useBoxMenu';
import { BoxSummaryCard } from './BoxSummaryCard';
import { MarkButtons } from './MarkButtons';
import { MembersCard } from './MembersCard';
import { PurchaseListCard } from './PurchaseListCard';
import { ShippingCard } from './ShippingCard';

function BoxDetailView({ box }: { box: BoxDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const writeLedger = useLedgerWrite();
  const refreshTracking = useRefreshTracking();
  const { showBoxMenu, renameSheet } = useBoxMenu(() => navigation.goBack());
  const { id: boxId, trackingNumber, carrierCode, recipientPhone } = box;
  const parcel = trackingNumber === null ? null : { trackingNumber, carrierCode, recipientPhone };
  const isEmpty = box.orderCount === 0;

  function editBox(): void {
    navigation.navigate('BoxEditor', { boxId });
  }

  function addOrders(): void {
    navigation.navigate('BoxOrderPicker', { boxId });
  }

  function changeCarrier(code: string | null): Promise<unknown> {
    return writeLedger((database) =>
      setBoxTracking(database, boxId, { trackingNumber, carrierCode: code }),
    );
  }

  return (
    <ScrollScreen
      overlapsHeader
      title={box.name}
      subtitle={describeContents(t, box)}
      actions={[
        { icon: 'create-outline', label: t('boxes.editBox'), onPress: editBox },
        { icon: 'ellipsis-horizontal', label: t('common.more'), onPress: () => showBoxMenu(box) },
      ]}
      onRefresh={parcel ? () => refreshTracking([parcel]) : undefined}
      footer={
        isEmpty ? (
          <Button grow icon="add" label={t('boxes.detail.addOrders')} onPress={addOrders} />
        ) : (
          <MarkButtons box={box} />
        )
      }
    >
      <BoxSummaryCard box={box} />
      {isEmpty ? (
        <Card>
          <EmptyState
            icon="cube-outline"
            tone="warning"
            title={t('boxes.detail.emptyTitle')}
            message={t('boxes.detail.emptyMessage')}
          />
        </Card>
      ) : (
        <>
          <PurchaseListCard box={box} />
          <MembersCard box={box} onAddOrders={addOrders} />
        </>
      )}
      <ShippingCard box={box} onEdit={editBox} />
      {parcel && <TrackingCard {...parcel} onChangeCarrier={changeCarrier} />}
      {renameSheet}
    </ScrollScreen>
  );
}

export function BoxDetailScreen({ route }: StaticScreenProps<{ boxId: string }>): ReactElement {
  const { t } = useTranslation();
  const { boxId } = route.params;
  const query = useLedgerQuery(['box', boxId], (database) => getBox(database, boxId));
  if (!query.data || query.isError)
    return <MissingBoxScreen title={t('boxes.detail.title')} query={query} />;
  return <BoxDetailView box={query.data} />;
}
