import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StatisticsScope } from '../../lib/statistics/overview';
import { OrderList } from '../orders/list/OrderList';
import { NoOrdersState } from './NoOrdersState';

type ScopeOrderListProps = Partial<ComponentProps<typeof OrderList>> & { scope: StatisticsScope };

/** The orders that the figures of `scope` cover, narrowed by `filter`. */
export function ScopeOrderList({
  scope: { period, currency },
  filter,
  ...listProps
}: ScopeOrderListProps): ReactElement {
  return (
    <OrderList
      header={<View style={styles.spacer} />}
      empty={<NoOrdersState />}
      {...listProps}
      filter={{
        ...filter,
        startDate: period.startDate,
        endDate: period.endDate,
        saleCurrency: currency,
      }}
    />
  );
}

const styles = StyleSheet.create({ spacer: { height: 8 } });
