import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { DetailListHeader } from '../../../components/layout/DetailListHeader';
import { Screen } from '../../../components/layout/Screen';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { Notice } from '../../../components/Notice';
import { showMenu } from '../../../components/overlays/menuStore';
import { EmptyState } from '../../../components/states/EmptyState';
import { NotFoundState } from '../../../components/states/NotFoundState';
import { QueryFallback } from '../../../components/states/QueryFallback';
import { useLedgerQuery } from '../../../hooks/useLedgerQuery';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { getContact } from '../../../lib/contacts/contactQueries';
import { formatMoney } from '../../../lib/money/format';
import { OrderList } from '../../orders/list/OrderList';
import { describeContactKind } from '../describeContactKind';
import { useContactActions } from '../useContactActions';
import { ContactDetailsCard } from './ContactDetailsCard';
import { ContactTotalsCard } from './ContactTotalsCard';

export function ContactDetailScreen({
  route,
}: StaticScreenProps<{ contactId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { setArchived, buildMenuItems } = useContactActions();
  const { contactId } = route.params;
  const query = useLedgerQuery(['contact', contactId], (database) =>
    getContact(database, contactId),
  );
  const contact = query.data;

  if (!contact || query.isError) {
    return (
      <ScrollScreen title={t('contacts.detail.title')}>
        {contact === null ? (
          <NotFoundState record="contact" />
        ) : (
          <QueryFallback query={query} rowCount={3} />
        )}
      </ScrollScreen>
    );
  }

  const dueTotals = contact.totals.filter(({ amountDue }) => amountDue > 0);

  function receivePayment(): void {
    const items = dueTotals.map(({ saleCurrency: currency, amountDue }) => ({
      label: currency,
      description: t('orders.detail.amountDue', { amount: formatMoney(amountDue, currency) }),
      onPress: () => navigation.navigate('ReceivePayment', { contactId, currency }),
    }));
    if (items.length > 1) showMenu({ title: t('contacts.detail.receivePayment'), items });
    else items[0]?.onPress();
  }

  return (
    <Screen
      title={contact.name}
      subtitle={describeContactKind(contact, t)}
      actions={[
        {
          icon: 'create-outline',
          label: t('common.edit'),
          onPress: () => navigation.navigate('ContactEditor', { contactId }),
        },
        {
          icon: 'ellipsis-horizontal',
          label: t('common.more'),
          onPress: () =>
            showMenu({ title: contact.name, items: buildMenuItems(contact, navigation.goBack) }),
        },
      ]}
      footer={
        <>
          {dueTotals.length > 0 && (
            <Button
              grow
              variant="secondary"
              label={t('contacts.detail.receivePayment')}
              onPress={receivePayment}
            />
          )}
          {contact.archived ? (
            <Button grow label={t('common.restore')} onPress={() => setArchived(contact, false)} />
          ) : (
            <Button
              grow
              label={t('contacts.actions.newOrder')}
              onPress={() => navigation.navigate('OrderEditor', { contactId })}
            />
          )}
        </>
      }
    >
      <OrderList
        filter={{ contactId }}
        header={
          <DetailListHeader listTitle={t('contacts.detail.history')}>
            {contact.totals.map((totals) => (
              <ContactTotalsCard key={totals.saleCurrency} contactId={contactId} totals={totals} />
            ))}
            <ContactDetailsCard contact={contact} />
            {contact.archived && (
              <Notice
                tone="warning"
                icon="archive-outline"
                message={t('contacts.detail.archivedNotice')}
              />
            )}
          </DetailListHeader>
        }
        empty={
          <EmptyState
            icon="receipt-outline"
            title={t('contacts.noOrders')}
            message={t('contacts.detail.noOrders')}
          />
        }
      />
    </Screen>
  );
}
