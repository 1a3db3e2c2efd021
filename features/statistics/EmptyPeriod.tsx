import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/states/EmptyState';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { LocalDate } from '../../lib/dates/localDate';

interface EmptyPeriodProps {
  latestOrderDate: LocalDate | null;
  onShowDate: (date: LocalDate) => void;
}

export function EmptyPeriod({ latestOrderDate, onShowDate }: EmptyPeriodProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const navigation = useStackNavigation();
  if (latestOrderDate === null) {
    return (
      <EmptyState
        icon="stats-chart-outline"
        title={t('statistics.empty.firstTitle')}
        message={t('statistics.empty.firstMessage')}
        action={{
          label: t('statistics.empty.newOrder'),
          icon: 'add',
          onPress: () => navigation.navigate('OrderEditor'),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon="calendar-outline"
      tone="info"
      title={t('statistics.empty.title')}
      message={t('statistics.empty.message', { date: formatDate(latestOrderDate) })}
      action={{
        label: t('statistics.empty.showLatest'),
        onPress: () => onShowDate(latestOrderDate),
      }}
    />
  );
}
