import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/overlays/Sheet';
import { useSheetDiscardGuard } from '../../components/overlays/useSheetDiscardGuard';
import { useLanguage } from '../../hooks/useLanguage';
import { useLedgerWrite } from '../../hooks/useLedgerWrite';
import { getCurrency } from '../../lib/money/currencies';
import { confirmCurrencies } from '../../lib/rates/currencySetup';
import {
  removeDefaultRate,
  setDefaultRate,
  type CurrencyPair,
  type DefaultRate,
} from '../../lib/rates/rates';
import { RateEntryField } from './RateEntryField';
import { useRateForm } from './useRateForm';

interface RateSheetProps {
  pair: CurrencyPair;
  /** The stored rate of `pair`. */
  rate: DefaultRate | null;
  onClose: () => void;
}

function RateSheetForm({ pair, rate, onClose }: RateSheetProps): ReactElement {
  const { t } = useTranslation();
  const writeLedger = useLedgerWrite();
  const { field, isDirty, submitRate } = useRateForm(pair, rate?.exchangeRate ?? null);
  useSheetDiscardGuard(isDirty);
  const currency = pair.purchaseCurrency;

  async function saveRate(): Promise<void> {
    const exchangeRate = await submitRate();
    if (exchangeRate === null) return;
    const result = await writeLedger(
      (database) => confirmCurrencies(database, { ...pair, exchangeRate }),
      { message: t('rates.saved', { currency }) },
    );
    if (result.ok) onClose();
  }

  async function removeRate(removedRate: DefaultRate): Promise<void> {
    const result = await writeLedger((database) => removeDefaultRate(database, pair), {
      message: t('rates.removed', { currency }),
      undo: (database) => setDefaultRate(database, removedRate),
    });
    if (result.ok) onClose();
  }

  return (
    <>
      <RateEntryField {...field} autoFocus />
      <Button label={t('rates.save')} onPress={saveRate} />
      {rate && (
        <Button variant="plain" label={t('rates.remove')} onPress={() => removeRate(rate)} />
      )}
    </>
  );
}

/** Sets or removes the default rate of one purchase currency. */
export function RateSheet(props: RateSheetProps): ReactElement {
  const { t } = useTranslation();
  const { code, names } = getCurrency(props.pair.purchaseCurrency);
  return (
    <Sheet
      title={t('rates.rateOf', { currency: code })}
      subtitle={names[useLanguage()]}
      onClose={props.onClose}
    >
      <RateSheetForm {...props} />
    </Sheet>
  );
}
