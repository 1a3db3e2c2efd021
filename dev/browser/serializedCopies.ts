import type { Databases } from '../../services/databases/databases';

/**
 * Keeps `copy` and write transactions apart. The browser's SQLite has neither WAL nor file locks,
 * so the second connection of a copy would roll back the journal of an open transaction.
 */
export function serializeCopies(databases: Databases): Databases {
  let queueTail = Promise.resolve();

  /** Resolves with the function that releases the mutex. */
  async function acquireMutex(): Promise<() => void> {
    const previousTail = queueTail;
    let release = (): void => undefined;
    queueTail = new Promise((resolve) => (release = resolve));
    await previousTail;
    return release;
  }

  return {
    ...databases,
    async copy(sourceName, destinationName) {
      const release = await acquireMutex();
      await databases.copy(sourceName, destinationName).finally(release);
    },
    async open(name) {
      const connection = await databases.open(name);
      let release: (() => void) | undefined;
      return {
        async execAsync(source) {
          const isBegin = source.startsWith('BEGIN');
          if (isBegin) release = await acquireMutex();
          try {
            await connection.execAsync(source);
          } catch (error) {
            if (isBegin || source === 'ROLLBACK') release?.();
            throw error;
          }
          if (source === 'COMMIT' || source === 'ROLLBACK') release?.();
        },
        runAsync: (source, parameters) => connection.runAsync(source, parameters),
        getAllAsync: (source, parameters) => connection.getAllAsync(source, parameters),
        closeAsync: () => connection.closeAsync(),
      };
    },
  };
}
