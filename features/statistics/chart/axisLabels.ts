import { format } from 'date-fns/format';
import type { TFunction } from 'i18next';

import { fromLocalDate } from '../../../lib/dates/localDate';
import type { CompactUnit } from '../../../lib/statistics/axis';
import type { Period } from '../../../lib/statistics/period';
import type { Language } from '../../../locales';

/** Chinese groups large numbers by 10^4. Hermes on iOS has no compact notation in Intl. */
export const COMPACT_UNITS: Record<Language, readonly CompactUnit[]> = {
  en: [
    { exponent: 3, suffix: 'k' },
    { exponent: 6, suffix: 'M' },
    { exponent: 9, suffix: 'B' },
  ],
  'zh-Hans': [
    { exponent: 4, suffix: '万' },
    { exponent: 8, suffix: '亿' },
  ],
};

const MIN_DAY_SLOT_WIDTH = 20;
const MIN_MONTH_NAME_SLOT_WIDTH = 30;
const DAYS_PER_WEEK = 7;

/** Returns the label under the bar at `index`, or null where the bars are too close for one each. */
export function getBarLabel(
  period: Period,
  index: number,
  slotWidth: number,
  t: TFunction,
): string | null {
  const date = fromLocalDate(period.startDate);
  if (period.unit === 'month') {
    const pattern = slotWidth >= MIN_MONTH_NAME_SLOT_WIDTH ? 'month' : 'shortMonth';
    return format(date, t(`statistics.chart.patterns.${pattern}`));
  }
  const hasLabel = slotWidth >= MIN_DAY_SLOT_WIDTH || index % DAYS_PER_WEEK === 0;
  return hasLabel ? format(date, t('statistics.chart.patterns.day')) : null;
}
