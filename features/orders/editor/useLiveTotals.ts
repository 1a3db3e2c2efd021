import { useWatch } from 'react-hook-form';

import { parseOrderDraft } from '../../../lib/orders/parseOrderDraft';
import { calculateOrderTotals, type CalculatedTotals } from '../../../lib/orders/totals';
import type { OrderForm } from './orderForm';

/** The totals of what is typed so far. The caller re-renders only when they change. */
export function useLiveTotals(form: OrderForm, boxShare = 0): CalculatedTotals {
  return useWatch({
    control: form.control,
    compute: (draft) => calculateOrderTotals(parseOrderDraft(draft), boxShare),
  });
}
