import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import type { StatisticsScope } from '../../lib/statistics/overview';
import { ScopeOrderList } from './ScopeOrderList';
import { usePeriodFormat } from './usePeriodFormat';

export function PeriodOrdersScreen({
  route,
}: StaticScreenProps<{ scope: StatisticsScope }>): ReactElement {
  const { t } = useTranslation();
  const formatPeriod = usePeriodFormat();
  const { scope } = route.params;
  return (
    <Screen title={t('common.tabs.Orders')} subtitle={formatPeriod(scope.period)}>
      <ScopeOrderList scope={scope} />
    </Screen>
  );
}
