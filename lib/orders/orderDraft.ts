import type { Contact } from '../contacts/contact';
import { createId } from '../database/id';
import { getToday, type LocalDate } from '../dates/localDate';
import { formatOptionalAmount } from '../money/format';
import type { PriceLevel } from '../products/product';
import { findDefaultRate, type DefaultRate } from '../rates/rates';
import type { PrefilledLine } from './linePrefill';
import { ORDER_DEFAULTS, type OrderInput, type OrderLineInput } from './order';
import type { PaidSwitch } from './saveOrder';

export type DraftContact = Pick<Contact, 'id' | 'name' | 'agentLevel'>;

export interface DraftLine {
  /** A product that does not exist yet is created when the order is saved. */
  productId: string;
  name: string;
  photoKey: string | null;
  variant: string;
  quantity: string;
  priceLevel: PriceLevel;
  retailFallback: boolean;
  unitSale: string;
  unitCost: string;
  purchaseCurrency: string;
  /**
   * The line's stored rate, where it differs from the draft's rate for its currency, as it can in
   * an imported order. It applies until the seller edits that rate.
   */
  ownRate: { exchangeRate: string; draftRate: string } | null;
}

/** An order as the seller types it. Numbers are text, so that invalid input is kept too. */
export interface OrderDraft {
  id: string;
  /** The `updatedAt` of the order being edited; null for a new order. */
  baseUpdatedAt: number | null;
  contact: DraftContact | null;
  orderDate: LocalDate;
  saleCurrency: string;
  lines: DraftLine[];
  /** By purchase currency. */
  rates: Record<string, string>;
  shippingFee: string;
  otherFees: string;
  discount: string;
  paidSwitch: PaidSwitch;
  supplierPaid: boolean;
  shipped: boolean;
  statusId: string | null;
  trackingNumber: string;
  carrierCode: string | null;
  hasOwnRecipient: boolean;
  recipientName: string;
  recipientPhone: string;
  recipientAddress: string;
  note: string;
}

export function buildDraftContact({ id, name, agentLevel }: Contact): DraftContact {
  return { id, name, agentLevel };
}

export function buildDraftLine(
  line: PrefilledLine,
  saleCurrency: string,
  photoKey: string | null,
): DraftLine {
  return {
    productId: line.productId,
    name: line.name,
    photoKey,
    variant: line.variant,
    quantity: String(line.quantity),
    priceLevel: line.priceLevel,
    retailFallback: line.retailFallback,
    unitSale: formatOptionalAmount(line.unitSale, saleCurrency),
    unitCost: formatOptionalAmount(line.unitCost, line.purchaseCurrency),
    purchaseCurrency: line.purchaseCurrency,
    ownRate: null,
  };
}

interface DraftSource {
  contact: Contact | null;
  /** One for each line. */
  photoKeys: (string | null)[];
  baseUpdatedAt: number | null;
}

export function buildOrderDraft(
  input: Omit<OrderInput, 'contactId'>,
  { contact, photoKeys, baseUpdatedAt }: DraftSource,
): OrderDraft {
  const rates: Record<string, string> = {};
  const lines = input.lines.map((line, index) => {
    const draftLine = buildDraftLine(line, input.saleCurrency, photoKeys[index] ?? null);
    const { exchangeRate, purchaseCurrency } = line;
    const draftRate = (rates[purchaseCurrency] ||= exchangeRate ?? '');
    if (exchangeRate === null) return draftLine;
    return draftRate === exchangeRate
      ? draftLine
      : { ...draftLine, ownRate: { exchangeRate, draftRate } };
  });
  const formatFee = (amount: number): string =>
    formatOptionalAmount(amount || null, input.saleCurrency);
  return {
    id: input.id,
    baseUpdatedAt,
    contact: contact && buildDraftContact(contact),
    orderDate: input.orderDate,
    saleCurrency: input.saleCurrency,
    lines,
    rates,
    shippingFee: formatFee(input.shippingFee),
    otherFees: formatFee(input.otherFees),
    discount: formatFee(input.discount),
    paidSwitch: 'unchanged',
    supplierPaid: input.supplierPaid,
    shipped: input.shipped,
    statusId: input.statusId,
    trackingNumber: input.trackingNumber ?? '',
    carrierCode: input.carrierCode,
    hasOwnRecipient: Boolean(input.recipientName || input.recipientPhone || input.recipientAddress),
    recipientName: input.recipientName ?? '',
    recipientPhone: input.recipientPhone ?? '',
    recipientAddress: input.recipientAddress ?? '',
    note: input.note ?? '',
  };
}

export function buildEmptyDraft(saleCurrency: string, contact: Contact | null): OrderDraft {
  const input = {
    ...ORDER_DEFAULTS,
    id: createId(),
    orderDate: getToday(),
    saleCurrency,
    lines: [],
  };
  return buildOrderDraft(input, { contact, photoKeys: [], baseUpdatedAt: null });
}

/** Fills each blank rate from `defaultRates`. No saved cost depends on a blank rate. */
export function fillBlankRates(
  draft: OrderDraft,
  defaultRates: readonly DefaultRate[],
): OrderDraft {
  const rates = { ...draft.rates };
  for (const { purchaseCurrency } of draft.lines) {
    rates[purchaseCurrency] ||=
      findDefaultRate(defaultRates, purchaseCurrency, draft.saleCurrency) ?? '';
  }
  return { ...draft, rates };
}

/**
 * Takes prices, costs and rates from `currentLines`, and keeps typed quantities and variants. A line
 * that has been moved to another price level keeps its price, which is already the current one.
 */
export function applyCurrentPrices(
  draft: OrderDraft,
  currentLines: readonly OrderLineInput[],
): OrderDraft {
  const rates = { ...draft.rates };
  const lines = draft.lines.map((line) => {
    const candidates = currentLines.filter((other) => other.productId === line.productId);
    const sameLevelLines = candidates.filter((other) => other.priceLevel === line.priceLevel);
    const currentLine =
      sameLevelLines.find((other) => other.variant === line.variant) ??
      sameLevelLines[0] ??
      candidates[0];
    if (!currentLine) return line;
    rates[currentLine.purchaseCurrency] =
      currentLine.exchangeRate ?? rates[currentLine.purchaseCurrency] ?? '';
    const { unitSale, retailFallback, unitCost, purchaseCurrency } = buildDraftLine(
      currentLine,
      draft.saleCurrency,
      line.photoKey,
    );
    const price = sameLevelLines.length > 0 ? { unitSale, retailFallback } : {};
    return { ...line, ...price, unitCost, purchaseCurrency, ownRate: null };
  });
  return { ...draft, lines, rates };
}
