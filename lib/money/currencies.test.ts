import { getCurrency, searchCurrencies } from './currencies';

test.each(Object.entries({ JPY: 0, KRW: 0, VND: 0, CNY: 2, TWD: 2, IDR: 2, KWD: 3 }))(
  '%s has %d decimals',
  (code, expected) => {
    expect(getCurrency(code).exponent).toBe(expected);
  },
);

test.each(['jpy', 'yen', '日元'])('the search %j finds JPY first', (searchText) => {
  expect(searchCurrencies(searchText)[0]?.code).toBe('JPY');
});
