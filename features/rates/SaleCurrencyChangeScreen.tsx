import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { ListRow } from '../../components/ListRow';
import { QueryFallback } from '../../components/states/QueryFallback';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useInitialLedgerQuery } from '../../hooks/useLedgerQuery';
import { useLedgerWrite } from '../../hooks/useLedgerWrite';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { suggestRateEntry } from '../../lib/rates/rateEntry';
import { findDefaultRate, listDefaultRates, type DefaultRate } from '../../lib/rates/rates';
import {
  changeSaleCurrency,
  previewSaleCurrencyChange,
  type SaleCurrencyPreview,
} from '../../lib/settings/saleCurrency';
import { PricePreviewCard } from './PricePreviewCard';
import { RateEntryField } from './RateEntryField';
import { useRateForm } from './useRateForm';

interface ChangeFormProps {
  saleCurrency: string;
  preview: SaleCurrencyPreview;
  rates: DefaultRate[];
}

function ChangeForm({ saleCurrency, preview, rates }: ChangeFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const writeLedger = useLedgerWrite();
  const { previousCurrency, productCount } = preview;
  const pair = { purchaseCurrency: previousCurrency, saleCurrency };
  const initialEntry = suggestRateEntry(rates, pair);
  const form = useRateForm(
    pair,
    findDefaultRate(rates, previousCurrency, saleCurrency),
    initialEntry,
  );
  const { allowLeaving } = useDiscardGuard(form.field.entry.text !== initialEntry.text);
  const needsRate = productCount > 0;
  const textValues = { currency: saleCurrency };

  async function applyChange(): Promise<void> {
    const exchangeRate = needsRate ? await form.submitRate() : null;
    if (needsRate && exchangeRate === null) return;
    const result = await writeLedger(
      (database) => changeSaleCurrency(database, { saleCurrency, exchangeRate }),
      { message: t('rates.change.done', textValues) },
    );
    if (!result.ok) return;
    allowLeaving();
    navigation.goBack();
  }

  return (
    <ScrollScreen
      leading="close"
      title={t('rates.change.title', textValues)}
      subtitle={t('rates.change.subtitle', { currency: previousCurrency })}
      footer={<Button grow label={t('rates.change.confirm', textValues)} onPress={applyChange} />}
    >
      {needsRate && (
        <>
          <Card title={t('rates.change.rate')}>
            <RateEntryField {...form.field} />
          </Card>
          <PricePreviewCard
            preview={preview}
            saleCurrency={saleCurrency}
            exchangeRate={form.exchangeRate}
          />
        </>
      )}
      <Card title={t('rates.change.effects')}>
        {needsRate && (
          <ListRow
            icon="pricetags-outline"
            tone="warning"
            title={t('rates.change.productsTitle', { count: productCount })}
            subtitle={t('rates.change.productsMessage')}
          />
        )}
        <ListRow
          icon="add-circle-outline"
          tone="info"
          title={t('rates.change.newOrdersTitle', textValues)}
          subtitle={t('rates.change.newOrdersMessage', textValues)}
        />
        <ListRow
          icon="shield-checkmark-outline"
          tone="success"
          title={t('rates.change.savedOrdersTitle')}
          subtitle={t('rates.change.savedOrdersMessage')}
        />
      </Card>
    </ScrollScreen>
  );
}

export function SaleCurrencyChangeScreen({
  route,
}: StaticScreenProps<{ saleCurrency: string }>): ReactElement {
  const { t } = useTranslation();
  const { saleCurrency } = route.params;
  const query = useInitialLedgerQuery(async (database) => ({
    preview: await previewSaleCurrencyChange(database),
    rates: await listDefaultRates(database),
  }));
  if (query.data) return <ChangeForm saleCurrency={saleCurrency} {...query.data} />;
  return (
    <ScrollScreen leading="close" title={t('rates.change.title', { currency: saleCurrency })}>
      <QueryFallback query={query} rowCount={3} />
    </ScrollScreen>
  );
}
