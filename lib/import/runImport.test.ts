import {
  ALL_SETTLED,
  importFile,
  previewFile,
  readAllOrders,
  readNames,
} from '../../dev/testing/import';
import { addContact, addProduct, createTestDatabase } from '../../dev/testing/ledger';
import { saveContact } from '../contacts/contactWrites';
import { deleteOrders } from '../orders/orderDeletion';
import { saveOrder } from '../orders/saveOrder';
import { getProduct } from '../products/productQueries';
import { readAllProducts } from '../products/productRows';
import { saveProduct } from '../products/productWrites';
import { listRecentImports } from './importHistory';
import { runImport } from './runImport';

const HEADER = 'Order no,Date,Customer,Product,Qty,Price';
const ORDERS = [HEADER, 'A1,2026-03-14,Lin,Soap,2,25', 'A2,2026-03-14,Lin,Soap,2,25'];

let database;
beforeEach(async () => {
  database = await createTestDatabase();
});

describe('orders', () => {
  test('unknown customers and products are created once', async () => {
    const { addedCounts } = await importFile(database, 'orders', [
      ...ORDERS,
      'A3,2026-03-14, LIN ,soap,1,5',
    ]);
    expect(addedCounts).toEqual({ orders: 3, products: 1, contacts: 1 });
  });

  test('a known customer is not overwritten, and a different phone stays on the order', async () => {
    const contact = await addContact(database, { name: 'Lin', phone: '111' });
    await importFile(database, 'orders', [`${HEADER},Phone`, 'A1,2026-03-14,lin,Soap,1,5,0222']);
    expect(await readAllOrders(database)).toMatchObject([
      { contact: { id: contact.id, phone: '111' }, recipientPhone: '0222' },
    ]);
  });

  test('new order numbers follow the dates', async () => {
    await importFile(database, 'orders', [
      HEADER,
      'B,2026-03-15,Lin,Soap,1,5',
      'A,2026-03-14,Lin,Soap,1,5',
    ]);
    expect((await readAllOrders(database)).map(({ number }) => number)).toEqual([1, 2]);
  });

  test('answers fill only the flags that have no column', async () => {
    await importFile(database, 'orders', [
      `${HEADER},Paid,Amount paid`,
      'A1,2026-03-14,Lin,Soap,1,50,未付,20',
    ]);
    expect(await readAllOrders(database)).toMatchObject([
      { paymentStatus: 'partPaid', amountDue: 3000, supplierPaid: true, shipped: true },
    ]);
  });

  test('an unanswered question prevents the import', async () => {
    const preview = await previewFile(database, 'orders', ORDERS);
    await expect(
      runImport(database, preview, { fileName: 'test', flagAnswers: {} }),
    ).rejects.toThrow('unanswered');
  });

  test('a failure after the last batch leaves nothing behind', async () => {
    const preview = await previewFile(database, 'orders', ORDERS);
    const onProgress = (fraction) => {
      if (fraction === 1) throw new Error('cancelled');
    };
    await expect(
      runImport(database, preview, { fileName: 'test', flagAnswers: ALL_SETTLED, onProgress }),
    ).rejects.toThrow('cancelled');
    expect([
      await readAllOrders(database),
      await readNames(database, 'products'),
      await listRecentImports(database),
    ]).toEqual([[], [], []]);
  });
});

describe('importing again', () => {
  test('adds only the new orders of a longer file', async () => {
    await importFile(database, 'orders', ORDERS);
    const result = await importFile(database, 'orders', [...ORDERS, 'A3,2026-03-14,Lin,Soap,2,25']);
    expect(result).toMatchObject({
      addedCounts: { orders: 1, products: 0, contacts: 0 },
      duplicateCount: 2,
    });
  });

  test('counts equal orders that have no number', async () => {
    const lines = ['Date,Customer,Product,Qty,Price', ...Array(3).fill('2026-03-14,Lin,Soap,1,5')];
    await importFile(database, 'orders', lines.slice(0, 3));
    expect(await importFile(database, 'orders', lines)).toMatchObject({
      addedCounts: { orders: 1 },
      duplicateCount: 2,
    });
  });

  test('adds nothing after orders were edited or deleted and the customer was renamed', async () => {
    await importFile(database, 'orders', ORDERS);
    const [first, second] = await readAllOrders(database);
    await saveOrder(database, { ...first, orderDate: '2026-04-01' });
    await deleteOrders(database, [second.id]);
    await saveContact(database, { ...first.contact, name: 'Lin Yue' });
    expect((await importFile(database, 'orders', ORDERS)).addedCounts.orders).toBe(0);
  });

  test('adds nothing after a spreadsheet has dropped the leading zeros of order numbers', async () => {
    await importFile(database, 'orders', [HEADER, '0012,2026-03-14,Lin,Soap,1,5']);
    const result = await importFile(database, 'orders', [HEADER, '12,2026-03-14,Lin,Soap,1,5']);
    expect(result.duplicateCount).toBe(1);
  });

  test.each(['912345678', '+886 912 345 678'])(
    'recognises the phone 0912345678 written as %s',
    async (phone) => {
      await importFile(database, 'contacts', ['Name,Phone', 'Lin,0912345678']);
      const result = await importFile(database, 'contacts', ['Name,Phone', `Lin,${phone}`]);
      expect(result.duplicateCount).toBe(1);
    },
  );

  test('adds nothing from a stale preview', async () => {
    const preview = await previewFile(database, 'orders', ORDERS);
    const request = { fileName: 'test', flagAnswers: ALL_SETTLED };
    await Promise.all([
      runImport(database, preview, request),
      runImport(database, preview, request),
    ]);
    expect(await readAllOrders(database)).toHaveLength(2);
    expect(await listRecentImports(database)).toMatchObject([{ kind: 'orders', recordCount: 2 }]);
  });

  test('recognises a renamed product', async () => {
    await importFile(database, 'products', ['Name', 'Soap']);
    const [product] = await database.read(readAllProducts);
    await saveProduct(database, { ...product, name: 'Olive soap' });
    expect((await importFile(database, 'products', ['Name', 'Soap'])).duplicateCount).toBe(1);
  });
});

describe('an order without a number whose lines changed in the file', () => {
  const SOAP = '2026-03-14,Lin,Soap,1,5';
  const CHANGED_SOAP = '2026-03-14,Lin,Soap,2,5';
  const buildFile = (rows) => ['Date,Customer,Product,Qty,Price', ...rows];

  async function previewChangedRows(rows) {
    return (await previewFile(database, 'orders', buildFile(rows))).possiblyChangedRowNumbers;
  }

  beforeEach(() => importFile(database, 'orders', buildFile([SOAP])));

  test('is reported in the preview', async () => {
    expect(await previewChangedRows(['2026-03-14,Chen,Soap,2,5', CHANGED_SOAP])).toEqual([3]);
  });

  test('is not reported when the file still has the imported order', async () => {
    expect(await previewChangedRows([SOAP, CHANGED_SOAP])).toEqual([]);
  });

  test('is not reported when the imported order has been deleted', async () => {
    await deleteOrders(database, [(await readAllOrders(database))[0].id]);
    expect(await previewChangedRows([CHANGED_SOAP])).toEqual([]);
  });
});

describe('products and contacts', () => {
  test('an existing product keeps its price', async () => {
    const product = await addProduct(database, { name: 'Soap', retailPrice: 900 });
    await importFile(database, 'products', ['Name,Price', 'SOAP,5']);
    expect(await readNames(database, 'products')).toEqual(['Soap']);
    expect((await getProduct(database, product.id)).retailPrice).toBe(900);
  });

  test('namesakes in one file are kept unless their rows are equal', async () => {
    const result = await importFile(database, 'products', [
      'Name,Price',
      'Soap,5',
      'Soap,8',
      'soap,5',
    ]);
    expect(result).toMatchObject({ addedCounts: { products: 2 }, duplicateCount: 1 });
  });

  test('a namesake with another phone number is another contact', async () => {
    await addContact(database, { name: 'Lin', phone: '138 0013 8000' });
    const result = await importFile(database, 'contacts', [
      'Name,Phone',
      'Lin,138-0013-8000',
      'Lin,',
      'Lin,139',
    ]);
    expect(result).toMatchObject({ addedCounts: { contacts: 1 }, duplicateCount: 2 });
  });
});
