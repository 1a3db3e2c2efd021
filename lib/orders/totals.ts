import { MAX_AMOUNT } from '../money/amount';
import { tryConvertAmount } from '../money/conversion';
import type { LineTotals, OrderInput, OrderLineInput, OrderTotals } from './order';

export type LineAmounts = Pick<
  OrderLineInput,
  'quantity' | 'unitSale' | 'unitCost' | 'purchaseCurrency' | 'exchangeRate'
>;

export interface OrderAmounts extends Pick<
  OrderInput,
  'saleCurrency' | 'shippingFee' | 'otherFees' | 'discount'
> {
  lines: readonly LineAmounts[];
}

export interface CalculatedTotals extends OrderTotals {
  lines: LineTotals[];
  /** Purchase currencies that need a rate. `cost` and `profit` leave their lines out. */
  missingRateCurrencies: string[];
  /** The first rule that prevents saving, if any. */
  violation: 'totalTooLarge' | 'discountTooLarge' | 'rateRequired' | null;
}

function calculateLineTotals(line: LineAmounts, saleCurrency: string): LineTotals {
  const lineSale = line.unitSale * line.quantity;
  if (line.unitCost === null) return { lineSale, lineCost: null };
  const lineCost = tryConvertAmount(line.unitCost * line.quantity, {
    fromCurrency: line.purchaseCurrency,
    toCurrency: saleCurrency,
    exchangeRate: line.exchangeRate,
  });
  return { lineSale, lineCost };
}

/**
 * The one definition of an order's sale, cost and profit. It reports a broken rule in `violation`
 * and does not throw, so the editor can call it on every keystroke. The figures are exact unless
 * `violation` is `totalTooLarge`.
 */
export function calculateOrderTotals(order: OrderAmounts, boxShare = 0): CalculatedTotals {
  const lines: LineTotals[] = [];
  const missingRateCurrencies = new Set<string>();
  let itemCount = 0;
  let missingCostCount = 0;
  let lineSaleTotal = 0;
  let goodsCost = 0;
  let largestPurchase = 0;
  for (const line of order.lines) {
    const totals = calculateLineTotals(line, order.saleCurrency);
    lines.push(totals);
    itemCount += line.quantity;
    lineSaleTotal += totals.lineSale;
    goodsCost += totals.lineCost ?? 0;
    largestPurchase = Math.max(largestPurchase, (line.unitCost ?? 0) * line.quantity);
    if (line.unitCost === null) missingCostCount += 1;
    else if (totals.lineCost === null) missingRateCurrencies.add(line.purchaseCurrency);
  }

  const saleBeforeDiscount = lineSaleTotal + order.shippingFee;
  const ownCost = goodsCost + order.otherFees;
  const sale = saleBeforeDiscount - order.discount;
  const cost = ownCost + boxShare;

  let violation: CalculatedTotals['violation'] = null;
  if (Math.max(saleBeforeDiscount, ownCost, largestPurchase) > MAX_AMOUNT) {
    violation = 'totalTooLarge';
  } else if (sale < 0) {
    violation = 'discountTooLarge';
  } else if (missingRateCurrencies.size > 0) {
    violation = 'rateRequired';
  }

  return {
    lines,
    itemCount,
    missingCostCount,
    lineSaleTotal,
    goodsCost,
    boxShare,
    sale,
    cost,
    profit: sale - cost,
    missingRateCurrencies: Array.from(missingRateCurrencies),
    violation,
  };
}
