import { useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';

import { createId } from '../../lib/database/id';
import { getToday, type LocalDate } from '../../lib/dates/localDate';
import { parseAmount } from '../../lib/money/amount';
import { formatAmountInput } from '../../lib/money/format';

export interface PaymentFormValues {
  amount: string;
  paymentDate: LocalDate;
  note: string;
}

interface TypedPayment {
  id: string;
  amount: number;
  paymentDate: LocalDate;
  note: string;
}

interface PaymentForm {
  form: UseFormReturn<PaymentFormValues>;
  /** In minor units; 0 while the text is unreadable. */
  typedAmount: number;
  /** Validates the fields, then calls `save`. */
  submitPayment: (save: (payment: TypedPayment) => Promise<void>) => Promise<void>;
}

export function usePaymentForm(currency: string, initialAmount: number): PaymentForm {
  // One id per form, so that a repeated submission records one payment.
  const [id] = useState(createId);
  const form = useForm<PaymentFormValues>({
    mode: 'onTouched',
    defaultValues: {
      amount: initialAmount > 0 ? formatAmountInput(initialAmount, currency) : '',
      paymentDate: getToday(),
      note: '',
    },
  });
  const result = parseAmount(useWatch({ control: form.control, name: 'amount' }), currency);
  const typedAmount = result.ok ? result.value : 0;
  return {
    form,
    typedAmount,
    submitPayment: (save) =>
      form.handleSubmit((values) => save({ ...values, id, amount: typedAmount }))(),
  };
}
