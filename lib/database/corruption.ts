// The texts of SQLITE_CORRUPT and SQLITE_NOTADB. expo-sqlite gives no result code for `execAsync`.
const CORRUPTION_PATTERN =
  /database disk image is malformed|malformed database schema|file is not a database/;

/** Whether SQLite found invalid content, as opposed to a full disk, a lock or an I/O failure. */
export function isCorruptionError(error: unknown): boolean {
  return CORRUPTION_PATTERN.test(String(error));
}
