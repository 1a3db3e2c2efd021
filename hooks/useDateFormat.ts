import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

/** A local day (`YYYY-MM-DD`), an ISO 8601 instant, or epoch milliseconds. */
type DateValue = string | number;

export interface DateFormat {
  /** "Today", "Yesterday", "10 Jan", or "10 Jan 2026" in another year. */
  formatDay: (value: DateValue) => string;
  /** "10 Jan 2027" */
  formatDate: (value: DateValue) => string;
  /** "January 2027" */
  formatMonth: (value: DateValue) => string;
  formatYear: (value: DateValue) => string;
  /** "Today 14:05", in local time. */
  formatDateTime: (value: DateValue) => string;
}

function parseDateValue(value: DateValue): Date {
  return typeof value === 'number' ? new Date(value) : parseISO(value);
}

export function createDateFormat(t: TFunction): DateFormat {
  function formatPattern(
    value: DateValue,
    pattern: 'day' | 'date' | 'month' | 'year' | 'time',
  ): string {
    return format(parseDateValue(value), t(`common.datePatterns.${pattern}`));
  }

  function formatDay(value: DateValue): string {
    const date = parseDateValue(value);
    const dayCount = differenceInCalendarDays(Date.now(), date);
    if (dayCount === 0) return t('common.today');
    if (dayCount === 1) return t('common.yesterday');
    return formatPattern(value, isThisYear(date) ? 'day' : 'date');
  }

  return {
    formatDay,
    formatDate: (value) => formatPattern(value, 'date'),
    formatMonth: (value) => formatPattern(value, 'month'),
    formatYear: (value) => formatPattern(value, 'year'),
    formatDateTime: (value) => `${formatDay(value)} ${formatPattern(value, 'time')}`,
  };
}

export function useDateFormat(): DateFormat {
  const { t } = useTranslation();
  return useMemo(() => createDateFormat(t), [t]);
}
