import {
  createPhone,
  getAccount,
  listBackedUpOrderCounts,
  restoreLatest,
} from '../../dev/testing/backupPhone';
import { addOrder, addProduct } from '../../dev/testing/ledger';
import { SELLER_EMAIL } from '../../dev/testing/session';
import { clearBackupBase, readBackupState } from '../../lib/backup/backupState';
import { ApiError } from '../api/apiError';
import { backUpLedger } from './backUpLedger';
import { checkCloudState } from './cloudState';
import { restoreBackup } from './restoreLedger';

async function addPhoto({ services, database }) {
  const photoKey = await services.photos.save(new Uint8Array([1, 2, 3]), 'jpg');
  await addProduct(database, { photoKey });
  return photoKey;
}

function loseNextResponse({ services: { backup } }) {
  const { uploadSnapshot } = backup;
  jest.spyOn(backup, 'uploadSnapshot').mockImplementationOnce(async (...parameters) => {
    await uploadSnapshot(...parameters);
    throw new ApiError('timeout');
  });
}

describe('one phone', () => {
  test('a backup leaves no change unbacked', async () => {
    const phone = await createPhone({ orderCount: 3 });
    await backUpLedger(phone);
    expect(listBackedUpOrderCounts(phone)).toEqual([3]);
    expect(await readBackupState(phone.database)).toMatchObject({
      base: { revision: 1 },
      firstUnbackedChangeAt: null,
    });
  });

  test('an order saved during a backup is not in the snapshot and stays unbacked', async () => {
    const phone = await createPhone({ orderCount: 3 });
    let savedOrder;
    await backUpLedger({
      ...phone,
      onProgress(step, fraction) {
        if (step === 'preparing' && fraction > 0) savedOrder ??= addOrder(phone.database);
      },
    });
    const { id } = await savedOrder;
    expect(getAccount(phone).backups[0].snapshot).not.toContain(id);
    expect((await readBackupState(phone.database)).firstUnbackedChangeAt).not.toBeNull();
  });

  test('an order can be saved while the database is being copied', async () => {
    const phone = await createPhone({ orderCount: 1 });
    const { copy } = phone.services.databases;
    jest.spyOn(phone.services.databases, 'copy').mockImplementation(async (...names) => {
      await copy(...names);
      await addOrder(phone.database);
    });
    expect(await backUpLedger(phone)).toMatchObject({ outcome: 'uploaded' });
  });

  test.each(['offline', 'timeout', 'unreachable', 'server'] as const)(
    'an upload that fails with %s keeps the last backup',
    async (kind) => {
      const phone = await createPhone({ orderCount: 1 });
      await backUpLedger(phone);
      const { base } = await readBackupState(phone.database);
      jest.spyOn(phone.services.backup, 'uploadSnapshot').mockRejectedValue(new ApiError(kind));
      await expect(backUpLedger(phone)).rejects.toMatchObject({ kind });
      expect((await readBackupState(phone.database)).base).toEqual(base);
    },
  );

  test('a cancelled backup uploads nothing and leaves no file', async () => {
    const phone = await createPhone({ orderCount: 1 });
    const controller = new AbortController();
    const onProgress = (_step, fraction) => fraction > 0 && controller.abort();
    await expect(
      backUpLedger({ ...phone, signal: controller.signal, onProgress }),
    ).rejects.toMatchObject({ kind: 'cancelled' });
    expect(listBackedUpOrderCounts(phone)).toEqual([]);
    expect(await phone.services.files.list('cache/backup')).toEqual([]);
  });

  test('an empty ledger is never uploaded automatically', async () => {
    const phone = await createPhone();
    expect(await backUpLedger(phone, { isAutomatic: true })).toEqual({ outcome: 'emptyLedger' });
    expect(listBackedUpOrderCounts(phone)).toEqual([]);
  });

  test('an upload whose response was lost is not taken for a conflict', async () => {
    const phone = await createPhone({ orderCount: 1 });
    loseNextResponse(phone);
    await expect(backUpLedger(phone)).rejects.toThrow();
    await addOrder(phone.database);
    expect(await backUpLedger(phone)).toMatchObject({ outcome: 'uploaded' });
    expect(listBackedUpOrderCounts(phone)).toEqual([2, 1]);
  });
});

describe('two phones on one account', () => {
  test('a new, empty phone is asked, and the 3 orders stay the latest backup', async () => {
    const oldPhone = await createPhone({ orderCount: 3 });
    await backUpLedger(oldPhone);
    expect(await backUpLedger(await createPhone({ sharesServerWith: oldPhone }))).toEqual({
      outcome: 'conflict',
    });
    expect(listBackedUpOrderCounts(oldPhone)).toEqual([3]);
  });

  test('consent replaces the revision that the seller saw', async () => {
    const first = await createPhone({ orderCount: 3 });
    await backUpLedger(first);
    const second = await createPhone({ sharesServerWith: first, orderCount: 1 });
    await backUpLedger(second, { consent: { latest: getAccount(first).backups[0] } });
    expect(listBackedUpOrderCounts(first)).toEqual([1, 3]);
  });

  test('consent does not cover a revision that arrived afterwards', async () => {
    const first = await createPhone({ orderCount: 3 });
    await backUpLedger(first);
    const [latest] = getAccount(first).backups;
    await backUpLedger(first);
    const second = await createPhone({ sharesServerWith: first, orderCount: 1 });
    expect(await backUpLedger(second, { consent: { latest } })).toEqual({ outcome: 'conflict' });
  });

  test('a revision that arrives during the upload is not replaced', async () => {
    const first = await createPhone({ orderCount: 3 });
    const second = await createPhone({ sharesServerWith: first, orderCount: 1 });
    const { uploadSnapshot } = second.services.backup;
    jest
      .spyOn(second.services.backup, 'uploadSnapshot')
      .mockImplementation(async (...parameters) => {
        await backUpLedger(first);
        return uploadSnapshot(...parameters);
      });
    expect(await backUpLedger(second)).toEqual({ outcome: 'conflict' });
    expect(listBackedUpOrderCounts(first)).toEqual([3]);
  });

  test("another phone's snapshot of the same size is not taken for a lost upload", async () => {
    const first = await createPhone({ orderCount: 1 });
    await backUpLedger(first);
    const second = await createPhone({ sharesServerWith: first });
    await restoreLatest(second);
    jest
      .spyOn(first.services.backup, 'uploadSnapshot')
      .mockRejectedValueOnce(new ApiError('timeout'));
    await expect(backUpLedger(first)).rejects.toThrow();
    await backUpLedger(second);
    expect((await readBackupState(first.database)).pendingUpload.sizeBytes).toBe(
      getAccount(first).backups[0].sizeBytes,
    );
    expect(await backUpLedger(first)).toEqual({ outcome: 'conflict' });
  });
});

describe('a change of account', () => {
  async function createSwitchedPhone() {
    const phone = await createPhone({ orderCount: 2 });
    await backUpLedger(phone);
    const email = 'other@example.com';
    return { ...phone, email, token: phone.services.backup.createSession(email) };
  }

  test('the first upload needs consent', async () => {
    const phone = await createSwitchedPhone();
    expect(await backUpLedger(phone)).toEqual({ outcome: 'differentAccount' });
    expect(listBackedUpOrderCounts(phone)).toEqual([]);
  });

  test('later uploads need none', async () => {
    const phone = await createSwitchedPhone();
    await backUpLedger(phone, { consent: { latest: null } });
    expect(await backUpLedger(phone)).toMatchObject({ outcome: 'uploaded' });
  });

  test('the first upload needs consent after the previous account was deleted', async () => {
    const phone = await createSwitchedPhone();
    await clearBackupBase(phone.database, SELLER_EMAIL);
    expect(await backUpLedger(phone)).toEqual({ outcome: 'differentAccount' });
  });

  test('the first upload of an older revision that a new phone restored needs consent', async () => {
    const oldPhone = await createPhone({ orderCount: 2 });
    await backUpLedger(oldPhone);
    await backUpLedger(oldPhone);
    const phone = await createPhone({ sharesServerWith: oldPhone });
    await restoreBackup(phone, getAccount(phone).backups[1]);
    const token = phone.services.backup.createSession('other@example.com');
    expect(await backUpLedger({ ...phone, email: 'other@example.com', token })).toEqual({
      outcome: 'differentAccount',
    });
  });

  test('an account that was deleted elsewhere leaves the ledger unbacked', async () => {
    const phone = await createPhone({ orderCount: 2 });
    await backUpLedger(phone);
    await phone.services.backup.deleteAccount(phone.token);
    await checkCloudState({ ...phone, token: phone.services.backup.createSession(phone.email) });
    expect(await readBackupState(phone.database)).toMatchObject({
      base: null,
      firstUnbackedChangeAt: expect.any(Number),
    });
  });

  test('the same revision number of a recreated account is a conflict', async () => {
    const phone = await createPhone({ orderCount: 2 });
    await backUpLedger(phone);
    getAccount(phone).backups[0].updatedAt = '2030-01-01T00:00:00Z';
    expect(await backUpLedger(phone)).toEqual({ outcome: 'conflict' });
  });
});

describe('photos', () => {
  test('no snapshot is uploaded while a photo fails', async () => {
    const phone = await createPhone();
    await addPhoto(phone);
    jest.spyOn(phone.services.backup, 'uploadPhoto').mockRejectedValue(new ApiError('timeout'));
    await expect(backUpLedger(phone)).rejects.toThrow();
    expect(listBackedUpOrderCounts(phone)).toEqual([]);
  });

  test('a photo that the server has is not uploaded again', async () => {
    const phone = await createPhone();
    await addPhoto(phone);
    const uploadPhoto = jest.spyOn(phone.services.backup, 'uploadPhoto');
    await backUpLedger(phone);
    await backUpLedger(phone);
    expect(uploadPhoto).toHaveBeenCalledTimes(1);
  });

  test('an automatic backup asks only about new photos', async () => {
    const phone = await createPhone();
    await addPhoto(phone);
    await backUpLedger(phone);
    const newKey = await addPhoto(phone);
    const hasPhoto = jest.spyOn(phone.services.backup, 'hasPhoto');
    await backUpLedger(phone, { isAutomatic: true });
    expect(hasPhoto.mock.calls.map(([, key]) => key)).toEqual([newKey]);
  });

  test('a lost photo file is reported and does not block the ledger', async () => {
    const phone = await createPhone();
    await addProduct(phone.database, { photoKey: 'lost.jpg' });
    expect(await backUpLedger(phone)).toEqual({ outcome: 'uploaded', skippedPhotoCount: 1 });
  });

  test('a photo that the server refuses is reported and does not block the ledger', async () => {
    const phone = await createPhone();
    await addPhoto(phone);
    jest
      .spyOn(phone.services.backup, 'uploadPhoto')
      .mockRejectedValue(new ApiError('server', { status: 415, code: 'unsupported_media_type' }));
    expect(await backUpLedger(phone)).toEqual({ outcome: 'uploaded', skippedPhotoCount: 1 });
  });
});
