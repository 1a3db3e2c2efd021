import { createPhone, restoreLatest } from '../../dev/testing/backupPhone';
import { addOrder } from '../../dev/testing/ledger';
import { openDatabase } from '../../lib/database/database';
import { LEDGER_DATABASE_NAME } from '../../lib/database/databaseName';
import { backUpLedger } from './backUpLedger';
import { listDamagedFiles, quarantineLedger } from './damagedLedgers';
import { deleteUnusedPhotos, UNUSED_PHOTO_RETENTION_MS } from './photoFiles';
import { deleteScratchData } from './scratchData';

/** Returns `phone` with the new, empty ledger. */
async function quarantineAndReopen(phone) {
  await phone.database.close();
  await quarantineLedger(phone.services);
  const connection = await phone.services.databases.open(LEDGER_DATABASE_NAME);
  return { ...phone, database: await openDatabase(connection) };
}

test('a second damaged ledger does not replace the first', async () => {
  const { services } = await quarantineAndReopen(await quarantineAndReopen(await createPhone()));
  expect(await listDamagedFiles(services.files)).toEqual(['ledger-1.db', 'ledger-2.db']);
});

test('the clean-up keeps the pre-restore copies of a damaged ledger', async () => {
  const phone = await createPhone({ orderCount: 1 });
  await backUpLedger(phone);
  await restoreLatest(phone);
  await deleteScratchData(await quarantineAndReopen(phone));
  expect(await listDamagedFiles(phone.services.files)).toHaveLength(2);
});

test('the clean-up keeps every photo while a damaged ledger is kept', async () => {
  const phone = await quarantineAndReopen(await createPhone());
  const { files, photos, preferences } = phone.services;
  const photoKey = await photos.save(new Uint8Array([1]), 'jpg');
  for (const now of [0, UNUSED_PHOTO_RETENTION_MS])
    await deleteUnusedPhotos(phone, preferences, now);
  expect(await files.exists(photos.getPath(photoKey))).toBe(true);
});

test('an automatic backup of the new ledger does not replace the cloud backup', async () => {
  const oldPhone = await createPhone({ orderCount: 2 });
  await backUpLedger(oldPhone);
  const phone = await quarantineAndReopen(oldPhone);
  await addOrder(phone.database);
  expect(await backUpLedger(phone, { isAutomatic: true })).toEqual({ outcome: 'conflict' });
});
