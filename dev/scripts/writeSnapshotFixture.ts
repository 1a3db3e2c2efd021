// Writes the fixture of the current formatVersion: a small ledger with a row in every source table.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { FORMAT_VERSION } from '../../lib/backup/snapshotFormat';
import { writePurchaseTicks } from '../../lib/boxes/purchaseList';
import { SOURCE_TABLES } from '../../lib/database/schema';
import { getFirstRow, insertRows } from '../../lib/database/statements';
import { deleteOrders } from '../../lib/orders/orderDeletion';
import { addPayment } from '../../lib/payments/payments';
import { savePublishedList } from '../../lib/priceLists/publishedLists';
import { setDefaultRate } from '../../lib/rates/rates';
import { updateSettings } from '../../lib/settings/settings';
import { addStatus } from '../../lib/statuses/statuses';
import { addBox, addContact, addOrder, addProduct, createTestDatabase } from '../testing/ledger';
import { buildSnapshotText } from '../testing/snapshots';

async function writeFixture(): Promise<void> {
  const database = await createTestDatabase();
  await updateSettings(database, {
    shopName: '桃桃 "Tokyo" Finds',
    paymentQrPhotoKey: 'payment.png',
  });
  await setDefaultRate(database, {
    purchaseCurrency: 'JPY',
    saleCurrency: 'CNY',
    exchangeRate: '0.048',
  });
  const status = await addStatus(database, 'Rush');
  const contact = await addContact(database, { name: '林悦', agentLevel: 3 });
  const product = await addProduct(database, {
    photoKey: 'balm.jpg',
    purchasePrice: 1000,
    purchaseCurrency: 'JPY',
  });
  const orderValues = {
    contactId: contact.id,
    orderDate: '2027-01-10',
    lines: [{ product, quantity: 2, exchangeRate: '0.048' }],
  };
  const order = await addOrder(database, {
    ...orderValues,
    statusId: status.id,
    shippingFee: 500,
    note: 'Two\nlines',
  });
  await deleteOrders(database, [(await addOrder(database, orderValues)).id]);
  await addPayment(database, { orderId: order.id, amount: 5000, paymentDate: '2027-01-10' });
  const box = await addBox(database, { orderIds: [order.id], shippingFee: 3000 });
  await savePublishedList(
    database,
    'seller@example.com',
    {
      code: 'ABCD2345',
      url: 'https://tallybox.example/l/ABCD2345',
      level: 3,
      title: null,
      currency: 'CNY',
      itemCount: 1,
      publishedAt: Date.now(),
    },
    {
      productIds: [product.id],
      items: [{ name: product.name, price: 10_000, photoKey: product.photoKey }],
    },
  );
  await database.write(async (executor) => {
    await writePurchaseTicks(executor, [
      { boxId: box.id, productId: product.id, variant: '', boughtQuantity: 2 },
    ]);
    await insertRows(executor, 'imports', [
      { id: 'import', kind: 'products', file_name: 'products.csv', created_at: Date.now() },
    ]);
    await insertRows(executor, 'imported_records', [
      { record_id: product.id, import_id: 'import', kind: 'products', source_key: 'lip balm' },
    ]);
    for (const table of SOURCE_TABLES) {
      if (!(await getFirstRow(executor, `SELECT 1 FROM ${table}`)))
        throw new Error(`the fixture needs a row in table "${table}"`);
    }
  });
  const path = join(__dirname, `../../lib/backup/fixtures/formatVersion${FORMAT_VERSION}.snapshot`);
  writeFileSync(path, await buildSnapshotText(database));
  console.log(`Wrote ${path}`);
}

void writeFixture();
