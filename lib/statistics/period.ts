import { addDays, buildLocalDate, splitLocalDate, type LocalDate } from '../dates/localDate';

export const PERIOD_UNITS = ['day', 'month', 'year'] as const;

export type PeriodUnit = (typeof PERIOD_UNITS)[number];

/** Both ends are included. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export interface Period extends DateRange {
  unit: PeriodUnit;
}

const MONTHS_PER_YEAR = 12;
const NEIGHBOR_DAY_COUNT = 3;

/** Returns the day, month or year that contains `date`. */
export function getPeriod(unit: PeriodUnit, date: LocalDate): Period {
  if (unit === 'day') return { unit, startDate: date, endDate: date };
  const { year, month } = splitLocalDate(date);
  const [firstMonth, lastMonth] = unit === 'month' ? [month, month] : [1, MONTHS_PER_YEAR];
  return {
    unit,
    startDate: buildLocalDate(year, firstMonth, 1),
    endDate: buildLocalDate(year, lastMonth + 1, 0),
  };
}

export function containsDate({ startDate, endDate }: DateRange, date: LocalDate): boolean {
  return startDate <= date && date <= endDate;
}

/** Moves `date` by `offset` units. A day that the target month lacks becomes its last day. */
export function shiftDate(date: LocalDate, unit: PeriodUnit, offset: number): LocalDate {
  if (unit === 'day') return addDays(date, offset);
  const { year, month, day } = splitLocalDate(date);
  const targetMonth = month + offset * (unit === 'year' ? MONTHS_PER_YEAR : 1);
  const lastDay = splitLocalDate(buildLocalDate(year, targetMonth + 1, 0)).day;
  return buildLocalDate(year, targetMonth, Math.min(day, lastDay));
}

export interface ComparisonRanges {
  current: DateRange;
  previous: DateRange;
  /** True when both ranges stop at the same point of their periods. */
  isPartial: boolean;
}

/** A month or year that is still running is compared up to today's date in both periods. */
export function getComparisonRanges(period: Period, today: LocalDate): ComparisonRanges {
  const previous = getPeriod(period.unit, addDays(period.startDate, -1));
  if (period.unit === 'day' || !containsDate(period, today)) {
    return { current: period, previous, isPartial: false };
  }
  return {
    current: { startDate: period.startDate, endDate: today },
    previous: { startDate: previous.startDate, endDate: shiftDate(today, period.unit, -1) },
    isPartial: true,
  };
}

/** Returns the months of a year, the days of a month, or the seven days around a day. */
export function listChartPeriods(period: Period, today: LocalDate): Period[] {
  const unit = period.unit === 'year' ? 'month' : 'day';
  const range = period.unit === 'day' ? getSurroundingDays(period.startDate, today) : period;
  const periods: Period[] = [];
  for (let date = range.startDate; date <= range.endDate; date = shiftDate(date, unit, 1)) {
    periods.push(getPeriod(unit, date));
  }
  return periods;
}

// The range of a past day ends no later than today, so that no bar is spent on a day to come.
function getSurroundingDays(date: LocalDate, today: LocalDate): DateRange {
  const centeredEndDate = addDays(date, NEIGHBOR_DAY_COUNT);
  const endDate = date <= today && centeredEndDate > today ? today : centeredEndDate;
  return { startDate: addDays(endDate, -2 * NEIGHBOR_DAY_COUNT), endDate };
}
