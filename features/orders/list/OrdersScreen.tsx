import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FloatingButton } from '../../../components/FloatingButton';
import { SearchField } from '../../../components/form/SearchField';
import type { HeaderProps } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { NoMatchState } from '../../../components/states/NoMatchState';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { useLedgerQuery } from '../../../hooks/useLedgerQuery';
import { useServices } from '../../../hooks/useServices';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import type { OrderListItem } from '../../../lib/orders/order';
import type { OrderFilter } from '../../../lib/orders/orderFilter';
import { summarizeOrders } from '../../../lib/orders/orderSummary';
import { BoxPickerSheet } from '../../boxes/BoxPickerSheet';
import { FilterSummary } from './FilterSummary';
import { FirstOrderState } from './FirstOrderState';
import { isFilterActive, OrderFilterBar } from './OrderFilterBar';
import { OrderList } from './OrderList';
import { OrderMenu } from './OrderMenu';
import { OrderNotices } from './OrderNotices';
import { SelectionBar } from './SelectionBar';
import { useOrderSelection } from './useOrderSelection';
import { useTodaySubtitle } from './useTodaySubtitle';

export function OrdersScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { haptics } = useServices();
  const todaySubtitle = useTodaySubtitle();
  const [filter, setFilter] = useState<OrderFilter>({});
  const [menuOrder, setMenuOrder] = useState<OrderListItem | null>(null);
  const [orderIdsToBox, setOrderIdsToBox] = useState<string[] | null>(null);
  const { selectedIds, selectOrders, selectMatches, toggleOrder, endSelection } =
    useOrderSelection();
  const { data: ledgerSummary } = useLedgerQuery(['orderSummary', {}], summarizeOrders);
  const isLedgerEmpty = ledgerSummary?.orderCount === 0;
  useAndroidBack(endSelection, useIsScreenActive() && selectedIds !== null);

  const openMenu = useCallback(
    (order: OrderListItem) => {
      haptics.tap();
      setMenuOrder(order);
    },
    [haptics],
  );

  const browsingHeader: HeaderProps = {
    title: t('common.tabs.Orders'),
    subtitle: todaySubtitle,
    leading: 'none',
    actions: [
      isFilterActive(filter)
        ? {
            icon: 'share-outline',
            label: t('orders.exportFiltered'),
            onPress: () => navigation.navigate('Export', { orderFilter: filter }),
          }
        : {
            icon: 'calculator-outline',
            label: t('orders.calculator'),
            onPress: () => navigation.navigate('Calculator'),
          },
      {
        icon: 'settings-outline',
        label: t('common.settings'),
        onPress: () => navigation.navigate('Settings'),
      },
    ],
  };
  const selectionHeader: HeaderProps = {
    title: t('orders.selection.count', { count: selectedIds?.size ?? 0 }),
    leading: 'close',
    onLeadingPress: endSelection,
    actions: [
      {
        icon: 'checkmark-done',
        label: t('orders.selection.all'),
        onPress: () => selectMatches(filter),
      },
    ],
  };

  return (
    <Screen
      {...(selectedIds ? selectionHeader : browsingHeader)}
      accessory={
        !isLedgerEmpty && (
          <SearchField
            placeholder={t('orders.searchPlaceholder')}
            value={filter.searchText ?? ''}
            onChangeText={(searchText) => setFilter({ ...filter, searchText })}
          />
        )
      }
    >
      {isLedgerEmpty ? (
        <View style={styles.topMargin} />
      ) : (
        <OrderFilterBar filter={filter} onChange={setFilter} />
      )}
      <OrderList
        hasFloatingButton
        filter={filter}
        header={<OrderNotices />}
        summary={<FilterSummary filter={filter} />}
        empty={
          isFilterActive(filter) && !isLedgerEmpty ? (
            <NoMatchState onClear={() => setFilter({})} />
          ) : (
            <FirstOrderState />
          )
        }
        selectedIds={selectedIds}
        onPressOrder={selectedIds ? toggleOrder : undefined}
        onLongPressOrder={selectedIds ? toggleOrder : openMenu}
      />
      {selectedIds ? (
        <SelectionBar
          orderIds={Array.from(selectedIds)}
          onAddToBox={() => setOrderIdsToBox(Array.from(selectedIds))}
          onDone={endSelection}
        />
      ) : (
        <FloatingButton
          label={t('orders.newOrder')}
          onPress={() => navigation.navigate('OrderEditor')}
        />
      )}
      {menuOrder && (
        <OrderMenu
          order={menuOrder}
          onClose={() => setMenuOrder(null)}
          onAddToBox={() => setOrderIdsToBox([menuOrder.id])}
          onSelect={() => selectOrders([menuOrder.id])}
        />
      )}
      {orderIdsToBox && (
        <BoxPickerSheet
          orderIds={orderIdsToBox}
          onClose={() => setOrderIdsToBox(null)}
          onMoved={endSelection}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ topMargin: { height: 6 } });
