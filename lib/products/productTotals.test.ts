import { addOrder, addProduct, createTestDatabase } from '../../dev/testing/ledger';
import { deleteOrders } from '../orders/orderDeletion';
import { getProductSales } from './productTotals';

async function createLedger() {
  const database = await createTestDatabase();
  return { database, product: await addProduct(database) };
}

describe('getProductSales', () => {
  it('sums the lines of one product across years', async () => {
    const { database, product } = await createLedger();
    await addOrder(database, {
      orderDate: '2025-12-31',
      lines: [{ product, quantity: 2 }, { name: 'Sunscreen' }],
    });
    await addOrder(database, { orderDate: '2026-01-01', lines: [{ product }], shippingFee: 500 });

    expect(await getProductSales(database, product.id)).toEqual({
      totals: [{ saleCurrency: 'CNY', itemCount: 3, sale: 30_000, profit: 12_000 }],
      missingCostCount: 0,
    });
  });

  it('keeps sale currencies apart, the current one first', async () => {
    const { database, product } = await createLedger();
    await addOrder(database, { saleCurrency: 'AUD', lines: [{ product, exchangeRate: '0.2' }] });
    await addOrder(database, { lines: [{ product }] });

    const { totals } = await getProductSales(database, product.id);

    expect(totals.map(({ saleCurrency, profit }) => [saleCurrency, profit])).toEqual([
      ['CNY', 4000],
      ['AUD', 8800],
    ]);
  });

  it('counts lines without a cost, except in deleted orders', async () => {
    const { database, product } = await createLedger();
    await addOrder(database, { lines: [{ product, unitCost: null }, { product }] });
    const deletedOrder = await addOrder(database, { lines: [{ product, unitCost: null }] });
    await deleteOrders(database, [deletedOrder.id]);

    expect((await getProductSales(database, product.id)).missingCostCount).toBe(1);
  });
});
