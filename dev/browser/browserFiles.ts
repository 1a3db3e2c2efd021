import { createStore, del, entries, set } from 'idb-keyval';

import type { FilePath, Files } from '../../services/files/files';
import { addFetchTransfers } from '../fakes/fetchTransfers';

export interface BrowserFiles extends Files {
  listAllPaths(): FilePath[];
}

/** Keeps `documents/` in IndexedDB and `cache/` in memory, which a reload empties. */
export async function createBrowserFiles(): Promise<BrowserFiles> {
  const store = createStore('tallybox-files', 'files');
  const blobs = new Map(await entries<FilePath, Blob>(store));
  const uris = new WeakMap<Blob, string>();

  function getBlob(path: FilePath): Blob {
    const blob = blobs.get(path);
    if (!blob) throw new Error(`File "${path}" does not exist`);
    return blob;
  }

  async function putBlob(path: FilePath, blob: Blob): Promise<void> {
    blobs.set(path, blob);
    if (path.startsWith('documents/')) await set(path, blob, store);
  }

  function findPaths(path: FilePath): FilePath[] {
    return [...blobs.keys()].filter((key) => key === path || key.startsWith(`${path}/`));
  }

  async function deletePath(path: FilePath): Promise<void> {
    for (const key of findPaths(path)) {
      blobs.delete(key);
      await del(key, store);
    }
  }

  const files = addFetchTransfers({
    async readBytes(path, range) {
      const blob = getBlob(path);
      const part = range ? blob.slice(range.offset, range.offset + range.length) : blob;
      return new Uint8Array(await part.arrayBuffer());
    },
    writeBytes: (path, bytes) => putBlob(path, new Blob([bytes.slice()])),
    appendBytes: (path, bytes) => putBlob(path, new Blob([blobs.get(path) ?? '', bytes.slice()])),
    getSize: async (path) => getBlob(path).size,
    exists: async (path) => blobs.has(path) || findPaths(path).length > 0,
    list: async (directory) =>
      Array.from(
        new Set(
          findPaths(directory).map((path) => path.slice(directory.length + 1).replace(/\/.*/, '')),
        ),
      ),
    async move(source, destination) {
      await putBlob(destination, getBlob(source));
      await deletePath(source);
    },
    delete: deletePath,
    getUri(path) {
      const blob = blobs.get(path);
      // Like a file URI on a phone, the URI of a missing file fails only when it is loaded.
      if (!blob) return 'data:,';
      const uri = uris.get(blob) ?? URL.createObjectURL(blob);
      uris.set(blob, uri);
      return uri;
    },
  });
  // Not a copy: downloads write through `files`, so they must see a method that a scene replaces.
  return Object.assign(files, { listAllPaths: () => [...blobs.keys()] });
}
