import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { Notice } from '../../components/Notice';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryFallback } from '../../components/states/QueryFallback';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useInitialLedgerQuery } from '../../hooks/useLedgerQuery';
import { useLedgerWrite } from '../../hooks/useLedgerWrite';
import { useSettings } from '../../hooks/useSettings';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { ContactWithTotals } from '../../lib/contacts/contact';
import { getContact } from '../../lib/contacts/contactQueries';
import { formatMoney } from '../../lib/money/format';
import {
  applyContactPayment,
  listPayableOrders,
  splitPayment,
  type PayableOrder,
} from '../../lib/payments/contactPayment';
import { revertPaymentChange } from '../../lib/payments/payments';
import { PaymentFields } from './PaymentFields';
import { SplitPreview } from './SplitPreview';
import { usePaymentForm } from './usePaymentForm';

interface ReceivePaymentProps {
  contact: ContactWithTotals;
  orders: PayableOrder[];
  saleCurrency: string;
}

function ReceivePayment({ contact, orders, saleCurrency }: ReceivePaymentProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const writeLedger = useLedgerWrite();
  const {
    amountDue = 0,
    credit = 0,
    balance = 0,
  } = contact.totals.find((totals) => totals.saleCurrency === saleCurrency) ?? {};
  // A statement asks for the balance, which is the amount due less any credit.
  const { form, typedAmount, submitPayment } = usePaymentForm(saleCurrency, balance);
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty);

  function savePayment(): Promise<void> {
    return submitPayment(async (payment) => {
      const result = await writeLedger(
        (database) =>
          applyContactPayment(database, { ...payment, contactId: contact.id, saleCurrency }),
        {
          message: t('payments.payment.recorded', {
            amount: formatMoney(payment.amount, saleCurrency),
          }),
          undo: revertPaymentChange,
        },
      );
      if (!result.ok) return;
      allowLeaving();
      navigation.goBack();
    });
  }

  return (
    <ScrollScreen
      leading="close"
      title={t('payments.receiveTitle')}
      subtitle={`${contact.name} · ${t('payments.dueOnOrders', { amount: formatMoney(amountDue, saleCurrency) })}`}
      footer={<Button grow label={t('payments.payment.save')} onPress={savePayment} />}
    >
      <Card title={t('payments.payment.name')}>
        <PaymentFields form={form} currency={saleCurrency} />
      </Card>
      {credit > 0 && amountDue > 0 && (
        <Notice message={t('payments.creditHint', { amount: formatMoney(credit, saleCurrency) })} />
      )}
      <SplitPreview allocations={splitPayment(typedAmount, orders)} currency={saleCurrency} />
    </ScrollScreen>
  );
}

/** One payment from a contact, spread over that contact's unpaid orders. */
export function ReceivePaymentScreen({
  route,
}: StaticScreenProps<{ contactId: string; currency?: string }>): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const { contactId, currency = settings.saleCurrency } = route.params;
  const query = useInitialLedgerQuery(async (database) => ({
    contact: await getContact(database, contactId),
    orders: await listPayableOrders(database, contactId, currency),
  }));
  const { contact, orders = [] } = query.data ?? {};
  if (contact && orders.length > 0)
    return <ReceivePayment contact={contact} orders={orders} saleCurrency={currency} />;
  return (
    <ScrollScreen leading="close" title={t('payments.receiveTitle')}>
      {query.data ? (
        <EmptyState
          icon="wallet-outline"
          tone="success"
          title={t('payments.nothingDueTitle')}
          message={t('errors.ledger.noOrdersToSettle')}
        />
      ) : (
        <QueryFallback query={query} rowCount={3} />
      )}
    </ScrollScreen>
  );
}
