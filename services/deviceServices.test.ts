import { getDocumentAsync } from 'expo-document-picker';
import * as ScreenCapture from 'expo-screen-capture';
import { shareAsync } from 'expo-sharing';
import { AppState, Platform, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { createDeviceServices } from './deviceServices';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => bytes.fill(10) }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'zh-Hans-CN' }] }));
jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({}));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => 'AQID') }));

const services = createDeviceServices({ serverUrl: 'https://tallybox.test' });

afterEach(() => jest.clearAllMocks());

test('the device language is the first preferred locale', () => {
  expect(services.deviceLanguage).toBe('zh-Hans-CN');
});

test('random bytes have two hexadecimal digits each', () => {
  expect(services.crypto.generateRandomHex(2)).toBe('0a0a');
});

test('text is shared through React Native', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  await services.sharing.shareText('Total ¥80.00');
  expect(share).toHaveBeenCalledWith({ message: 'Total ¥80.00' });
});

test('a file is shared by its encoded URI', async () => {
  await services.sharing.shareFile('cache/Order #1.png', { mimeType: 'image/png' });
  expect(shareAsync.mock.lastCall[0]).toMatch(/^file:.*\/cache\/Order%20%231\.png$/);
});

test('a view is captured with the iOS renderer that handles tall views', async () => {
  await services.viewCapture.capture({ current: null }, 'cache/receipts/1.png');
  expect(captureRef.mock.lastCall[1].useRenderInContext).toBe(true);
  expect(Array.from(await services.files.readBytes('cache/receipts/1.png'))).toEqual([1, 2, 3]);
});

test('a picked document has a size even when its provider reports none', async () => {
  await services.files.writeBytes('cache/picked', new Uint8Array(5));
  const uri = services.files.getUri('cache/picked');
  getDocumentAsync.mockResolvedValue({ assets: [{ uri, name: 'orders.csv' }] });
  expect(await services.documents.pick()).toMatchObject({ name: 'orders.csv', size: 5 });
});

test('a dismissed document picker gives null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await services.documents.pick()).toBeNull();
});

test.each([
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'active'],
])('the native app state %s is reported as %s', (nativeState, expected) => {
  const listener = jest.fn();
  services.appState.subscribe(listener);
  AppState.addEventListener.mock.lastCall[1](nativeState);
  expect(listener).toHaveBeenCalledWith(expected);
});

test.each([
  ['android', 'preventScreenCaptureAsync'],
  ['ios', 'enableAppSwitcherProtectionAsync'],
])('screen privacy on %s calls %s', async (platform, functionName) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await services.screenPrivacy.setEnabled(true);
  expect(ScreenCapture[functionName]).toHaveBeenCalled();
});
