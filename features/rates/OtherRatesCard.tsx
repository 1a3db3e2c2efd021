import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CurrencySheet } from '../../components/form/CurrencySheet';
import { ListRow } from '../../components/ListRow';
import { showToast } from '../../components/overlays/toastStore';
import { Text } from '../../components/Text';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useLanguage } from '../../hooks/useLanguage';
import { getCurrency } from '../../lib/money/currencies';
import type { CurrencySetup, PurchaseCurrencyRate } from '../../lib/rates/currencySetup';
import { buildRateEntry } from '../../lib/rates/rateEntry';
import { CurrencyTile } from './CurrencyTile';
import { RateSheet } from './RateSheet';
import { formatRateEquation } from './rateText';

function RateRow({
  purchaseCurrency,
  rate,
  onPress,
}: PurchaseCurrencyRate & { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useDateFormat();
  const name = getCurrency(purchaseCurrency).names[useLanguage()];
  return (
    <ListRow
      leading={<CurrencyTile currency={purchaseCurrency} tone={rate ? 'info' : 'warning'} />}
      title={
        rate
          ? formatRateEquation(rate, rate.exchangeRate, buildRateEntry(rate.exchangeRate).mode)
          : name
      }
      subtitle={rate ? `${name} · ${formatDay(rate.rateDate)}` : t('rates.missingRate')}
      onPress={onPress}
    />
  );
}

export function OtherRatesCard({ setup }: { setup: CurrencySetup }): ReactElement {
  const { t } = useTranslation();
  const [isChoosingCurrency, setIsChoosingCurrency] = useState(false);
  const [editedRate, setEditedRate] = useState<PurchaseCurrencyRate | null>(null);
  const { saleCurrency, otherRates } = setup;

  function addCurrency(purchaseCurrency: string): void {
    if (purchaseCurrency === saleCurrency)
      showToast({ message: t('rates.sameCurrency', { currency: saleCurrency }) });
    else
      setEditedRate(
        [setup, ...otherRates].find((other) => other.purchaseCurrency === purchaseCurrency) ?? {
          purchaseCurrency,
          rate: null,
        },
      );
  }

  return (
    <Card title={t('rates.others')}>
      {otherRates.length === 0 && (
        <Text variant="detail" color="muted">
          {t('rates.othersEmpty')}
        </Text>
      )}
      {otherRates.map((otherRate) => (
        <RateRow
          key={otherRate.purchaseCurrency}
          {...otherRate}
          onPress={() => setEditedRate(otherRate)}
        />
      ))}
      <Button
        variant="secondary"
        icon="add"
        label={t('rates.addCurrency')}
        onPress={() => setIsChoosingCurrency(true)}
      />
      {isChoosingCurrency && (
        <CurrencySheet
          title={t('rates.addCurrency')}
          onSelect={addCurrency}
          onClose={() => setIsChoosingCurrency(false)}
        />
      )}
      {editedRate && (
        <RateSheet
          pair={{ purchaseCurrency: editedRate.purchaseCurrency, saleCurrency }}
          rate={editedRate.rate}
          onClose={() => setEditedRate(null)}
        />
      )}
    </Card>
  );
}
