import { Gzip } from 'fflate';

import { openSnapshot, type SnapshotReader } from '../../lib/backup/readSnapshot';
import type { SnapshotHeader } from '../../lib/backup/snapshotFormat';
import { writeSnapshot, type SnapshotWriteOptions } from '../../lib/backup/writeSnapshot';
import type { SqlExecutor } from '../../lib/database/connection';
import type { FilePath } from '../files/files';
import type { BackupContext } from './backupContext';

export const UPLOAD_PATH = 'cache/backup/upload.json.gz';
export const DOWNLOAD_PATH = 'cache/backup/download.json';
export const COPY_DIRECTORY = 'documents/restore-copies';

const SNAPSHOT_ID_BYTE_COUNT = 16;
/** Compression runs in JavaScript, where higher levels cost much time and save little. */
const GZIP_LEVEL = 1;

type ProgressListener = SnapshotWriteOptions['onProgress'];

export function getCopyPath(copyId: string): FilePath {
  return `${COPY_DIRECTORY}/${copyId}.json`;
}

/** Writes the gzip file `UPLOAD_PATH`. `sizeBytes` is the size before compression. */
export async function writeUploadFile(
  { services: { crypto, files } }: BackupContext,
  executor: SqlExecutor,
  onProgress: ProgressListener,
): Promise<SnapshotHeader & { sizeBytes: number }> {
  const encoder = new TextEncoder();
  const chunks: Uint8Array[] = [];
  const gzip = new Gzip({ level: GZIP_LEVEL }, (chunk) => void chunks.push(chunk));
  let sizeBytes = 0;

  async function appendCompressed(bytes: Uint8Array, isFinal: boolean): Promise<void> {
    sizeBytes += bytes.length;
    gzip.push(bytes, isFinal);
    for (const chunk of chunks.splice(0)) await files.appendBytes(UPLOAD_PATH, chunk);
  }

  await files.delete(UPLOAD_PATH);
  const header = await writeSnapshot(executor, {
    snapshotId: crypto.generateRandomHex(SNAPSHOT_ID_BYTE_COUNT),
    sha256: crypto.sha256,
    appendText: (text) => appendCompressed(encoder.encode(text), false),
    onProgress,
  });
  await appendCompressed(new Uint8Array(), true);
  return { ...header, sizeBytes };
}

/** Writes a pre-restore copy, whose id is the header's `snapshotId`. */
export function writeCopyFile(
  { services: { crypto, files } }: BackupContext,
  executor: SqlExecutor,
  onProgress: ProgressListener,
): Promise<SnapshotHeader> {
  const encoder = new TextEncoder();
  const snapshotId = crypto.generateRandomHex(SNAPSHOT_ID_BYTE_COUNT);
  return writeSnapshot(executor, {
    snapshotId,
    sha256: crypto.sha256,
    appendText: (text) => files.appendBytes(getCopyPath(snapshotId), encoder.encode(text)),
    onProgress,
  });
}

export async function openSnapshotFile(
  { services: { crypto, files } }: BackupContext,
  path: FilePath,
): Promise<SnapshotReader> {
  return openSnapshot(
    {
      sizeBytes: await files.getSize(path),
      readBytes: (offset, length) => files.readBytes(path, { offset, length }),
    },
    crypto.sha256,
  );
}
