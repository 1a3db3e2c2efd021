import { act, screen } from '@testing-library/react-native';

import { showToast } from '../../components/overlays/toastStore';
import { FAKE_SIGN_IN_CODE } from '../../dev/fakes/backup';
import { createPhone, listOrderNumbers } from '../../dev/testing/backupPhone';
import { addOrder } from '../../dev/testing/ledger';
import {
  advanceClocks,
  drawPattern,
  installMovableClocks,
  PATTERN,
  storePattern,
} from '../../dev/testing/lock';
import { fillField, findControl, pressControl, renderApp } from '../../dev/testing/renderApp';
import { listRestoreCopies } from '../../lib/backup/restoreCopies';
import { ApiError } from '../../services/api/apiError';
import { backUpLedger } from '../../services/backup/backUpLedger';

const UNLOCK_MESSAGE = 'Draw your pattern to unlock';
const KEEP_LEDGER = 'Unlock and keep this phone’s ledger';

beforeAll(installMovableClocks);

/** The phone has 2 orders, of which its backup holds 1. */
async function launchLocked() {
  const phone = await createPhone({ orderCount: 1 });
  await backUpLedger(phone);
  await addOrder(phone.database);
  await storePattern(phone.services);
  await renderApp(phone.services);
  return phone;
}

async function requestCode() {
  await pressControl('Forgot pattern?');
  await pressControl('Send code');
}

async function failRestore({ services }) {
  jest.spyOn(services.backup, 'downloadBackup').mockRejectedValue(new ApiError('unreachable'));
  await requestCode();
  await fillField('Six-digit code', FAKE_SIGN_IN_CODE);
  await screen.findByText('The backup was not restored');
}

async function leaveApp({ services }) {
  await act(async () => services.appState.setState('background'));
  advanceClocks(61_000);
  await act(async () => services.appState.setState('active'));
}

test('Retry on the crash screen asks for the pattern', async () => {
  const phone = await launchLocked();
  await drawPattern(PATTERN);
  await findControl('Boxes');
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await act(async () => showToast({ message: { invalidChild: true } }));
  await findControl('Retry');
  consoleError.mockRestore();
  await act(async () => showToast({ message: 'Saved' }));
  await leaveApp(phone);
  await pressControl('Retry');
  expect(await screen.findByText(UNLOCK_MESSAGE)).toBeOnTheScreen();
});

test('a download that always fails does not keep the verified owner out', async () => {
  const phone = await launchLocked();
  await failRestore(phone);
  await pressControl(KEEP_LEDGER);
  await findControl('Boxes');
  expect(await listOrderNumbers(phone)).toHaveLength(2);
});

test('a verified code is void after a minute in the background', async () => {
  const phone = await launchLocked();
  await failRestore(phone);
  await leaveApp(phone);
  expect(screen.getByText(UNLOCK_MESSAGE)).toBeOnTheScreen();
});

test('the code field stays while the seller reads the mail', async () => {
  const phone = await launchLocked();
  await requestCode();
  await leaveApp(phone);
  expect(screen.getByLabelText('Six-digit code')).toBeOnTheScreen();
});

test('a repeated reset leaves the newer orders as the copy for Undo restore', async () => {
  const phone = await launchLocked();
  jest.spyOn(phone.services.secureStore, 'removeItem').mockRejectedValueOnce(new Error('I/O'));
  await requestCode();
  await fillField('Six-digit code', FAKE_SIGN_IN_CODE);
  await pressControl('Retry');
  await findControl('Boxes');
  const [copy] = await phone.database.read(listRestoreCopies);
  expect(copy.recordCounts.orders).toBe(2);
});
