import { screen, waitFor } from '@testing-library/react-native';

import { drawPattern, OTHER_PATTERN, PATTERN, storePattern } from '../../dev/testing/lock';
import {
  createTestDevice,
  fillField,
  openRoute,
  pressControl,
  renderApp,
} from '../../dev/testing/renderApp';
import { storeSession } from '../../dev/testing/session';

test('signing in to another account needs the current pattern', async () => {
  const { services } = await createTestDevice();
  await storeSession(services);
  await storePattern(services);
  await renderApp(services);
  await drawPattern(PATTERN);
  await openRoute('SignIn');
  await fillField(/^Email/, 'other@example.com');
  await pressControl(/^Send/);

  await screen.findByText('Draw your current pattern');
  expect(services.backup.server.mailedAddresses.size).toBe(0);
  await drawPattern(PATTERN);
  await screen.findByText('We sent a code to this address');
  expect([...services.backup.server.mailedAddresses]).toEqual(['other@example.com']);
});

test.each([
  ['signing out', /^Sign out/, 'Sign out'],
  ['deleting the account', /^Delete account/, 'Delete for good'],
])('%s needs the current pattern', async (_name, rowLabel, confirmLabel) => {
  const { services } = await createTestDevice();
  await storeSession(services);
  await storePattern(services);
  await renderApp(services);
  await drawPattern(PATTERN);
  await openRoute('Backup');
  await pressControl(rowLabel);
  await pressControl(confirmLabel);

  await drawPattern(OTHER_PATTERN);
  expect(services.backup.server.sessions.size).toBe(1);
  await drawPattern(PATTERN);
  await waitFor(() => expect(services.backup.server.sessions.size).toBe(0));
});
