import { addOrder, createTestDatabase } from '../../dev/testing/ledger';
import { readOrders } from '../orders/getOrder';
import { applyContactCredit } from './contactCredit';
import { addPayment, revertPaymentChange } from './payments';

/** Adds one contact's orders of 100.00, oldest first, each with one of `paidAmounts`. */
async function createLedger(paidAmounts: number[]) {
  const database = await createTestDatabase();
  const first = await addOrder(database);
  const orderIds = [first.id];
  const { contactId } = first;
  while (orderIds.length < paidAmounts.length)
    orderIds.push((await addOrder(database, { contactId })).id);
  for (const [index, amount] of paidAmounts.entries())
    if (amount > 0) await addPayment(database, { orderId: orderIds[index], amount });
  const readField = async (field: 'paidTotal' | 'profit') =>
    (await database.read((executor) => readOrders(executor, orderIds))).map(
      (order) => order[field],
    );
  const applyCredit = () => applyContactCredit(database, { contactId, saleCurrency: 'CNY' });
  return { database, readField, applyCredit };
}

test('credit from several orders settles the oldest unpaid order first', async () => {
  const { readField, applyCredit } = await createLedger([17_000, 0, 16_000, 0]);
  await applyCredit();
  expect(await readField('paidTotal')).toEqual([10_000, 10_000, 10_000, 3000]);
});

test('credit beyond the amount due stays on its order', async () => {
  const { readField, applyCredit } = await createLedger([15_000, 9000]);
  await applyCredit();
  expect(await readField('paidTotal')).toEqual([14_000, 10_000]);
});

test('nothing is recorded when nothing is due', async () => {
  const { applyCredit } = await createLedger([15_000]);
  expect(await applyCredit()).toEqual({ added: [], removed: [], amount: 0 });
});

test('no profit changes', async () => {
  const { readField, applyCredit } = await createLedger([15_000, 0]);
  await applyCredit();
  expect(await readField('profit')).toEqual([4000, 4000]);
});

test('the transfer is reversible', async () => {
  const { database, readField, applyCredit } = await createLedger([15_000, 0]);
  await revertPaymentChange(database, await applyCredit());
  expect(await readField('paidTotal')).toEqual([15_000, 0]);
});
