import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { Crypto } from '../crypto/crypto';
import type { FileStore } from '../files/files';
import type { KeyValueStore } from './keyValueStore';

const INSTALLATION_DIRECTORY = 'documents/installation';
const INSTALLATION_ID_BYTE_COUNT = 8;

/**
 * iOS keeps Keychain entries after an uninstall, so an old pattern would lock a new, empty ledger.
 * Each key is therefore prefixed with an installation id that is deleted with the ledger.
 */
export function createDeviceSecureStore(files: FileStore, crypto: Crypto): KeyValueStore {
  let installationId: Promise<string> | undefined;

  async function getScopedKey(key: string): Promise<string> {
    installationId ??= loadInstallationId(files, crypto).catch((error: unknown) => {
      installationId = undefined;
      throw error;
    });
    return `${await installationId}.${key}`;
  }

  return {
    getItem: async (key) => getItemAsync(await getScopedKey(key)),
    setItem: async (key, value) => setItemAsync(await getScopedKey(key), value),
    removeItem: async (key) => deleteItemAsync(await getScopedKey(key)),
  };
}

/** The id is the name of an empty file, because a name cannot be partly written. */
async function loadInstallationId(files: FileStore, crypto: Crypto): Promise<string> {
  const [existingId] = await files.list(INSTALLATION_DIRECTORY);
  if (existingId) return existingId;
  const id = crypto.generateRandomHex(INSTALLATION_ID_BYTE_COUNT);
  await files.writeBytes(`${INSTALLATION_DIRECTORY}/${id}`, new Uint8Array());
  return id;
}
