import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { useTranslation } from 'react-i18next';

import { useDateFormat } from './useDateFormat';

/** Epoch milliseconds in local time, for use inside a sentence, where "Today" would not fit. */
interface TimestampFormat {
  /** "10 Jan 2027 14:05" */
  formatFullTimestamp: (time: number) => string;
  /** "14:05" for today, and the full form for any other day. */
  formatShortTimestamp: (time: number) => string;
}

export function useTimestampFormat(): TimestampFormat {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const formatTime = (time: number): string => format(time, t('common.datePatterns.time'));
  const formatFullTimestamp = (time: number): string => `${formatDate(time)} ${formatTime(time)}`;
  return {
    formatFullTimestamp,
    formatShortTimestamp: (time) => (isToday(time) ? formatTime(time) : formatFullTimestamp(time)),
  };
}
