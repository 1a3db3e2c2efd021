import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { Chip, ChipBar } from '../../../components/Chip';
import { Field } from '../../../components/form/Field';
import { ListRow } from '../../../components/ListRow';
import { requestConfirmation } from '../../../components/overlays/dialogStore';
import { showToast } from '../../../components/overlays/toastStore';
import { Avatar } from '../../../components/Tile';
import { useDatabase } from '../../../hooks/useDatabase';
import { useLedgerQuery } from '../../../hooks/useLedgerQuery';
import { getContactPriceLevel, type Contact } from '../../../lib/contacts/contact';
import { listRecentContacts } from '../../../lib/contacts/contactQueries';
import type { PrefillContext } from '../../../lib/orders/linePrefill';
import { buildDraftContact } from '../../../lib/orders/orderDraft';
import { ContactPickerSheet } from '../../contacts/ContactPickerSheet';
import { describePriceLevel } from '../../products/productText';
import { repriceLines } from './linePricing';
import type { OrderForm } from './orderForm';

export function CustomerCard({
  form,
  prefillContext,
}: {
  form: OrderForm;
  prefillContext: PrefillContext;
}): ReactElement {
  const { t } = useTranslation();
  const database = useDatabase();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { data: recentContacts = [] } = useLedgerQuery(['recentContacts'], listRecentContacts);
  const {
    field: { value: contact, onChange },
    fieldState: { error },
  } = useController({
    control: form.control,
    name: 'contact',
    rules: { required: t('orders.editor.customerRequired') },
  });

  async function selectContact(newContact: Contact): Promise<void> {
    onChange(buildDraftContact(newContact));
    const level = getContactPriceLevel(newContact);
    if (
      newContact.id === contact?.id ||
      form.getValues('lines').every((line) => line.priceLevel === level)
    )
      return;
    const shouldReprice = await requestConfirmation({
      icon: 'pricetags-outline',
      tone: 'highlight',
      title: t('orders.editor.repriceTitle', { name: newContact.name }),
      message: t('orders.editor.repriceMessage', { level: describePriceLevel(level, t) }),
      confirmLabel: t('orders.editor.reprice'),
      cancelLabel: t('orders.editor.keepPrices'),
    });
    if (!shouldReprice) return;
    await repriceLines(database, form, level, prefillContext).catch(() =>
      showToast({ tone: 'danger', message: t('common.loadFailedTitle') }),
    );
  }

  return (
    <Card>
      <Field error={error?.message}>
        {contact ? (
          <ListRow
            leading={<Avatar name={contact.name} />}
            title={contact.name}
            subtitle={
              contact.agentLevel === null
                ? t('orders.editor.customerPrices')
                : t('orders.editor.agentPrices', { level: contact.agentLevel })
            }
            onPress={() => setIsPickerOpen(true)}
          />
        ) : (
          <ListRow
            icon="person-add-outline"
            tone={error ? 'danger' : 'highlight'}
            title={t('orders.editor.chooseCustomer')}
            subtitle={t('orders.editor.chooseCustomerHint')}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </Field>
      {!contact && recentContacts.length > 0 && (
        <ChipBar isInCard>
          {recentContacts.map((recentContact) => (
            <Chip
              key={recentContact.id}
              label={recentContact.name}
              onPress={() => selectContact(recentContact)}
            />
          ))}
        </ChipBar>
      )}
      {isPickerOpen && (
        <ContactPickerSheet onSelect={selectContact} onClose={() => setIsPickerOpen(false)} />
      )}
    </Card>
  );
}
