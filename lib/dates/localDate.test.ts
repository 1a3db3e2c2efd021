import { addDays, fromLocalDate, isLocalDate, toLocalDate } from './localDate';

test.each(['2026-02-29', '2026-13-01', '2026-1-1', '0026-01-01', '2026-01-01T00:00'])(
  '%s is not a local date',
  (text) => {
    expect(isLocalDate(text)).toBe(false);
  },
);

test('an instant just after local midnight belongs to the new day', () => {
  expect(toLocalDate(new Date(2026, 1, 1, 0, 30))).toBe('2026-02-01');
});

test('every day of a leap year survives the round trip through a picker', () => {
  const dates = Array.from({ length: 366 }, (_, index) => addDays('2028-01-01', index));
  expect(dates.map((date) => toLocalDate(fromLocalDate(date)))).toEqual(dates);
  expect(dates[365]).toBe('2028-12-31');
});

test('days are added across a daylight-saving change', () => {
  expect(addDays('2026-03-07', 23)).toBe('2026-03-30');
});
