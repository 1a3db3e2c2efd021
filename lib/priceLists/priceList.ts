import { isCurrencyCode } from '../money/currencies';
import { formatMoney, getCurrencySymbol } from '../money/format';
import type { AgentLevel } from '../products/product';

/** The server's limit. */
export const MAX_LIST_ITEMS = 2000;

/** Everything that an agent learns about a product. */
export interface PriceListItem {
  name: string;
  price: number;
  photoKey: string | null;
}

/** The body of a publish request. */
export interface PriceListInput {
  level: AgentLevel;
  title: string | null;
  currency: string;
  items: PriceListItem[];
}

/** A live list, as the server describes it to its owner. */
export interface PriceListSummary {
  code: string;
  /** The list's web page. */
  url: string;
  level: AgentLevel;
  title: string | null;
  currency: string | null;
  itemCount: number;
  /** The server's time of the latest publication, in epoch milliseconds. */
  publishedAt: number;
}

/** A list, as anyone with its code sees it. */
export interface SharedPriceList {
  code: string;
  title: string | null;
  currency: string | null;
  updatedAt: number;
  entityTag: string | null;
  items: PriceListItem[];
}

const TWO_DECIMAL_CURRENCY = 'USD';

/** The server accepts a list without a known currency, whose prices have two decimals and no symbol. */
export function formatListPrice(price: number, currency: string | null): string {
  if (currency !== null && isCurrencyCode(currency)) return formatMoney(price, currency);
  const prefix = currency === null ? '' : `${currency}\u00a0`;
  return formatMoney(price, TWO_DECIMAL_CURRENCY).replace(
    getCurrencySymbol(TWO_DECIMAL_CURRENCY),
    prefix,
  );
}
