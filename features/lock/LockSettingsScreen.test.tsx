import { screen } from '@testing-library/react-native';

import { drawPattern, OTHER_PATTERN, PATTERN, storePattern } from '../../dev/testing/lock';
import { createTestDevice, openRoute, pressControl, renderApp } from '../../dev/testing/renderApp';
import { storeSession } from '../../dev/testing/session';

async function openSetup() {
  const { services } = await createTestDevice();
  await storeSession(services);
  await renderApp(services);
  await openRoute('LockSettings');
  await pressControl('Set pattern');
  return services;
}

async function openSettingsWithPattern() {
  const { services } = await createTestDevice();
  await storePattern(services);
  await renderApp(services);
  await drawPattern(PATTERN);
  await openRoute('LockSettings');
  return services;
}

test('a pattern drawn twice is stored as a salted hash and locks the next launch', async () => {
  const services = await openSetup();
  await drawPattern(PATTERN);
  await drawPattern(PATTERN);
  await screen.findByText('Pattern saved');

  const { salt, hash } = JSON.parse(await services.secureStore.getItem('lock'));
  expect(salt).toHaveLength(32);
  expect(hash).toBe(await services.crypto.sha256(`${salt}:0348`));
  await renderApp(services);
  expect(await screen.findByText('Draw your pattern to unlock')).toBeOnTheScreen();
});

test('three dots are refused', async () => {
  await openSetup();
  await drawPattern([0, 1, 2]);
  expect(screen.getByText('Join at least 4 dots')).toBeOnTheScreen();
});

test('a different second drawing stores nothing', async () => {
  const services = await openSetup();
  await drawPattern(PATTERN);
  await drawPattern(OTHER_PATTERN);
  expect(screen.getByText(/not the same pattern/)).toBeOnTheScreen();
  expect(await services.secureStore.getItem('lock')).toBeNull();
});

test('a failed save is shown', async () => {
  const services = await openSetup();
  jest.spyOn(services.secureStore, 'setItem').mockRejectedValue(new Error('disk full'));
  await drawPattern(PATTERN);
  await drawPattern(PATTERN);
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
});

test('a phone that was never signed in is warned before a pattern is set', async () => {
  const { services } = await createTestDevice();
  await renderApp(services);
  await openRoute('LockSettings');
  await pressControl('Set pattern');
  await screen.findByText(/no way back into your ledger/);
  await pressControl('Set pattern anyway');
  expect(await screen.findByText('Draw a new pattern')).toBeOnTheScreen();
});

test('a changed pattern replaces the old one', async () => {
  const services = await openSettingsWithPattern();
  await pressControl('Change pattern');
  await drawPattern(PATTERN);
  await screen.findByText('Draw a new pattern');
  await drawPattern(OTHER_PATTERN);
  await drawPattern(OTHER_PATTERN);

  await renderApp(services);
  await drawPattern(PATTERN);
  await screen.findByText(/Wrong pattern/);
  await drawPattern(OTHER_PATTERN);
  expect(await screen.findByText('No orders yet')).toBeOnTheScreen();
});

test('the current pattern removes the lock', async () => {
  const services = await openSettingsWithPattern();
  await pressControl('Remove pattern');
  await drawPattern(PATTERN);
  await screen.findByText('Pattern removed');
  expect(await services.secureStore.getItem('lock')).toBeNull();
  expect(services.screenPrivacy.isEnabled).toBe(false);
});

test('a wrong pattern and Cancel keep the lock', async () => {
  const services = await openSettingsWithPattern();
  await pressControl('Remove pattern');
  await drawPattern(OTHER_PATTERN);
  await screen.findByText('Wrong pattern. 4 tries left.');
  await pressControl('Cancel');
  expect(await services.secureStore.getItem('lock')).not.toBeNull();
});
