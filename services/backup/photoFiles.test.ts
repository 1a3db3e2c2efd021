import { createPhone, restoreLatest } from '../../dev/testing/backupPhone';
import { addProduct } from '../../dev/testing/ledger';
import { updateSettings } from '../../lib/settings/settings';
import { ApiError } from '../api/apiError';
import { PHOTO_DIRECTORY } from '../photos/photos';
import { backUpLedger } from './backUpLedger';
import {
  deleteUnusedPhotos,
  downloadMissingPhotos,
  listMissingPhotos,
  UNUSED_PHOTO_RETENTION_MS,
} from './photoFiles';

const savePhoto = (phone) => phone.services.photos.save(new Uint8Array([7, 8, 9]), 'jpg');

async function createRestoredPhone(photoCount) {
  const source = await createPhone();
  for (let index = 0; index < photoCount; index += 1)
    await addProduct(source.database, { photoKey: await savePhoto(source) });
  await backUpLedger(source);
  const phone = await createPhone({ sharesServerWith: source });
  await restoreLatest(phone);
  return phone;
}

async function listPhotosAfterCleanups(phone, times = [0, UNUSED_PHOTO_RETENTION_MS]) {
  for (const time of times) await deleteUnusedPhotos(phone, phone.services.preferences, time);
  return phone.services.files.list(PHOTO_DIRECTORY);
}

describe('downloadMissingPhotos', () => {
  test('continues past a photo that fails', async () => {
    const phone = await createRestoredPhone(6);
    jest
      .spyOn(phone.services.backup, 'downloadPhoto')
      .mockRejectedValueOnce(new ApiError('server', { status: 500 }));
    await downloadMissingPhotos(phone);
    expect(await listMissingPhotos(phone)).toHaveLength(1);
  });

  test('stops when the connection is lost', async () => {
    const phone = await createRestoredPhone(9);
    const downloadPhoto = jest.spyOn(phone.services.backup, 'downloadPhoto');
    phone.services.network.setOnline(false);
    await expect(downloadMissingPhotos(phone)).rejects.toMatchObject({ kind: 'offline' });
    expect(downloadPhoto.mock.calls.length).toBeLessThan(9);
  });

  test('ignores a key that is not a plain file name', async () => {
    const phone = await createPhone();
    await addProduct(phone.database, { photoKey: '../ledger.jpg' });
    expect(await listMissingPhotos(phone)).toEqual([]);
  });
});

describe('deleteUnusedPhotos', () => {
  test('deletes a photo that has been unused for a week', async () => {
    const phone = await createPhone();
    await savePhoto(phone);
    expect(await listPhotosAfterCleanups(phone)).toEqual([]);
  });

  test('keeps a photo that has been unused for less', async () => {
    const phone = await createPhone();
    const key = await savePhoto(phone);
    expect(await listPhotosAfterCleanups(phone, [0, UNUSED_PHOTO_RETENTION_MS - 1])).toEqual([key]);
  });

  test('keeps the photos of products and of the payment code', async () => {
    const phone = await createPhone();
    await addProduct(phone.database, { photoKey: await savePhoto(phone) });
    await updateSettings(phone.database, { paymentQrPhotoKey: await savePhoto(phone) });
    expect(await listPhotosAfterCleanups(phone)).toHaveLength(2);
  });

  test('keeps a photo that only a pre-restore copy names', async () => {
    const phone = await createPhone({ orderCount: 1 });
    await backUpLedger(phone);
    const photoKey = await savePhoto(phone);
    await addProduct(phone.database, { photoKey });
    await restoreLatest(phone);
    expect(await listPhotosAfterCleanups(phone)).toEqual([photoKey]);
  });
});
