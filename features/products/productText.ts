import type { TFunction } from 'i18next';

import { formatMoney } from '../../lib/money/format';
import { RETAIL_LEVEL, type PriceLevel, type Product } from '../../lib/products/product';

export function describePriceLevel(level: PriceLevel, t: TFunction): string {
  return level === RETAIL_LEVEL ? t('common.retail') : t('common.level', { level });
}

export function describePurchasePrice(
  { purchasePrice, purchaseCurrency }: Product,
  t: TFunction,
): string {
  return purchasePrice === null
    ? t('products.noCost')
    : t('products.cost', { amount: formatMoney(purchasePrice, purchaseCurrency) });
}

export function describePrice(price: number | null, currency: string, t: TFunction): string {
  return price === null ? t('products.noPrice') : formatMoney(price, currency);
}
