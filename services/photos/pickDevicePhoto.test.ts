import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { nodeCrypto } from '../../dev/node/nodeCrypto';
import { deviceFiles } from '../files/deviceFiles';
import { createPhotos } from './createPhotos';
import { pickDevicePhoto } from './pickDevicePhoto';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const photos = createPhotos(deviceFiles, nodeCrypto, pickDevicePhoto);

async function mockLibraryPhoto(width, height) {
  await deviceFiles.writeBytes('cache/resized.jpg', new Uint8Array([1, 2]));
  const saveAsync = async () => ({ uri: deviceFiles.getUri('cache/resized.jpg') });
  const context = {
    renderAsync: async () => ({ width, height, saveAsync, release: jest.fn() }),
    resize: jest.fn(() => context),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///a.heic' }] });
  return context;
}

test('a library photo is stored under a key that holds no path', async () => {
  await mockLibraryPhoto(100, 100);
  const { key } = await photos.pick('library');
  expect(key).toMatch(/^[0-9a-f]{32}\.jpg$/);
  expect(await deviceFiles.getSize(photos.getPath(key))).toBe(2);
  expect(await deviceFiles.exists('cache/resized.jpg')).toBe(false);
});

test.each([
  [4000, 3000, 1280],
  [3000, 4000, 960],
  [600, 400, 600],
])('a %i×%i photo becomes %i wide', async (width, height, expected) => {
  const context = await mockLibraryPhoto(width, height);
  await photos.pick('library');
  expect(context.resize).toHaveBeenCalledWith({ width: expected });
});

test('a dismissed picker is a cancellation', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await photos.pick('library')).toEqual({ status: 'cancelled' });
});

test('the camera does not open without its permission', async () => {
  expect(await photos.pick('camera')).toEqual({ status: 'permissionDenied' });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test.each(['../SQLite/ledger.db', 'a/b.jpg', '..', ''])('the key %p is refused', (key) => {
  expect(() => photos.getPath(key)).toThrow('not a plain file name');
});
