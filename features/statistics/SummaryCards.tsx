import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Column, Row } from '../../components/layout/Stack';
import { spacing } from '../../constants/theme';
import { formatMoney } from '../../lib/money/format';
import type { Overview } from '../../lib/statistics/overview';
import {
  SUMMARY_PADDING,
  SUMMARY_TILE_GAP,
  SUMMARY_TILE_SIZE,
  SummaryCard,
  type SummaryFigure,
} from './SummaryCard';

const AVERAGE_CHARACTER_WIDTH = 9;

/** Sales, profit, cost and order count. No amount is shortened: the layout makes room for it. */
export function SummaryCards({
  overview: { scope, totals, changes },
}: {
  overview: Overview;
}): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isLoss = totals.profit < 0;
  const figures: SummaryFigure[] = [
    {
      label: t('statistics.metrics.sale'),
      value: formatMoney(totals.sale, scope.currency),
      icon: 'wallet-outline',
      tone: 'info',
      change: changes.sale,
    },
    {
      label: t('statistics.metrics.profit'),
      value: formatMoney(totals.profit, scope.currency),
      icon: isLoss ? 'trending-down-outline' : 'trending-up-outline',
      tone: isLoss ? 'danger' : 'success',
      valueColor: isLoss ? 'danger' : 'primary',
      change: changes.profit,
    },
    {
      label: t('statistics.metrics.cost'),
      value: formatMoney(totals.cost, scope.currency),
      icon: 'cart-outline',
      tone: 'warning',
      change: changes.cost,
      isChangeNeutral: true,
    },
    {
      label: t('statistics.metrics.orderCount'),
      value: t('statistics.number', { value: totals.orderCount }),
      icon: 'receipt-outline',
      tone: 'highlight',
      change: changes.orderCount,
    },
  ];

  const valueWidth =
    Math.max(...figures.map(({ value }) => value.length)) * AVERAGE_CHARACTER_WIDTH * fontScale;
  const contentWidth = (width - 2 * spacing.gutter - spacing.cardGap) / 2 - 2 * SUMMARY_PADDING;
  const hasTwoColumns = valueWidth <= contentWidth;
  const isStacked =
    hasTwoColumns && valueWidth > contentWidth - SUMMARY_TILE_SIZE - SUMMARY_TILE_GAP;
  const rows = hasTwoColumns
    ? [figures.slice(0, 2), figures.slice(2)]
    : figures.map((figure) => [figure]);

  return (
    <Column gap={spacing.cardGap}>
      {rows.map((row, index) => (
        <Row key={index} gap={spacing.cardGap} align="stretch">
          {row.map((figure) => (
            <SummaryCard key={figure.label} figure={figure} isStacked={isStacked} />
          ))}
        </Row>
      ))}
    </Column>
  );
}
