import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '../../components/layout/Stack';
import { ListRow } from '../../components/ListRow';
import { formatMoney } from '../../lib/money/format';
import { getPriceForLevel } from '../../lib/products/pricing';
import { PRICE_LEVELS, type PriceLevel, type Product } from '../../lib/products/product';
import { describePriceLevel } from '../products/productText';

interface LevelOptionsProps {
  /** Each option shows the price of this product that it would replace. */
  product: Product | null;
  currency: string;
  value: PriceLevel;
  onChange: (level: PriceLevel) => void;
}

export function LevelOptions({
  product,
  currency,
  value,
  onChange,
}: LevelOptionsProps): ReactElement {
  const { t } = useTranslation();

  function describeCurrentPrice(level: PriceLevel): string | undefined {
    if (!product) return undefined;
    const { price, retailFallback } = getPriceForLevel(product, level);
    return price === null || retailFallback
      ? t('calculator.apply.empty')
      : formatMoney(price, currency);
  }

  return (
    <Column role="radiogroup">
      {PRICE_LEVELS.map((level) => (
        <ListRow
          key={level}
          title={describePriceLevel(level, t)}
          value={describeCurrentPrice(level)}
          isChecked={level === value}
          onPress={() => onChange(level)}
        />
      ))}
    </Column>
  );
}
