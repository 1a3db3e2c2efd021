import type { Database } from '../database/database';
import { createId } from '../database/id';
import { getToday } from '../dates/localDate';
import { scaleRate } from '../money/rate';
import type { Product } from '../products/product';
import { readProducts } from '../products/productRows';
import { findDefaultRate, readDefaultRates } from '../rates/rates';
import { readSettings } from '../settings/settings';
import { readRequiredOrder } from './getOrder';
import { prefillLine, type PrefillContext } from './linePrefill';
import { ORDER_DEFAULTS, type Order, type OrderInput, type OrderLineInput } from './order';

export interface CurrentPricesOffer {
  /** The copy's lines at today's prices, costs and rates. */
  lines: OrderLineInput[];
  pricesChanged: boolean;
  ratesChanged: boolean;
}

export interface OrderCopy {
  /** Unsaved, with a new id and today's date. */
  input: OrderInput;
  /** Null when no price, cost or rate differs from the current one. */
  offer: CurrentPricesOffer | null;
}

function buildCopyInput(order: Order): OrderInput {
  // A discount that a refund added belongs to that order's history, not to its prices.
  const refundDiscount = order.payments.reduce((sum, payment) => sum + payment.discountIncrease, 0);
  return {
    ...ORDER_DEFAULTS,
    id: createId(),
    contactId: order.contactId,
    orderDate: getToday(),
    saleCurrency: order.saleCurrency,
    lines: order.lines.map(({ lineSale, lineCost, photoKey, ...line }) => line),
    shippingFee: order.shippingFee,
    otherFees: order.otherFees,
    discount: Math.max(order.discount - refundDiscount, 0),
    recipientName: order.recipientName,
    recipientPhone: order.recipientPhone,
    recipientAddress: order.recipientAddress,
    note: order.note,
  };
}

/** A price, cost or rate that is empty today keeps the line's own value. */
function repriceLine(
  line: OrderLineInput,
  product: Product,
  context: PrefillContext,
): OrderLineInput {
  const current = prefillLine(product, line.priceLevel, context);
  const { unitCost, purchaseCurrency } = current.unitCost === null ? line : current;
  const ownRate = purchaseCurrency === line.purchaseCurrency ? line.exchangeRate : null;
  return {
    ...line,
    unitSale: current.unitSale ?? line.unitSale,
    retailFallback: current.unitSale === null ? line.retailFallback : current.retailFallback,
    unitCost,
    purchaseCurrency,
    exchangeRate: findDefaultRate(context.rates, purchaseCurrency, context.saleCurrency) ?? ownRate,
  };
}

function hasPriceChanged(line: OrderLineInput, current: OrderLineInput): boolean {
  return (
    line.unitSale !== current.unitSale ||
    line.unitCost !== current.unitCost ||
    line.purchaseCurrency !== current.purchaseCurrency
  );
}

function hasRateChanged(line: OrderLineInput, current: OrderLineInput): boolean {
  if (line.exchangeRate === null || current.exchangeRate === null) return false;
  return (
    line.purchaseCurrency === current.purchaseCurrency &&
    scaleRate(line.exchangeRate) !== scaleRate(current.exchangeRate)
  );
}

/** Keeps the customer, lines and prices; clears flags, payments, box, status and tracking. */
export function getOrderCopy(database: Database, orderId: string): Promise<OrderCopy> {
  return database.read(async (executor) => {
    const input = buildCopyInput(await readRequiredOrder(executor, orderId));
    const context = {
      saleCurrency: input.saleCurrency,
      currentSaleCurrency: (await readSettings(executor)).saleCurrency,
      rates: await readDefaultRates(executor),
    };
    const productIds = input.lines.map((line) => line.productId);
    const products = await readProducts(executor, productIds);
    const pairs = input.lines.map((line, index) => {
      const product = products[index];
      return { line, current: product ? repriceLine(line, product, context) : line };
    });
    const pricesChanged = pairs.some(({ line, current }) => hasPriceChanged(line, current));
    const ratesChanged = pairs.some(({ line, current }) => hasRateChanged(line, current));
    const lines = pairs.map((pair) => pair.current);
    const offer = pricesChanged || ratesChanged ? { lines, pricesChanged, ratesChanged } : null;
    return { input, offer };
  });
}
