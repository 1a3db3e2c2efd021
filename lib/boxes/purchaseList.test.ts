import {
  addBox,
  addOrder,
  addProduct,
  createTestDatabase,
  type LineOverrides,
} from '../../dev/testing/ledger';
import { deleteOrders, revertOrderDeletion } from '../orders/orderDeletion';
import { saveOrder } from '../orders/saveOrder';
import { getBox } from './boxQueries';
import { setPurchaseTick } from './purchaseList';

/** Creates a box with one order per element of `lines`, each for the same 1,100 JPY product. */
async function createBox(...lines: LineOverrides[]) {
  const database = await createTestDatabase();
  const product = await addProduct(database, { purchasePrice: 1100, purchaseCurrency: 'JPY' });
  const orders = [];
  for (const line of lines)
    orders.push(await addOrder(database, { lines: [{ product, exchangeRate: '0.048', ...line }] }));
  const box = await addBox(database, { orderIds: orders.map((order) => order.id) });
  const order = orders[0]!;
  return {
    database,
    order,
    readList: async () => (await getBox(database, box.id))!.purchaseList,
    setTick: (ticked: boolean) => setPurchaseTick(database, box.id, order.lines[0]!, ticked),
    setQuantity: (quantity: number) =>
      saveOrder(database, { ...order, lines: [{ ...order.lines[0]!, quantity }] }),
  };
}

test('rows group by product and variant', async () => {
  const { readList } = await createBox({ variant: 'Rose', quantity: 2 }, { variant: ' Rose ' }, {});
  expect((await readList()).rows).toMatchObject([
    { variant: '', quantity: 1 },
    { variant: 'Rose', quantity: 3, unitCost: { currency: 'JPY', amount: 1100 } },
  ]);
});

test('totals are per purchase currency and leave out missing costs', async () => {
  const { readList } = await createBox(
    { quantity: 2 },
    { purchaseCurrency: 'USD', unitCost: 999 },
    { unitCost: null },
  );
  expect(await readList()).toMatchObject({
    rows: [{ quantity: 4, unitCost: null, hasMissingCost: true }],
    totals: [
      { currency: 'JPY', amount: 2200 },
      { currency: 'USD', amount: 999 },
    ],
  });
});

test('a row can be ticked and unticked', async () => {
  const { readList, setTick } = await createBox({}, {});
  await setTick(true);
  expect((await readList()).rows).toMatchObject([{ ticked: true }]);
  await setTick(false);
  expect((await readList()).rows).toMatchObject([{ ticked: false, boughtQuantity: 0 }]);
});

test.each([
  [[4], false],
  [[2], true],
  [[2, 3], false],
])('a row ticked at 3 whose quantity becomes %j is ticked: %s', async (quantities, ticked) => {
  const { readList, setTick, setQuantity } = await createBox({ quantity: 3 });
  await setTick(true);
  for (const quantity of quantities) await setQuantity(quantity);
  expect((await readList()).rows).toMatchObject([{ ticked }]);
});

test('undoing a deletion brings the tick back', async () => {
  const { database, order, readList, setTick } = await createBox({});
  await setTick(true);
  await revertOrderDeletion(database, await deleteOrders(database, [order.id]));
  expect((await readList()).rows).toMatchObject([{ ticked: true }]);
});
