import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { SelectField } from '../../../components/form/SelectField';
import { Sheet } from '../../../components/overlays/Sheet';
import { buildRateEntry } from '../../../lib/rates/rateEntry';
import { findDefaultRate, type CurrencyPair } from '../../../lib/rates/rates';
import { RateEntryField } from '../../rates/RateEntryField';
import { useDefaultRates } from '../../rates/useDefaultRates';
import { useRateForm } from '../../rates/useRateForm';

interface RateQuestionProps {
  pair: CurrencyPair;
  rate: string | undefined;
  onChange: (rate: string) => void;
}

function RateForm({
  pair,
  rate,
  savedRate,
  onChange,
}: RateQuestionProps & { savedRate: string | null }): ReactElement {
  const { t } = useTranslation();
  const { field, submitRate } = useRateForm(pair, savedRate, buildRateEntry(rate ?? savedRate));

  async function confirmRate(): Promise<void> {
    const exchangeRate = await submitRate();
    if (exchangeRate !== null) onChange(exchangeRate);
  }

  return (
    <>
      <RateEntryField {...field} autoFocus />
      <Button label={t('import.questions.useRate')} onPress={confirmRate} />
    </>
  );
}

/** Today's saved rate is only a suggestion, because it may be far from the rate of old orders. */
export function RateQuestion({ pair, rate, onChange }: RateQuestionProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { purchaseCurrency, saleCurrency } = pair;
  const savedRate = findDefaultRate(useDefaultRates().data ?? [], purchaseCurrency, saleCurrency);
  const label = t('import.questions.rate', { currency: purchaseCurrency });

  function confirmRate(exchangeRate: string): void {
    setIsOpen(false);
    onChange(exchangeRate);
  }

  return (
    <>
      <SelectField
        layout="inline"
        icon="create-outline"
        label={label}
        value={rate === undefined ? t('import.questions.enterRate') : `${rate} ${saleCurrency}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={label}
          subtitle={t('import.questions.rateHint')}
          onClose={() => setIsOpen(false)}
        >
          <RateForm pair={pair} rate={rate} savedRate={savedRate} onChange={confirmRate} />
        </Sheet>
      )}
    </>
  );
}
