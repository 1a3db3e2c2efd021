import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FloatingButton } from '../../components/FloatingButton';
import { SearchField } from '../../components/form/SearchField';
import { Screen } from '../../components/layout/Screen';
import { Column } from '../../components/layout/Stack';
import { PagedList } from '../../components/PagedList';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useLedgerQuery, usePagedLedgerQuery } from '../../hooks/useLedgerQuery';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { countContacts, listContacts, type ContactFilter } from '../../lib/contacts/contactQueries';
import { ContactCard } from './list/ContactCard';
import { ContactFilterBar } from './list/ContactFilterBar';
import { ContactsEmptyState } from './list/ContactsEmptyState';

const INITIAL_FILTER: Required<ContactFilter> = {
  kind: 'customer',
  searchText: '',
  archived: false,
  sort: 'name',
};

export function ContactsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [filter, setFilter] = useState(INITIAL_FILTER);
  const query = usePagedLedgerQuery(['contacts', filter], (database, cursor: number | null) =>
    listContacts(database, filter, cursor),
  );
  const { data: counts } = useLedgerQuery(['contactCounts'], countContacts);

  function changeFilter(changes: ContactFilter): void {
    setFilter((current) => ({ ...current, ...changes }));
  }

  return (
    <Screen
      leading="none"
      title={t('common.tabs.Contacts')}
      subtitle={
        counts &&
        `${t('contacts.customerCount', { count: counts.customer.active })} · ${t('contacts.agentCount', { count: counts.agent.active })}`
      }
      actions={[
        {
          icon: 'settings-outline',
          label: t('common.settings'),
          onPress: () => navigation.navigate('Settings'),
        },
      ]}
      accessory={
        <Column gap={8}>
          <SegmentedControl
            variant="header"
            options={[
              { value: 'customer', label: t('contacts.kinds.customer') },
              { value: 'agent', label: t('contacts.kinds.agent') },
            ]}
            value={filter.kind}
            onChange={(kind) => changeFilter({ kind })}
          />
          <SearchField
            placeholder={t('contacts.search')}
            value={filter.searchText}
            onChangeText={(searchText) => changeFilter({ searchText })}
          />
        </Column>
      }
    >
      <ContactFilterBar filter={filter} onChange={changeFilter} />
      <PagedList
        hasFloatingButton
        query={query}
        resetKey={filter}
        keyExtractor={(contact) => contact.id}
        empty={<ContactsEmptyState filter={filter} onChange={changeFilter} />}
        renderItem={({ item: contact }) => <ContactCard contact={contact} />}
      />
      <FloatingButton
        label={t(`contacts.editor.newTitle.${filter.kind}`)}
        onPress={() => navigation.navigate('ContactEditor', { kind: filter.kind })}
      />
    </Screen>
  );
}
