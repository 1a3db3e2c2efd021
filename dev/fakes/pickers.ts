import type { Crypto } from '../../services/crypto/crypto';
import type { Documents, PickedDocument } from '../../services/documents/documents';
import type { FileStore } from '../../services/files/files';
import { createPhotos, type PhotoPicker } from '../../services/photos/createPhotos';
import type { Photos } from '../../services/photos/photos';

type PhotoPickerResult = Awaited<ReturnType<PhotoPicker>>;

export interface FakePhotos extends Photos {
  /** Sets the result of every later `pick`. The default is a minimal JPEG. */
  setPickResult(result: PhotoPickerResult): void;
}

export interface FakeDocuments extends Documents {
  /** Sets the result of the next `pick`. Without it, the user cancels. */
  setNextFile(name: string, bytes: Uint8Array): void;
}

const JPEG_START_AND_END_MARKERS = [0xff, 0xd8, 0xff, 0xd9];

export function createFakePhotos(files: FileStore, crypto: Crypto): FakePhotos {
  let pickResult: PhotoPickerResult = new Uint8Array(JPEG_START_AND_END_MARKERS);
  return {
    ...createPhotos(files, crypto, async () => pickResult),
    setPickResult(result) {
      pickResult = result;
    },
  };
}

export function createFakeDocuments(): FakeDocuments {
  const pendingDocuments: PickedDocument[] = [];
  return {
    pick: async () => pendingDocuments.shift() ?? null,
    setNextFile(name, bytes) {
      pendingDocuments.push({
        name,
        size: bytes.length,
        readBytes: async (range) =>
          range ? bytes.subarray(range.offset, range.offset + range.length) : bytes,
      });
    },
  };
}
