import type { Databases } from '../../services/databases/databases';

/** `pending` suspends each read until the fault changes; `error` and `corrupt` reject it. */
export type DatabaseFault = 'none' | 'pending' | 'error' | 'corrupt';

export interface FaultyDatabases extends Databases {
  setReadFault(fault: DatabaseFault): void;
  /** Counts the statements that SQLite is running, which excludes suspended ones. */
  getRunningCount(): number;
}

/** Wraps `databases` so that loading and error states can be shown on demand. */
export function createDatabaseFaults(databases: Databases): FaultyDatabases {
  const resumeCallbacks: (() => void)[] = [];
  let readFault: DatabaseFault = 'none';
  let runningCount = 0;

  function runCounted<Result>(statement: Promise<Result>): Promise<Result> {
    runningCount += 1;
    return statement.finally(() => (runningCount -= 1));
  }

  async function runRead<Result>(read: () => Promise<Result>): Promise<Result> {
    while (readFault === 'pending') {
      await new Promise<void>((resolve) => resumeCallbacks.push(resolve));
    }
    if (readFault === 'error') throw new Error('Injected database read failure');
    if (readFault === 'corrupt') throw new Error('database disk image is malformed');
    return runCounted(read());
  }

  return {
    ...databases,
    async open(name) {
      const connection = await databases.open(name);
      return {
        execAsync: (source) => runCounted(connection.execAsync(source)),
        runAsync: (source, parameters) => runCounted(connection.runAsync(source, parameters)),
        getAllAsync: (source, parameters) =>
          runRead(() => connection.getAllAsync(source, parameters)),
        closeAsync: () => connection.closeAsync(),
      };
    },
    async moveToFile(name, destination) {
      await databases.moveToFile(name, destination);
      if (readFault === 'corrupt') readFault = 'none';
    },
    setReadFault(fault) {
      readFault = fault;
      resumeCallbacks.splice(0).forEach((resume) => resume());
    },
    getRunningCount: () => runningCount,
  };
}
