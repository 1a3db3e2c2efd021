import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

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

  const { startDate, endDate } = comparison.previous;
  const period = comparison.isPartial
    ? `${formatDate(startDate)} – ${formatDate(endDate)}`
    : formatPeriod(getPeriod(scope.period.unit, startDate));
  const comparisonKey = comparison.isPartial ? 'comparedSoFar' : 'comparedWith';
  return (
    <Text variant="caption" color="muted" style={styles.caption}>
      {t(`statistics.${changes.orderCount === null ? 'nothingToCompare' : comparisonKey}`, {
        period,
      })}
    </Text>
  );
}

const styles = StyleSheet.create({ caption: { flex: 1, marginLeft: 2 } });
