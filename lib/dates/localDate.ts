/** A calendar day with no time zone, as YYYY-MM-DD. The strings sort chronologically. */
export type LocalDate = string;

const LOCAL_DATE_PATTERN = /^(19|2\d)\d{2}-\d{2}-\d{2}$/;

/** `month` is 1 to 12. */
export function splitLocalDate(date: LocalDate): { year: number; month: number; day: number } {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8, 10)),
  };
}

/** `month` is 1 to 12. Values out of range carry over, so day 0 is the previous month's last day. */
export function buildLocalDate(year: number, month: number, day: number): LocalDate {
  return new Date(Date.UTC(year, month - 1, day)).toISOString().slice(0, 10);
}

export function isLocalDate(text: string): boolean {
  return LOCAL_DATE_PATTERN.test(text) && addDays(text, 0) === text;
}

/** Returns the day of `instant` in the device's time zone. */
export function toLocalDate(instant: Date): LocalDate {
  return buildLocalDate(instant.getFullYear(), instant.getMonth() + 1, instant.getDate());
}

/** Returns local noon of `date` for pickers and formatters; daylight saving can skip midnight. */
export function fromLocalDate(date: LocalDate): Date {
  const { year, month, day } = splitLocalDate(date);
  return new Date(year, month - 1, day, 12);
}

export function getToday(): LocalDate {
  return toLocalDate(new Date());
}

/** Counts in UTC, where every day has 24 hours. */
export function addDays(date: LocalDate, dayCount: number): LocalDate {
  const { year, month, day } = splitLocalDate(date);
  return buildLocalDate(year, month, day + dayCount);
}
