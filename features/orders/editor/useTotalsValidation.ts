import { useEffect, useRef } from 'react';
import { useFormState } from 'react-hook-form';

import type { CalculatedTotals } from '../../../lib/orders/totals';
import type { OrderForm } from './orderForm';

/**
 * Validates again when `violation` changes. The message for a rule on the totals sits at one field,
 * and a change to any other field can break or satisfy that rule.
 */
export function useTotalsValidation(
  form: OrderForm,
  violation: CalculatedTotals['violation'],
): void {
  const { isSubmitted } = useFormState({ control: form.control });
  const validatedViolation = useRef(violation);
  useEffect(() => {
    if (validatedViolation.current === violation) return;
    validatedViolation.current = violation;
    // Before the first Save, fields that the seller has not reached yet get no message.
    void form.trigger(isSubmitted ? undefined : 'discount');
  }, [form, isSubmitted, violation]);
}
