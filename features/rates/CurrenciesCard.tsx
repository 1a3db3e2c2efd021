import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { CurrencySheet } from '../../components/form/CurrencySheet';
import { ListRow } from '../../components/ListRow';
import type { Tone } from '../../constants/colors';
import { useLanguage } from '../../hooks/useLanguage';
import { useLedgerWrite } from '../../hooks/useLedgerWrite';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { getCurrency } from '../../lib/money/currencies';
import type { CurrencySetup } from '../../lib/rates/currencySetup';
import { changeSaleCurrency } from '../../lib/settings/saleCurrency';
import { updateSettings } from '../../lib/settings/settings';
import { CurrencyTile } from './CurrencyTile';

interface CurrencyRowProps {
  label: string;
  currency: string;
  tone: Tone;
  onChange: (currency: string) => void;
}

function CurrencyRow({ label, currency, tone, onChange }: CurrencyRowProps): ReactElement {
  const language = useLanguage();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        leading={<CurrencyTile currency={currency} tone={tone} />}
        title={label}
        subtitle={getCurrency(currency).names[language]}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <CurrencySheet
          title={label}
          selectedCode={currency}
          onSelect={(code) => {
            if (code !== currency) onChange(code);
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export function CurrenciesCard({ setup }: { setup: CurrencySetup }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const writeLedger = useLedgerWrite();

  function selectSaleCurrency(saleCurrency: string): void {
    if (setup.hasRecords) navigation.navigate('SaleCurrencyChange', { saleCurrency });
    else
      void writeLedger((database) =>
        changeSaleCurrency(database, { saleCurrency, exchangeRate: null }),
      );
  }

  return (
    <Card title={t('rates.currencies')}>
      <CurrencyRow
        label={t('rates.saleCurrency')}
        currency={setup.saleCurrency}
        tone="success"
        onChange={selectSaleCurrency}
      />
      <Divider />
      <CurrencyRow
        label={t('rates.purchaseCurrency')}
        currency={setup.purchaseCurrency}
        tone="highlight"
        onChange={(purchaseCurrency) =>
          writeLedger((database) => updateSettings(database, { purchaseCurrency }))
        }
      />
    </Card>
  );
}
