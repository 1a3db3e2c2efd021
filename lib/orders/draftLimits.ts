import type { OrderDraft } from './orderDraft';
import { parseOrderDraft } from './parseOrderDraft';
import { calculateOrderTotals } from './totals';

// These functions attribute a total above MAX_AMOUNT to the field that causes it.

function exceedsLimit(draft: OrderDraft, overrides: Partial<OrderDraft> = {}): boolean {
  const order = parseOrderDraft({ ...draft, shippingFee: '', otherFees: '', ...overrides });
  return calculateOrderTotals(order).violation === 'totalTooLarge';
}

/** Whether `field`, times the quantity of the line at `index`, exceeds the limit by itself. */
export function isLineTotalTooLarge(
  draft: OrderDraft,
  index: number,
  field: 'unitSale' | 'unitCost',
): boolean {
  const line = draft.lines[index];
  if (!line) return false;
  const lines = [{ ...line, unitSale: '', unitCost: '', [field]: line[field] }];
  return exceedsLimit(draft, { lines });
}

/** Whether the lines exceed the limit together, although none does by itself. */
export function isLineSumTooLarge(draft: OrderDraft): boolean {
  return exceedsLimit(draft) && !draft.lines.some((line) => exceedsLimit(draft, { lines: [line] }));
}

/** Whether the lines are within the limit and `field` takes the total above it. */
export function isFeeTooLarge(draft: OrderDraft, field: 'shippingFee' | 'otherFees'): boolean {
  return exceedsLimit(draft, { [field]: draft[field] }) && !exceedsLimit(draft);
}
