import { screen, waitFor } from '@testing-library/react-native';

import {
  createPhone,
  getAccount,
  listBackedUpOrderCounts,
  listOrderNumbers,
} from '../../dev/testing/backupPhone';
import { addOrder, addProduct } from '../../dev/testing/ledger';
import { createTestDevice, openRoute, pressControl, renderApp } from '../../dev/testing/renderApp';
import { storeSession } from '../../dev/testing/session';
import { REMINDER_DELAY_MS } from '../../lib/backup/backupPolicy';
import { ApiError } from '../../services/api/apiError';
import { backUpLedger } from '../../services/backup/backUpLedger';
import { FileWriteError } from '../../services/files/fileWriteError';
import { PHOTO_DIRECTORY } from '../../services/photos/photos';

async function openBackupScreen({ services }) {
  await renderApp(services);
  await openRoute('Backup');
}

async function restoreLatestFromHistory() {
  await pressControl(/^Restore from a backup/);
  await pressControl(/Latest/);
  await screen.findByText('Restore this backup?');
  await pressControl('Restore');
}

describe('Back up now', () => {
  test.each([
    ['signed in', createPhone],
    ['signed out', createTestDevice],
  ])(
    'acceptance 9: in airplane mode it shows the no-connection message (%s)',
    async (_name, createDevice) => {
      const device = await createDevice();
      await addOrder(device.database);
      device.services.network.setOnline(false);
      await openBackupScreen(device);
      await pressControl('Back up now');
      expect(await screen.findByText('No connection; try later')).toBeOnTheScreen();
      expect(screen.getByText('Never')).toBeOnTheScreen();
    },
  );

  test('it uploads the ledger and shows the time', async () => {
    const phone = await createPhone({ orderCount: 2 });
    await openBackupScreen(phone);
    await pressControl('Back up now');
    expect(await screen.findByText('Everything is backed up')).toBeOnTheScreen();
    expect(screen.getByText(/^Today \d\d:\d\d$/)).toBeOnTheScreen();
    expect(listBackedUpOrderCounts(phone)).toEqual([2]);
  });

  test('a slow server is reported, and the last backup time is unchanged', async () => {
    const phone = await createPhone({ orderCount: 1 });
    jest.spyOn(phone.services.backup, 'uploadSnapshot').mockRejectedValue(new ApiError('timeout'));
    await openBackupScreen(phone);
    await pressControl('Back up now');
    expect(await screen.findByText(/took too long/)).toBeOnTheScreen();
    expect(screen.getByText('Never')).toBeOnTheScreen();
  });

  test('it shows progress and can be cancelled', async () => {
    const phone = await createPhone({ orderCount: 1 });
    jest
      .spyOn(phone.services.backup, 'uploadSnapshot')
      .mockImplementation(
        (_token, _path, _revision, { signal }) =>
          new Promise((_resolve, reject) =>
            signal.addEventListener('abort', () => reject(new ApiError('cancelled'))),
          ),
      );
    await openBackupScreen(phone);
    await pressControl('Back up now');
    expect(
      await screen.findByRole('progressbar', { name: 'Uploading your ledger' }),
    ).toBeOnTheScreen();
    await pressControl('Cancel');
    await screen.findByText('Back up now');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('a new, empty phone is asked, and the 3 orders stay restorable', async () => {
    const oldPhone = await createPhone({ orderCount: 3 });
    await backUpLedger(oldPhone);
    const phone = await createPhone({ sharesServerWith: oldPhone });
    await openBackupScreen(phone);
    await pressControl('Back up now');
    expect(await screen.findByText(/^Backed up: Today/)).toBeOnTheScreen();
    await pressControl('Keep this phone’s ledger');
    await pressControl('Back up this phone');
    await screen.findByText('Backed up');
    expect(listBackedUpOrderCounts(phone)).toEqual([0, 3]);

    await pressControl(/^Restore from a backup/);
    await pressControl(/3\sorders/);
    await screen.findByText('Restore this backup?');
    await pressControl('Restore');
    await screen.findByText('Ledger restored');
    expect(await listOrderNumbers(phone)).toEqual([1, 2, 3]);
  });

  test('the first upload to a different account needs confirmation', async () => {
    const phone = await createPhone({ orderCount: 1 });
    await backUpLedger(phone);
    const otherAccount = { ...phone, email: 'other@example.com' };
    await storeSession(phone.services, otherAccount.email);
    await openBackupScreen(phone);
    await pressControl('Back up now');
    await screen.findByText('Back up to another account?');
    expect(listBackedUpOrderCounts(otherAccount)).toEqual([]);
    await pressControl('Back up to this account');
    await screen.findByText('Everything is backed up');
    expect(listBackedUpOrderCounts(otherAccount)).toEqual([1]);
  });
});

describe('Restore', () => {
  test('5 local orders, a restore of 3 and Undo restore give 5 orders', async () => {
    const phone = await createPhone({ orderCount: 3 });
    await backUpLedger(phone);
    await addOrder(phone.database);
    await addOrder(phone.database);
    await openBackupScreen(phone);
    await restoreLatestFromHistory();
    await screen.findByText('Ledger restored');
    expect(await listOrderNumbers(phone)).toHaveLength(3);

    await pressControl(/^Undo restore/);
    await screen.findByText('Go back to this ledger?');
    await pressControl('Undo restore');
    await screen.findByText('Changes to back up');
    expect(await listOrderNumbers(phone)).toHaveLength(5);
  });

  test('with one of 3 photos failing, 2 are stored and 1 is reported and retried', async () => {
    const oldPhone = await createPhone();
    for (const byte of [1, 2, 3]) {
      await addProduct(oldPhone.database, {
        photoKey: await oldPhone.services.photos.save(new Uint8Array([byte]), 'jpg'),
      });
    }
    await backUpLedger(oldPhone);
    const phone = await createPhone({ sharesServerWith: oldPhone });
    jest
      .spyOn(phone.services.backup, 'downloadPhoto')
      .mockRejectedValueOnce(new ApiError('server', { status: 500 }));
    await openBackupScreen(phone);
    await restoreLatestFromHistory();
    expect(await screen.findByText(/^1 photo could not be downloaded/)).toBeOnTheScreen();
    expect(await phone.services.files.list(PHOTO_DIRECTORY)).toHaveLength(2);

    await pressControl('Retry');
    await waitFor(() => expect(screen.queryByText(/could not be downloaded/)).toBeNull());
    expect(await phone.services.files.list(PHOTO_DIRECTORY)).toHaveLength(3);
  });

  test('a backup from a newer app is refused with the reason', async () => {
    const phone = await createPhone({ orderCount: 1 });
    await backUpLedger(phone);
    getAccount(phone).backups[0].snapshot = '{"formatVersion":999}';
    await openBackupScreen(phone);
    await restoreLatestFromHistory();
    expect(await screen.findByText(/ledger is unchanged.*newer Tallybox/)).toBeOnTheScreen();
  });
});

test('Orders shows a reminder when changes have gone a week without a backup', async () => {
  const { services, database } = await createTestDevice();
  await addOrder(database);
  await database.write((executor) =>
    executor.runAsync('UPDATE change_state SET first_unbacked_change_at = ?', [
      Date.now() - REMINDER_DELAY_MS,
    ]),
  );
  await renderApp(services);
  expect(await screen.findByText(/over a week without a backup/)).toBeOnTheScreen();
});

test.each([
  ['downloadBackup', /^Not restored.*Free up some space/],
  ['downloadPhoto', /^Photos were not downloaded.*Free up some space/],
])('a disk that fills during %s is named as the cause', async (method, expectedMessage) => {
  const oldPhone = await createPhone();
  const photoKey = await oldPhone.services.photos.save(new Uint8Array([1]), 'jpg');
  await addProduct(oldPhone.database, { photoKey });
  await backUpLedger(oldPhone);
  const phone = await createPhone({ sharesServerWith: oldPhone });
  jest.spyOn(phone.services.backup, method).mockRejectedValue(new FileWriteError('cache/a', null));
  await openBackupScreen(phone);
  await restoreLatestFromHistory();
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('an empty history does not say to tap a backup', async () => {
  await renderApp((await createPhone()).services);
  await openRoute('BackupHistory');
  await screen.findByText('No backups yet');
  expect(screen.queryByText('Tap a backup to restore it')).toBeNull();
});
