import type { TFunction } from 'i18next';

import { countCharacters } from '../../lib/database/validation';
import { parseAmount } from '../../lib/money/amount';
import { getCurrency } from '../../lib/money/currencies';
import { parsePercent } from '../../lib/money/percent';
import { parseQuantity } from '../../lib/money/quantity';
import { parseRate, RATE_DECIMAL_COUNT, type RateEntryMode } from '../../lib/money/rate';

// Each function returns the message for `text`, or undefined when `text` is valid.

export function getTextError(
  t: TFunction,
  text: string,
  limit: number,
  isRequired = false,
): string | undefined {
  const characterCount = countCharacters(text.trim());
  if (characterCount === 0 && isRequired) return t('errors.required');
  return characterCount > limit ? t('errors.textTooLong', { limit }) : undefined;
}

export function getAmountError(
  t: TFunction,
  text: string,
  currency: string,
  isRequired = false,
): string | undefined {
  const result = parseAmount(text, currency);
  if (result.ok || (result.reason === 'empty' && !isRequired)) return undefined;
  const decimalCount = getCurrency(currency).exponent;
  if (result.reason === 'tooManyDecimals' && decimalCount === 0)
    return t('errors.noDecimals', { currency });
  return t(`errors.number.${result.reason}`, { currency, decimalCount });
}

export function getQuantityError(t: TFunction, text: string): string | undefined {
  return parseQuantity(text).ok ? undefined : t('errors.quantityRange');
}

export function getRateError(
  t: TFunction,
  text: string,
  mode: RateEntryMode = 'perUnit',
): string | undefined {
  const result = parseRate(text, mode);
  if (result.ok) return undefined;
  if (result.reason === 'empty') return t('errors.rateRequired');
  if (result.reason === 'tooSmall' || result.reason === 'tooLarge') return t('errors.rateRange');
  const decimalCount = mode === 'perHundred' ? RATE_DECIMAL_COUNT - 2 : RATE_DECIMAL_COUNT;
  return t(`errors.number.${result.reason}`, { currency: '', decimalCount });
}

/** A blank percentage is valid. */
export function getPercentError(t: TFunction, text: string): string | undefined {
  const result = parsePercent(text);
  if (result.ok || result.reason === 'empty') return undefined;
  if (result.reason === 'tooLarge') return t('errors.percentRange');
  return t(`errors.number.${result.reason}`, { currency: '', decimalCount: 2 });
}
