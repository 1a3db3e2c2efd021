import type { ContactInput } from '../../lib/contacts/contact';
import { getContactPriceLevel } from '../../lib/contacts/contact';
import type { SqlExecutor } from '../../lib/database/connection';
import { addDays, fromLocalDate, type LocalDate } from '../../lib/dates/localDate';
import type { OrderLineInput } from '../../lib/orders/order';
import { getPriceForLevel } from '../../lib/products/pricing';
import type { ProductInput } from '../../lib/products/product';
import { writeDefaultRate } from '../../lib/rates/rates';
import { writeSettings, type SettingsChanges } from '../../lib/settings/settings';
import type { Language } from '../../locales';
import { getItem } from './random';
import pictures from './pictures/pictures.json';

export interface DemoOptions {
  language: Language;
  /** Stores a picture and returns its photo key. */
  savePhoto: (bytes: Uint8Array, extension: 'jpg') => Promise<string>;
}

export type Translated = readonly [english: string, chinese: string];
export type PictureName = keyof typeof pictures;

export const SAMPLE_RATES: Record<string, string> = { JPY: '0.048', USD: '7.2' };
export const SAMPLE_LEVEL_PERCENTAGES = [500, 800, 1100, 1400, 1700, 2000];

export function translateText(text: Translated, language: Language): string {
  return getItem(text, language === 'en' ? 0 : 1);
}

export function savePicture(name: PictureName, { savePhoto }: DemoOptions): Promise<string> {
  const bytes = Uint8Array.from(atob(pictures[name]), (character) => character.charCodeAt(0));
  return savePhoto(bytes, 'jpg');
}

/** Returns noon of `date`, or now if that is earlier. */
export function getEntryTime(date: LocalDate): number {
  return Math.min(fromLocalDate(date).getTime(), Date.now());
}

export async function writeSampleSettings(
  executor: SqlExecutor,
  today: LocalDate,
  changes: SettingsChanges = {},
): Promise<void> {
  const levelPercentages = SAMPLE_LEVEL_PERCENTAGES;
  await writeSettings(executor, { currenciesConfirmed: true, levelPercentages, ...changes });
  for (const [purchaseCurrency, exchangeRate] of Object.entries(SAMPLE_RATES)) {
    const rate = { purchaseCurrency, saleCurrency: 'CNY', exchangeRate };
    await writeDefaultRate(executor, { ...rate, rateDate: addDays(today, -2) });
  }
}

/** Prices a line for `contact`'s level, at the sample rates. */
export function buildSampleLine(
  product: ProductInput,
  contact: ContactInput,
  quantity: number,
  variant = '',
): OrderLineInput {
  const priceLevel = getContactPriceLevel(contact);
  const { price, retailFallback } = getPriceForLevel(product, priceLevel);
  return {
    productId: product.id,
    name: product.name,
    variant,
    quantity,
    priceLevel,
    retailFallback,
    unitSale: price ?? 0,
    unitCost: product.purchasePrice,
    purchaseCurrency: product.purchaseCurrency,
    exchangeRate: SAMPLE_RATES[product.purchaseCurrency] ?? null,
  };
}
