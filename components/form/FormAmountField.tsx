import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { parseAmount } from '../../lib/money/amount';
import { formatMoney, getCurrencySymbol } from '../../lib/money/format';
import { getAmountError } from './fieldErrors';
import { FormTextField, type FormFieldProps } from './FormTextField';

interface FormAmountFieldProps<Values extends FieldValues> extends FormFieldProps<Values> {
  currency: string;
  isRequired?: boolean;
  /** A further rule for a readable amount, in minor units. */
  validateAmount?: (amount: number, values: Values) => string | undefined;
}

/** Holds the text as typed, and shows it as money while the field is not focused. */
export function FormAmountField<Values extends FieldValues>({
  currency,
  isRequired,
  validateAmount,
  ...fieldProps
}: FormAmountFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      inputMode="decimal"
      selectTextOnFocus
      placeholder={getCurrencySymbol(currency).trim()}
      {...fieldProps}
      validate={(text, values) => {
        const result = parseAmount(text, currency);
        return result.ok
          ? validateAmount?.(result.value, values)
          : getAmountError(t, text, currency, isRequired);
      }}
      formatDisplay={(text) => {
        const result = parseAmount(text, currency);
        return result.ok ? formatMoney(result.value, currency) : undefined;
      }}
    />
  );
}
