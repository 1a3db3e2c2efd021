import { assignColumn, listMissingFields } from './fields';
import { matchColumns } from './headers';

test('case, spacing, punctuation and a unit in brackets are ignored', () => {
  expect(
    matchColumns('orders', [' ORDER_NO. ', 'UnitPrice', '数量（件）', 'Remark*', 'Country']),
  ).toEqual({
    orderNumber: 0,
    unitPrice: 1,
    quantity: 2,
    note: 3,
  });
});

test('the more specific of two matching columns wins', () => {
  expect(matchColumns('orders', ['StockCode', 'Description', 'CustomerID', 'Customer'])).toEqual({
    product: 1,
    customer: 3,
  });
});

test('a percentage column is not an amount', () => {
  expect(matchColumns('orders', ['Discount (%)'])).toEqual({});
});

test('a currency column describes the prices when the file has no costs', () => {
  expect(matchColumns('orders', ['Price', 'Currency'])).toEqual({ unitPrice: 0, saleCurrency: 1 });
  expect(matchColumns('orders', ['Cost', 'Currency'])).toEqual({
    unitCost: 0,
    purchaseCurrency: 1,
  });
});

test('assigning a column replaces its field and moves the new field', () => {
  expect(assignColumn({ customer: 0, product: 1 }, 0, 'product')).toEqual({ product: 0 });
});

test('a line total stands in for the unit price', () => {
  expect(listMissingFields('orders', { orderDate: 0, product: 1, lineTotal: 2 })).toEqual([
    'customer',
    'quantity',
  ]);
});
