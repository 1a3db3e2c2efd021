import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { formatPercent } from '../../lib/money/percent';
import { comparePriceWithCost } from '../../lib/products/priceComparison';

/** Draws nothing when `price` or `cost` is empty. Both are in the sale currency. */
export function MarginBadge({
  price,
  cost,
}: {
  price: number | null;
  cost: number | null;
}): ReactElement | null {
  const { t } = useTranslation();
  const comparison = comparePriceWithCost(price, cost);
  if (comparison?.isBelowCost) return <Badge tone="danger" label={t('products.belowCost')} />;
  if (!comparison || comparison.margin === null) return null;
  return <Badge tone="success" label={formatPercent(comparison.margin)} />;
}
