import * as fs from 'node:fs';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { ByteRange, FilePath, Files } from '../../services/files/files';
import { addFetchTransfers } from '../fakes/fetchTransfers';

/** Stores files below `rootDirectory`. Calls are synchronous inside, so fake timers cannot stall them. */
export function createNodeFiles(rootDirectory: string): Files {
  const resolvePath = (path: FilePath): string => join(rootDirectory, path);

  function preparePath(path: FilePath): string {
    fs.mkdirSync(dirname(resolvePath(path)), { recursive: true });
    return resolvePath(path);
  }

  return addFetchTransfers({
    readBytes: async (path, range) => readRange(resolvePath(path), range),
    writeBytes: async (path, bytes) => fs.writeFileSync(preparePath(path), bytes),
    appendBytes: async (path, bytes) => fs.appendFileSync(preparePath(path), bytes),
    getSize: async (path) => fs.statSync(resolvePath(path)).size,
    exists: async (path) => fs.existsSync(resolvePath(path)),
    async list(path) {
      if (!fs.existsSync(resolvePath(path))) return [];
      return Array.from(fs.readdirSync(resolvePath(path)));
    },
    move: async (source, destination) =>
      fs.renameSync(resolvePath(source), preparePath(destination)),
    delete: async (path) => fs.rmSync(resolvePath(path), { recursive: true, force: true }),
    getUri: (path) => pathToFileURL(resolvePath(path)).href,
  });
}

function readRange(absolutePath: string, range?: ByteRange): Uint8Array {
  const { offset, length } = range ?? { offset: 0, length: fs.statSync(absolutePath).size };
  const descriptor = fs.openSync(absolutePath, 'r');
  try {
    const bytes = new Uint8Array(length);
    return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, offset));
  } finally {
    fs.closeSync(descriptor);
  }
}
