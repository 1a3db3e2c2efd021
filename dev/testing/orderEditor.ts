import { getOrder } from '../../lib/orders/getOrder';
import { listOrders } from '../../lib/orders/listOrders';
import { addContact, addProduct } from './ledger';
import { createTestDevice, findControl, pressControl, renderApp } from './renderApp';

export const LEVEL_3_PRICES = [null, null, 8000, null, null, null];

/** Opens a new order for Lin Yue with one Lip balm. */
export async function startOrder({
  product = {},
  contact = {},
  prepare = async (database): Promise<unknown> => database,
} = {}) {
  const { services, database } = await createTestDevice();
  await addProduct(database, product);
  await addContact(database, contact);
  await prepare(database);
  await renderApp(services);
  await pressControl('New order');
  await pressControl('Lin Yue');
  await pressControl('Add Lip balm');
  return { services, database };
}

/** Saves the open editor and returns the newest order. */
export async function saveAndRead(database) {
  await pressControl('Save order');
  await findControl('Receipt');
  return getOrder(database, (await listOrders(database)).items[0].id);
}
