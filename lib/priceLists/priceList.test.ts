import { createItemSearch } from './itemSearch';
import { formatListPrice } from './priceList';

test.each([
  ['JPY', 'JP¥123,450'],
  [null, '1,234.50'],
  ['ZZZ', 'ZZZ\u00a01,234.50'],
])('formats a price in the currency %s', (currency, expected) => {
  expect(formatListPrice(123_450, currency)).toBe(expected);
});

test.each([
  ['LB', ['Lip balm']],
  ['balm', ['Lip balm']],
  ['ck', ['长款羽绒服']],
  ['%', ['100% wool']],
  [' ', ['Lip balm', '长款羽绒服', '100% wool']],
])('a search for %j finds %j', (searchText, expected) => {
  const searchItems = createItemSearch(
    ['Lip balm', '长款羽绒服', '100% wool'].map((name) => ({ name, price: 1, photoKey: null })),
  );
  expect(searchItems(searchText).map((item) => item.name)).toEqual(expected);
});
