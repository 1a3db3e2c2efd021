import { inferDateOrder, parseDate } from './dates';

test.each([
  '2026-03-14',
  '2026/3/14',
  '2026.03.14',
  '20260314',
  '2026年3月14日',
  '26年3月14号',
  '２０２６－０３－１４',
  '2026-03-14 23:59:00',
  '2026-03-14T23:30:00-08:00',
  '2026年3月14日 星期六',
  '2026/3/14 下午 3:05',
  '14.03.2026',
  '14/3/26',
  '14 Mar 2026',
  '14-Mar-26',
  '14MAR2026',
  'March 14, 2026',
  'Saturday, 14th March 2026',
  'Mar 14, 2026 at 9:05 PM',
  '46095',
  '46095.75',
])('%s is 14 March 2026', (text) => {
  expect(parseDate(text, 'dmy')).toBe('2026-03-14');
});

test.each(['2026-02-30', '3月14日', '14/03', 'yesterday', '1001', '0026-03-14', '99999'])(
  '%s is not a date',
  (text) => {
    expect(parseDate(text, 'dmy')).toBeNull();
  },
);

test.each([
  ['dmy', ['01/02/2026', '14/03/2026']],
  ['mdy', ['01/02/2026', '03/14/2026']],
])('one decisive date settles a column as %s', (order, texts) => {
  expect(inferDateOrder(texts)).toEqual({ order, ambiguity: null });
});

test('dates that read the same either way need no question', () => {
  expect(inferDateOrder(['03/03/2026', '2026-01-02', 'unknown']).ambiguity).toBeNull();
});

test('an ambiguous column is reported with both readings', () => {
  expect(inferDateOrder(['03/03/2026', '01/02/2026']).ambiguity).toEqual({
    text: '01/02/2026',
    readings: [
      { order: 'dmy', date: '2026-02-01' },
      { order: 'mdy', date: '2026-01-02' },
    ],
  });
});

test('a two-digit year may come first', () => {
  const { readings } = inferDateOrder(['26.3.14']).ambiguity;
  expect(readings.map(({ date }) => date)).toEqual(['2014-03-26', '2026-03-14']);
});

test('a column that mixes day-first and month-first dates is ambiguous', () => {
  expect(inferDateOrder(['14/03/2026', '03/15/2026']).ambiguity).not.toBeNull();
});
