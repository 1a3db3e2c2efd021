import { CURRENCY_TABLE } from './currencyTable';

export interface Currency {
  code: string;
  /** Number of decimals of the minor unit. */
  exponent: number;
  /** Unique among all currencies. It is the code where no distinct symbol is in common use. */
  symbol: string;
  names: { en: string; 'zh-Hans': string };
}

const SYMBOLS: Record<string, string> = {
  AUD: 'A$',
  BRL: 'R$',
  CAD: 'CA$',
  CNY: '¥',
  EUR: '€',
  GBP: '£',
  HKD: 'HK$',
  ILS: '₪',
  INR: '₹',
  IDR: 'Rp',
  JPY: 'JP¥',
  KRW: '₩',
  MOP: 'MOP$',
  MXN: 'MX$',
  MYR: 'RM',
  NZD: 'NZ$',
  PHP: '₱',
  SGD: 'S$',
  THB: '฿',
  TWD: 'NT$',
  USD: 'US$',
  VND: '₫',
};

/** Sorted by code. */
export const CURRENCIES: readonly Currency[] = CURRENCY_TABLE.map(
  ([code, exponent, englishName, chineseName]) => ({
    code,
    exponent,
    symbol: SYMBOLS[code] ?? code,
    names: { en: englishName, 'zh-Hans': chineseName },
  }),
);

/** The currencies that resellers use most, in the order that pickers list them. */
const COMMON_CURRENCY_CODES: readonly string[] =
  'CNY JPY USD KRW EUR HKD TWD GBP AUD CAD SGD MYR THB NZD'.split(' ');

const CURRENCIES_BY_CODE = new Map(CURRENCIES.map((currency) => [currency.code, currency]));

export function isCurrencyCode(code: string): boolean {
  return CURRENCIES_BY_CODE.has(code);
}

export function getCurrency(code: string): Currency {
  const currency = CURRENCIES_BY_CODE.get(code);
  if (!currency) throw new RangeError(`currency "${code}" is not an ISO 4217 code`);
  return currency;
}

/** Matches the code, symbol or either name. Common currencies come first. */
export function searchCurrencies(searchText: string): Currency[] {
  const query = searchText.trim().toLowerCase();
  const otherCurrencies = CURRENCIES.filter(({ code }) => !COMMON_CURRENCY_CODES.includes(code));
  return [...COMMON_CURRENCY_CODES.map(getCurrency), ...otherCurrencies].filter(
    ({ code, symbol, names }) =>
      [code, symbol, names.en, names['zh-Hans']].some((text) => text.toLowerCase().includes(query)),
  );
}
