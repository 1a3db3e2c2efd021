import type { ReactElement } from 'react';
import { useForm, useFormState, useWatch, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { Notice } from '../../../components/Notice';
import { confirmDiscarding } from '../../../components/overlays/confirmDiscarding';
import { requestDate } from '../../../components/overlays/dateStore';
import { requestChoice } from '../../../components/overlays/dialogStore';
import { hideToast, showToast } from '../../../components/overlays/toastStore';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useLedgerWrite } from '../../../hooks/useLedgerWrite';
import { useServices } from '../../../hooks/useServices';
import type { Order } from '../../../lib/orders/order';
import type { OrderDraft } from '../../../lib/orders/orderDraft';
import type { OrderEditorData } from '../../../lib/orders/orderEditorData';
import { saveOrderDraft } from '../../../lib/orders/saveOrderDraft';
import { CurrentPricesNotice } from './CurrentPricesNotice';
import { CustomerCard } from './CustomerCard';
import { DeletedOrderNotice } from './DeletedOrderNotice';
import { DeliveryCard } from './DeliveryCard';
import { FeesCard } from './FeesCard';
import { ItemsCard } from './ItemsCard';
import { LiveTotals } from './LiveTotals';
import { USER_CHANGE } from './orderForm';
import { ProgressCard } from './ProgressCard';
import { useDraftPersistence } from './useDraftPersistence';

interface OrderEditorProps extends OrderEditorData {
  isResumed: boolean;
  onStartOver: () => void;
  onSaved: (order: Order, draft: OrderDraft) => void;
}

/** Incoming and outgoing amounts both count as positive. */
function sumTransfers(order: Order | null): number {
  const transfers = order?.payments.filter(({ kind }) => kind === 'transfer') ?? [];
  return transfers.reduce((sum, { amount }) => sum + Math.abs(amount), 0);
}

export function OrderEditor({
  draft,
  savedOrder,
  offer,
  prefillContext,
  isResumed,
  onStartOver,
  onSaved,
}: OrderEditorProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { formatDay } = useDateFormat();
  const writeLedger = useLedgerWrite();
  const form = useForm<OrderDraft>({ defaultValues: draft, mode: 'onTouched' });
  const { isDirty } = useFormState({ control: form.control });
  const orderDate = useWatch({ control: form.control, name: 'orderDate' });
  const { discardDraft } = useDraftPersistence(form, isResumed);
  const { allowLeaving } = useDiscardGuard(isDirty || isResumed, confirmLeaving);
  const isOutdated =
    isResumed && savedOrder !== null && savedOrder.updatedAt !== draft.baseUpdatedAt;

  async function confirmLeaving(): Promise<boolean> {
    hideToast();
    const choice = await requestChoice({
      icon: 'create-outline',
      tone: 'highlight',
      title: t('orders.draft.leaveTitle'),
      message: t('orders.draft.leaveMessage'),
      cancelLabel: t('common.keepEditing'),
      choices: [
        { value: 'keep', label: t('orders.draft.keep') },
        { value: 'discard', label: t('common.discard'), variant: 'danger' },
      ],
    });
    if (choice === 'discard') discardDraft();
    return choice !== null;
  }

  async function chooseDate(): Promise<void> {
    const date = await requestDate(orderDate, t('orders.editor.orderDate'));
    if (date) form.setValue('orderDate', date, USER_CHANGE);
  }

  async function saveDraft(validDraft: OrderDraft): Promise<void> {
    const result = await writeLedger((database) => saveOrderDraft(database, validDraft));
    if (!result.ok) return;
    haptics.success();
    // The Undo of a removed line must not outlive the form.
    hideToast();
    if (sumTransfers(result.value) < sumTransfers(savedOrder)) {
      showToast({ message: t('payments.transfer.returned') });
    }
    discardDraft();
    allowLeaving();
    onSaved(result.value, validDraft);
  }

  function reportErrors({ contact, lines }: FieldErrors<OrderDraft>): void {
    haptics.error();
    showToast({
      tone: 'danger',
      message: contact?.message ?? lines?.root?.message ?? t('orders.editor.checkFields'),
    });
  }

  async function confirmDroppingChanges(): Promise<boolean> {
    hideToast();
    const isConfirmed = await confirmDiscarding(t);
    if (isConfirmed) discardDraft();
    return isConfirmed;
  }

  /** A saved order has at most one draft, so only the draft of a new order can be kept. */
  async function startOver(): Promise<void> {
    if (await (savedOrder ? confirmDroppingChanges() : confirmLeaving())) onStartOver();
  }

  return (
    <ScrollScreen
      leading="close"
      title={
        savedOrder
          ? t('orders.editor.editTitle', { number: savedOrder.number })
          : t('orders.newOrder')
      }
      subtitle={formatDay(orderDate)}
      actions={[
        { icon: 'calendar-outline', label: t('orders.editor.orderDate'), onPress: chooseDate },
      ]}
      footer={
        <>
          <LiveTotals form={form} boxShare={savedOrder?.boxShare} />
          <Button
            grow
            label={t('orders.editor.save')}
            onPress={() => form.handleSubmit(saveDraft, reportErrors)()}
          />
        </>
      }
    >
      {isResumed && (
        <Notice
          tone={isOutdated ? 'warning' : 'highlight'}
          icon="create-outline"
          message={t(isOutdated ? 'orders.draft.outdated' : 'orders.draft.resumed')}
          action={{ label: t('orders.draft.startOver'), onPress: startOver }}
        />
      )}
      {savedOrder && savedOrder.deletedAt !== null && (
        <DeletedOrderNotice orderId={savedOrder.id} />
      )}
      {draft.saleCurrency !== prefillContext.currentSaleCurrency && (
        <Notice
          icon="swap-horizontal"
          message={t('orders.editor.formerCurrency', { currency: draft.saleCurrency })}
        />
      )}
      {offer && <CurrentPricesNotice form={form} offer={offer} />}
      <CustomerCard form={form} prefillContext={prefillContext} />
      <ItemsCard form={form} prefillContext={prefillContext} />
      <FeesCard form={form} prefillContext={prefillContext} />
      <ProgressCard form={form} savedOrder={savedOrder} />
      <DeliveryCard form={form} />
    </ScrollScreen>
  );
}
