import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '../../components/overlays/dialogStore';
import { showToast } from '../../components/overlays/toastStore';
import { useDatabase } from '../../hooks/useDatabase';
import { useLedgerWrite } from '../../hooks/useLedgerWrite';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { formatMoney } from '../../lib/money/format';
import type { OrderFlag } from '../../lib/orders/order';
import {
  deleteOrders,
  revertOrderDeletion,
  sumDeletedPayments,
} from '../../lib/orders/orderDeletion';
import {
  revertOrderFlag,
  revertOrderStatus,
  setOrderFlag,
  setOrderStatus,
} from '../../lib/orders/orderFlags';

/** Each action shows its result with Undo, and resolves to whether it was carried out. */
interface OrderActions {
  changeFlag: (orderIds: string[], flag: OrderFlag, value: boolean) => Promise<boolean>;
  changeStatus: (orderIds: string[], statusId: string | null) => Promise<boolean>;
  removeOrders: (orderIds: string[]) => Promise<boolean>;
}

export function useOrderActions(): OrderActions {
  const { t } = useTranslation();
  const database = useDatabase();
  const navigation = useStackNavigation();
  const writeLedger = useLedgerWrite();

  async function changeFlag(orderIds: string[], flag: OrderFlag, value: boolean): Promise<boolean> {
    const state = t(`orders.flags.${flag}.${value ? 'on' : 'off'}`);
    const result = await writeLedger((ledger) => setOrderFlag(ledger, orderIds, flag, value), {
      message: ({ changedOrderIds, blockedOrderIds }) => {
        const message = t('orders.flagChanged', { count: changedOrderIds.length, state });
        if (blockedOrderIds.length === 0) return message;
        return `${message} · ${t('orders.stayPaid', { count: blockedOrderIds.length })}`;
      },
      undo: revertOrderFlag,
    });
    const [blockedOrderId] = result.ok ? result.value.blockedOrderIds : [];
    if (blockedOrderId && orderIds.length === 1) {
      showToast({ tone: 'danger', message: t('orders.removePaymentFirst') });
      navigation.navigate('OrderPayments', { orderId: blockedOrderId });
    }
    return result.ok;
  }

  async function changeStatus(orderIds: string[], statusId: string | null): Promise<boolean> {
    const result = await writeLedger((ledger) => setOrderStatus(ledger, orderIds, statusId), {
      message: t('orders.statusChanged'),
      undo: revertOrderStatus,
    });
    return result.ok;
  }

  /** Asks only when money has been received, and names the amount. */
  async function confirmDeletion(orderIds: string[]): Promise<boolean> {
    const paidAmounts = (await sumDeletedPayments(database, orderIds)).map(
      ({ amount, saleCurrency }) => formatMoney(amount, saleCurrency),
    );
    if (paidAmounts.length === 0) return true;
    return requestConfirmation({
      icon: 'trash-outline',
      tone: 'danger',
      title: t('orders.deleteTitle', { count: orderIds.length }),
      message: t('orders.deleteMessage', { amount: paidAmounts.join(' + ') }),
      confirmLabel: t('common.delete'),
    });
  }

  async function removeOrders(orderIds: string[]): Promise<boolean> {
    const isConfirmed = await confirmDeletion(orderIds).catch(() => {
      showToast({ tone: 'danger', message: t('common.saveFailed') });
      return false;
    });
    if (!isConfirmed) return false;
    const result = await writeLedger((ledger) => deleteOrders(ledger, orderIds), {
      message: (deletion) => {
        const message = t('orders.deleted', { count: deletion.orderIds.length });
        if (deletion.payments.removed.length === 0) return message;
        return `${message} · ${t('payments.transfer.returned')}`;
      },
      undo: revertOrderDeletion,
    });
    return result.ok;
  }

  return { changeFlag, changeStatus, removeOrders };
}
