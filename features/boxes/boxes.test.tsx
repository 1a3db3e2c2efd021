import { fireEvent, screen, waitForElementToBeRemoved } from '@testing-library/react-native';

import { addBox, addContact, addOrder, addProduct } from '../../dev/testing/ledger';
import {
  createTestDevice,
  fillField,
  findControl,
  longPressControl,
  openRoute,
  pressControl,
  renderApp,
} from '../../dev/testing/renderApp';
import { getBox, listBoxes } from '../../lib/boxes/boxQueries';
import type { Database } from '../../lib/database/database';
import { setDefaultRate } from '../../lib/rates/rates';

/** Ann, Bo and Cy order 1, 2 and 3 of a product that costs 1,100 JPY and sells for 100.00. */
async function createDeviceWithOrders() {
  const { services, database } = await createTestDevice();
  const product = await addProduct(database, { purchasePrice: 1100, purchaseCurrency: 'JPY' });
  const orderIds: string[] = [];
  for (const [index, name] of ['Ann', 'Bo', 'Cy'].entries()) {
    const contact = await addContact(database, { name });
    const lines = [{ product, quantity: index + 1, exchangeRate: '0.048' }];
    orderIds.push((await addOrder(database, { contactId: contact.id, lines })).id);
  }
  return { services, database, orderIds };
}

async function openBoxWithOrders() {
  const { services, database, orderIds } = await createDeviceWithOrders();
  const box = await addBox(database, { shippingFee: 3000, orderIds });
  await renderApp(services);
  await openRoute('BoxDetail', { boxId: box.id });
  return { services, database };
}

async function readNewestBox(database: Database) {
  const [box] = (await listBoxes(database)).items;
  return box && getBox(database, box.id);
}

test('acceptance 6: three orders in a box share 30.00 by value, and Mark shipped ships all three', async () => {
  const { services, database } = await createDeviceWithOrders();
  await renderApp(services);
  await pressControl(/^Boxes/);
  await pressControl('Start a box');
  await pressControl(/^Fee currency/);
  await pressControl(/CNY/);
  await fillField('Shipping fee', '30.00');
  await pressControl('Save box');
  expect(await screen.findByText(/¥30.00 shipping fee is unallocated/)).toBeVisible();

  await pressControl('Add orders');
  for (const name of [/Ann/, /Bo,/, /Cy/]) await pressControl(name);
  await pressControl('Add 3 orders');
  await pressControl('Mark shipped');

  expect(await screen.findByText('3 orders marked shipped')).toBeVisible();
  expect(await findControl(/Ann.*Shipping share ¥5.00/)).toBeVisible();
  expect(await findControl(/Bo.*Shipping share ¥10.00/)).toBeVisible();
  expect(await findControl(/Cy.*Shipping share ¥15.00/)).toBeVisible();
  expect((await readNewestBox(database))?.orders).toMatchObject([
    { shipped: true, profit: 4220 },
    { shipped: true, profit: 8440 },
    { shipped: true, profit: 12_660 },
  ]);
});

describe('box detail', () => {
  test('Mark purchased can be undone', async () => {
    const { database } = await openBoxWithOrders();
    await pressControl('Mark purchased');
    expect(await findControl('Purchased')).toBeDisabled();
    await pressControl('Undo');
    expect(await findControl('Mark purchased')).toBeEnabled();
    expect((await readNewestBox(database))?.supplierPaidCount).toBe(0);
  });

  test('the shared purchase list has ticks and costs, and no customer or sale price', async () => {
    const { services } = await openBoxWithOrders();
    await pressControl(/Lip balm/);
    await screen.findByText('1 of 1 bought');
    await pressControl('Share purchase list');
    expect(services.sharing.sharedTexts).toEqual([
      'Purchase list: Tokyo box\n\n☑ Lip balm ×6 (JP¥1,100 each)\n\nTotal: JP¥6,600',
    ]);
  });

  test('removing an order gives its share to the others', async () => {
    await openBoxWithOrders();
    await pressControl('Actions for order 3');
    await pressControl('Remove from box');
    expect(await findControl(/Bo.*Shipping share ¥20.00/)).toBeVisible();
  });

  test('deleting names the change in profit, and Undo brings the box back', async () => {
    const { database } = await openBoxWithOrders();
    await pressControl('More actions');
    await pressControl('Delete box');
    expect(await screen.findByText(/their profit rises by ¥30.00/)).toBeVisible();
    await pressControl('Delete');
    await screen.findByText('Box deleted');
    expect(await readNewestBox(database)).toBeUndefined();
    await pressControl('Undo');
    expect((await readNewestBox(database))?.orderCount).toBe(3);
  });
});

describe('box editor', () => {
  async function openNewBox(defaultRate?: string) {
    const { services, database } = await createTestDevice();
    if (defaultRate)
      await setDefaultRate(database, {
        purchaseCurrency: 'JPY',
        saleCurrency: 'CNY',
        exchangeRate: defaultRate,
      });
    await renderApp(services);
    await openRoute('BoxEditor');
    return database;
  }

  test('a fee in another currency asks for its missing rate', async () => {
    const database = await openNewBox();
    await fillField('Shipping fee', '2,500');
    await pressControl('Save box');
    expect(await screen.findByText('Enter the exchange rate')).toBeVisible();
    await fillField('1 JPY =', '0,048');
    await pressControl('Save box');
    await screen.findByText('This box is empty');
    expect(await readNewestBox(database)).toMatchObject({ name: 'Box 1', convertedFee: 12_000 });
  });

  test('a rate far from the default is not saved without confirmation', async () => {
    const database = await openNewBox('0.048');
    await fillField('Shipping fee', '2500');
    await fillField('1 JPY =', '0.48');
    await pressControl('Save box');
    await pressControl('Keep editing');
    expect(await readNewestBox(database)).toBeUndefined();
  });

  test('a bad fee gets a message at its field and stays as typed', async () => {
    await openNewBox();
    await fillField('Shipping fee', '12.5');
    await pressControl('Save box');
    expect(await screen.findByText('JPY amounts have no decimals')).toBeVisible();
    expect(screen.getByLabelText('Shipping fee')).toHaveDisplayValue('12.5');
  });
});

describe('boxes tab', () => {
  test('the status filter hides other boxes', async () => {
    const { services, database } = await createTestDevice();
    await addBox(database, { name: 'Empty box' });
    await addBox(database, {
      name: 'Sent box',
      orderIds: [(await addOrder(database, { shipped: true })).id],
    });
    await renderApp(services);
    await pressControl(/^Boxes/);
    await findControl(/^Empty box/);
    fireEvent.press(screen.getByLabelText('Shipped'));
    await waitForElementToBeRemoved(() => screen.queryByText('Empty box'));
    expect(await findControl(/^Sent box/)).toBeVisible();
  });

  test('a box is renamed from its long-press menu', async () => {
    const { services, database } = await createTestDevice();
    await addBox(database);
    await renderApp(services);
    await pressControl(/^Boxes/);
    await longPressControl(/^Tokyo box/);
    await pressControl('Rename');
    await fillField('Box name', 'Osaka box');
    await pressControl('Save');
    expect(await findControl(/^Osaka box/)).toBeVisible();
  });
});

describe('box picker', () => {
  test('a long press on an order starts the next numbered box with it', async () => {
    const { services, database, orderIds } = await createDeviceWithOrders();
    await addBox(database, { name: 'Tokyo box 12' });
    await renderApp(services);
    await longPressControl(/Ann/);
    await pressControl('Add to box');
    await pressControl('New box');
    await pressControl('Save');
    expect(await screen.findByText('1 order added to Tokyo box 13')).toBeVisible();
    expect((await readNewestBox(database))?.orders).toMatchObject([{ id: orderIds[0] }]);
  });

  test('orders in two currencies are told why they cannot share a box', async () => {
    const { services, database } = await createDeviceWithOrders();
    await addOrder(database, { saleCurrency: 'HKD' });
    await renderApp(services);
    await longPressControl(/Ann/);
    await pressControl('Select several');
    await pressControl('Select all');
    await pressControl('Add to box');
    expect(await screen.findByText('These orders are in different currencies')).toBeVisible();
  });
});
