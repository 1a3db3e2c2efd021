import type { Databases } from '../../services/databases/databases';

/** `pending` suspends each statement until the fault changes; `error` rejects it. */
export type DatabaseFault = 'none' | 'pending' | 'error';

export interface FaultyDatabases extends Databases {
  setReadFault(fault: DatabaseFault): void;
  setWriteFault(fault: DatabaseFault): void;
  /** Counts the statements that SQLite is running, which excludes suspended ones. */
  getRunningCount(): number;
}

/** Wraps `databases` so that loading and error states can be shown on demand. */
export function createDatabaseFaults(databases: Databases): FaultyDatabases {
  const faults: Record<'read' | 'write', DatabaseFault> = { read: 'none', write: 'none' };
  const resumeCallbacks: (() => void)[] = [];
  let runningCount = 0;

  function setFault(access: keyof typeof faults, fault: DatabaseFault): void {
    faults[access] = fault;
    resumeCallbacks.splice(0).forEach((resume) => resume());
  }

  async function runStatement<Result>(
    access: keyof typeof faults,
    run: () => Promise<Result>,
  ): Promise<Result> {
    while (faults[access] === 'pending') {
      await new Promise<void>((resolve) => resumeCallbacks.push(resolve));
    }
    if (faults[access] === 'error') throw new Error(`Injected database ${access} failure`);
    runningCount += 1;
    return run().finally(() => (runningCount -= 1));
  }

  return {
    ...databases,
    async open(name) {
      const connection = await databases.open(name);
      return {
        execAsync: (source) => connection.execAsync(source),
        runAsync: (source, parameters) =>
          runStatement('write', () => connection.runAsync(source, parameters)),
        getAllAsync: (source, parameters) =>
          runStatement('read', () => connection.getAllAsync(source, parameters)),
        closeAsync: () => connection.closeAsync(),
      };
    },
    setReadFault: (fault) => setFault('read', fault),
    setWriteFault: (fault) => setFault('write', fault),
    getRunningCount: () => runningCount,
  };
}
