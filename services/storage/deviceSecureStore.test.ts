import { nodeCrypto } from '../../dev/node/nodeCrypto';
import { deviceFiles } from '../files/deviceFiles';
import { createDeviceSecureStore } from './deviceSecureStore';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

const launchApp = (files = deviceFiles) => createDeviceSecureStore(files, nodeCrypto);
const uninstallApp = () => deviceFiles.delete('documents/installation');

beforeEach(uninstallApp);

test('entries written concurrently on the first launch survive a restart', async () => {
  const store = launchApp();
  await Promise.all([store.setItem('lock', 'hash'), store.setItem('session', 'token')]);
  expect(await launchApp().getItem('lock')).toBe('hash');
  expect(await launchApp().getItem('session')).toBe('token');
});

test('an entry that the Keychain keeps after an uninstall is not read', async () => {
  await launchApp().setItem('lock', 'hash');
  await uninstallApp();
  expect(await launchApp().getItem('lock')).toBeNull();
});

test('a failed directory read rejects instead of hiding the entries, and can be retried', async () => {
  await launchApp().setItem('lock', 'hash');
  const list = jest.fn(deviceFiles.list).mockRejectedValueOnce(new Error('I/O error'));
  const store = launchApp({ ...deviceFiles, list });
  await expect(store.getItem('lock')).rejects.toThrow('I/O error');
  expect(await store.getItem('lock')).toBe('hash');
});
