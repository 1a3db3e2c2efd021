import { formatRateInput, type RateEntryMode } from '../../lib/money/rate';
import type { CurrencyPair } from '../../lib/rates/rates';

/** The two ends of an equation such as "100 JPY = 4.8 CNY". */
export function getRateSides(
  { purchaseCurrency, saleCurrency }: CurrencyPair,
  mode: RateEntryMode,
): { base: string; quoteCurrency: string } {
  if (mode === 'inverted') return { base: `1 ${saleCurrency}`, quoteCurrency: purchaseCurrency };
  return {
    base: `${mode === 'perHundred' ? 100 : 1} ${purchaseCurrency}`,
    quoteCurrency: saleCurrency,
  };
}

export function formatRateEquation(
  pair: CurrencyPair,
  exchangeRate: string,
  mode: RateEntryMode,
): string {
  const { base, quoteCurrency } = getRateSides(pair, mode);
  return `${base} = ${formatRateInput(exchangeRate, mode)} ${quoteCurrency}`;
}
