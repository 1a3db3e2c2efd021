import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlays/Sheet';
import { SearchableList } from '../../components/SearchableList';
import { EmptyState } from '../../components/states/EmptyState';
import { Avatar } from '../../components/Tile';
import { usePagedLedgerQuery } from '../../hooks/useLedgerQuery';
import type { Contact } from '../../lib/contacts/contact';
import { listContactChoices } from '../../lib/contacts/contactChoices';
import { describeContactKind } from './describeContactKind';
import { QuickCreateRow } from './QuickCreateRow';

interface ContactChoicesProps {
  onSelect: (contact: Contact) => void;
}

function ContactChoices({ onSelect }: ContactChoicesProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const typedName = searchText.trim();
  const query = usePagedLedgerQuery(
    ['contactChoices', typedName],
    (database, cursor: number | null) => listContactChoices(database, typedName, cursor),
  );
  return (
    <SearchableList
      placeholder={t('contacts.picker.search')}
      searchText={searchText}
      onChangeSearchText={setSearchText}
      query={query}
      keyExtractor={(contact) => contact.id}
      footer={typedName === '' ? null : <QuickCreateRow name={typedName} onCreate={onSelect} />}
      empty={
        typedName === '' ? (
          <EmptyState
            icon="people-outline"
            title={t('contacts.picker.emptyTitle')}
            message={t('contacts.picker.emptyMessage')}
          />
        ) : (
          <></>
        )
      }
      renderItem={({ item: contact }) => (
        <ListRow
          leading={<Avatar name={contact.name} size={38} />}
          title={contact.name}
          subtitle={[describeContactKind(contact, t), contact.phone].filter(Boolean).join(' · ')}
          trailing={null}
          onPress={() => onSelect(contact)}
        />
      )}
    />
  );
}

/** Chooses an active contact or creates a customer. It closes itself before it calls `onSelect`. */
export function ContactPickerSheet({
  onSelect,
  onClose,
}: ContactChoicesProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isTall title={t('contacts.picker.title')} onClose={onClose}>
      <ContactChoices
        onSelect={(contact) => {
          onClose();
          onSelect(contact);
        }}
      />
    </Sheet>
  );
}
