import { screen } from '@testing-library/react-native';

import { drawPattern, PATTERN, storePattern } from '../../dev/testing/lock';
import { createTestDevice, fill, navigate, press, renderApp } from '../../dev/testing/renderApp';
import { storeSession } from '../../dev/testing/session';

test('signing in to another account needs the current pattern', async () => {
  const { services } = await createTestDevice();
  await storeSession(services);
  await storePattern(services);
  await renderApp(services);
  await drawPattern(PATTERN);
  await navigate('SignIn');
  await fill(/^Email/, 'other@example.com');
  await press(/^Send/);

  await screen.findByText('Draw your current pattern');
  expect(services.backup.server.mailedAddresses.size).toBe(0);
  await drawPattern(PATTERN);
  await screen.findByText('We sent a code to this address');
  expect([...services.backup.server.mailedAddresses]).toEqual(['other@example.com']);
});
