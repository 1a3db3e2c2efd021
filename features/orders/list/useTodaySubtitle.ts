import { useTranslation } from 'react-i18next';

import { useDateFormat } from '../../../hooks/useDateFormat';
import { useLedgerQuery } from '../../../hooks/useLedgerQuery';
import { useToday } from '../../../hooks/useToday';
import { formatMoney } from '../../../lib/money/format';
import { getDayTotals } from '../../../lib/orders/orderSummary';

/** Today's sales and profit in one sale currency, or the date before the day's first order. */
export function useTodaySubtitle(): string {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const today = useToday();
  const { data: totals = [] } = useLedgerQuery(['dayTotals', today], (database) =>
    getDayTotals(database, today),
  );
  const [firstTotals] = totals;
  if (!firstTotals) return formatDate(today);
  const { sale, profit, saleCurrency } = firstTotals;
  // A line can break after a minus sign, which would make a loss read as a profit.
  return t(profit < 0 ? 'orders.todayTotalsAtLoss' : 'orders.todayTotals', {
    sale: formatMoney(sale, saleCurrency),
    profit: formatMoney(Math.abs(profit), saleCurrency),
  });
}
