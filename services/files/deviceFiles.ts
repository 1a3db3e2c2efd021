import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';

import { downloadFile } from './downloadFile';
import type { ByteRange, FilePath, Files } from './files';

export const deviceFiles: Files = {
  readBytes: (path, range) => readFileBytes(getFile(path), range),
  writeBytes: async (path, bytes) => writeFileBytes(path, bytes, FileMode.Truncate),
  appendBytes: async (path, bytes) => writeFileBytes(path, bytes, FileMode.Append),
  getSize: async (path) => getFile(path).size,
  exists: async (path) => Paths.info(getUri(path)).exists,

  async list(path) {
    const uri = getUri(path);
    // `Directory.list` blocks the JavaScript thread and creates a native object per entry.
    return Paths.info(uri).exists ? readDirectoryAsync(uri) : [];
  },

  move: async (source, destination) => moveFile(getFile(source), destination),

  async delete(path) {
    const uri = getUri(path);
    const { exists, isDirectory } = Paths.info(uri);
    if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
  },

  getUri,

  async upload(path, url, { headers, signal, onProgress } = {}) {
    const response = await getFile(path).upload(url, {
      httpMethod: 'PUT',
      headers,
      signal,
      // The default iOS background session waits for connectivity instead of failing.
      sessionType: 'foreground',
      onProgress: ({ bytesSent, totalBytes }) =>
        onProgress?.({ transferredBytes: bytesSent, totalBytes }),
    });
    const headerEntries = Object.entries(response.headers);
    return {
      status: response.status,
      headers: Object.fromEntries(headerEntries.map(([key, value]) => [key.toLowerCase(), value])),
      body: response.body,
    };
  },

  download: (url, path, options) => downloadFile(deviceFiles, url, path, options),
};

export async function readFileBytes(file: File, range?: ByteRange): Promise<Uint8Array> {
  if (!range) return file.bytes();
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = range.offset;
    return handle.readBytes(range.length);
  } finally {
    handle.close();
  }
}

/** Moves a file that a native module produced into the app's own storage. */
export function moveFile(source: File, destination: FilePath): Promise<void> {
  return source.move(prepareFile(destination), { overwrite: true });
}

/** Returns the file at `path` after creating its parent directories. */
export function prepareFile(path: FilePath): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function writeFileBytes(path: FilePath, bytes: Uint8Array, mode: FileMode): void {
  const file = prepareFile(path);
  // iOS cannot open a handle on a missing file.
  if (!file.exists) file.create();
  const handle = file.open(mode);
  try {
    if (bytes.length > 0) handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}

function getFile(path: FilePath): File {
  return new File(getUri(path));
}

function getUri(path: FilePath): string {
  const [root, ...segments] = path.split('/');
  return Paths.join(root === 'documents' ? Paths.document : Paths.cache, ...segments);
}
