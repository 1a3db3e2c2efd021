import { memo, useCallback, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '../../../components/layout/Stack';
import { PagedList } from '../../../components/PagedList';
import { Text } from '../../../components/Text';
import { useDateFormat, type DateFormat } from '../../../hooks/useDateFormat';
import { usePagedLedgerQuery } from '../../../hooks/useLedgerQuery';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { useToday } from '../../../hooks/useToday';
import type { LocalDate } from '../../../lib/dates/localDate';
import { listOrders } from '../../../lib/orders/listOrders';
import type { OrderListItem } from '../../../lib/orders/order';
import type { OrderCursor, OrderFilter } from '../../../lib/orders/orderFilter';
import { OrderCard } from './OrderCard';

interface OrderListProps {
  filter: OrderFilter;
  empty: ReactElement;
  header?: ReactElement | null;
  /** Shown beside the first day heading. */
  summary?: ReactNode;
  /** Defaults to opening the order. */
  onPressOrder?: (order: OrderListItem) => void;
  onLongPressOrder?: (order: OrderListItem) => void;
  /** Puts the list in selection mode. */
  selectedIds?: ReadonlySet<string> | null;
  hasFloatingButton?: boolean;
}

interface DayHeadingProps {
  date: LocalDate;
  /** Redraws "Today" and "Yesterday" after midnight. */
  today: LocalDate;
  /** A search can mount a heading per row, and mounting `useDateFormat` in each is slow. */
  formatDay: DateFormat['formatDay'];
}

const DayHeading = memo(function DayHeading({ date, formatDay }: DayHeadingProps): ReactElement {
  return (
    <Text role="heading" variant="detail" weight="semibold">
      {formatDay(date)}
    </Text>
  );
});

/** The orders that match `filter`, newest first, under day headings. */
export function OrderList({
  filter,
  summary,
  onPressOrder,
  onLongPressOrder,
  selectedIds,
  ...listProps
}: OrderListProps): ReactElement {
  const navigation = useStackNavigation();
  const today = useToday();
  const { formatDay } = useDateFormat();
  const query = usePagedLedgerQuery<OrderListItem, OrderCursor>(
    ['orders', filter],
    (database, cursor) => listOrders(database, filter, cursor),
  );
  const openOrder = useCallback(
    (order: OrderListItem) => navigation.navigate('OrderDetail', { orderId: order.id }),
    [navigation],
  );
  return (
    <PagedList
      {...listProps}
      query={query}
      resetKey={JSON.stringify(filter)}
      keyExtractor={(order) => order.id}
      renderItem={({ item: order, index }) => (
        <>
          {order.orderDate !== query.rows?.[index - 1]?.orderDate && (
            <Row justify="space-between" style={styles.heading}>
              <DayHeading date={order.orderDate} today={today} formatDay={formatDay} />
              {index === 0 && summary}
            </Row>
          )}
          <OrderCard
            order={order}
            onPress={onPressOrder ?? openOrder}
            onLongPress={onLongPressOrder}
            isSelected={selectedIds?.has(order.id)}
          />
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: 2, paddingBottom: 7 } });
