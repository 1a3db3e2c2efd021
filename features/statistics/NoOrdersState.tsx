import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/states/EmptyState';
import { useStackNavigation } from '../../hooks/useStackNavigation';

/** The empty state of a list that was opened from the Statistics tab. */
export function NoOrdersState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <EmptyState
      icon="calendar-outline"
      title={t('statistics.empty.title')}
      message={t('statistics.empty.otherPeriod')}
      action={{ label: t('common.goBack'), onPress: () => navigation.goBack() }}
    />
  );
}
