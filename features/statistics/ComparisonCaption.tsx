import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../components/Text';
import { useDateFormat } from '../../hooks/useDateFormat';
import type { Overview } from '../../lib/statistics/overview';
import { getPeriod } from '../../lib/statistics/period';
import { usePeriodFormat } from './usePeriodFormat';

/** Names the dates that the cards' changes refer to. */
export function ComparisonCaption({
  overview: { scope, comparison, changes },
}: {
  overview: Overview;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const formatPeriod = usePeriodFormat();

  function describeComparison(): string {
    const { startDate, endDate } = comparison.previous;
    if (changes.orderCount === null) return t('statistics.nothingToCompare');
    return comparison.isPartial
      ? t('statistics.comparedSoFar', {
          startDate: formatDate(startDate),
          endDate: formatDate(endDate),
        })
      : t('statistics.comparedWith', {
          period: formatPeriod(getPeriod(scope.period.unit, startDate)),
        });
  }

  return (
    <Text variant="caption" color="muted" align="center">
      {describeComparison()}
    </Text>
  );
}
