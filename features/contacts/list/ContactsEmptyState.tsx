import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/states/EmptyState';
import { NoMatchState } from '../../../components/states/NoMatchState';
import { useLedgerQuery } from '../../../hooks/useLedgerQuery';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { listContacts } from '../../../lib/contacts/contactQueries';
import type { ContactFilterProps } from './ContactFilterBar';

/** Points to the other kind of contact when the search matches there. */
function NoContactMatch({ filter, onChange }: ContactFilterProps): ReactElement {
  const { t } = useTranslation();
  const kind = filter.kind === 'agent' ? 'customer' : 'agent';
  const otherFilter = { ...filter, kind } as const;
  const { data: otherPage } = useLedgerQuery(
    ['otherKindContacts', otherFilter],
    (database) => listContacts(database, otherFilter),
    { keepsPrevious: true },
  );
  if (!otherPage?.items.length)
    return <NoMatchState onClear={() => onChange({ searchText: '' })} />;
  return (
    <EmptyState
      icon="search-outline"
      tone="info"
      title={t(`contacts.otherKind.${kind}.title`)}
      action={{ label: t(`contacts.otherKind.${kind}.action`), onPress: () => onChange({ kind }) }}
    />
  );
}

export function ContactsEmptyState({ filter, onChange }: ContactFilterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { kind, searchText, archived } = filter;
  if (searchText.trim() !== '') return <NoContactMatch filter={filter} onChange={onChange} />;
  if (archived) {
    return (
      <EmptyState
        icon="archive-outline"
        tone="neutral"
        title={t('contacts.empty.archivedTitle')}
        message={t('contacts.empty.archivedMessage')}
      />
    );
  }
  return (
    <EmptyState
      icon={kind === 'agent' ? 'ribbon-outline' : 'people-outline'}
      title={t(`contacts.empty.${kind}.title`)}
      message={t(`contacts.empty.${kind}.message`)}
      action={{
        label: t(`contacts.add.${kind}`),
        icon: 'add',
        onPress: () => navigation.navigate('ContactEditor', { kind }),
      }}
    >
      <Button
        variant="plain"
        label={t('contacts.empty.import')}
        onPress={() => navigation.navigate('Import', { kind: 'contacts' })}
      />
    </EmptyState>
  );
}
