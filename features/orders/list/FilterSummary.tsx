import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '../../../components/Text';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useAbortableLedgerQuery } from '../../../hooks/useLedgerQuery';
import { formatMoney } from '../../../lib/money/format';
import type { OrderFilter } from '../../../lib/orders/orderFilter';
import { summarizeOrders } from '../../../lib/orders/orderSummary';

/** Totals of a search read every match, so they wait for a pause in typing. */
const TYPING_PAUSE_MS = 350;

/** "18 orders in all · ¥2,140.00 to collect". It mounts with the first row, so it delays no row. */
export function FilterSummary({ filter }: { filter: OrderFilter }): ReactElement | null {
  const { t } = useTranslation();
  const settledSearchText = useDebouncedValue(filter.searchText, TYPING_PAUSE_MS);
  const { data: summary } = useAbortableLedgerQuery(
    ['orderSummary', filter],
    (database, signal) => summarizeOrders(database, filter, signal),
    { enabled: settledSearchText === filter.searchText },
  );
  if (!summary) return null;

  const amountsDue = summary.currencies
    .filter(({ amountDue }) => amountDue > 0)
    .map(({ amountDue, saleCurrency }) => formatMoney(amountDue, saleCurrency));
  const orderCount = t('orders.orderTotal', { count: summary.orderCount });
  return (
    <Text variant="caption" color="muted" align="right" style={styles.summary}>
      {amountsDue.length === 0
        ? orderCount
        : `${orderCount} · ${t('orders.toCollect', { amount: amountsDue.join(' + ') })}`}
    </Text>
  );
}

const styles = StyleSheet.create({ summary: { flexShrink: 1 } });
