import { useState } from 'react';

import { useToday } from '../../hooks/useToday';
import type { LocalDate } from '../../lib/dates/localDate';
import {
  containsDate,
  getPeriod,
  shiftDate,
  type Period,
  type PeriodUnit,
} from '../../lib/statistics/period';

export interface PeriodSelection {
  today: LocalDate;
  /** The day within `period` that a change of unit keeps. */
  date: LocalDate;
  period: Period;
  showUnit: (unit: PeriodUnit) => void;
  showDate: (date: LocalDate) => void;
  showPeriod: (period: Period) => void;
  shiftPeriod: (offset: number) => void;
}

export function usePeriodSelection(): PeriodSelection {
  const today = useToday();
  const [unit, setUnit] = useState<PeriodUnit>('month');
  // Null follows the calendar, so that a tab left open overnight moves on to the new day.
  const [chosenDate, setChosenDate] = useState<LocalDate | null>(null);
  const date = chosenDate ?? today;
  const period = getPeriod(unit, date);

  function showDate(nextDate: LocalDate): void {
    setChosenDate(nextDate === today ? null : nextDate);
  }

  return {
    today,
    date,
    period,
    showUnit: setUnit,
    showDate,
    showPeriod(nextPeriod) {
      setUnit(nextPeriod.unit);
      showDate(containsDate(nextPeriod, today) ? today : nextPeriod.startDate);
    },
    shiftPeriod(offset) {
      const nextDate = shiftDate(date, unit, offset);
      showDate(containsDate(getPeriod(unit, nextDate), today) ? today : nextDate);
    },
  };
}
