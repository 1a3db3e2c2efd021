import { screen, waitFor } from '@testing-library/react-native';
import { readFileSync, writeFileSync } from 'node:fs';

import { createPhone, listBackedUpOrderCounts } from '../../dev/testing/backupPhone';
import { addOrder } from '../../dev/testing/ledger';
import { drawPattern, PATTERN, storePattern } from '../../dev/testing/lock';
import {
  findControl,
  longPressControl,
  openRoute,
  pressControl,
  renderApp,
} from '../../dev/testing/renderApp';
import { openDatabase } from '../../lib/database/database';
import { LEDGER_DATABASE_NAME } from '../../lib/database/databaseName';
import { backUpLedger } from '../../services/backup/backUpLedger';
import { DAMAGED_LEDGER_DIRECTORY, listDamagedFiles } from '../../services/backup/damagedLedgers';

const START_EMPTY = 'Start with an empty ledger';
const PAGE_SIZE = 4096;

/** Backs up one order, then overwrites the first page of `tableName` in the ledger's file. */
async function createDamagedPhone(tableName = 'sqlite_schema') {
  const phone = await createPhone({ orderCount: 1 });
  await backUpLedger(phone);
  const [{ rootpage = 1 } = {}] = await phone.database.read((executor) =>
    executor.getAllAsync('SELECT rootpage FROM sqlite_schema WHERE name = ?', [tableName]),
  );
  await phone.database.close();
  const path = phone.services.databases.getPath(LEDGER_DATABASE_NAME);
  const damagedBytes = readFileSync(path).fill(
    0xff,
    (rootpage - 1) * PAGE_SIZE,
    rootpage * PAGE_SIZE,
  );
  writeFileSync(path, damagedBytes);
  return { ...phone, damagedBytes };
}

async function startEmptyLedger(tableName?) {
  const phone = await createDamagedPhone(tableName);
  await renderApp(phone.services);
  await pressControl(START_EMPTY);
  await screen.findByText('No orders yet');
  return phone;
}

test.each([
  ['at launch', 'sqlite_schema'],
  ['in the settings', 'ledger_settings'],
  ['after launch', 'orders'],
])('damage that is found %s leads on to a restore', async (_name, tableName) => {
  await startEmptyLedger(tableName);
  await openRoute('BackupHistory');
  await pressControl(/Latest/);
  await pressControl('Restore');
  await screen.findByText('Ledger restored');
  await openRoute('Tabs');
  expect(await findControl(/Lin Yue/)).toBeOnTheScreen();
});

test('an order number that was issued after the backup is not issued again', async () => {
  const phone = await createPhone({ orderCount: 1 });
  const { services } = phone;
  await backUpLedger(phone);
  await renderApp(services);
  await longPressControl(/^Order 1/);
  await pressControl('Copy');
  await pressControl('Save order');
  await screen.findByText('Order 2');
  await phone.database.read((executor) => executor.execAsync('PRAGMA wal_checkpoint(TRUNCATE)'));
  await phone.database.close();
  const path = services.databases.getPath(LEDGER_DATABASE_NAME);
  writeFileSync(path, readFileSync(path).fill(0xff, 0, PAGE_SIZE));

  await renderApp(services);
  await pressControl(START_EMPTY);
  await screen.findByText('No orders yet');
  await openRoute('BackupHistory');
  await pressControl(/Latest/);
  await pressControl('Restore');
  await screen.findByText('Ledger restored');
  const database = await openDatabase(await services.databases.open(LEDGER_DATABASE_NAME));
  expect((await addOrder(database)).number).toBe(3);
});

test('the damaged file is kept byte for byte', async () => {
  const { services, damagedBytes } = await startEmptyLedger();
  const keptBytes = await services.files.readBytes(`${DAMAGED_LEDGER_DIRECTORY}/ledger-1.db`);
  expect(damagedBytes.equals(keptBytes)).toBe(true);
});

test('the pattern still locks the empty ledger', async () => {
  const { services } = await createDamagedPhone();
  await storePattern(services);
  await renderApp(services);
  await pressControl(START_EMPTY);
  await screen.findByText('Draw your pattern to unlock');
  expect(screen.queryByText('No orders yet')).toBeNull();
  await drawPattern(PATTERN);
  expect(await screen.findByText('No orders yet')).toBeOnTheScreen();
});

test('Back up now asks before the empty ledger replaces the cloud backup', async () => {
  const phone = await startEmptyLedger();
  await openRoute('Backup');
  await screen.findByText('A backup is waiting');
  await pressControl('Back up now');
  await screen.findByText('Which ledger to keep?');
  expect(listBackedUpOrderCounts(phone)).toEqual([1]);
});

test('a failed move is reported', async () => {
  const { services } = await createDamagedPhone();
  jest.spyOn(services.databases, 'moveToFile').mockRejectedValue(new Error('No space left'));
  await renderApp(services);
  await pressControl(START_EMPTY);
  expect(await screen.findByText(/could not be moved/)).toBeOnTheScreen();
});

test('a declined offer returns when the damage makes a restore fail', async () => {
  const { services } = await createDamagedPhone('orders');
  await renderApp(services);
  await pressControl('Not now');
  await openRoute('BackupHistory');
  await pressControl(/Latest/);
  await pressControl('Restore');
  await screen.findByText(/The ledger on this phone is damaged/);
  await pressControl('Review');
  expect(await findControl(START_EMPTY)).toBeOnTheScreen();
});

test('damage that only a backup reads is reported', async () => {
  const { services } = await createDamagedPhone('box_purchases');
  await renderApp(services);
  await openRoute('Backup');
  await pressControl('Back up now');
  expect(await findControl(START_EMPTY)).toBeOnTheScreen();
});

test.each(['disk I/O error', 'database is locked', 'database or disk is full'])(
  'an empty ledger is not offered for "%s"',
  async (message) => {
    const { services } = await createPhone();
    jest.spyOn(services.databases, 'open').mockRejectedValue(new Error(message));
    await renderApp(services);
    await findControl('Retry');
    expect(screen.queryByText(START_EMPTY)).toBeNull();
  },
);

test('a ledger from a newer version asks for an update instead', async () => {
  const { services, database } = await createPhone();
  await database.runExclusive((connection) => connection.execAsync('PRAGMA user_version = 999'));
  await renderApp(services);
  await screen.findByText(/Update the app to open it/);
  expect(screen.queryByText(START_EMPTY)).toBeNull();
});

test('the damaged file can be shared', async () => {
  const { services } = await startEmptyLedger();
  await openRoute('Backup');
  await pressControl(/ledger-1\.db$/);
  await waitFor(() =>
    expect(services.sharing.sharedFiles).toMatchObject([{ name: 'ledger-1.db' }]),
  );
});

test('the damaged file is deleted after a confirmation', async () => {
  const { services } = await startEmptyLedger();
  await openRoute('Backup');
  await pressControl('Delete damaged files');
  await pressControl('Delete');
  await waitFor(async () => expect(await listDamagedFiles(services.files)).toEqual([]));
});
