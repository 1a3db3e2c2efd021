import { extractCode, parseEmail } from './signInInput';

test.each([
  ['  Lin@Example.com ', 'lin@example.com'],
  ['lin＠qq。com', 'lin@qq.com'],
  ['lin.yue+shop@mail.example.co.jp', 'lin.yue+shop@mail.example.co.jp'],
  ['lin@example', null],
  ['lin yue@example.com', null],
  ['a@example.com,b@example.com', null],
  [`${'a'.repeat(250)}@example.com`, null],
])('parseEmail(%j) is %j', (text, expected) => {
  expect(parseEmail(text)).toBe(expected);
});

test.each([
  ['12', '12'],
  ['123 456', '123456'],
  ['０１２３４５', '012345'],
  ['Valid for 10 minutes: 654321.', '654321'],
  ['1234567', '123456'],
  ['none', ''],
])('extractCode(%j) is %j', (text, expected) => {
  expect(extractCode(text)).toBe(expected);
});
