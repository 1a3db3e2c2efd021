import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

export interface FormFieldProps<Values extends FieldValues> extends Omit<
  TextFieldProps,
  'value' | 'ref'
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

interface FormTextFieldProps<Values extends FieldValues> extends FormFieldProps<Values> {
  /** Returns the error message, or undefined when the text is valid. */
  validate?: (text: string, values: Values) => string | undefined;
  /** Builds the text that covers the input while it is not focused. */
  formatDisplay?: (text: string) => string | undefined;
}

/** A TextField bound to a react-hook-form value. Typing re-renders this field only. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  validate,
  formatDisplay,
  onChangeText,
  error,
  ...fieldProps
}: FormTextFieldProps<Values>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { validate } });
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      displayValue={formatDisplay?.(value)}
      error={fieldState.error?.message ?? error}
      onBlur={onBlur}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
    />
  );
}
