import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getRateError } from '../../components/form/fieldErrors';
import { requestConfirmation } from '../../components/overlays/dialogStore';
import { isRateFarFromLast, parseRate } from '../../lib/money/rate';
import { buildRateEntry, type RateEntry } from '../../lib/rates/rateEntry';
import type { CurrencyPair } from '../../lib/rates/rates';
import { formatRateEquation } from './rateText';

interface RateForm {
  /** The props of a RateEntryField. */
  field: {
    pair: CurrencyPair;
    entry: RateEntry;
    error: string | undefined;
    onChange: (entry: RateEntry) => void;
  };
  /** The per-unit rate, or null while the text is not a valid rate. */
  exchangeRate: string | null;
  isDirty: boolean;
  /** Resolves with null when the text is invalid, or the seller rejects a rate far from `lastRate`. */
  submitRate: () => Promise<string | null>;
}

export function useRateForm(
  pair: CurrencyPair,
  lastRate: string | null,
  initialEntry = buildRateEntry(lastRate),
): RateForm {
  const { t } = useTranslation();
  const [entry, setEntry] = useState(initialEntry);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const result = parseRate(entry.text, entry.mode);
  const exchangeRate = result.ok ? result.value : null;

  async function submitRate(): Promise<string | null> {
    setIsSubmitted(true);
    if (exchangeRate === null || lastRate === null || !isRateFarFromLast(exchangeRate, lastRate))
      return exchangeRate;
    const isConfirmed = await requestConfirmation({
      icon: 'trending-up-outline',
      tone: 'warning',
      title: t('rates.far.title'),
      message: t('rates.far.message', {
        last: formatRateEquation(pair, lastRate, entry.mode),
        next: formatRateEquation(pair, exchangeRate, entry.mode),
      }),
      confirmLabel: t('rates.far.confirm'),
      cancelLabel: t('common.keepEditing'),
    });
    return isConfirmed ? exchangeRate : null;
  }

  return {
    field: {
      pair,
      entry,
      error: isSubmitted ? getRateError(t, entry.text, entry.mode) : undefined,
      onChange: setEntry,
    },
    exchangeRate,
    isDirty: exchangeRate === null ? entry.text.trim() !== '' : exchangeRate !== lastRate,
    submitRate,
  };
}
