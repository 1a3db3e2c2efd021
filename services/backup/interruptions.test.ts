import {
  createPhone,
  dumpLedger,
  getAccount,
  restoreLatest,
  type Phone,
} from '../../dev/testing/backupPhone';
import { addOrder, addProduct } from '../../dev/testing/ledger';
import { readBackupState } from '../../lib/backup/backupState';
import { listRestoreCopies } from '../../lib/backup/restoreCopies';
import { openDatabase } from '../../lib/database/database';
import { LEDGER_DATABASE_NAME } from '../../lib/database/databaseName';
import { backUpLedger } from './backUpLedger';
import { restoreCopy } from './restoreLedger';

/**
 * `failure`: one call is refused, as by a full disk or a cut network. `kill`: one call takes
 * effect and no later call does, so neither a rollback nor any clean-up runs.
 */
const FAULTS = ['failure', 'kill'] as const;

/** Runs `operation` with a fault at its `faultIndex`-th call to the server, a file or SQLite. */
async function runWithFault(phone: Phone, fault, faultIndex: number, operation) {
  const connections = [];
  let callIndex = -Infinity;

  function injectFault(target) {
    const methods = Object.entries(target).filter(
      ([name, value]) => typeof value === 'function' && name !== 'getPath',
    );
    const faultyMethods = methods.map(([name, method]) => [
      name,
      async (...parameters) => {
        const index = callIndex++;
        if (fault === 'failure' ? index === faultIndex : index > faultIndex)
          throw new Error('injected fault');
        const result = await method(...parameters);
        if (fault === 'kill' && index === faultIndex) throw new Error('injected fault');
        return result;
      },
    ]);
    return { ...target, ...Object.fromEntries(faultyMethods) };
  }

  const { backup, databases, files } = phone.services;
  const faultyDatabases = injectFault({
    ...databases,
    async open(name) {
      const connection = await databases.open(name);
      connections.push(connection);
      return injectFault(connection);
    },
  });
  const database = await openDatabase(await faultyDatabases.open(LEDGER_DATABASE_NAME));
  const services = {
    ...phone.services,
    backup: injectFault(backup),
    files: injectFault(files),
    databases: faultyDatabases,
  };
  callIndex = 0;
  const hasSucceeded = await operation({ ...phone, services, database }).then(
    () => true,
    () => false,
  );
  // Closing discards an open transaction, as the end of the process does.
  for (const connection of connections) await connection.closeAsync();
  return { hasSucceeded, wasFaultReached: callIndex > faultIndex };
}

/** The order counter is left out, because a restore keeps the higher of the two. */
async function dumpRecords(phone: Phone) {
  const { ledger_settings: settings, ...tables } = await dumpLedger(phone);
  return { ...tables, settings: settings.map((row) => ({ ...row, last_order_number: 0 })) };
}

test.each(FAULTS)(
  'a %s at any call of a backup loses nothing, and the next backup succeeds',
  async (fault) => {
    const phone = await createPhone();
    const reader = await createPhone({ sharesServerWith: phone });
    await backUpLedger(phone);
    let faultIndex = 0;
    for (let wasFaultReached = true; wasFaultReached; faultIndex += 1) {
      await addProduct(phone.database, {
        photoKey:
          faultIndex % 10 === 0
            ? await phone.services.photos.save(new Uint8Array([1]), 'jpg')
            : null,
      });
      const expected = await dumpRecords(phone);
      const revisionCount = getAccount(phone).backups.length;
      ({ wasFaultReached } = await runWithFault(phone, fault, faultIndex, (context) =>
        backUpLedger(context, { isAutomatic: true }),
      ));

      expect(await dumpRecords(phone)).toEqual(expected);
      const isMarkedBackedUp =
        (await readBackupState(phone.database)).firstUnbackedChangeAt === null;
      if (isMarkedBackedUp) expect(getAccount(phone).backups).toHaveLength(revisionCount + 1);
      expect(await backUpLedger(phone)).toMatchObject({ outcome: 'uploaded' });
    }
    await restoreLatest(reader);
    expect(await dumpRecords(reader)).toEqual(await dumpRecords(phone));
    expect(faultIndex).toBeGreaterThan(30);
  },
);

test.each(FAULTS)(
  'a %s at any call of a restore leaves the old ledger, or the new one with a copy of the old',
  async (fault) => {
    const phone = await createPhone({ orderCount: 2 });
    await backUpLedger(phone);
    const newLedger = await dumpRecords(phone);
    await addOrder(phone.database);
    const oldLedger = await dumpRecords(phone);

    let faultIndex = 0;
    for (let wasFaultReached = true; wasFaultReached; faultIndex += 1) {
      const result = await runWithFault(phone, fault, faultIndex, restoreLatest);
      wasFaultReached = result.wasFaultReached;
      const actual = await dumpRecords(phone);
      const isReplaced = actual.orders.length === 2;
      expect(actual).toEqual(isReplaced ? newLedger : oldLedger);
      // A killed app reports nothing; a running one must report what happened.
      if (fault === 'failure') expect(result.hasSucceeded).toBe(isReplaced);
      if (!isReplaced) continue;
      const [copy] = await phone.database.read(listRestoreCopies);
      await restoreCopy(phone, copy);
      expect(await dumpRecords(phone)).toEqual(oldLedger);
    }
    expect(faultIndex).toBeGreaterThan(80);
  },
);

test('a database that fills up during the replacement keeps the old ledger', async () => {
  const source = await createPhone({ orderCount: 60 });
  await backUpLedger(source);
  const phone = await createPhone({ sharesServerWith: source, orderCount: 1 });
  const expected = await dumpLedger(phone);
  // SQLite raises a limit below the current size to that size.
  await phone.database.runExclusive((connection) =>
    connection.execAsync('PRAGMA max_page_count = 1'),
  );
  await expect(restoreLatest(phone)).rejects.toMatchObject({ code: 'SQLITE_FULL' });
  expect(await dumpLedger(phone)).toEqual(expected);
});
