import type { components } from '../api/schema.gen';
import type { FilePath, TransferOptions } from '../files/files';

export type BackupReceipt = components['schemas']['BackupReceipt'];
export type BackupSummary = components['schemas']['BackupSummary'];

export type RequestOptions = Pick<TransferOptions, 'signal' | 'onProgress'>;

/** The server's account, backup and photo routes. Every failure is an `ApiError`. */
export interface BackupServices {
  /** `language` is the BCP 47 tag of the mail's language. */
  requestCode(email: string, language: string): Promise<void>;
  /** Returns the token of a new session. */
  verifyCode(email: string, code: string): Promise<string>;
  signOut(token: string): Promise<void>;
  deleteAccount(token: string): Promise<void>;
  countLivePriceLists(token: string): Promise<number>;

  /** Returns the kept revisions, newest first. */
  listBackups(token: string, options?: RequestOptions): Promise<BackupSummary[]>;
  /**
   * Uploads the gzip file at `path`. Rejects with `precondition_failed` unless the latest revision
   * is `expectedRevision`, which is null for an account without a backup.
   */
  uploadSnapshot(
    token: string,
    path: FilePath,
    expectedRevision: number | null,
    options?: RequestOptions,
  ): Promise<BackupReceipt>;
  /** Writes `{revision, updatedAt, snapshot}` to `path`. */
  downloadBackup(
    token: string,
    revision: number,
    path: FilePath,
    options?: RequestOptions,
  ): Promise<void>;

  hasPhoto(token: string, key: string, options?: RequestOptions): Promise<boolean>;
  uploadPhoto(token: string, key: string, options?: RequestOptions): Promise<void>;
  downloadPhoto(token: string, key: string, options?: RequestOptions): Promise<void>;
}
