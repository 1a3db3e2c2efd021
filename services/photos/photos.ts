import type { FilePath } from '../files/files';

export type PhotoSource = 'camera' | 'library';
export type PhotoFormat = 'jpg' | 'png';

export type PhotoPickResult =
  { status: 'picked'; key: string } | { status: 'cancelled' } | { status: 'permissionDenied' };

/** Photo files, addressed by keys of the form `<id>.jpg` or `<id>.png`. */
export interface Photos {
  /** Asks the user for a photo and stores it as a resized JPEG. */
  pick(source: PhotoSource): Promise<PhotoPickResult>;
  /** Stores encoded image bytes under a new key and returns that key. */
  save(bytes: Uint8Array, format: PhotoFormat): Promise<string>;
  /** Throws if `key` is not a plain file name. */
  getPath(key: string): FilePath;
  getUri(key: string): string;
}

export const PHOTO_DIRECTORY = 'documents/photos';
