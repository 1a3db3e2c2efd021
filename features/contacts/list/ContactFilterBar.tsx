import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipBar } from '../../../components/Chip';
import { Row } from '../../../components/layout/Stack';
import { showMenu } from '../../../components/overlays/menuStore';
import type { ContactFilter, ContactSort } from '../../../lib/contacts/contactQueries';

export interface ContactFilterProps {
  filter: Required<ContactFilter>;
  onChange: (changes: ContactFilter) => void;
}

const SORTS: readonly ContactSort[] = ['name', 'amountOwed', 'recentActivity'];

export function ContactFilterBar({ filter, onChange }: ContactFilterProps): ReactElement {
  const { t } = useTranslation();
  const sortLabel = t(`contacts.sorts.${filter.sort}`);

  function openSortMenu(): void {
    showMenu({
      title: t('contacts.sortTitle'),
      items: SORTS.map((sort) => ({
        label: t(`contacts.sorts.${sort}`),
        isChecked: sort === filter.sort,
        onPress: () => onChange({ sort }),
      })),
    });
  }

  return (
    <ChipBar>
      <Row gap={8} style={{ marginRight: 'auto' }}>
        <Chip
          label={t('contacts.active')}
          isSelected={!filter.archived}
          onPress={() => onChange({ archived: false })}
        />
        <Chip
          label={t('contacts.archived')}
          isSelected={filter.archived}
          onPress={() => onChange({ archived: true })}
        />
      </Row>
      <Chip
        opensPicker
        icon="swap-vertical"
        label={sortLabel}
        accessibilityLabel={t('contacts.sortLabel', { sort: sortLabel })}
        onPress={openSortMenu}
      />
    </ChipBar>
  );
}
