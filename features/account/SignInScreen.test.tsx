import { act, screen, waitFor } from '@testing-library/react-native';

import { FAKE_SIGN_IN_CODE } from '../../dev/fakes/backup';
import { createPhone, getAccount, listOrderNumbers } from '../../dev/testing/backupPhone';
import {
  createTestDevice,
  fillField,
  findControl,
  openRoute,
  pressControl,
  renderApp,
} from '../../dev/testing/renderApp';
import { SELLER_EMAIL } from '../../dev/testing/session';
import { readBackupState } from '../../lib/backup/backupState';
import { ApiError } from '../../services/api/apiError';
import { backUpLedger } from '../../services/backup/backUpLedger';
import { useSession } from './useSession';

afterEach(() => jest.restoreAllMocks());

async function requestCode(services, email = SELLER_EMAIL) {
  await renderApp(services);
  await openRoute('SignIn');
  await fillField('Email address', email);
  await pressControl('Send code');
}

const waitForStatus = (status) => waitFor(() => expect(useSession.getState().status).toBe(status));

describe('signing in', () => {
  test('the session is kept in the secure store and survives a restart', async () => {
    const { services } = await createTestDevice();
    await requestCode(services, ' Seller@Example.com ');
    await fillField('Six-digit code', FAKE_SIGN_IN_CODE);
    await screen.findByText('No orders yet');
    await renderApp(services);
    await screen.findByText('No orders yet');
    const { email, token } = useSession.getState();
    expect(email).toBe(SELLER_EMAIL);
    expect([...services.secureStore.items.values()].join()).toContain(token);
  });

  test('a wrong code shows "Code not valid", and a pasted one then works', async () => {
    const { services } = await createTestDevice();
    await requestCode(services);
    await fillField('Six-digit code', '000000');
    expect(await screen.findByText('Code not valid')).toBeOnTheScreen();
    services.clipboard.text = `Your code is ${FAKE_SIGN_IN_CODE}.`;
    await pressControl('Paste');
    await screen.findByText('No orders yet');
    expect(useSession.getState().status).toBe('signedIn');
  });

  test('a new code can be requested once the countdown ends', async () => {
    const { services } = await createTestDevice();
    await requestCode(services);
    expect(await screen.findByText(/^New code in \d+ s$/)).toBeOnTheScreen();
    const realNow = Date.now;
    jest.spyOn(Date, 'now').mockImplementation(() => realNow() + 60_000);
    await pressControl('Send a new code');
    expect(await screen.findByText(/A new code is on its way/)).toBeOnTheScreen();
  });

  test('a malformed address is refused at its field', async () => {
    const { services } = await createTestDevice();
    await requestCode(services, 'seller@example');
    expect(await screen.findByText('Enter an address like you@example.com')).toBeOnTheScreen();
  });

  test.each([
    [
      { status: 429, code: 'rate_limited', retryAfterSeconds: 1500 },
      'Too many tries. Try again in 25 minutes.',
    ],
    [{ status: 503, code: 'mail_failed' }, /We could not send the email/],
  ])('the refusal %j is explained', async (details, message) => {
    const { services } = await createTestDevice();
    jest.spyOn(services.backup, 'requestCode').mockRejectedValue(new ApiError('server', details));
    await requestCode(services);
    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('the first sign-in on an empty phone offers to restore', async () => {
    const oldPhone = await createPhone({ orderCount: 3 });
    await backUpLedger(oldPhone);
    const phone = await createPhone({ sharesServerWith: oldPhone });
    phone.services.secureStore.items.clear();
    await requestCode(phone.services);
    await fillField('Six-digit code', FAKE_SIGN_IN_CODE);
    expect(await screen.findByText('Restore your ledger?')).toBeOnTheScreen();
    await pressControl('Restore');
    await screen.findByText('Ledger restored');
    expect(await listOrderNumbers(phone)).toEqual([1, 2, 3]);
  });
});

describe('the account', () => {
  async function openBackupScreen(phone) {
    await renderApp(phone.services);
    await openRoute('Backup');
  }

  test('an expired session asks for sign-in and keeps the ledger', async () => {
    const phone = await createPhone({ orderCount: 1 });
    phone.services.backup.server.sessions.clear();
    await openBackupScreen(phone);
    expect(await screen.findByText('Sign in again')).toBeOnTheScreen();
    expect(await findControl('Sign in')).toBeOnTheScreen();
    expect(await listOrderNumbers(phone)).toEqual([1]);
  });

  test('sign-out mentions live lists, ends the session and remembers the address', async () => {
    const phone = await createPhone({ orderCount: 1 });
    getAccount(phone).livePriceListCount = 2;
    await openBackupScreen(phone);
    await pressControl(/^Sign out/);
    expect(await screen.findByText(/2 price lists are still live/)).toBeOnTheScreen();
    await pressControl('Sign out');
    await waitFor(() => expect(phone.services.backup.server.sessions.size).toBe(0));
    expect(useSession.getState()).toEqual({
      status: 'signedOut',
      email: SELLER_EMAIL,
      token: null,
    });
  });

  test('sign-out works offline', async () => {
    const phone = await createPhone();
    await openBackupScreen(phone);
    await act(async () => phone.services.network.setOnline(false));
    await pressControl(/^Sign out/);
    await screen.findByText('Sign out?');
    await pressControl('Sign out');
    await waitForStatus('signedOut');
  });

  test('deleting the account keeps the ledger and marks it unbacked', async () => {
    const phone = await createPhone({ orderCount: 1 });
    await backUpLedger(phone);
    await openBackupScreen(phone);
    await pressControl(/^Delete account/);
    await pressControl('Delete for good');
    await screen.findByText(/^Account deleted/);
    expect(getAccount(phone)).toBeUndefined();
    expect(await readBackupState(phone.database)).toMatchObject({
      base: null,
      recordCounts: { orders: 1 },
    });
  });
});
