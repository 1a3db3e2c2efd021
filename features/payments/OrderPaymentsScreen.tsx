import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { ListRow } from '../../components/ListRow';
import { MetricRow } from '../../components/MetricRow';
import { EmptyState } from '../../components/states/EmptyState';
import type { Tone } from '../../constants/colors';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useLedgerWrite } from '../../hooks/useLedgerWrite';
import { formatMoney } from '../../lib/money/format';
import type { Order } from '../../lib/orders/order';
import type { Payment, PaymentKind } from '../../lib/payments/payment';
import { removePayment, revertPaymentChange } from '../../lib/payments/payments';
import { OrderLoader } from '../orders/OrderLoader';
import { PaymentSheet } from './PaymentSheet';
import { describePaymentKind } from './paymentText';

const KIND_TILES: Record<PaymentKind, { icon: IconName; tone: Tone }> = {
  payment: { icon: 'arrow-down', tone: 'success' },
  settlement: { icon: 'arrow-down', tone: 'success' },
  refund: { icon: 'arrow-up', tone: 'danger' },
  transfer: { icon: 'swap-horizontal', tone: 'info' },
};

function PaymentRow({ payment, order }: { payment: Payment; order: Order }): ReactElement {
  const { t } = useTranslation();
  const writeLedger = useLedgerWrite();
  const { formatDay } = useDateFormat();
  const isTransfer = payment.kind === 'transfer';
  const kindText = describePaymentKind(t, payment, order);
  const amountText = formatMoney(Math.abs(payment.amount), order.saleCurrency);
  const title = `${isTransfer ? t('payments.transfer.name') : kindText} ${amountText}`;
  const discountNote =
    payment.discountIncrease > 0 &&
    t('payments.refund.discountAdded', {
      amount: formatMoney(payment.discountIncrease, order.saleCurrency),
    });
  return (
    <ListRow
      {...KIND_TILES[payment.kind]}
      title={title}
      subtitle={[isTransfer && kindText, formatDay(payment.paymentDate), discountNote, payment.note]
        .filter(Boolean)
        .join(' · ')}
      trailing={
        <IconButton
          icon="trash-outline"
          color="muted"
          label={t('payments.remove', { name: title })}
          onPress={() =>
            writeLedger((database) => removePayment(database, payment), {
              message: t(isTransfer ? 'payments.transfer.removed' : 'payments.removed'),
              undo: revertPaymentChange,
            })
          }
        />
      }
    />
  );
}

function OrderPayments({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const [openKind, setOpenKind] = useState<'payment' | 'refund' | null>(null);
  const currency = order.saleCurrency;
  return (
    <ScrollScreen
      overlapsHeader
      title={t('payments.title')}
      subtitle={`${t('orders.orderNumber', { number: order.number })} · ${order.contact.name}`}
      footer={
        <>
          <Button
            grow="largeText"
            variant="secondary"
            label={t('payments.refund.name')}
            disabled={order.paidTotal === 0}
            onPress={() => setOpenKind('refund')}
          />
          <Button
            grow
            icon="add"
            label={t('payments.payment.title')}
            onPress={() => setOpenKind('payment')}
          />
        </>
      }
    >
      <Card>
        <MetricRow
          metrics={[
            { label: t('orders.detail.total'), value: formatMoney(order.sale, currency) },
            {
              label: t('payments.received'),
              value: formatMoney(order.paidTotal, currency),
              color: 'success',
            },
            {
              label: t(order.credit > 0 ? 'payments.credit' : 'payments.amountDue'),
              value: formatMoney(order.credit || order.amountDue, currency),
              color: order.amountDue > 0 ? 'warning' : 'primary',
            },
          ]}
        />
      </Card>
      {order.payments.length === 0 ? (
        <EmptyState
          icon="wallet-outline"
          tone="success"
          title={t('payments.emptyTitle')}
          message={t('payments.emptyMessage')}
        />
      ) : (
        <Card title={t('payments.history')} gap={8}>
          {order.payments.map((payment) => (
            <PaymentRow key={payment.id} payment={payment} order={order} />
          ))}
        </Card>
      )}
      {openKind && <PaymentSheet order={order} kind={openKind} onClose={() => setOpenKind(null)} />}
    </ScrollScreen>
  );
}

export function OrderPaymentsScreen({
  route,
}: StaticScreenProps<{ orderId: string }>): ReactElement {
  const { t } = useTranslation();
  return (
    <OrderLoader orderId={route.params.orderId} title={t('payments.title')}>
      {(order) => <OrderPayments order={order} />}
    </OrderLoader>
  );
}
