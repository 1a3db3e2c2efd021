import type { Database } from '../database/database';
import type { ImportKind } from './fields';

const HISTORY_LENGTH = 20;

export interface PastImport {
  id: string;
  kind: ImportKind;
  fileName: string;
  createdAt: number;
  /** Records of `kind` that the import added and Undo has not removed. */
  recordCount: number;
}

/** Newest first. */
export function listRecentImports(database: Database): Promise<PastImport[]> {
  return database.read((executor) =>
    executor.getAllAsync<PastImport>(
      `SELECT id, kind, file_name AS fileName, created_at AS createdAt,
         (SELECT count(*) FROM imported_records
          WHERE import_id = imports.id AND kind = imports.kind) AS recordCount
       FROM imports WHERE recordCount > 0 ORDER BY id DESC LIMIT ?`,
      [HISTORY_LENGTH],
    ),
  );
}
