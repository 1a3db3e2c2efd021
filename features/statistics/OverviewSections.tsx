import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Row } from '../../components/layout/Stack';
import { LinkButton } from '../../components/LinkButton';
import { MetricRow } from '../../components/MetricRow';
import { Notice } from '../../components/Notice';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { LocalDate } from '../../lib/dates/localDate';
import { formatMoney } from '../../lib/money/format';
import type { Overview } from '../../lib/statistics/overview';
import { containsDate, type Period } from '../../lib/statistics/period';
import { calculateAverageSale } from '../../lib/statistics/totals';
import { ChartCard } from './chart/ChartCard';
import { ComparisonCaption } from './ComparisonCaption';
import { EmptyPeriod } from './EmptyPeriod';
import { formatMargin } from './formatMargin';
import { SummaryCards } from './SummaryCards';

interface OverviewSectionsProps {
  overview: Overview;
  today: LocalDate;
  onShowPeriod: (period: Period) => void;
  onShowDate: (date: LocalDate) => void;
}

/** The cards and the chart of a period, or its empty state. */
export function OverviewSections({
  overview,
  today,
  onShowPeriod,
  onShowDate,
}: OverviewSectionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { scope, totals, missingCostOrderCount } = overview;
  const { unit, startDate } = scope.period;

  function openPeriod(period: Period): void {
    const isShown = period.unit === unit && period.startDate === startDate;
    if (isShown) navigation.navigate('PeriodOrders', { scope });
    else onShowPeriod(period);
  }

  const chart = (
    <ChartCard key={`${unit} ${startDate}`} overview={overview} onOpenPeriod={openPeriod} />
  );

  if (totals.orderCount === 0) {
    const hasNeighborOrders = overview.bars.some((bar) => bar.orderCount > 0);
    return (
      <>
        <EmptyPeriod latestOrderDate={overview.latestOrderDate} onShowDate={onShowDate} />
        {hasNeighborOrders && chart}
      </>
    );
  }
  return (
    <>
      <SummaryCards overview={overview} />
      <Row>
        <ComparisonCaption overview={overview} />
        {!containsDate(scope.period, today) && (
          <LinkButton label={t(`statistics.current.${unit}`)} onPress={() => onShowDate(today)} />
        )}
      </Row>
      {missingCostOrderCount > 0 && (
        <Notice
          tone="warning"
          message={t('statistics.missingCost.notice', { count: missingCostOrderCount })}
          action={{
            label: t('statistics.missingCost.review'),
            onPress: () => navigation.navigate('MissingCostOrders', { scope }),
          }}
        />
      )}
      {chart}
      <Card>
        <MetricRow
          metrics={[
            {
              label: t('statistics.metrics.margin'),
              value: formatMargin(totals),
              color: totals.profit < 0 ? 'danger' : 'primary',
            },
            {
              label: t('statistics.metrics.amountDue'),
              value: formatMoney(totals.amountDue, scope.currency),
              color: totals.amountDue > 0 ? 'warning' : 'primary',
            },
            {
              label: t('statistics.metrics.averageSale'),
              value: formatMoney(calculateAverageSale(totals), scope.currency),
            },
          ]}
        />
      </Card>
    </>
  );
}
