import { screen } from '@testing-library/react-native';

import { FAKE_SIGN_IN_CODE } from '../../dev/fakes/backup';
import { addContact, addOrder } from '../../dev/testing/ledger';
import { storePattern } from '../../dev/testing/lock';
import {
  createTestDevice,
  fillField,
  openRoute,
  pressControl,
  renderApp,
} from '../../dev/testing/renderApp';
import { SELLER_EMAIL, storeSession } from '../../dev/testing/session';
import { ApiError } from '../../services/api/apiError';
import { backUpLedger } from '../../services/backup/backUpLedger';
import { SESSION_STORAGE_KEY } from '../account/useSession';

async function addOrderFor(database, name) {
  const contact = await addContact(database, { name });
  await addOrder(database, { contactId: contact.id });
}

/** Lin Yue's order is in the backup, if there is one; Chen Jing's order is newer. */
async function createOwnedDevice({ hasBackup }) {
  const { services, database } = await createTestDevice();
  const token = await storeSession(services);
  await addOrderFor(database, 'Lin Yue');
  if (hasBackup) await backUpLedger({ services, database, email: SELLER_EMAIL, token });
  await addOrderFor(database, 'Chen Jing');
  return services;
}

async function openForgotPattern(services) {
  await storePattern(services);
  await renderApp(services);
  await pressControl('Forgot pattern?');
}

async function enterCode(services, code = FAKE_SIGN_IN_CODE) {
  await openForgotPattern(services);
  await pressControl('Send code');
  await fillField('Six-digit code', code);
}

async function expectStillLocked(services) {
  expect(screen.queryByText(/Lin Yue/)).toBeNull();
  expect(await services.secureStore.getItem('lock')).not.toBeNull();
}

test('a new code restores the backup and removes the pattern', async () => {
  const services = await createOwnedDevice({ hasBackup: true });
  await enterCode(services);
  await screen.findByText(/Lin Yue/);
  expect(screen.queryByText(/Chen Jing/)).toBeNull();
  expect(await services.secureStore.getItem('lock')).toBeNull();
});

test('Undo restore brings back what was newer than the backup', async () => {
  await enterCode(await createOwnedDevice({ hasBackup: true }));
  await screen.findByText(/Lin Yue/);
  await openRoute('Backup');
  await pressControl(/Undo restore/);
  await screen.findByText('Go back to this ledger?');
  await pressControl('Undo restore');
  await screen.findByText('Ledger restored');
  await openRoute('Tabs');
  expect(await screen.findByText(/Chen Jing/)).toBeOnTheScreen();
});

test('an account without a backup keeps the ledger', async () => {
  await enterCode(await createOwnedDevice({ hasBackup: false }));
  expect(await screen.findByText(/Chen Jing/)).toBeOnTheScreen();
});

test('a stored session and a wrong code do not unlock', async () => {
  const services = await createOwnedDevice({ hasBackup: true });
  await enterCode(services, '000000');
  await screen.findByText(/Code not valid/);
  await expectStillLocked(services);
});

test('after sign-out the code goes to the last address, which is shown masked', async () => {
  const services = await createOwnedDevice({ hasBackup: false });
  const session = { status: 'signedOut', email: SELLER_EMAIL, token: null };
  await services.secureStore.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));
  await openForgotPattern(services);
  await pressControl('Send code');
  await screen.findByText('s•••@example.com');
  expect([...services.backup.server.mailedAddresses]).toEqual([SELLER_EMAIL]);
});

test('offline, no code is sent and the reason is shown', async () => {
  const services = await createOwnedDevice({ hasBackup: false });
  services.network.setOnline(false);
  await openForgotPattern(services);
  await pressControl('Send code');
  expect(await screen.findByText(/No connection; try later/)).toBeOnTheScreen();
});

test('a failed download stays locked and can be retried', async () => {
  const services = await createOwnedDevice({ hasBackup: true });
  jest.spyOn(services.backup, 'downloadBackup').mockRejectedValueOnce(new ApiError('timeout'));
  await enterCode(services);
  await screen.findByText('The backup was not restored');
  await expectStillLocked(services);
  await pressControl('Retry');
  expect(await screen.findByText(/Lin Yue/)).toBeOnTheScreen();
});

test('a damaged backup does not keep the verified owner out', async () => {
  const services = await createOwnedDevice({ hasBackup: true });
  const [backup] = services.backup.server.accounts.get(SELLER_EMAIL).backups;
  backup.snapshot = backup.snapshot.slice(0, 200);
  await enterCode(services);
  await pressControl('Unlock and keep this phone’s ledger');
  expect(await screen.findByText(/Chen Jing/)).toBeOnTheScreen();
});

test('a phone that was never signed in offers no way in', async () => {
  await openForgotPattern((await createTestDevice()).services);
  await screen.findByText('This pattern cannot be reset');
  const buttonLabels = screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);
  expect(buttonLabels).toEqual(['Back', 'Try the pattern again']);
});
