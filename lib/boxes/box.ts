import type { OrderListItem } from '../orders/order';

/** Follows the members: `purchased` when all are supplier paid, `shipped` when all are shipped. */
export type BoxStatus = 'open' | 'purchased' | 'shipped';

export const BOX_STATUSES: readonly BoxStatus[] = ['open', 'purchased', 'shipped'];

export interface BoxInput {
  id: string;
  name: string;
  /** Fixed when the box is created. All members are in this currency. */
  saleCurrency: string;
  /** In `feeCurrency`. */
  shippingFee: number;
  feeCurrency: string;
  /** May be null only if the fee is 0 or the currencies are equal. */
  feeExchangeRate: string | null;
  trackingNumber: string | null;
  carrierCode: string | null;
  /** Some carriers track a parcel only with its last digits. */
  recipientPhone: string | null;
}

/** Amounts other than `shippingFee` are in the sale currency. */
export interface Box extends BoxInput {
  status: BoxStatus;
  /** The shipping fee, which the members' shares add up to. Unallocated while the box is empty. */
  convertedFee: number;
  orderCount: number;
  supplierPaidCount: number;
  shippedCount: number;
  itemCount: number;
  missingCostCount: number;
  goodsCost: number;
  otherFees: number;
  /** Goods, other fees and the shipping fee. */
  totalCost: number;
  sale: number;
  /** The sum of the members' profits, so 0 for an empty box. */
  profit: number;
  amountDue: number;
  createdAt: number;
}

export interface CurrencyAmount {
  currency: string;
  amount: number;
}

export interface PurchaseRow {
  productId: string;
  name: string;
  variant: string;
  photoKey: string | null;
  quantity: number;
  /** The quantity when the row was ticked. It is below `quantity` if more was ordered since. */
  boughtQuantity: number;
  ticked: boolean;
  /** Set when every line of the row has the same cost. */
  unitCost: CurrencyAmount | null;
  /** The row's cost per purchase currency, without the lines whose cost is missing. */
  totals: CurrencyAmount[];
  hasMissingCost: boolean;
}

export interface PurchaseList {
  rows: PurchaseRow[];
  totals: CurrencyAmount[];
}

export interface BoxDetail extends Box {
  /** Earliest first. Each order's `boxShare` is its part of the fee. */
  orders: OrderListItem[];
  purchaseList: PurchaseList;
}

/** Returns the input of a box with no fee or tracking number. */
export function buildBoxInput(
  id: string,
  name: string,
  saleCurrency: string,
  feeCurrency = saleCurrency,
): BoxInput {
  return {
    id,
    name,
    saleCurrency,
    shippingFee: 0,
    feeCurrency,
    feeExchangeRate: null,
    trackingNumber: null,
    carrierCode: null,
    recipientPhone: null,
  };
}
