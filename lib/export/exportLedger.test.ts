import { generateLedger } from '../../dev/demo/generateLedger';
import { importFile, readAllOrders } from '../../dev/testing/import';
import { addContact, addOrder, addProduct, createTestDatabase } from '../../dev/testing/ledger';
import { buildExportLabels } from '../../features/export/exportLabels';
import { createI18n } from '../../locales';
import { selectContacts } from '../contacts/contactRows';
import { saveContact } from '../contacts/contactWrites';
import { IMPORT_KINDS, listMissingFields } from '../import/fields';
import { readImportFile } from '../import/readImportFile';
import { deleteOrders } from '../orders/orderDeletion';
import { saveOrder } from '../orders/saveOrder';
import { readAllProducts } from '../products/productRows';
import { saveProduct } from '../products/productWrites';
import { readXlsx } from '../spreadsheet/readXlsx';
import { exportLedger } from './exportLedger';
import { buildTemplate } from './template';

async function exportParts(database, kind, { language = 'en', ...request } = {}) {
  const parts = [];
  const labels = buildExportLabels(kind, createI18n(language).t);
  await exportLedger(database, {
    kind,
    labels,
    savePart: async (part) => void parts.push(part),
    ...request,
  });
  return parts;
}

function pickKeys(record, keys) {
  return Object.fromEntries(keys.split(' ').map((key) => [key, record[key]]));
}

async function readComparableLedger(database) {
  const products = await database.read(readAllProducts);
  const contacts = await database.read((executor) =>
    selectContacts(executor, 'ORDER BY sort_name, phone', []),
  );
  return {
    products: products.map((product) =>
      pickKeys(
        product,
        'name initials purchasePrice purchaseCurrency retailPrice agentPrices stockNote archived',
      ),
    ),
    contacts: contacts.map((contact) =>
      pickKeys(contact, 'name kind agentLevel phone address note archived'),
    ),
    orders: (await readAllOrders(database)).map((order) => ({
      ...pickKeys(
        order,
        'orderDate saleCurrency sale goodsCost otherFees paid paidTotal supplierPaid shipped trackingNumber note',
      ),
      customer: pickKeys(order.contact, 'name phone'),
      lines: order.lines.map((line) =>
        pickKeys(
          line,
          'name variant quantity priceLevel unitSale unitCost purchaseCurrency lineCost',
        ),
      ),
    })),
  };
}

async function createVariedLedger() {
  const database = await createTestDatabase();
  await generateLedger(database, {
    orderCount: 150,
    contactCount: 20,
    productCount: 20,
    years: 1,
    seed: 8,
  });
  const contact = await addContact(database, { name: '=1+1', phone: '0013800138000' });
  const product = await addProduct(database, { name: '@客户 #REF!' });
  await addOrder(database, {
    contactId: contact.id,
    trackingNumber: '9400111206206406260787',
    note: '-rush\nsecond line',
    lines: [
      { product, unitCost: 1250, purchaseCurrency: 'KWD', exchangeRate: '23.456' },
      { product, unitCost: 10_000_000, purchaseCurrency: 'VND', exchangeRate: '0.00000028' },
      { product, unitCost: null, purchaseCurrency: 'JPY', exchangeRate: null },
    ],
  });
  await addOrder(database, { saleCurrency: 'JPY', lines: [{ product, purchaseCurrency: 'JPY' }] });
  await addProduct(database, { name: 'Total' });
  await addContact(database, { name: '总计' });
  return database;
}

describe.each(['en', 'zh-Hans'])('in %s', (language) => {
  test('an exported ledger imports into an empty one with the same records', async () => {
    const source = await createVariedLedger();
    const target = await createTestDatabase();
    for (const kind of ['products', 'contacts', 'orders']) {
      const [{ bytes }] = await exportParts(source, kind, { language });
      expect((await importFile(target, kind, bytes)).rejectedRows).toEqual([]);
    }
    expect(await readComparableLedger(target)).toEqual(await readComparableLedger(source));
  });

  test.each(IMPORT_KINDS)('every column of the %s template is matched', async (kind) => {
    const bytes = await buildTemplate(kind, buildExportLabels(kind, createI18n(language).t));
    const { sheet, mapping } = (await readImportFile(kind, bytes, 'utf-8')).source;
    expect(sheet.rows).toHaveLength(1);
    expect(Object.keys(mapping)).toHaveLength(sheet.rows[0].cells.length);
    expect(listMissingFields(kind, mapping)).toEqual([]);
  });
});

test('an export adds nothing to the ledger that it came from', async () => {
  const database = await createTestDatabase();
  await addOrder(database);
  await importFile(database, 'orders', [
    'Order no,Date,Customer,Product,Qty,Price',
    'A7,2026-03-14,Lin,Soap,1,5',
  ]);
  const [{ bytes }] = await exportParts(database, 'orders');
  expect(await importFile(database, 'orders', bytes)).toMatchObject({
    addedCounts: { orders: 0 },
    duplicateCount: 2,
  });
});

test.each([
  ['redated', (database, order) => saveOrder(database, { ...order, orderDate: '2020-01-01' })],
  ['deleted', (database, order) => deleteOrders(database, [order.id])],
  ['renamed', (database, order) => saveContact(database, { ...order.contact, name: 'Other' })],
])('an export does not repeat an order that was %s since', async (_name, editOrder) => {
  const database = await createTestDatabase();
  const order = await addOrder(database);
  const [{ bytes }] = await exportParts(database, 'orders');
  await editOrder(database, order);
  expect((await importFile(database, 'orders', bytes)).addedCounts.orders).toBe(0);
});

test('an exported row that was copied and renumbered is a new order', async () => {
  const database = await createTestDatabase();
  const { id } = await addOrder(database);
  const { addedCounts } = await importFile(database, 'orders', [
    'Order no,Date,Customer,Product,Qty,Price,Tallybox ID',
    `99,2026-03-14,Lin,Soap,1,5,${id}`,
  ]);
  expect(addedCounts.orders).toBe(1);
});

test.each([
  ['products', addProduct, saveProduct],
  ['contacts', addContact, saveContact],
])('an export of %s does not repeat one that was renamed since', async (kind, add, save) => {
  const database = await createTestDatabase();
  const record = await add(database);
  const [{ bytes }] = await exportParts(database, kind);
  await save(database, { ...record, name: 'Other' });
  expect((await importFile(database, kind, bytes)).addedCounts[kind]).toBe(0);
});

test('an exported product row that was copied and renamed is a new product', async () => {
  const database = await createTestDatabase();
  const { id } = await addProduct(database, { name: 'Soap' });
  const { addedCounts } = await importFile(database, 'products', [
    'Name,Price,Tallybox ID',
    `Shampoo,9,${id}`,
    `Soap,5,${id}`,
  ]);
  expect(addedCounts.products).toBe(1);
});

test('progress is reported, and is below 1, before the workbook is written', async () => {
  const database = await createTestDatabase();
  await addOrder(database);
  const fractions = [];
  const savePart = async () => expect(fractions.at(-1)).toBeLessThan(1);
  await exportParts(database, 'orders', { savePart, onProgress: (value) => fractions.push(value) });
});

test('only live orders that match the filter are exported', async () => {
  const database = await createTestDatabase();
  const paidOrder = await addOrder(database, { paid: true });
  await addOrder(database);
  await deleteOrders(database, [(await addOrder(database, { paid: true })).id]);
  const [{ bytes }] = await exportParts(database, 'orders', { orderFilter: { paid: true } });
  const [{ rows }] = await readXlsx(bytes);
  expect(rows.slice(1).map(({ cells }) => cells[0])).toEqual([paidOrder.number]);
});

test('a long export is split between orders', async () => {
  const database = await createTestDatabase();
  const product = await addProduct(database);
  for (let index = 0; index < 3; index += 1)
    await addOrder(database, { lines: [{ product }, { product }] });
  const parts = await exportParts(database, 'orders', { maxRowCount: 5 });
  expect(parts.map(({ recordCount }) => recordCount)).toEqual([2, 1]);
});
