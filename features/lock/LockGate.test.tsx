import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Linking, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';

import { navigationRef } from '../../app/navigationRef';
import { addContact, addOrder } from '../../dev/testing/ledger';
import {
  advanceClocks,
  drawPattern,
  installMovableClocks,
  OTHER_PATTERN,
  PATTERN,
  shiftWallClock,
  storePattern,
} from '../../dev/testing/lock';
import {
  createTestDevice,
  fillField,
  longPressControl,
  openRoute,
  pressControl,
  renderApp,
} from '../../dev/testing/renderApp';
import { useLockStore } from './lockStore';

const UNLOCK_MESSAGE = 'Draw your pattern to unlock';
const CUSTOMER = /Lin Yue/;

beforeAll(installMovableClocks);

async function createLockedDevice() {
  const { services, database } = await createTestDevice();
  const contact = await addContact(database, { name: 'Lin Yue' });
  await addOrder(database, { contactId: contact.id });
  await storePattern(services);
  return services;
}

async function launchLocked() {
  const services = await createLockedDevice();
  await renderApp(services);
  await screen.findByText(UNLOCK_MESSAGE);
  return services;
}

async function launchUnlocked() {
  const services = await launchLocked();
  await drawPattern(PATTERN);
  await screen.findByText(CUSTOMER);
  return services;
}

async function leaveApp(services, durationMs, wallClockShiftMs = 0) {
  await act(async () => services.appState.setState('background'));
  advanceClocks(durationMs);
  shiftWallClock(wallClockShiftMs);
  await act(async () => services.appState.setState('active'));
}

async function drawWrongPatterns(count) {
  for (let index = 0; index < count; index += 1) await drawPattern(OTHER_PATTERN);
}

function expectLocked() {
  expect(screen.getByLabelText('Pattern grid')).toBeOnTheScreen();
  expect(screen.queryAllByText(CUSTOMER)).toEqual([]);
}

test('acceptance 10: the lock appears after 2 minutes away, and five wrong tries start a 30 s cool-down', async () => {
  const services = await launchUnlocked();
  await leaveApp(services, 120_000);
  expectLocked();

  await drawWrongPatterns(4);
  expect(screen.getByText('Wrong pattern. 1 try left.')).toBeOnTheScreen();
  await drawWrongPatterns(1);
  expect(screen.getByText('Too many tries. Try again in 30 s.')).toBeOnTheScreen();
  await drawPattern(PATTERN);
  expectLocked();

  advanceClocks(30_000);
  await screen.findByText(UNLOCK_MESSAGE);
  await drawPattern(PATTERN);
  expect(await screen.findByText(CUSTOMER)).toBeOnTheScreen();
});

test('no screen is mounted before the first unlock', async () => {
  await launchLocked();
  expect(screen.queryByText('Orders', { includeHiddenElements: true })).toBeNull();
});

test('an unreadable secure store shows an error and no ledger', async () => {
  const services = await createLockedDevice();
  const getItem = jest.spyOn(services.secureStore, 'getItem').mockRejectedValue(new Error('I/O'));
  await renderApp(services);
  await screen.findByText(/secure storage could not be read/);
  expect(screen.queryByText(CUSTOMER)).toBeNull();

  getItem.mockRestore();
  await pressControl('Retry');
  expect(await screen.findByText(UNLOCK_MESSAGE)).toBeOnTheScreen();
});

test('a full disk does not keep the owner out', async () => {
  const services = await launchLocked();
  jest.spyOn(services.secureStore, 'setItem').mockRejectedValue(new Error('disk full'));
  await drawPattern(PATTERN);
  expect(await screen.findByText(CUSTOMER)).toBeOnTheScreen();
});

test('30 s in the background does not lock', async () => {
  await leaveApp(await launchUnlocked(), 30_000);
  expect(screen.getByText(CUSTOMER)).toBeOnTheScreen();
});

test('setting the clock back does not skip the lock', async () => {
  await leaveApp(await launchUnlocked(), 120_000, -115_000);
  expectLocked();
});

test('a restart keeps the failure count and the cool-down', async () => {
  const services = await launchLocked();
  await drawWrongPatterns(3);
  await renderApp(services);
  await drawWrongPatterns(2);
  await renderApp(services);
  expect(await screen.findByText(/Too many tries/)).toBeOnTheScreen();
});

test('setting the clock forward does not end a running cool-down', async () => {
  await launchLocked();
  await drawWrongPatterns(5);
  shiftWallClock(60_000);
  await drawPattern(PATTERN);
  expectLocked();
});

test('setting the clock forward and restarting does not end a cool-down', async () => {
  const services = await launchLocked();
  await drawWrongPatterns(5);
  shiftWallClock(60_000);
  await renderApp(services);
  expect(await screen.findByText('Too many tries. Try again in 30 s.')).toBeOnTheScreen();
});

test('a restart does not repeat a completed cool-down', async () => {
  const services = await launchLocked();
  await drawWrongPatterns(5);
  await screen.findByText(/Too many tries/);
  advanceClocks(30_000);
  await waitFor(() => expect(useLockStore.getState().cooldownEndTime).toBe(0));
  await renderApp(services);
  await drawPattern(PATTERN);
  expect(await screen.findByText(CUSTOMER)).toBeOnTheScreen();
});

test('short and interrupted strokes are not attempts', async () => {
  await launchLocked();
  await drawPattern([0, 1]);
  await drawPattern(OTHER_PATTERN, State.CANCELLED);
  await drawWrongPatterns(1);
  expect(screen.getByText('Wrong pattern. 4 tries left.')).toBeOnTheScreen();
});

test('the dots can be entered as buttons', async () => {
  await launchLocked();
  await pressControl('Tap the dots instead of drawing');
  for (const name of ['Top left', 'Middle left', 'Centre', 'Bottom right'])
    await pressControl(`${name} dot`);
  await pressControl('Confirm');
  expect(await screen.findByText(CUSTOMER)).toBeOnTheScreen();
});

test('Android Back is consumed while locked', async () => {
  const services = await launchUnlocked();
  await openRoute('LockSettings');
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await leaveApp(services, 61_000);

  const [, handleBack] = addListener.mock.lastCall;
  expect(handleBack()).toBe(true);
  expectLocked();
  expect(navigationRef.getCurrentRoute().name).toBe('LockSettings');
  platform.restore();
});

test('the lock covers an open long-press menu', async () => {
  const services = await launchUnlocked();
  await longPressControl(CUSTOMER);
  await screen.findByText('Delete');
  await leaveApp(services, 61_000);
  expectLocked();
  expect(screen.queryByText('Delete')).toBeNull();
});

test('a link that arrives while locked opens only after the unlock', async () => {
  const services = await launchUnlocked();
  await leaveApp(services, 61_000);
  await openRoute('PriceListViewer', { code: 'ABCD2345' });
  expectLocked();
  await drawPattern(PATTERN);
  expect(navigationRef.getCurrentRoute().name).toBe('PriceListViewer');
});

test('a link that launches the app opens only after the unlock', async () => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce('tallybox://list/ABCD2345');
  await launchLocked();
  expect(navigationRef.isReady()).toBe(false);
  await drawPattern(PATTERN);
  expect(navigationRef.getCurrentRoute().name).toBe('PriceListViewer');
});

test('a link that arrives before the first unlock opens after it', async () => {
  const addListener = jest.spyOn(Linking, 'addEventListener');
  await launchLocked();
  const [, handleLink] = addListener.mock.lastCall;
  await act(async () => handleLink({ url: 'tallybox://list/ABCD2345' }));
  expectLocked();
  await drawPattern(PATTERN);
  await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe('PriceListViewer'));
});

test('the app switcher shows a cover instead of the ledger', async () => {
  const services = await launchUnlocked();
  await act(async () => services.appState.setState('inactive'));
  expect(screen.getByTestId('privacy-cover')).toBeOnTheScreen();
  expect(services.screenPrivacy.isEnabled).toBe(true);
});

test('unlocking opens Orders', async () => {
  const services = await launchUnlocked();
  await openRoute('Tabs', { screen: 'Boxes' });
  await openRoute('LockSettings');
  await leaveApp(services, 61_000);
  await drawPattern(PATTERN);
  expect(navigationRef.getCurrentRoute().name).toBe('Orders');
});

test('unlocking returns to an open editor with its input', async () => {
  const services = await launchUnlocked();
  await openRoute('ContactEditor');
  await fillField('Name', 'Chen Jing');
  await leaveApp(services, 61_000);
  expect(screen.queryByDisplayValue('Chen Jing')).toBeNull();
  await drawPattern(PATTERN);
  expect(screen.getByDisplayValue('Chen Jing')).toBeOnTheScreen();
});
