import { getComparisonRanges, getPeriod, listChartPeriods, shiftDate } from './period';

test.each([
  ['day', '2024-02-10', '2024-02-10'],
  ['month', '2024-02-01', '2024-02-29'],
  ['year', '2024-01-01', '2024-12-31'],
])('the %s of 10 February 2024 runs from %s to %s', (unit, startDate, endDate) => {
  expect(getPeriod(unit, '2024-02-10')).toEqual({ unit, startDate, endDate });
});

test.each([
  ['2026-03-31', 'month', -1, '2026-02-28'],
  ['2026-12-15', 'month', 1, '2027-01-15'],
  ['2024-02-29', 'year', -1, '2023-02-28'],
  ['2026-01-01', 'day', -1, '2025-12-31'],
])('%s shifted by a %s (%i) is %s', (date, unit, offset, expected) => {
  expect(shiftDate(date, unit, offset)).toBe(expected);
});

test.each([
  ['month', '2026-03-10', '2026-02-01', '2026-02-10'],
  ['month', '2026-03-30', '2026-02-01', '2026-02-28'],
  ['year', '2026-03-10', '2025-01-01', '2025-03-10'],
])('a running %s on %s is compared with %s to %s', (unit, today, startDate, endDate) => {
  expect(getComparisonRanges(getPeriod(unit, today), today)).toMatchObject({
    current: { endDate: today },
    previous: { startDate, endDate },
    isPartial: true,
  });
});

test('a finished month is compared with the whole previous month', () => {
  expect(getComparisonRanges(getPeriod('month', '2026-02-10'), '2026-03-10')).toMatchObject({
    previous: { startDate: '2026-01-01', endDate: '2026-01-31' },
    isPartial: false,
  });
});

test.each([
  ['year', '2026-03-05', 12, '2026-01-01', '2026-12-31'],
  ['month', '2026-03-05', 31, '2026-03-01', '2026-03-31'],
  ['day', '2026-03-01', 7, '2026-02-26', '2026-03-04'],
  ['day', '2026-03-09', 7, '2026-03-04', '2026-03-10'],
  ['day', '2026-03-20', 7, '2026-03-17', '2026-03-23'],
])(
  'on 10 March, the chart of the %s of %s has %i bars from %s to %s',
  (unit, date, count, startDate, endDate) => {
    const periods = listChartPeriods(getPeriod(unit, date), '2026-03-10');
    expect([periods.length, periods[0].startDate, periods.at(-1).endDate]).toEqual([
      count,
      startDate,
      endDate,
    ]);
  },
);
