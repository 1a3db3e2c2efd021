import type { ReactElement, ReactNode } from 'react';

import { Column } from '../layout/Stack';
import { Text } from '../Text';

export interface FieldProps {
  label?: string;
  error?: string;
  /** A caution that does not block saving. */
  warning?: string;
  hint?: string;
  /** Takes an equal share of its row. */
  grow?: boolean;
}

/** A control with its label above and its message below. */
export function Field({
  label,
  error,
  warning,
  hint,
  grow,
  children,
}: FieldProps & { children?: ReactNode }): ReactElement {
  const message = error ?? warning ?? hint;
  const cautionColor = warning ? 'warning' : 'muted';
  return (
    <Column gap={5} grow={grow}>
      {label ? (
        <Text variant="caption" weight="medium" color="muted">
          {label}
        </Text>
      ) : null}
      {children}
      {message ? (
        <Text
          variant="caption"
          color={error ? 'danger' : cautionColor}
          role={error ? 'alert' : undefined}
        >
          {message}
        </Text>
      ) : null}
    </Column>
  );
}
