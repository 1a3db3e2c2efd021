import { recordChange } from './changeState';
import type { SqlConnection, SqlExecutor } from './connection';
import { isCorruptionError } from './corruption';
import { LedgerError } from './ledgerError';
import { applyMigrations } from './migrations';
import { LEDGER_TOTAL_CONSTRAINT } from './schema/totals';
import { runTransaction } from './transaction';

/** An operation must use only the executor that it is given: calling `Database` again deadlocks. */
export type Operation<Result> = (executor: SqlExecutor) => Promise<Result>;

export interface WriteOptions {
  /** False for data that no backup contains, such as caches. Defaults to true. */
  countsAsChange?: boolean;
}

/** Runs operations on one connection, one at a time, in call order. */
export interface Database {
  read<Result>(operation: Operation<Result>): Promise<Result>;
  /** Runs `operation` in one transaction, which is rolled back if it throws. */
  write<Result>(operation: Operation<Result>, options?: WriteOptions): Promise<Result>;
  /** Runs `operation` with no transaction open, as ATTACH requires. */
  runExclusive<Result>(operation: (connection: SqlConnection) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

const PAGE_CACHE_KIB = 16_000;

/**
 * Configures `connection` and migrates it to the current schema. `onCorruption` is called when a
 * later operation fails because the file is damaged.
 */
export async function openDatabase(
  connection: SqlConnection,
  onCorruption?: () => void,
): Promise<Database> {
  // With synchronous = NORMAL, a power loss could drop an order that was reported as saved.
  await connection.execAsync(
    'PRAGMA foreign_keys = ON; PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;',
  );
  // The default cache of 2 MB cannot hold the indexes that the totals of a search read repeatedly.
  await connection.execAsync(`PRAGMA cache_size = -${PAGE_CACHE_KIB}`);
  await applyMigrations(connection);

  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueOperation<Result>(
    operation: (connection: SqlConnection) => Promise<Result>,
  ): Promise<Result> {
    const result = queueTail.then(() => operation(connection));
    // The caller receives the rejection through `result`; the queue only needs it to settle.
    queueTail = result.catch((error: unknown) => {
      if (isCorruptionError(error)) onCorruption?.();
    });
    return result;
  }

  return {
    read: enqueueOperation,
    runExclusive: enqueueOperation,
    write: (operation, { countsAsChange = true } = {}) =>
      enqueueOperation(() =>
        runTransaction(connection, async (executor) => {
          const result = await operation(executor);
          if (countsAsChange) await recordChange(executor);
          return result;
        }).catch(rethrowWriteError),
      ),
    close: () => enqueueOperation(() => connection.closeAsync()),
  };
}

function rethrowWriteError(error: unknown): never {
  if (String(error).includes(LEDGER_TOTAL_CONSTRAINT)) {
    throw new LedgerError('ledgerTotalTooLarge', 'the totals of one sale currency exceed 2^53');
  }
  throw error;
}
