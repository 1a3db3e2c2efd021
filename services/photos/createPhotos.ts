import type { Crypto } from '../crypto/crypto';
import type { FilePath, FileStore } from '../files/files';
import { PHOTO_DIRECTORY, type PhotoFormat, type Photos, type PhotoSource } from './photos';

const KEY_BYTE_COUNT = 16;
// Keys also arrive in restored snapshots, so a key must never name another directory.
const KEY_PATTERN = /^[\w-]+\.[a-z]+$/;

/** Asks the user for a photo and returns it as resized JPEG bytes. */
export type PhotoPicker = (
  source: PhotoSource,
) => Promise<Uint8Array | 'cancelled' | 'permissionDenied'>;

export function createPhotos(files: FileStore, crypto: Crypto, pickPhoto: PhotoPicker): Photos {
  async function savePhoto(bytes: Uint8Array, format: PhotoFormat): Promise<string> {
    const key = `${crypto.generateRandomHex(KEY_BYTE_COUNT)}.${format}`;
    await files.writeBytes(getPhotoPath(key), bytes);
    return key;
  }

  return {
    async pick(source) {
      const result = await pickPhoto(source);
      if (typeof result === 'string') return { status: result };
      return { status: 'picked', key: await savePhoto(result, 'jpg') };
    },
    save: savePhoto,
    getPath: getPhotoPath,
    getUri: (key) => files.getUri(getPhotoPath(key)),
  };
}

function getPhotoPath(key: string): FilePath {
  if (!KEY_PATTERN.test(key)) throw new Error(`Photo key "${key}" is not a plain file name`);
  return `${PHOTO_DIRECTORY}/${key}`;
}
