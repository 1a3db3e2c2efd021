import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { Text } from '../../components/Text';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { StatisticsScope } from '../../lib/statistics/overview';
import { ScopeOrderList } from './ScopeOrderList';
import { usePeriodFormat } from './usePeriodFormat';

/** Each order opens in the editor, and leaves the list once all of its costs are filled in. */
export function MissingCostOrdersScreen({
  route,
}: StaticScreenProps<{ scope: StatisticsScope }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const formatPeriod = usePeriodFormat();
  const { scope } = route.params;
  return (
    <Screen title={t('statistics.missingCost.title')} subtitle={formatPeriod(scope.period)}>
      <ScopeOrderList
        scope={scope}
        filter={{ missingCost: true }}
        summary={
          <Text variant="caption" color="muted" align="right" style={styles.hint}>
            {t('statistics.missingCost.hint')}
          </Text>
        }
        onPressOrder={(order) => navigation.navigate('OrderEditor', { orderId: order.id })}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            tone="success"
            title={t('statistics.missingCost.emptyTitle')}
            message={t('statistics.missingCost.emptyMessage')}
            action={{ label: t('common.done'), onPress: () => navigation.goBack() }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ hint: { flexShrink: 1 } });
