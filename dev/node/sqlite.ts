import BetterSqlite from 'better-sqlite3';

import type { SqlConnection, SqlValue } from '../../lib/database/connection';

// better-sqlite3 binds every number as REAL; only a BigInt binds as INTEGER.
function bindParameters(parameters: SqlValue[]): (SqlValue | bigint)[] {
  return parameters.map((value) =>
    typeof value === 'number' && Number.isSafeInteger(value) ? BigInt(value) : value,
  );
}

/** Opens SQLite in Node. Like expo-sqlite, it prepares each statement anew and has foreign keys off. */
export function openSqliteConnection(path = ':memory:'): SqlConnection {
  const sqlite = new BetterSqlite(path);
  sqlite.pragma('foreign_keys = OFF');
  return {
    execAsync: async (source) => {
      sqlite.exec(source);
    },
    runAsync: async (source, parameters) => sqlite.prepare(source).run(bindParameters(parameters)),
    getAllAsync: async <Row>(source: string, parameters: SqlValue[]) =>
      // The rows come from the native realm; copies compare equal to literals inside Jest's sandbox.
      Array.from(sqlite.prepare<unknown[], Row>(source).all(bindParameters(parameters)), (row) => ({
        ...row,
      })),
    closeAsync: async () => {
      sqlite.close();
    },
  };
}
