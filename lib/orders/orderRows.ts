import { LedgerError } from '../database/ledgerError';
import type { SqlRow } from '../database/statements';
import {
  assertAmount,
  assertCurrency,
  assertDate,
  assertRate,
  cleanOptionalText,
  cleanRequiredText,
  TEXT_LIMITS,
} from '../database/validation';
import { isValidQuantity } from '../money/quantity';
import type { Payment } from '../payments/payment';
import { buildPaymentColumns } from '../payments/paymentRows';
import { PRICE_LEVELS } from '../products/product';
import { MAX_LINE_COUNT, type OrderInput, type OrderLineInput } from './order';
import { calculateOrderTotals, type CalculatedTotals } from './totals';

/** The parts of a stored order that the editor does not supply. */
export interface OrderContext {
  number: number;
  boxShare: number;
  payments: readonly Payment[];
  updatedAt: number;
}

function assertLine(line: OrderLineInput): void {
  if (!isValidQuantity(line.quantity)) {
    throw new LedgerError('invalidQuantity', `quantity ${line.quantity} is not 1 to 9999`);
  }
  if (!PRICE_LEVELS.includes(line.priceLevel)) {
    throw new LedgerError('invalidLevel', `priceLevel ${line.priceLevel} is not 0 to 6`);
  }
  assertAmount(line.unitSale, 'unitSale');
  assertAmount(line.unitCost, 'unitCost');
  assertCurrency(line.purchaseCurrency);
  assertRate(line.exchangeRate);
}

/** Throws a `LedgerError` for the first number or date that breaks a rule. */
export function validateOrder(input: OrderInput, boxShare = 0): CalculatedTotals {
  if (input.lines.length === 0) throw new LedgerError('linesRequired', 'lines is empty');
  if (input.lines.length > MAX_LINE_COUNT) {
    throw new LedgerError('tooManyLines', `${input.lines.length} lines exceed ${MAX_LINE_COUNT}`);
  }
  assertDate(input.orderDate, 'orderDate');
  assertCurrency(input.saleCurrency);
  assertAmount(input.shippingFee, 'shippingFee');
  assertAmount(input.otherFees, 'otherFees');
  assertAmount(input.discount, 'discount');
  input.lines.forEach(assertLine);
  const totals = calculateOrderTotals(input, boxShare);
  if (totals.violation) {
    throw new LedgerError(totals.violation, `order ${input.id} has sale ${totals.sale}`);
  }
  return totals;
}

/** Validates `input` and returns the rows that store it, with their totals. */
export function buildOrderRows(
  input: OrderInput,
  { number, boxShare, payments, updatedAt }: OrderContext,
): { orderRow: SqlRow & { id: string }; lineRows: SqlRow[] } {
  const totals = validateOrder(input, boxShare);
  const { name, phone, address, note, trackingNumber, variant } = TEXT_LIMITS;
  const orderRow = {
    id: input.id,
    contact_id: input.contactId,
    order_date: input.orderDate,
    sale_currency: input.saleCurrency,
    shipping_fee: input.shippingFee,
    other_fees: input.otherFees,
    discount: input.discount,
    supplier_paid: Number(input.supplierPaid),
    shipped: Number(input.shipped),
    status_id: input.statusId,
    tracking_number: cleanOptionalText(input.trackingNumber, 'trackingNumber', trackingNumber),
    carrier_code: input.carrierCode,
    recipient_name: cleanOptionalText(input.recipientName, 'recipientName', name),
    recipient_phone: cleanOptionalText(input.recipientPhone, 'recipientPhone', phone),
    recipient_address: cleanOptionalText(input.recipientAddress, 'recipientAddress', address),
    note: cleanOptionalText(input.note, 'note', note),
    updated_at: updatedAt,
    item_count: totals.itemCount,
    missing_cost_count: totals.missingCostCount,
    line_sale_total: totals.lineSaleTotal,
    goods_cost: totals.goodsCost,
    box_share: boxShare,
    sale_total: totals.sale,
    cost_total: totals.cost,
    ...buildPaymentColumns(totals.sale, payments),
  };
  const lineRows = input.lines.map((line, position) => ({
    order_id: input.id,
    position,
    product_id: line.productId,
    name: cleanRequiredText(line.name, 'line name', name),
    variant: cleanOptionalText(line.variant, 'variant', variant) ?? '',
    quantity: line.quantity,
    price_level: line.priceLevel,
    retail_fallback: Number(line.retailFallback),
    unit_sale: line.unitSale,
    unit_cost: line.unitCost,
    purchase_currency: line.purchaseCurrency,
    exchange_rate: line.purchaseCurrency === input.saleCurrency ? '1' : line.exchangeRate,
    line_sale: totals.lines[position]?.lineSale ?? null,
    line_cost: totals.lines[position]?.lineCost ?? null,
    order_date: input.orderDate,
    order_number: number,
  }));
  return { orderRow, lineRows };
}
