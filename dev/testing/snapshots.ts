import { openSnapshot } from '../../lib/backup/readSnapshot';
import { stageSnapshot, type StagingOptions } from '../../lib/backup/stageSnapshot';
import { writeSnapshot } from '../../lib/backup/writeSnapshot';
import type { SqlConnection } from '../../lib/database/connection';
import type { Database } from '../../lib/database/database';
import { nodeCrypto } from '../node/nodeCrypto';
import { openSqliteConnection } from '../node/sqlite';

export async function buildSnapshotText(database: Database): Promise<string> {
  let snapshotText = '';
  await database.read((executor) =>
    writeSnapshot(executor, {
      snapshotId: nodeCrypto.generateRandomHex(16),
      sha256: nodeCrypto.sha256,
      appendText: async (text) => void (snapshotText += text),
    }),
  );
  return snapshotText;
}

/** Returns an in-memory staging database that holds the snapshot. */
export async function stageSnapshotText(
  text: string,
  options?: StagingOptions,
): Promise<SqlConnection> {
  const bytes = Buffer.from(text);
  const snapshot = await openSnapshot(
    {
      sizeBytes: bytes.length,
      readBytes: async (offset, length) => bytes.subarray(offset, offset + length),
    },
    nodeCrypto.sha256,
  );
  const staging = openSqliteConnection();
  await stageSnapshot(staging, snapshot, options);
  return staging;
}
