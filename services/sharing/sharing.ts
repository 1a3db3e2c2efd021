import type { FilePath } from '../files/files';

export interface ShareFileOptions {
  mimeType: string;
  /** The heading of Android's share sheet. */
  title?: string;
}

/** The system share sheet. Dismissing it is not an error. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  /** The recipient sees the last segment of `path` as the file name. */
  shareFile(path: FilePath, options: ShareFileOptions): Promise<void>;
}
