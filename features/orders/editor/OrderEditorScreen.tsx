import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { showToast } from '../../../components/overlays/toastStore';
import { QueryFallback } from '../../../components/states/QueryFallback';
import { useInitialLedgerQuery } from '../../../hooks/useLedgerQuery';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import type { Order } from '../../../lib/orders/order';
import type { OrderDraft } from '../../../lib/orders/orderDraft';
import { loadOrderEditorData, type OrderEditorSource } from '../../../lib/orders/orderEditorData';
import { useDraftStore } from './draftStore';
import { OrderEditor } from './OrderEditor';

type EditorParameters = Omit<OrderEditorSource, 'resumedDraft'> & { draftId?: string };

/** "+" continues the latest unsaved order; Edit continues unsaved changes to that order. */
function findDraftToResume({
  draftId,
  orderId,
  copyFromId,
  contactId,
}: EditorParameters): OrderDraft | undefined {
  const { drafts } = useDraftStore.getState();
  const id = draftId ?? orderId;
  if (id) return drafts.find((draft) => draft.id === id);
  return copyFromId || contactId ? undefined : drafts.find((draft) => draft.baseUpdatedAt === null);
}

function EditorLoader({
  source,
  onRestart,
}: {
  source: OrderEditorSource;
  onRestart: (source: OrderEditorSource) => void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const query = useInitialLedgerQuery((database) => loadOrderEditorData(database, source));

  function openSavedOrder(order: Order, draft: OrderDraft): void {
    const previousRoute = navigation.getState().routes.at(-2);
    if (source.orderId && previousRoute?.name === 'OrderDetail') navigation.goBack();
    else navigation.replace('OrderDetail', { orderId: order.id });

    if (draft.paidSwitch === 'off' && order.paid) {
      showToast({ tone: 'danger', message: t('orders.removePaymentFirst') });
      navigation.navigate('OrderPayments', { orderId: order.id });
    }
  }

  if (!query.data) {
    return (
      <ScrollScreen leading="close" title={t(source.orderId ? 'common.edit' : 'orders.newOrder')}>
        <QueryFallback query={query} rowCount={3} />
      </ScrollScreen>
    );
  }
  const orderId = query.data.savedOrder?.id;
  return (
    <OrderEditor
      {...query.data}
      isResumed={source.resumedDraft !== undefined}
      onStartOver={() => onRestart({ orderId })}
      onSaved={openSavedOrder}
    />
  );
}

export function OrderEditorScreen({
  route,
}: StaticScreenProps<EditorParameters | undefined>): ReactElement {
  const [source, setSource] = useState<OrderEditorSource>(() => ({
    ...route.params,
    resumedDraft: findDraftToResume(route.params ?? {}),
  }));
  return (
    <EditorLoader
      key={source.resumedDraft ? 'resumed' : 'fresh'}
      source={source}
      onRestart={setSource}
    />
  );
}
