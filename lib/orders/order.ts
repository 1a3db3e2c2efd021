import type { Contact } from '../contacts/contact';
import type { LocalDate } from '../dates/localDate';
import type { Payment, PaymentState } from '../payments/payment';
import type { AgentLevel, PriceLevel } from '../products/product';

export const MAX_LINE_COUNT = 2000;

export interface OrderLineInput {
  productId: string;
  /** The product's name when the line was entered. */
  name: string;
  /** Shade or size; empty when there is none. */
  variant: string;
  quantity: number;
  priceLevel: PriceLevel;
  /** True when the level had no price and `unitSale` was prefilled from retail. */
  retailFallback: boolean;
  unitSale: number;
  /** In `purchaseCurrency`. Null means that the cost is missing. */
  unitCost: number | null;
  purchaseCurrency: string;
  /** May be null only if the cost is missing or 0, or the currencies are equal. */
  exchangeRate: string | null;
}

export interface OrderInput {
  /** From `createId()`, once per editor, so that saving twice creates one order. */
  id: string;
  contactId: string;
  orderDate: LocalDate;
  saleCurrency: string;
  lines: OrderLineInput[];
  /** Shipping charged to the customer. */
  shippingFee: number;
  /** The seller's own costs, in the sale currency. */
  otherFees: number;
  discount: number;
  supplierPaid: boolean;
  shipped: boolean;
  statusId: string | null;
  trackingNumber: string | null;
  carrierCode: string | null;
  /** Each recipient field is null when it is the contact's. */
  recipientName: string | null;
  recipientPhone: string | null;
  recipientAddress: string | null;
  note: string | null;
}

export interface LineTotals {
  lineSale: number;
  /** In the sale currency. Null when the cost or the rate is missing. */
  lineCost: number | null;
}

export interface OrderTotals {
  itemCount: number;
  missingCostCount: number;
  lineSaleTotal: number;
  goodsCost: number;
  boxShare: number;
  sale: number;
  cost: number;
  profit: number;
}

export interface OrderLine extends OrderLineInput, LineTotals {
  /** The product's current photo. */
  photoKey: string | null;
}

export interface OrderBox {
  id: string;
  name: string;
  trackingNumber: string | null;
  carrierCode: string | null;
  recipientPhone: string | null;
}

/** A saved order. It is also a valid `OrderInput`. */
export interface Order extends OrderInput, OrderTotals, PaymentState {
  number: number;
  lines: OrderLine[];
  contact: Contact;
  statusLabel: string | null;
  box: OrderBox | null;
  payments: Payment[];
  createdAt: number;
  updatedAt: number;
  deletedAt: number | null;
}

export type OrderListLine = Pick<
  OrderLine,
  'productId' | 'name' | 'variant' | 'quantity' | 'photoKey'
>;

export interface OrderListItem extends OrderTotals, PaymentState {
  id: string;
  number: number;
  orderDate: LocalDate;
  saleCurrency: string;
  contactId: string;
  contactName: string;
  agentLevel: AgentLevel | null;
  /** The first few lines; `lineCount` counts all of them. */
  lines: OrderListLine[];
  lineCount: number;
  /** The first photo among `lines`. */
  photoKey: string | null;
  supplierPaid: boolean;
  shipped: boolean;
  statusId: string | null;
  statusLabel: string | null;
  boxId: string | null;
  boxName: string | null;
  trackingNumber: string | null;
  deletedAt: number | null;
}

export type OrderFlag = 'paid' | 'supplierPaid' | 'shipped';

/** The fields of an order that has no fees, flags or details yet. */
export const ORDER_DEFAULTS = {
  shippingFee: 0,
  otherFees: 0,
  discount: 0,
  supplierPaid: false,
  shipped: false,
  statusId: null,
  trackingNumber: null,
  carrierCode: null,
  recipientName: null,
  recipientPhone: null,
  recipientAddress: null,
  note: null,
} as const satisfies Partial<OrderInput>;

/** Fills each recipient field that the order leaves empty from its contact. */
export function getRecipient(
  order: Pick<Order, 'recipientName' | 'recipientPhone' | 'recipientAddress' | 'contact'>,
): Pick<Contact, 'name' | 'phone' | 'address'> {
  return {
    name: order.recipientName ?? order.contact.name,
    phone: order.recipientPhone ?? order.contact.phone,
    address: order.recipientAddress ?? order.contact.address,
  };
}
