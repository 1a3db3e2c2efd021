import { useTranslation } from 'react-i18next';

import { useDateFormat } from '../../../hooks/useDateFormat';
import { useLedgerQuery } from '../../../hooks/useLedgerQuery';
import { useToday } from '../../../hooks/useToday';
import { formatMoney } from '../../../lib/money/format';
import { getDayTotals } from '../../../lib/orders/orderSummary';

/** Today's sales and profit, or the date before the day's first order. */
export function useTodaySubtitle(): string {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const today = useToday();
  const { data: totals = [] } = useLedgerQuery(['dayTotals', today], (database) =>
    getDayTotals(database, today),
  );
  if (totals.length === 0) return formatDate(today);
  return t('orders.todayTotals', {
    sale: totals.map(({ sale, saleCurrency }) => formatMoney(sale, saleCurrency)).join(' + '),
    profit: totals.map(({ profit, saleCurrency }) => formatMoney(profit, saleCurrency)).join(' + '),
  });
}
