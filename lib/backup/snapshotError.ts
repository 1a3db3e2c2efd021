export type SnapshotErrorCode = 'formatTooNew' | 'damaged';

/** A snapshot that cannot be restored. Screens choose their text by `code`. */
export class SnapshotError extends Error {
  readonly code: SnapshotErrorCode;

  constructor(code: SnapshotErrorCode, detail: string, cause?: unknown) {
    super(`${code}: ${detail}`, { cause });
    this.name = 'SnapshotError';
    this.code = code;
  }
}
