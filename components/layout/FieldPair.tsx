import { Children, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Column, Row } from './Stack';

/** The narrowest window, at normal text size, on which two inline fields fit side by side. */
const MIN_PAIR_WIDTH = 340;

/** Two fields side by side, or stacked on a narrow screen and at large text sizes. */
export function FieldPair({ children }: { children: ReactNode }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  if (width / fontScale < MIN_PAIR_WIDTH) return <Column gap={8}>{children}</Column>;
  return (
    <Row align="flex-start">
      {Children.map(children, (child) => (
        <Column grow>{child}</Column>
      ))}
    </Row>
  );
}
