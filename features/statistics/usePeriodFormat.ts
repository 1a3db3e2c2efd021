import { useDateFormat } from '../../hooks/useDateFormat';
import type { Period } from '../../lib/statistics/period';

/** Returns a function that names a period: "10 Jan 2027", "January 2027" or "2027". */
export function usePeriodFormat(): (period: Period) => string {
  const { formatDate, formatMonth, formatYear } = useDateFormat();
  const formatters = { day: formatDate, month: formatMonth, year: formatYear };
  return (period) => formatters[period.unit](period.startDate);
}
