import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Files } from '../../services/files/files';
import { createNodeDatabases, type NodeDatabases } from './nodeDatabases';
import { createNodeFiles } from './nodeFiles';

export interface NodeStorage {
  databases: NodeDatabases;
  files: Files;
  /** Closes the databases and deletes the directory. */
  dispose(): Promise<void>;
}

/** The storage of one phone, as real files in a new temporary directory. */
export function createNodeStorage(): NodeStorage {
  const directory = mkdtempSync(join(tmpdir(), 'tallybox-'));
  const databases = createNodeDatabases(directory);
  return {
    databases,
    files: createNodeFiles(directory),
    async dispose() {
      await databases.closeAll();
      rmSync(directory, { recursive: true, force: true });
    },
  };
}
