import { QueryClient } from '@tanstack/react-query';

import {
  createPhone,
  getAccount,
  listBackedUpOrderCounts,
  restoreLatest,
} from '../../dev/testing/backupPhone';
import { addOrder, addProduct } from '../../dev/testing/ledger';
import { resetStores } from '../../dev/testing/zustand';
import { AUTOMATIC_INTERVAL_MS } from '../../lib/backup/backupPolicy';
import { ApiError } from '../../services/api/apiError';
import { backUpLedger } from '../../services/backup/backUpLedger';
import { listMissingPhotos } from '../../services/backup/photoFiles';
import { COPY_DIRECTORY, getCopyPath } from '../../services/backup/snapshotFiles';
import { loadSession } from '../account/useSession';
import { createSchedule, RETRY_DELAY_MS, runBackgroundWork } from './backgroundWork';
import { runTask, useBackupStore } from './backupStore';
import { runRestore } from './backupTasks';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Returns a function that runs the background work after `elapsedMs`. */
async function launchApp(phone) {
  resetStores();
  await loadSession(phone.services.secureStore);
  const schedule = createSchedule();
  return (elapsedMs = 0) => {
    jest.advanceTimersByTime(elapsedMs);
    return runBackgroundWork({ ...phone, queryClient: new QueryClient() }, schedule);
  };
}

test('changes are backed up at most once an hour, also across a restart', async () => {
  const phone = await createPhone({ orderCount: 1 });
  await (
    await launchApp(phone)
  )();
  await addOrder(phone.database);
  const runWork = await launchApp(phone);
  await runWork(AUTOMATIC_INTERVAL_MS - 1);
  expect(listBackedUpOrderCounts(phone)).toEqual([1]);
  await runWork(1);
  expect(listBackedUpOrderCounts(phone)).toEqual([2, 1]);
});

test('an unchanged ledger is not uploaded again', async () => {
  const phone = await createPhone({ orderCount: 1 });
  const runWork = await launchApp(phone);
  await runWork();
  await runWork(AUTOMATIC_INTERVAL_MS);
  expect(listBackedUpOrderCounts(phone)).toEqual([1]);
});

test.each([
  ['turned off', ({ preferences }) => preferences.setItem('automaticBackup', 'off')],
  ['offline', ({ network }) => network.setOnline(false)],
  ['signed out', ({ secureStore }) => secureStore.items.clear()],
  ['in the background', ({ appState }) => appState.setState('background')],
])('nothing is uploaded while %s', async (_name, prepare) => {
  const phone = await createPhone({ orderCount: 1 });
  await prepare(phone.services);
  await (
    await launchApp(phone)
  )();
  expect(listBackedUpOrderCounts(phone)).toEqual([]);
});

test('a failed backup is retried after a delay', async () => {
  const phone = await createPhone({ orderCount: 1 });
  jest
    .spyOn(phone.services.backup, 'uploadSnapshot')
    .mockRejectedValueOnce(new ApiError('timeout'));
  const runWork = await launchApp(phone);
  await runWork();
  await runWork(RETRY_DELAY_MS - 1);
  expect(listBackedUpOrderCounts(phone)).toEqual([]);
  await runWork(1);
  expect(listBackedUpOrderCounts(phone)).toEqual([1]);
});

test('setting the clock back does not suspend automatic backups', async () => {
  const phone = await createPhone({ orderCount: 1 });
  const runWork = await launchApp(phone);
  await runWork();
  await addOrder(phone.database);
  jest.setSystemTime(Date.now() - 24 * AUTOMATIC_INTERVAL_MS);
  await runWork(AUTOMATIC_INTERVAL_MS);
  expect(listBackedUpOrderCounts(phone)).toEqual([2, 1]);
});

test("another phone's backup pauses automatic backups with a question", async () => {
  const first = await createPhone({ orderCount: 3 });
  await backUpLedger(first);
  await (
    await launchApp(await createPhone({ sharesServerWith: first, orderCount: 1 }))
  )();
  expect(useBackupStore.getState().question).toBe('conflict');
  expect(listBackedUpOrderCounts(first)).toEqual([3]);
});

test('a running restore is not interrupted', async () => {
  const phone = await createPhone({ orderCount: 1 });
  const runWork = await launchApp(phone);
  const wasAborted = await runTask('restore', async ({ signal }) => {
    await runWork();
    return signal.aborted;
  });
  expect(wasAborted).toBe(false);
});

test('photos that a restore left missing are downloaded', async () => {
  const first = await createPhone();
  await addProduct(first.database, {
    photoKey: await first.services.photos.save(new Uint8Array([1]), 'jpg'),
  });
  await backUpLedger(first);
  const phone = await createPhone({ sharesServerWith: first });
  await restoreLatest(phone);
  await (
    await launchApp(phone)
  )();
  expect(await listMissingPhotos(phone)).toEqual([]);
});

test('the photo directory is not listed again while no photo is missing', async () => {
  const phone = await createPhone();
  const runWork = await launchApp(phone);
  await runWork();
  const list = jest.spyOn(phone.services.files, 'list');
  await runWork(RETRY_DELAY_MS);
  expect(list).not.toHaveBeenCalled();
});

test('a restore resumes the photo retries', async () => {
  const first = await createPhone();
  const photoKey = await first.services.photos.save(new Uint8Array([1]), 'jpg');
  await addProduct(first.database, { photoKey });
  await backUpLedger(first);
  const phone = await createPhone({ sharesServerWith: first });
  const runWork = await launchApp(phone);
  await runWork();
  jest.spyOn(phone.services.backup, 'downloadPhoto').mockRejectedValueOnce(new ApiError('timeout'));
  const [backup] = getAccount(phone).backups;
  await runRestore({ ...phone, queryClient: new QueryClient() }, { backup });
  await runWork(RETRY_DELAY_MS);
  expect(await listMissingPhotos(phone)).toEqual([]);
});

test('the copy of a restore that was killed is deleted, and a kept copy is not', async () => {
  const phone = await createPhone({ orderCount: 1 });
  await backUpLedger(phone);
  await restoreLatest(phone);
  const expectedNames = await phone.services.files.list(COPY_DIRECTORY);
  await phone.services.files.writeBytes(getCopyPath('killed'), new Uint8Array([1]));
  await (
    await launchApp(phone)
  )();
  expect(await phone.services.files.list(COPY_DIRECTORY)).toEqual(expectedNames);
});
