import { getCurrency } from './currencies';
import { formatFixedDecimal } from './decimal';

const MINUS_SIGN = '−';
const NO_BREAK_SPACE = '\u00a0';

export function getCurrencySymbol(currency: string): string {
  return getCurrency(currency).symbol;
}

/** Writes minor units as editable text that `parseAmount` reads back: "1648.00". */
export function formatAmountInput(amount: number, currency: string): string {
  return formatFixedDecimal(BigInt(amount), getCurrency(currency).exponent);
}

/** An empty amount is an empty text. */
export function formatOptionalAmount(amount: number | null, currency: string): string {
  return amount === null ? '' : formatAmountInput(amount, currency);
}

/** "¥1,648.00", "JP¥3,200", "−¥8.00". With `signed`, a positive amount starts with "+". */
export function formatMoney(
  amount: number,
  currency: string,
  { signed = false }: { signed?: boolean } = {},
): string {
  const symbol = getCurrencySymbol(currency);
  const prefix = /[A-Za-z]$/.test(symbol) ? symbol + NO_BREAK_SPACE : symbol;
  const digits = formatAmountInput(Math.abs(amount), currency).replace(/^\d+/, (integerDigits) =>
    integerDigits.replace(/\B(?=(\d{3})+$)/g, ','),
  );
  if (amount < 0) return MINUS_SIGN + prefix + digits;
  return (signed && amount > 0 ? '+' : '') + prefix + digits;
}
