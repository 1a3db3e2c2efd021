import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { SearchField } from '../../components/form/SearchField';
import type { HeaderAction } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { NoMatchState } from '../../components/states/NoMatchState';
import { useInitialLedgerQuery } from '../../hooks/useLedgerQuery';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { Box } from '../../lib/boxes/box';
import { getBoxSummary } from '../../lib/boxes/boxQueries';
import type { OrderFilter } from '../../lib/orders/orderFilter';
import { isFilterActive, OrderFilterBar } from '../orders/list/OrderFilterBar';
import { OrderList } from '../orders/list/OrderList';
import { useOrderSelection } from '../orders/list/useOrderSelection';
import { MissingBoxScreen } from './MissingBoxScreen';
import { useBoxMove } from './useBoxMove';

const NO_IDS: ReadonlySet<string> = new Set();

function OrderPicker({ box }: { box: Box }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const moveOrders = useBoxMove();
  const { selectedIds, selectMatches, toggleOrder, endSelection } = useOrderSelection();
  const [chosenFilter, setChosenFilter] = useState<OrderFilter>({ shipped: false });
  const filter = { ...chosenFilter, unboxed: true, saleCurrency: box.saleCurrency };
  const orderIds = Array.from(selectedIds ?? NO_IDS);
  const count = orderIds.length;

  async function addOrders(): Promise<void> {
    if (await moveOrders(orderIds, box)) navigation.goBack();
  }

  const clearAction: HeaderAction = {
    icon: 'remove-circle-outline',
    label: t('boxes.orderPicker.clear'),
    onPress: endSelection,
  };

  return (
    <Screen
      leading="close"
      title={t('boxes.detail.addOrders')}
      subtitle={box.name}
      actions={[
        ...(count > 0 ? [clearAction] : []),
        {
          icon: 'checkmark-done-outline',
          label: t('orders.selection.all'),
          onPress: () => selectMatches(filter, orderIds),
        },
      ]}
      accessory={
        <SearchField
          placeholder={t('orders.searchPlaceholder')}
          value={chosenFilter.searchText ?? ''}
          onChangeText={(searchText) => setChosenFilter({ ...chosenFilter, searchText })}
        />
      }
      footer={
        <Button
          grow
          disabled={count === 0}
          label={
            count === 0 ? t('boxes.orderPicker.prompt') : t('boxes.orderPicker.add', { count })
          }
          onPress={addOrders}
        />
      }
    >
      <OrderFilterBar filter={chosenFilter} onChange={setChosenFilter} />
      <OrderList
        filter={filter}
        selectedIds={selectedIds ?? NO_IDS}
        onPressOrder={toggleOrder}
        empty={
          isFilterActive(chosenFilter) ? (
            <NoMatchState onClear={() => setChosenFilter({})} />
          ) : (
            <EmptyState
              icon="receipt-outline"
              title={t('boxes.orderPicker.emptyTitle')}
              message={t('boxes.orderPicker.emptyMessage', { currency: box.saleCurrency })}
            />
          )
        }
      />
    </Screen>
  );
}

/** Lists the orders that can join a box: those in its sale currency that are in no box. */
export function BoxOrderPickerScreen({
  route,
}: StaticScreenProps<{ boxId: string }>): ReactElement {
  const { t } = useTranslation();
  const query = useInitialLedgerQuery((database) => getBoxSummary(database, route.params.boxId));
  if (!query.data) return <MissingBoxScreen title={t('boxes.detail.addOrders')} query={query} />;
  return <OrderPicker box={query.data} />;
}
