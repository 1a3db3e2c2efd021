import { parseAmount } from '../money/amount';
import { CURRENCIES } from '../money/currencies';
import { buildNameKey } from './text';

const COLLOQUIAL_NAMES = new Map(
  Object.entries({
    AUD: '澳元 澳币 澳幣',
    CAD: '加元 加币',
    CNY: 'yuan 人民幣',
    EUR: 'euro euros 歐元',
    HKD: '港幣',
    JPY: 'yen 日币 日幣 日圓',
    KRW: 'won 韩币 韓元 韓幣',
    MYR: '马币',
    NZD: '纽币',
    SGD: '新币',
    TWD: 'ntd 台幣 新台幣',
  }).flatMap(([code, names]) => names.split(' ').map((name) => [name, code] as const)),
);

/** Returns the currencies that a code, symbol or name can stand for: "$" and "¥" have several. */
export function findMarkedCurrencies(text: string): string[] {
  const mark = text.replace(/[.。]$/, '');
  if (mark === '' || /[\d.,]/.test(mark)) return [];
  const nameKey = buildNameKey(mark);
  const colloquialCode = COLLOQUIAL_NAMES.get(nameKey);
  if (colloquialCode) return [colloquialCode];
  return CURRENCIES.filter(
    ({ code, names }) => names.en.toLowerCase() === nameKey || parseAmount(`1 ${mark}`, code).ok,
  ).map(({ code }) => code);
}

/** Returns the text around the number in an amount cell, such as "US$" or "元". */
export function extractCurrencyMark(amountText: string): string {
  return amountText.replace(/[\d\s.,'’\-０-９．，]/g, '');
}
