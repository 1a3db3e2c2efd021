import { parseAmount } from '../money/amount';
import type { ParseResult } from '../money/parseResult';
import { parseQuantity } from '../money/quantity';
import { parseRate } from '../money/rate';
import { normalizeTrackingNumber } from '../tracking/trackingNumber';
import type { OrderInput, OrderLineInput } from './order';
import type { DraftLine, OrderDraft } from './orderDraft';

function getParsedValue<Value>(result: ParseResult<Value>): Value | null {
  return result.ok ? result.value : null;
}

function getLineRate(
  { purchaseCurrency, ownRate }: DraftLine,
  { saleCurrency, rates }: OrderDraft,
): string | null {
  if (purchaseCurrency === saleCurrency) return '1';
  const rateText = rates[purchaseCurrency] ?? '';
  return ownRate?.draftRate === rateText
    ? ownRate.exchangeRate
    : getParsedValue(parseRate(rateText));
}

function parseLine(line: DraftLine, draft: OrderDraft): OrderLineInput {
  return {
    productId: line.productId,
    name: line.name,
    variant: line.variant,
    quantity: getParsedValue(parseQuantity(line.quantity)) ?? 0,
    priceLevel: line.priceLevel,
    retailFallback: line.retailFallback,
    unitSale: getParsedValue(parseAmount(line.unitSale, draft.saleCurrency)) ?? 0,
    unitCost: getParsedValue(parseAmount(line.unitCost, line.purchaseCurrency)),
    purchaseCurrency: line.purchaseCurrency,
    exchangeRate: getLineRate(line, draft),
  };
}

/**
 * Unreadable numbers count as empty, so that live totals work while the seller types. Validate
 * every field before saving the result.
 */
export function parseOrderDraft(draft: OrderDraft): OrderInput {
  const parseFee = (text: string): number =>
    getParsedValue(parseAmount(text, draft.saleCurrency)) ?? 0;
  return {
    id: draft.id,
    contactId: draft.contact?.id ?? '',
    orderDate: draft.orderDate,
    saleCurrency: draft.saleCurrency,
    lines: draft.lines.map((line) => parseLine(line, draft)),
    shippingFee: parseFee(draft.shippingFee),
    otherFees: parseFee(draft.otherFees),
    discount: parseFee(draft.discount),
    supplierPaid: draft.supplierPaid,
    shipped: draft.shipped,
    statusId: draft.statusId,
    trackingNumber: normalizeTrackingNumber(draft.trackingNumber),
    carrierCode: draft.carrierCode,
    recipientName: draft.hasOwnRecipient ? draft.recipientName : null,
    recipientPhone: draft.hasOwnRecipient ? draft.recipientPhone : null,
    recipientAddress: draft.hasOwnRecipient ? draft.recipientAddress : null,
    note: draft.note,
  };
}
