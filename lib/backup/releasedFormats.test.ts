// Each fixture stands for the backups that sellers already hold, so a released one never changes.
// If a test here fails after a schema change, move the change into a new element of MIGRATIONS and
// run `npx tsx dev/scripts/writeSnapshotFixture.ts`, which writes the current version's fixture.
// Only while that version is unreleased may the script overwrite its fixture.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createNodeStorage } from '../../dev/node/nodeStorage';
import { nodeCrypto } from '../../dev/node/nodeCrypto';
import { createTestDatabase } from '../../dev/testing/ledger';
import { buildSnapshotText } from '../../dev/testing/snapshots';
import { restoreCopy } from '../../services/backup/restoreLedger';
import { getCopyPath } from '../../services/backup/snapshotFiles';
import { getOrder } from '../orders/getOrder';
import { listOrderIds } from '../orders/listOrders';
import { getSettings } from '../settings/settings';
import { FORMAT_VERSION } from './snapshotFormat';

const VERSIONS = Array.from({ length: FORMAT_VERSION }, (_, index) => index + 1);
const storage = createNodeStorage();

afterAll(() => storage.dispose());

function readFixture(version) {
  return readFileSync(join(__dirname, `fixtures/formatVersion${version}.snapshot`));
}

async function restoreFixture(version) {
  const database = await createTestDatabase();
  await storage.files.writeBytes(getCopyPath('fixture'), readFixture(version));
  await restoreCopy(
    { database, services: { ...storage, crypto: nodeCrypto } },
    { id: 'fixture', base: null },
  );
  return database;
}

test.each(VERSIONS)(
  'a formatVersion %i backup restores its order and settings',
  async (version) => {
    const database = await restoreFixture(version);
    const orderIds = await listOrderIds(database, {});
    expect(orderIds).toHaveLength(1);
    expect(await getOrder(database, orderIds[0])).toMatchObject({
      number: 1,
      note: 'Two\nlines',
      sale: 20_500,
      cost: 12_600,
      amountDue: 15_500,
    });
    expect(await getSettings(database)).toMatchObject({
      shopName: '桃桃 "Tokyo" Finds',
      paymentQrPhotoKey: 'payment.png',
    });
  },
);

test('the current version is written with the tables, columns and rows of its fixture', async () => {
  const { pages } = JSON.parse(await buildSnapshotText(await restoreFixture(FORMAT_VERSION)));
  expect(pages).toEqual(JSON.parse(readFixture(FORMAT_VERSION).toString()).pages);
});
