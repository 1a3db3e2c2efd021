import type { TFunction } from 'i18next';

import type { PriceListSummary } from '../../lib/priceLists/priceList';

/** "Level 2 · 24 products" */
export function describeListContents(
  { level, itemCount }: Pick<PriceListSummary, 'level' | 'itemCount'>,
  t: TFunction,
): string {
  return `${t('common.level', { level })} · ${t('priceLists.productCount', { count: itemCount })}`;
}

/** The message for agents. It does not name their level. */
export function buildShareText({ title, url, code }: PriceListSummary, t: TFunction): string {
  return t('priceLists.detail.shareText', { title: title ?? t('priceLists.untitled'), url, code });
}
