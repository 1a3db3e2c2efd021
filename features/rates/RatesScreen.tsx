import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { Notice } from '../../components/Notice';
import { QueryFallback } from '../../components/states/QueryFallback';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { useLedgerWrite } from '../../hooks/useLedgerWrite';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import {
  confirmCurrencies,
  getCurrencySetup,
  type CurrencySetup,
} from '../../lib/rates/currencySetup';
import { CurrenciesCard } from './CurrenciesCard';
import { OtherRatesCard } from './OtherRatesCard';
import { RateEntryField } from './RateEntryField';
import { useRateForm } from './useRateForm';

function RatesForm({ setup }: { setup: CurrencySetup }): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useDateFormat();
  const navigation = useStackNavigation();
  const writeLedger = useLedgerWrite();
  const { saleCurrency, purchaseCurrency, currenciesConfirmed, rate } = setup;
  const pair = { purchaseCurrency, saleCurrency };
  const needsRate = purchaseCurrency !== saleCurrency;
  const { field, isDirty, submitRate } = useRateForm(pair, rate?.exchangeRate ?? null);
  const { allowLeaving } = useDiscardGuard(isDirty);

  async function saveSetup(): Promise<void> {
    const exchangeRate = needsRate ? await submitRate() : null;
    if (needsRate && exchangeRate === null) return;
    const result = await writeLedger(
      (database) =>
        confirmCurrencies(database, exchangeRate === null ? null : { ...pair, exchangeRate }),
      {
        message: currenciesConfirmed
          ? t('rates.saved', { currency: purchaseCurrency })
          : t('rates.confirmed'),
      },
    );
    if (result.ok && !currenciesConfirmed) {
      allowLeaving();
      navigation.goBack();
    }
  }

  return (
    <ScrollScreen
      title={t('rates.title')}
      subtitle={t(currenciesConfirmed ? 'rates.subtitle' : 'rates.setupSubtitle')}
      footer={
        (needsRate || !currenciesConfirmed) && (
          <Button
            grow
            label={t(currenciesConfirmed ? 'rates.save' : 'rates.confirm')}
            onPress={saveSetup}
          />
        )
      }
    >
      {!currenciesConfirmed && <Notice tone="highlight" message={t('rates.setupMessage')} />}
      <CurrenciesCard setup={setup} />
      {needsRate ? (
        <Card
          title={t('rates.rateOf', { currency: purchaseCurrency })}
          trailing={
            rate ? t('rates.updated', { date: formatDay(rate.rateDate) }) : t('rates.notSet')
          }
        >
          <RateEntryField {...field} />
        </Card>
      ) : (
        <Notice tone="success" message={t('rates.sameCurrency', { currency: saleCurrency })} />
      )}
      {(currenciesConfirmed || setup.otherRates.length > 0) && <OtherRatesCard setup={setup} />}
    </ScrollScreen>
  );
}

export function RatesScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useLedgerQuery(['currencySetup'], getCurrencySetup);
  if (!query.data) {
    return (
      <ScrollScreen title={t('rates.title')}>
        <QueryFallback query={query} rowCount={3} />
      </ScrollScreen>
    );
  }
  const { purchaseCurrency, saleCurrency, rate } = query.data;
  // The rate field starts again from the stored rate whenever that rate or its currencies change.
  return (
    <RatesForm
      key={[purchaseCurrency, saleCurrency, rate?.exchangeRate].join()}
      setup={query.data}
    />
  );
}
