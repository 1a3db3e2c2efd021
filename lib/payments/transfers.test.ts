import { addCreditTransfer } from '../../dev/testing/credit';
import { importFile, readAllOrders } from '../../dev/testing/import';
import { addContact, addOrder, createTestDatabase } from '../../dev/testing/ledger';
import { buildExportLabels } from '../../features/export/exportLabels';
import { createI18n } from '../../locales';
import { getContact } from '../contacts/contactQueries';
import { exportLedger } from '../export/exportLedger';
import { getOrder } from '../orders/getOrder';
import {
  deleteOrders,
  restoreOrders,
  revertOrderDeletion,
  sumDeletedPayments,
} from '../orders/orderDeletion';
import { saveOrder } from '../orders/saveOrder';
import { applyContactCredit } from './contactCredit';
import { addPayment, addRefund, removePayment, revertPaymentChange } from './payments';

let database;
let sourceId;
let destinationId;

beforeEach(async () => {
  database = await createTestDatabase();
  ({ sourceId, destinationId } = await addCreditTransfer(database));
});

afterEach(() => database.close());

async function readPaidTotals() {
  const orders = await Promise.all([sourceId, destinationId].map((id) => getOrder(database, id)));
  return orders.map((order) => order.paidTotal);
}

async function findPayment(orderId, kind) {
  return (await getOrder(database, orderId)).payments.find((payment) => payment.kind === kind);
}

async function changeCustomer(orderId) {
  const { id: contactId } = await addContact(database, { name: 'Chen Wei' });
  await saveOrder(database, { ...(await getOrder(database, orderId)), contactId });
}

async function editOrder(orderId, changes) {
  await saveOrder(database, { ...(await getOrder(database, orderId)), ...changes });
}

async function applyCredit() {
  const { contactId } = await getOrder(database, sourceId);
  await applyContactCredit(database, { contactId, saleCurrency: 'CNY' });
}

/** Lowers the destination order to 15.00 and moves its 5.00 of credit to a third order. */
async function addOnwardTransfer() {
  await editOrder(destinationId, { discount: 8500 });
  const { contactId } = await getOrder(database, sourceId);
  const { id } = await addOrder(database, { contactId });
  await applyCredit();
  return id;
}

test('each row of a transfer names the other order', async () => {
  expect([
    await findPayment(sourceId, 'transfer'),
    await findPayment(destinationId, 'transfer'),
  ]).toMatchObject([
    { amount: -2000, counterpartOrderNumber: 2 },
    { amount: 2000, counterpartOrderNumber: 1 },
  ]);
});

test('removing the outgoing row also removes the incoming row', async () => {
  await removePayment(database, await findPayment(sourceId, 'transfer'));
  expect(await readPaidTotals()).toEqual([12_000, 0]);
});

test('removing the incoming row also removes the outgoing row', async () => {
  await removePayment(database, await findPayment(destinationId, 'transfer'));
  expect(await readPaidTotals()).toEqual([12_000, 0]);
});

test('undoing a removal restores both rows', async () => {
  const change = await removePayment(database, await findPayment(sourceId, 'transfer'));
  await revertPaymentChange(database, change);
  expect(await readPaidTotals()).toEqual([10_000, 2000]);
});

test('the payment that funded a transfer cannot be removed', async () => {
  await expect(
    removePayment(database, await findPayment(sourceId, 'payment')),
  ).rejects.toMatchObject({ code: 'refundExceedsPayments' });
});

test('deleting the destination order returns the credit', async () => {
  await deleteOrders(database, [destinationId]);
  expect(await readPaidTotals()).toEqual([12_000, 0]);
});

test('undoing that deletion moves the credit again', async () => {
  await revertOrderDeletion(database, await deleteOrders(database, [destinationId]));
  expect(await readPaidTotals()).toEqual([10_000, 2000]);
});

test('credit that the destination order has refunded is not returned', async () => {
  await addRefund(database, { orderId: destinationId, amount: 2000 });
  await deleteOrders(database, [destinationId]);
  expect(await readPaidTotals()).toEqual([10_000, 0]);
});

test('deleting the destination order returns what a partial refund has left', async () => {
  await addRefund(database, { orderId: destinationId, amount: 500 });
  expect(await sumDeletedPayments(database, [destinationId])).toEqual([]);
  await deleteOrders(database, [destinationId]);
  expect(await readPaidTotals()).toEqual([11_500, 0]);
});

test('deleting the destination order returns what it has not transferred onward', async () => {
  const thirdId = await addOnwardTransfer();
  await deleteOrders(database, [destinationId]);
  expect(await readPaidTotals()).toEqual([11_500, 0]);
  expect((await getOrder(database, thirdId)).paidTotal).toBe(500);
});

test('undoing a partial return restores the whole transfer', async () => {
  await addRefund(database, { orderId: destinationId, amount: 500 });
  const transfer = await findPayment(destinationId, 'transfer');
  await revertOrderDeletion(database, await deleteOrders(database, [destinationId]));
  expect(await readPaidTotals()).toEqual([10_000, 1500]);
  expect(await findPayment(destinationId, 'transfer')).toEqual(transfer);
});

test('deleting the source order leaves the credit on the destination', async () => {
  await deleteOrders(database, [sourceId]);
  expect(await readPaidTotals()).toEqual([10_000, 2000]);
});

test("removing a transfer from a deleted source keeps the contact's totals correct", async () => {
  await deleteOrders(database, [sourceId]);
  await removePayment(database, await findPayment(destinationId, 'transfer'));
  const { contactId } = await getOrder(database, destinationId);
  expect((await getContact(database, contactId)).totals).toMatchObject([
    { paidTotal: 0, balance: 10_000 },
  ]);
});

test('deleting both orders keeps the transfer', async () => {
  await deleteOrders(database, [sourceId, destinationId]);
  expect(await readPaidTotals()).toEqual([10_000, 2000]);
});

test('credit is not returned to a source order that was deleted earlier', async () => {
  await deleteOrders(database, [sourceId]);
  await deleteOrders(database, [destinationId]);
  expect(await readPaidTotals()).toEqual([10_000, 2000]);
});

test('restoring only the source order returns its credit from the deleted destination', async () => {
  await deleteOrders(database, [sourceId, destinationId]);
  await restoreOrders(database, [sourceId]);
  expect(await readPaidTotals()).toEqual([12_000, 0]);
});

test('restoring both orders together keeps the transfer', async () => {
  await deleteOrders(database, [sourceId, destinationId]);
  await restoreOrders(database, [sourceId, destinationId]);
  expect(await readPaidTotals()).toEqual([10_000, 2000]);
});

test('the amount that a deletion removes excludes returned credit', async () => {
  await addPayment(database, { orderId: destinationId, amount: 3000 });
  expect(await sumDeletedPayments(database, [destinationId])).toEqual([
    { saleCurrency: 'CNY', amount: 3000 },
  ]);
});

test('giving the destination order to another customer returns the credit', async () => {
  await changeCustomer(destinationId);
  expect(await readPaidTotals()).toEqual([12_000, 0]);
});

test('giving the source order to another customer takes its credit along', async () => {
  await changeCustomer(sourceId);
  expect(await readPaidTotals()).toEqual([12_000, 0]);
});

test('a change of customer keeps a transfer that has been refunded', async () => {
  await addRefund(database, { orderId: destinationId, amount: 2000 });
  await changeCustomer(destinationId);
  expect(await readPaidTotals()).toEqual([10_000, 0]);
});

test('a change of customer returns what a partial refund has left', async () => {
  await addRefund(database, { orderId: destinationId, amount: 500 });
  await changeCustomer(destinationId);
  expect(await readPaidTotals()).toEqual([11_500, 0]);
});

test('a change of customer returns credit that the order had transferred onward', async () => {
  const thirdId = await addOnwardTransfer();
  await changeCustomer(destinationId);
  expect(await readPaidTotals()).toEqual([12_000, 0]);
  expect((await getOrder(database, thirdId)).paidTotal).toBe(0);
});

test('a change of customer reverses transfers in both directions', async () => {
  await editOrder(destinationId, { discount: 8500 });
  await editOrder(sourceId, { shippingFee: 500 });
  await applyCredit();
  await changeCustomer(sourceId);
  expect(await readPaidTotals()).toEqual([12_000, 0]);
});

test('an edit for the same customer keeps the transfer', async () => {
  await saveOrder(database, { ...(await getOrder(database, destinationId)), note: 'Gift wrap' });
  expect(await readPaidTotals()).toEqual([10_000, 2000]);
});

test('an export imports with the same amounts paid', async () => {
  const parts = [];
  await exportLedger(database, {
    kind: 'orders',
    labels: buildExportLabels('orders', createI18n('en').t),
    savePart: async (part) => void parts.push(part),
  });
  const target = await createTestDatabase();
  await importFile(target, 'orders', parts[0].bytes);
  const paidTotals = (await readAllOrders(target)).map((order) => order.paidTotal);
  expect(paidTotals.sort((left, right) => right - left)).toEqual([10_000, 2000]);
});
