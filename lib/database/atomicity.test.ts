import { addBox, addOrder, buildOrderInput } from '../../dev/testing/ledger';
import { dumpLedger } from '../../dev/testing/ledgerState';
import { openSqliteConnection } from '../../dev/testing/sqlite';
import { markBox, revertBoxMove, setOrdersBox } from '../boxes/boxMembers';
import { deleteBox, revertBoxDeletion, saveBox } from '../boxes/boxWrites';
import { setPurchaseTick } from '../boxes/purchaseList';
import { deleteOrders, revertOrderDeletion } from '../orders/orderDeletion';
import { revertOrderFlag, setOrderFlag, setOrderStatus } from '../orders/orderFlags';
import { saveOrder } from '../orders/saveOrder';
import { applyContactPayment } from '../payments/contactPayment';
import { addPayment, addRefund, removePayment, revertPaymentChange } from '../payments/payments';
import { changeSaleCurrency } from '../settings/saleCurrency';
import { addStatus, deleteStatus, revertStatusDeletion } from '../statuses/statuses';
import type { SqlConnection } from './connection';
import { openDatabase } from './database';

/** A ledger whose connection fails once, after `fault.remainingCount` more statements. */
async function createFaultyLedger() {
  const sqlite = openSqliteConnection();
  const fault = { remainingCount: Infinity };
  async function countStatement() {
    fault.remainingCount -= 1;
    if (fault.remainingCount === -1) throw new Error('injected failure');
  }
  const connection: SqlConnection = {
    execAsync: (source) => countStatement().then(() => sqlite.execAsync(source)),
    runAsync: (...args) => countStatement().then(() => sqlite.runAsync(...args)),
    getAllAsync: (...args) => countStatement().then(() => sqlite.getAllAsync(...args)),
    closeAsync: sqlite.closeAsync,
  };

  const database = await openDatabase(connection);
  const status = await addStatus(database, 'Rush');
  const order = await addOrder(database, { statusId: status.id, lines: [{}, { name: 'Serum' }] });
  const otherOrder = await addOrder(database, { contactId: order.contactId });
  const orderIds = [order.id, otherOrder.id];
  const box = await addBox(database, { shippingFee: 3000, orderIds });
  const otherBox = await addBox(database, { shippingFee: 500 });
  await setPurchaseTick(database, box.id, order.lines[0]!, true);
  const deposit = await addPayment(database, { orderId: order.id, amount: 5000 });
  const newOrder = await buildOrderInput(database);
  return { fault, database, status, order, orderIds, box, otherBox, deposit, newOrder };
}

type Ledger = Awaited<ReturnType<typeof createFaultyLedger>>;

const WRITES: Record<string, (ledger: Ledger) => Promise<unknown>> = {
  'a new paid order': ({ database, newOrder }) => saveOrder(database, newOrder, 'on'),
  'an edit of a boxed order': ({ database, order }) =>
    saveOrder(database, { ...order, lines: order.lines.slice(1) }, 'on'),
  'a deletion': ({ database, orderIds }) => deleteOrders(database, orderIds),
  'the Paid switch': ({ database, orderIds }) => setOrderFlag(database, orderIds, 'paid', true),
  'a status change': ({ database, orderIds }) => setOrderStatus(database, orderIds, null),
  'a refund': ({ database, order }) => addRefund(database, { orderId: order.id, amount: 1000 }),
  'a payment removal': ({ database, deposit }) => removePayment(database, deposit.added[0]!),
  'a payment undo': ({ database, deposit }) => revertPaymentChange(database, deposit),
  'a contact payment': ({ database, order }) =>
    applyContactPayment(database, {
      contactId: order.contactId,
      saleCurrency: 'CNY',
      amount: 20_000,
    }),
  'a box move': ({ database, order, otherBox }) => setOrdersBox(database, [order.id], otherBox.id),
  'a fee change': ({ database, box }) => saveBox(database, { ...box, shippingFee: 9999 }),
  'marking a box': ({ database, box }) => markBox(database, box.id, 'shipped'),
  'a box deletion': ({ database, box }) => deleteBox(database, box.id),
  'a status deletion': ({ database, status }) => deleteStatus(database, status.id),
  'a sale currency change': ({ database }) =>
    changeSaleCurrency(database, { saleCurrency: 'HKD', exchangeRate: '1.1' }),
};

/** Each makes a write and returns its undo. */
const UNDOS: Record<string, (ledger: Ledger) => Promise<() => Promise<unknown>>> = {
  'a deletion': async ({ database, orderIds }) => {
    const undo = await deleteOrders(database, orderIds);
    return () => revertOrderDeletion(database, undo);
  },
  'the Paid switch': async ({ database, orderIds }) => {
    const undo = await setOrderFlag(database, orderIds, 'paid', true);
    return () => revertOrderFlag(database, undo);
  },
  'a box move': async ({ database, order, otherBox }) => {
    const undo = await setOrdersBox(database, [order.id], otherBox.id);
    return () => revertBoxMove(database, undo);
  },
  'a box deletion': async ({ database, box }) => {
    const undo = await deleteBox(database, box.id);
    return () => revertBoxDeletion(database, undo);
  },
  'a status deletion': async ({ database, status }) => {
    const undo = await deleteStatus(database, status.id);
    return () => revertStatusDeletion(database, undo);
  },
};

/** Fails each statement of `write` in turn, the commit included, and then lets it succeed. */
async function expectAtomicWrite({ database, fault }: Ledger, write: () => Promise<unknown>) {
  const expected = await dumpLedger(database);
  for (let statementIndex = 0; ; statementIndex += 1) {
    fault.remainingCount = statementIndex;
    const [result] = await Promise.allSettled([write()]);
    const hasFailed = fault.remainingCount < 0;
    fault.remainingCount = Infinity;
    if (!hasFailed) {
      expect(result.status).toBe('fulfilled');
      break;
    }
    expect(result).toMatchObject({ reason: { message: 'injected failure' } });
    expect(await dumpLedger(database)).toEqual(expected);
  }
  expect(await dumpLedger(database)).not.toEqual(expected);
}

test.each(Object.entries(WRITES))(
  'a failure anywhere in %s leaves the ledger as it was',
  async (_, write) => {
    const ledger = await createFaultyLedger();
    await expectAtomicWrite(ledger, () => write(ledger));
  },
);

test.each(Object.entries(UNDOS))(
  'a failure anywhere in the undo of %s leaves the ledger as it was',
  async (_, prepareUndo) => {
    const ledger = await createFaultyLedger();
    await expectAtomicWrite(ledger, await prepareUndo(ledger));
  },
);
