import { createStore, delMany, entries, set } from 'idb-keyval';

import type { FilePath, Files } from '../../services/files/files';
import { addFetchTransfers } from '../fakes/fetchTransfers';

export interface BrowserFiles extends Files {
  listAllPaths(): FilePath[];
}

type ChunkKey = [path: FilePath, index: number];

/** One chunk per append: storing the whole file each time would be quadratic in a large backup. */
interface StoredFile {
  chunks: Blob[];
  /** The joined chunks, from the first read until the next append. */
  blob?: Blob;
}

/** Keeps `documents/` in IndexedDB and `cache/` in memory, which a reload empties. */
export async function createBrowserFiles(): Promise<BrowserFiles> {
  const store = createStore('tallybox-file-chunks', 'chunks');
  const storedFiles = new Map<FilePath, StoredFile>();
  const uris = new WeakMap<Blob, string>();

  function addChunk(path: FilePath, chunk: Blob): number {
    const chunks = storedFiles.get(path)?.chunks ?? [];
    storedFiles.set(path, { chunks });
    return chunks.push(chunk) - 1;
  }

  // IndexedDB returns the entries in key order, and so each file's chunks by index.
  for (const [[path], chunk] of await entries<ChunkKey, Blob>(store)) addChunk(path, chunk);

  function getBlob(path: FilePath): Blob {
    const file = storedFiles.get(path);
    if (!file) throw new Error(`File "${path}" does not exist`);
    return (file.blob ??= new Blob(file.chunks));
  }

  async function appendBlob(path: FilePath, blob: Blob): Promise<void> {
    const index = addChunk(path, blob);
    if (path.startsWith('documents/')) await set([path, index], blob, store);
  }

  async function deleteFile(path: FilePath): Promise<void> {
    const keys = storedFiles.get(path)?.chunks.map((_, index): ChunkKey => [path, index]);
    storedFiles.delete(path);
    if (keys) await delMany(keys, store);
  }

  async function putBlob(path: FilePath, blob: Blob): Promise<void> {
    // Both update `storedFiles` at once, so no reader finds the file missing.
    await Promise.all([deleteFile(path), appendBlob(path, blob)]);
  }

  function findPaths(path: FilePath): FilePath[] {
    return [...storedFiles.keys()].filter((key) => key === path || key.startsWith(`${path}/`));
  }

  async function deletePath(path: FilePath): Promise<void> {
    for (const key of findPaths(path)) await deleteFile(key);
  }

  const files = addFetchTransfers({
    async readBytes(path, range) {
      const blob = getBlob(path);
      const part = range ? blob.slice(range.offset, range.offset + range.length) : blob;
      return new Uint8Array(await part.arrayBuffer());
    },
    writeBytes: (path, bytes) => putBlob(path, new Blob([bytes.slice()])),
    appendBytes: (path, bytes) => appendBlob(path, new Blob([bytes.slice()])),
    getSize: async (path) => getBlob(path).size,
    exists: async (path) => storedFiles.has(path) || findPaths(path).length > 0,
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
      // Like a file URI on a phone, the URI of a missing file fails only when it is loaded.
      if (!storedFiles.has(path)) return 'data:,';
      const blob = getBlob(path);
      const uri = uris.get(blob) ?? URL.createObjectURL(blob);
      uris.set(blob, uri);
      return uri;
    },
  });
  // Not a copy: downloads write through `files`, so they must see a method that a scene replaces.
  return Object.assign(files, { listAllPaths: () => [...storedFiles.keys()] });
}
