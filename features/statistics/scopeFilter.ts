import type { OrderFilter } from '../../lib/orders/orderFilter';
import type { StatisticsScope } from '../../lib/statistics/overview';

export function buildScopeFilter({ period, currency }: StatisticsScope): OrderFilter {
  return { startDate: period.startDate, endDate: period.endDate, saleCurrency: currency };
}
