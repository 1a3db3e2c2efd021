import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../components/form/TextField';
import { Column } from '../../components/layout/Stack';
import { Notice } from '../../components/Notice';
import { SegmentedControl } from '../../components/SegmentedControl';
import { formatMoney } from '../../lib/money/format';
import { parseRate, type RateEntryMode } from '../../lib/money/rate';
import { buildRateExample, changeRateEntryMode, type RateEntry } from '../../lib/rates/rateEntry';
import type { CurrencyPair } from '../../lib/rates/rates';
import { getRateSides } from './rateText';

const RATE_ENTRY_MODES: readonly RateEntryMode[] = ['perUnit', 'perHundred', 'inverted'];

interface RateEntryFieldProps {
  pair: CurrencyPair;
  entry: RateEntry;
  onChange: (entry: RateEntry) => void;
  error?: string;
  autoFocus?: boolean;
}

function RateExample({ pair, entry }: Pick<RateEntryFieldProps, 'pair' | 'entry'>): ReactElement {
  const { t } = useTranslation();
  const result = parseRate(entry.text, entry.mode);
  if (!result.ok)
    return <Notice tone="neutral" icon="swap-horizontal" message={t('rates.examplePrompt')} />;
  const { amount, convertedAmount } = buildRateExample({
    fromCurrency: pair.purchaseCurrency,
    toCurrency: pair.saleCurrency,
    exchangeRate: result.value,
  });
  return (
    <Notice
      icon="swap-horizontal"
      message={t('rates.example', {
        amount: formatMoney(amount, pair.purchaseCurrency),
        convertedAmount: formatMoney(convertedAmount, pair.saleCurrency),
      })}
    />
  );
}

/** A rate typed per 1, per 100 or inverted, with a live example. */
export function RateEntryField({
  pair,
  entry,
  onChange,
  error,
  autoFocus,
}: RateEntryFieldProps): ReactElement {
  const { t } = useTranslation();
  const { base, quoteCurrency } = getRateSides(pair, entry.mode);
  return (
    <Column gap={10}>
      <SegmentedControl
        options={RATE_ENTRY_MODES.map((mode) => ({
          value: mode,
          label: t('rates.perBase', { base: getRateSides(pair, mode).base }),
        }))}
        value={entry.mode}
        onChange={(mode) => onChange(changeRateEntryMode(entry, mode))}
      />
      <TextField
        layout="inline"
        label={`${base} =`}
        trailing={quoteCurrency}
        inputMode="decimal"
        isEmphasized
        selectTextOnFocus
        autoFocus={autoFocus}
        placeholder={t('rates.ratePlaceholder')}
        value={entry.text}
        onChangeText={(text) => onChange({ ...entry, text })}
        error={error}
      />
      <RateExample pair={pair} entry={entry} />
    </Column>
  );
}
