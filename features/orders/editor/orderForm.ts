import type { UseFormReturn } from 'react-hook-form';

import type { OrderDraft } from '../../../lib/orders/orderDraft';

export type OrderForm = UseFormReturn<OrderDraft>;

/** Options for `setValue` that make it count as the seller's input. */
export const USER_CHANGE = { shouldDirty: true, shouldValidate: true } as const;
