import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../hooks/useLanguage';
import { searchCurrencies } from '../../lib/money/currencies';
import { ListRow } from '../ListRow';
import { Sheet } from '../overlays/Sheet';
import { SearchableList } from '../SearchableList';
import { NoMatchState } from '../states/NoMatchState';

interface CurrencyListProps {
  selectedCode?: string;
  onSelect: (code: string) => void;
}

function CurrencyList({ selectedCode, onSelect }: CurrencyListProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [searchText, setSearchText] = useState('');
  return (
    <SearchableList
      placeholder={t('common.searchCurrency')}
      searchText={searchText}
      onChangeSearchText={setSearchText}
      query={{ rows: searchCurrencies(searchText) }}
      keyExtractor={({ code }) => code}
      empty={<NoMatchState onClear={() => setSearchText('')} />}
      renderItem={({ item: { code, symbol, names } }) => (
        <ListRow
          title={code}
          subtitle={names[language]}
          value={symbol === code ? undefined : symbol}
          isChecked={code === selectedCode}
          onPress={() => onSelect(code)}
        />
      )}
    />
  );
}

/** The searchable ISO 4217 list. It closes itself before it calls `onSelect`. */
export function CurrencySheet({
  title,
  selectedCode,
  onSelect,
  onClose,
}: CurrencyListProps & { title: string; onClose: () => void }): ReactElement {
  return (
    <Sheet isTall title={title} onClose={onClose}>
      <CurrencyList
        selectedCode={selectedCode}
        onSelect={(code) => {
          onClose();
          onSelect(code);
        }}
      />
    </Sheet>
  );
}
