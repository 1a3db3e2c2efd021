import { screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { colorsByScheme } from '../../constants/colors';
import { addCreditTransfer } from '../../dev/testing/credit';
import { addContact, addOrder, addProduct } from '../../dev/testing/ledger';
import { addReceiptOrder } from '../../dev/testing/receipts';
import {
  createTestDevice,
  fillField,
  openRoute,
  pressControl,
  renderApp,
} from '../../dev/testing/renderApp';
import { savePreferences } from '../../hooks/usePreferences';
import { addPayment } from '../../lib/payments/payments';
import { getSettings, updateSettings } from '../../lib/settings/settings';

let services;
let database;

beforeEach(async () => {
  ({ services, database } = await createTestDevice());
});

async function openReceipt(order) {
  await renderApp(services);
  await openRoute('Receipt', { orderId: order.id });
  await screen.findByText('Amount due');
}

async function addLongOrder(lineCount) {
  const product = await addProduct(database);
  return addOrder(database, {
    lines: Array.from({ length: lineCount }, (_, index) => ({
      product,
      variant: `No. ${index + 1}`,
    })),
  });
}

test('acceptance 8: a receipt shows no cost or profit', async () => {
  await openReceipt(await addReceiptOrder(database));
  expect(screen.getByText('2 × ¥80.00')).toBeOnTheScreen();
  expect(
    screen.queryByText(/cost|profit|level|private|1,100|0\.048|105\.60|7\.77|113\.37|56\.63/i),
  ).toBeNull();
});

test('acceptance 8: the share sheet opens with the receipt as text', async () => {
  await openReceipt(await addReceiptOrder(database));
  await pressControl('Share text');
  expect(services.sharing.sharedTexts.map((text) => text.split('\n'))).toEqual([
    [
      'Momo · Receipt',
      'Customer: Lin Yue',
      'Order number: 1',
      'Date: 10 Mar 2026',
      '',
      'Lip balm · Rose: ¥160.00',
      '  2 × ¥80.00',
      '',
      'Subtotal: ¥160.00',
      'Shipping: ¥12.00',
      'Discount: −¥2.00',
      'Total: ¥170.00',
      'Paid 11 Mar 2026: −¥50.00',
      'Amount due: ¥120.00',
      'Status: Part paid',
      '',
      'How to pay',
      'Alipay: momo',
      '',
      'Thank you for your order',
    ],
  ]);
});

test.each([
  ['sourceId', 'Credit moved to order 2: ¥20.00'],
  ['destinationId', 'Credit from order 1: −¥20.00'],
])('the receipt of the transfer %s reads "%s"', async (orderKey, expectedLine) => {
  await openReceipt({ id: (await addCreditTransfer(database))[orderKey] });
  await pressControl('Share text');
  expect(services.sharing.sharedTexts[0]).toContain(expectedLine);
});

test('a receipt of 100 lines is shared as one image', async () => {
  await openReceipt(await addLongOrder(100));
  expect(screen.getByText('Lip balm · No. 100')).toBeOnTheScreen();
  await pressControl('Share image');
  await waitFor(() =>
    expect(services.sharing.sharedFiles).toMatchObject([
      { name: 'receipt-1.png', mimeType: 'image/png' },
    ]),
  );
});

test('a receipt that is too long for an image is shared in full as text', async () => {
  await openReceipt(await addLongOrder(151));
  expect(screen.queryByLabelText('Share image')).toBeNull();
  await pressControl('Share text');
  expect(services.sharing.sharedTexts[0]).toContain('No. 151');
});

test('the receipt is light in dark mode', async () => {
  await savePreferences(services.preferences, { appearance: 'dark' });
  await openReceipt(await addOrder(database));
  expect(StyleSheet.flatten(screen.getByText('Amount due').props.style).color).toBe(
    colorsByScheme.light.text,
  );
});

test('a failed capture is reported', async () => {
  jest.spyOn(services.viewCapture, 'capture').mockRejectedValue(new Error('out of memory'));
  await openReceipt(await addOrder(database));
  await pressControl('Share image');
  expect(await screen.findByText(/could not be shared/)).toBeOnTheScreen();
});

test('a paid receipt does not ask for payment', async () => {
  await updateSettings(database, { paymentInstructions: 'Alipay: momo' });
  await openReceipt(await addOrder(database, { paid: true }));
  expect(screen.getByText('Paid')).toBeOnTheScreen();
  expect(screen.queryByText('Alipay: momo')).toBeNull();
});

test('shop details that are set from a receipt appear on it', async () => {
  await openReceipt(await addOrder(database));
  await pressControl('Set up');
  await fillField('Shop name', ' Momo ');
  await fillField('Payment instructions', 'Alipay: momo');
  await pressControl('Add a payment QR code');
  await pressControl('Choose from library');
  await screen.findByText('Change the payment QR code');
  await pressControl('Save');
  expect(await screen.findByText('Scan to pay')).toBeOnTheScreen();
  expect(await getSettings(database)).toMatchObject({
    shopName: 'Momo',
    paymentInstructions: 'Alipay: momo',
  });
});

test('a statement shares every unpaid order and their sum', async () => {
  const { id: contactId } = await addContact(database);
  const order = await addOrder(database, { contactId, orderDate: '2026-03-01' });
  await addPayment(database, { orderId: order.id, amount: 3000 });
  await addOrder(database, { contactId, orderDate: '2026-03-02' });
  await renderApp(services);
  await openRoute('Statement', { contactId });
  await pressControl('Share text');
  expect(services.sharing.sharedTexts[0]).toContain(
    [
      'Order 1 · 1 Mar 2026: ¥70.00',
      '  Lip balm ×1',
      '  Total ¥100.00, paid ¥30.00',
      'Order 2 · 2 Mar 2026: ¥100.00',
      '  Lip balm ×1',
      '',
      'Amount due: ¥170.00',
    ].join('\n'),
  );
});
