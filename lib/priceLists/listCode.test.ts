import { parseListCode } from './listCode';

test.each([
  'ABCD2345',
  ' abcd 2345\n',
  'abcd-2345',
  'ａｂｃｄ２３４５',
  'https://example.com/l/abcd2345?lang=zh',
  'https://example.com/shop/l/ABCD 2345',
  'tallybox://list/ABCD2345',
  'Spring list\nhttps://example.com/l/ABCD2345\nOr enter the code ABCD2345 in Tallybox.',
])('finds the code in %j', (text) => {
  expect(parseListCode(text)).toBe('ABCD2345');
});

test.each(['', 'ABCD234', 'ABCD23456', '../../ab', 'https://example.com/l/ABCD23456'])(
  'finds no code in %j',
  (text) => {
    expect(parseListCode(text)).toBeNull();
  },
);
