import { ApiError } from '../api/apiError';
import type { Services } from '../services';

const CONCURRENT_REQUEST_COUNT = 4;
const REFUSED_PHOTO_CODES = ['payload_too_large', 'unsupported_media_type'];

type PhotoServices = Pick<Services, 'backup' | 'files' | 'photos'>;

export interface PhotoTransferOptions {
  signal?: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface PhotoDownloadOptions extends PhotoTransferOptions {
  /** Receives the key of each photo that has been stored. */
  onDownloaded?: (key: string) => void;
}

/** Runs `transfer` for each key. The first rejection is thrown once the running calls have ended. */
async function transferPhotos(
  keys: readonly string[],
  onProgress: PhotoTransferOptions['onProgress'],
  transfer: (key: string) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  const remainingKeys = keys.values();
  let completedCount = 0;

  async function runWorker(): Promise<void> {
    for (const key of remainingKeys) {
      await transfer(key).catch((error: unknown) => errors.push(error));
      if (errors.length > 0) return;
      completedCount += 1;
      onProgress?.(completedCount / keys.length);
    }
  }

  await Promise.all(Array.from({ length: CONCURRENT_REQUEST_COUNT }, runWorker));
  if (errors.length > 0) throw errors[0];
}

/**
 * Uploads each photo that the server does not have. Returns the keys that the server still lacks,
 * because this phone has no such file or the server refuses its content.
 */
export async function uploadMissingPhotos(
  { backup, files, photos }: PhotoServices,
  token: string,
  keys: readonly string[],
  { signal, onProgress }: PhotoTransferOptions = {},
): Promise<string[]> {
  const skippedKeys: string[] = [];
  await transferPhotos([...new Set(keys)], onProgress, async (key) => {
    if (await backup.hasPhoto(token, key, { signal })) return;
    if (!(await files.exists(photos.getPath(key)))) {
      skippedKeys.push(key);
      return;
    }
    try {
      await backup.uploadPhoto(token, key, { signal });
    } catch (error) {
      if (!(error instanceof ApiError && REFUSED_PHOTO_CODES.includes(error.code ?? '')))
        throw error;
      skippedKeys.push(key);
    }
  });
  return skippedKeys;
}

/** Downloads each photo. It continues past a single failed photo, but not past a lost connection. */
export function downloadPhotos(
  { backup }: PhotoServices,
  token: string,
  keys: readonly string[],
  { signal, onProgress, onDownloaded }: PhotoDownloadOptions = {},
): Promise<void> {
  return transferPhotos(keys, onProgress, async (key) => {
    try {
      await backup.downloadPhoto(token, key, { signal });
      onDownloaded?.(key);
    } catch (error) {
      const affectsOnePhoto =
        error instanceof ApiError &&
        (error.kind === 'unreachable' || (error.kind === 'server' && error.status !== 401));
      if (!affectsOnePhoto) throw error;
    }
  });
}
