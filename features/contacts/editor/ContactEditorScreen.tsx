import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { getTextError } from '../../../components/form/fieldErrors';
import { FormTextField } from '../../../components/form/FormTextField';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { NotFoundState } from '../../../components/states/NotFoundState';
import { QueryFallback } from '../../../components/states/QueryFallback';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useInitialLedgerQuery } from '../../../hooks/useLedgerQuery';
import { useLedgerWrite } from '../../../hooks/useLedgerWrite';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import {
  buildContactInput,
  type ContactInput,
  type ContactKind,
} from '../../../lib/contacts/contact';
import { getContact } from '../../../lib/contacts/contactQueries';
import { saveContact } from '../../../lib/contacts/contactWrites';
import { createId } from '../../../lib/database/id';
import { TEXT_LIMITS } from '../../../lib/database/validation';
import { buildContactFormValues, type ContactFormValues } from './contactForm';
import { IdentityCard } from './IdentityCard';

function ContactEditorForm({
  contact,
  isNew,
}: {
  contact: ContactInput;
  isNew: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const writeLedger = useLedgerWrite();
  const { control, formState, handleSubmit } = useForm<ContactFormValues>({
    mode: 'onTouched',
    defaultValues: buildContactFormValues(contact),
  });
  const kind = useWatch({ control, name: 'kind' });
  const { allowLeaving } = useDiscardGuard(formState.isDirty);

  async function saveValues(values: ContactFormValues): Promise<void> {
    const result = await writeLedger(
      (database) => saveContact(database, { ...values, id: contact.id }),
      { message: ({ name }) => t('contacts.editor.saved', { name }) },
    );
    if (!result.ok) return;
    allowLeaving();
    if (isNew) navigation.replace('ContactDetail', { contactId: contact.id });
    else navigation.goBack();
  }

  return (
    <ScrollScreen
      leading="close"
      title={t(`contacts.editor.${isNew ? 'newTitle' : 'editTitle'}.${kind}`)}
      footer={
        <Button grow label={t(`contacts.editor.save.${kind}`)} onPress={handleSubmit(saveValues)} />
      }
    >
      <IdentityCard control={control} contactId={contact.id} autoFocus={isNew} />
      <Card title={t('contacts.editor.delivery')}>
        <FormTextField
          control={control}
          name="phone"
          label={t('contacts.editor.phone')}
          inputMode="tel"
          placeholder={t('common.optional')}
          validate={(text) => getTextError(t, text, TEXT_LIMITS.phone)}
        />
        <FormTextField
          multiline
          control={control}
          name="address"
          label={t('contacts.editor.address')}
          placeholder={t('common.optional')}
          validate={(text) => getTextError(t, text, TEXT_LIMITS.address)}
        />
      </Card>
      <Card>
        <FormTextField
          multiline
          control={control}
          name="note"
          label={t('contacts.editor.note')}
          placeholder={t('contacts.editor.notePlaceholder')}
          validate={(text) => getTextError(t, text, TEXT_LIMITS.note)}
        />
      </Card>
    </ScrollScreen>
  );
}

type ContactEditorParameters = { contactId?: string; kind?: ContactKind } | undefined;

export function ContactEditorScreen({
  route,
}: StaticScreenProps<ContactEditorParameters>): ReactElement {
  const { t } = useTranslation();
  const { contactId, kind = 'customer' } = route.params ?? {};
  const query = useInitialLedgerQuery<ContactInput | null>(async (database) =>
    contactId === undefined
      ? { ...buildContactInput(createId(), ''), kind }
      : getContact(database, contactId),
  );
  if (query.data) return <ContactEditorForm contact={query.data} isNew={contactId === undefined} />;
  return (
    <ScrollScreen leading="close" title={t('contacts.detail.title')}>
      {query.data === null ? (
        <NotFoundState record="contact" />
      ) : (
        <QueryFallback query={query} rowCount={3} />
      )}
    </ScrollScreen>
  );
}
