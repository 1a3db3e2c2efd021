import { useState, type ReactElement } from 'react';

import { CurrencySheet } from './CurrencySheet';
import { SelectField } from './SelectField';

interface CurrencyFieldProps {
  label: string;
  value: string;
  onChange: (code: string) => void;
  layout?: 'stacked' | 'inline';
  grow?: boolean;
}

export function CurrencyField({ onChange, ...fieldProps }: CurrencyFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField {...fieldProps} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <CurrencySheet
          title={fieldProps.label}
          selectedCode={fieldProps.value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
