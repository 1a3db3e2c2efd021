import type { FilePath } from './files';

/**
 * A download could not be stored, most often because the disk is full. expo-file-system has no
 * error code for that (iOS gives only a localized message), so the failed operation identifies it.
 */
export class FileWriteError extends Error {
  constructor(path: FilePath, cause: unknown) {
    super(`cannot write file "${path}"`, { cause });
    this.name = 'FileWriteError';
  }
}
