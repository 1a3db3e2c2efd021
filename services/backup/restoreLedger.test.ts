import fc from 'fast-check';

import { generateLedger } from '../../dev/demo/generateLedger';
import {
  createPhone,
  dumpLedger,
  getAccount,
  listOrderNumbers,
  restoreLatest,
} from '../../dev/testing/backupPhone';
import { addCreditTransfer } from '../../dev/testing/credit';
import { addContact, addOrder } from '../../dev/testing/ledger';
import { readBackupState } from '../../lib/backup/backupState';
import { listRestoreCopies } from '../../lib/backup/restoreCopies';
import { getDayTotals } from '../../lib/orders/orderSummary';
import { deleteOrders } from '../../lib/orders/orderDeletion';
import { loadOrderEditorData } from '../../lib/orders/orderEditorData';
import { saveOrderDraft } from '../../lib/orders/saveOrderDraft';
import { addStatus } from '../../lib/statuses/statuses';
import { backUpLedger } from './backUpLedger';
import { restoreBackup, restoreCopy } from './restoreLedger';
import { COPY_DIRECTORY } from './snapshotFiles';

async function createPhoneWithBackup(backedUpCount, laterCount) {
  const phone = await createPhone({ orderCount: backedUpCount });
  await backUpLedger(phone);
  for (let index = 0; index < laterCount; index += 1) await addOrder(phone.database);
  return phone;
}

async function undoRestore(phone) {
  const [copy] = await phone.database.read(listRestoreCopies);
  await restoreCopy(phone, copy);
}

test('any generated ledger survives backup and restore unchanged', async () => {
  const size = fc.record({
    orderCount: fc.integer({ min: 0, max: 600 }),
    contactCount: fc.integer({ min: 1, max: 300 }),
    productCount: fc.integer({ min: 1, max: 300 }),
    years: fc.integer({ min: 1, max: 3 }),
    seed: fc.nat(),
  });
  const syntax = fc.constantFrom(
    '\n',
    '\r',
    '\0',
    '"',
    "'",
    '\\',
    '\u2028',
    '\ufeff',
    '客😀',
    '],"checksum":"',
    ',"rows":',
    '[1]',
    'null',
    '007',
  );
  const text = fc
    .array(fc.oneof(syntax, fc.string({ unit: 'binary', maxLength: 8 })), { maxLength: 6 })
    .map((parts) => parts.join(''));

  await fc.assert(
    fc.asyncProperty(
      size,
      fc.array(text, { minLength: 5, maxLength: 15 }),
      async (ledgerSize, texts) => {
        const source = await createPhone();
        await generateLedger(source.database, ledgerSize);
        await addCreditTransfer(source.database);
        for (const [index, note] of texts.entries()) {
          const contact = await addContact(source.database, { name: `x${note}`, note });
          const order = await addOrder(source.database, {
            contactId: contact.id,
            note,
            paid: index % 2 === 0,
          });
          if (index % 3 === 0) await deleteOrders(source.database, [order.id]);
        }
        await backUpLedger(source);
        const target = await createPhone({ sharesServerWith: source, orderCount: 1 });
        await restoreLatest(target);
        expect(await dumpLedger(target)).toEqual(await dumpLedger(source));
      },
    ),
    { seed: 6, numRuns: 12 },
  );
});

test('5 local orders, a restore of 3 and an undo give the same 5 orders', async () => {
  const phone = await createPhoneWithBackup(3, 2);
  const expected = await dumpLedger(phone);
  await restoreLatest(phone);
  expect(await listOrderNumbers(phone)).toEqual([1, 2, 3]);
  await undoRestore(phone);
  expect(await dumpLedger(phone)).toEqual(expected);
});

test('an order entered between a restore and its undo is kept in a copy', async () => {
  const phone = await createPhoneWithBackup(1, 1);
  await restoreLatest(phone);
  const order = await addOrder(phone.database);
  await undoRestore(phone);
  await undoRestore(phone);
  expect(await listOrderNumbers(phone)).toEqual([1, order.number]);
});

test.each(['downloading', 'validating', 'copying', 'replacing'])(
  'a write during the %s step is in the new ledger or in the copy',
  async (targetStep) => {
    const phone = await createPhoneWithBackup(1, 1);
    let savedContact;
    await restoreLatest({
      ...phone,
      onProgress(step) {
        if (step === targetStep) savedContact ??= addContact(phone.database);
      },
    });
    const { id } = await savedContact;
    const restored = await dumpLedger(phone);
    await undoRestore(phone);
    expect(
      [...restored.contacts, ...(await dumpLedger(phone)).contacts].filter(
        (contact) => contact.id === id,
      ),
    ).toHaveLength(1);
  },
);

test('a restore does not issue the replaced order numbers again', async () => {
  const phone = await createPhoneWithBackup(3, 2);
  await restoreLatest(phone);
  expect((await addOrder(phone.database)).number).toBe(6);
});

test('totals follow an order that is saved after a restore', async () => {
  const phone = await createPhoneWithBackup(1, 2);
  await restoreLatest(phone);
  const { orderDate } = await addOrder(phone.database);
  expect(await getDayTotals(phone.database, orderDate)).toMatchObject([{ orderCount: 2 }]);
});

test('the last three copies are kept', async () => {
  const phone = await createPhoneWithBackup(1, 0);
  for (let laterCount = 0; laterCount < 4; laterCount += 1) {
    for (let index = 0; index < laterCount; index += 1) await addOrder(phone.database);
    await restoreLatest(phone);
  }
  const copies = await phone.database.read(listRestoreCopies);
  expect(copies.map((copy) => copy.recordCounts.orders)).toEqual([4, 3, 2]);
  expect(await phone.services.files.list(COPY_DIRECTORY)).toHaveLength(3);
});

test('the latest revision counts as backed up once restored', async () => {
  const phone = await createPhoneWithBackup(1, 1);
  await restoreLatest(phone);
  expect((await readBackupState(phone.database)).firstUnbackedChangeAt).toBeNull();
});

test('an older revision does not replace an unseen newer one without a question', async () => {
  const first = await createPhoneWithBackup(1, 1);
  await backUpLedger(first);
  const second = await createPhone({ sharesServerWith: first });
  await restoreBackup(second, getAccount(first).backups[1]);
  expect(await backUpLedger(second)).toEqual({ outcome: 'conflict' });
});

test("an undo does not replace the other phone's backup without a question", async () => {
  const first = await createPhoneWithBackup(3, 0);
  const second = await createPhone({ sharesServerWith: first, orderCount: 1 });
  await restoreLatest(second);
  await undoRestore(second);
  expect(await backUpLedger(second, { isAutomatic: true })).toEqual({ outcome: 'conflict' });
});

test.each(['downloading', 'validating', 'copying'])(
  'cancelling the %s step changes nothing',
  async (targetStep) => {
    const phone = await createPhoneWithBackup(1, 1);
    const expected = await dumpLedger(phone);
    const controller = new AbortController();
    const onProgress = (step) => step === targetStep && controller.abort();
    await expect(
      restoreLatest({ ...phone, signal: controller.signal, onProgress }),
    ).rejects.toMatchObject({ kind: 'cancelled' });
    expect(await dumpLedger(phone)).toEqual(expected);
    expect(await phone.services.files.list(COPY_DIRECTORY)).toEqual([]);
  },
);

test.each([
  [
    'a newer format',
    'formatTooNew',
    (text) => text.replace(/"formatVersion":\d+/, '"formatVersion":999'),
  ],
  ['a truncated snapshot', 'damaged', (text) => text.slice(0, text.length / 2)],
  ['an altered name', 'damaged', (text) => text.replace('Lin Yue', 'Lin Yua')],
  ['another JSON object', 'damaged', () => '{"orders":[]}'],
])('%s is refused with the ledger untouched', async (_name, code, alterSnapshot) => {
  const phone = await createPhoneWithBackup(1, 1);
  const expected = await dumpLedger(phone);
  const [backup] = getAccount(phone).backups;
  backup.snapshot = alterSnapshot(backup.snapshot);
  await expect(restoreLatest(phone)).rejects.toMatchObject({ code });
  expect(await dumpLedger(phone)).toEqual(expected);
});

test('an edit that was drafted before a restore removed its order can still be saved', async () => {
  const phone = await createPhoneWithBackup(1, 0);
  const { database } = phone;
  const [contact] = (await dumpLedger(phone)).contacts;
  const status = await addStatus(database, 'Rush');
  const order = await addOrder(database, {
    contactId: contact.id,
    statusId: status.id,
    note: 'Gift wrap',
  });
  const { draft: resumedDraft } = await loadOrderEditorData(database, { orderId: order.id });
  await restoreLatest(phone);
  const { draft } = await loadOrderEditorData(database, { resumedDraft });
  expect(await saveOrderDraft(database, draft)).toMatchObject({
    number: 3,
    note: 'Gift wrap',
    statusId: null,
  });
});

test('a restore leaves every index and trigger as it was', async () => {
  const phone = await createPhoneWithBackup(1, 1);
  const readSchema = () =>
    phone.database.read((executor) =>
      executor.getAllAsync('SELECT name, sql FROM sqlite_schema ORDER BY name', []),
    );
  const expected = await readSchema();
  await restoreLatest(phone);
  expect(await readSchema()).toEqual(expected);
});
