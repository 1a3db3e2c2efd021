import type { ReactElement } from 'react';

import { formatMoney } from '../lib/money/format';
import { Text, type TextProps } from './Text';

export function getProfitColor(profit: number): 'success' | 'danger' {
  return profit < 0 ? 'danger' : 'success';
}

/** A profit or loss, told apart by its sign as well as its colour. */
export function ProfitText({
  profit,
  currency,
  ...textProps
}: TextProps & { profit: number; currency: string }): ReactElement {
  return (
    <Text variant="caption" weight="semibold" color={getProfitColor(profit)} {...textProps}>
      {formatMoney(profit, currency, { signed: true })}
    </Text>
  );
}
