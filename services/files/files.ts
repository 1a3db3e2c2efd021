/**
 * A path below one of the app's two roots. iOS changes the absolute location of both on each app
 * update, so only this relative form may be stored. The system may empty `cache/` at any time.
 */
export type FilePath = `documents/${string}` | `cache/${string}`;

export interface ByteRange {
  offset: number;
  length: number;
}

export interface TransferProgress {
  transferredBytes: number;
  /** Null when the server does not state the decoded length. */
  totalBytes: number | null;
}

export interface TransferOptions {
  headers?: Record<string, string>;
  signal?: AbortSignal;
  onProgress?: (progress: TransferProgress) => void;
}

export interface TransferResponse {
  status: number;
  /** Names are lower-case. */
  headers: Record<string, string>;
  /** Empty after a successful download, whose body is in the file. */
  body: string;
}

/** Local file access. Every write creates missing parent directories. */
export interface FileStore {
  /** Reads the whole file, or `range`, which is shortened at the end of the file. */
  readBytes(path: FilePath, range?: ByteRange): Promise<Uint8Array>;
  writeBytes(path: FilePath, bytes: Uint8Array): Promise<void>;
  /** Creates the file if it is missing. */
  appendBytes(path: FilePath, bytes: Uint8Array): Promise<void>;
  getSize(path: FilePath): Promise<number>;
  exists(path: FilePath): Promise<boolean>;
  /** Lists the names of the entries directly in `directory`; none if it is missing. */
  list(directory: FilePath): Promise<string[]>;
  /** Moves a file, replacing `destination`. */
  move(source: FilePath, destination: FilePath): Promise<void>;
  /** Deletes a file, or a directory with its contents. A missing path is not an error. */
  delete(path: FilePath): Promise<void>;
  /** Returns a URI for `<Image>` that is valid until the app exits. */
  getUri(path: FilePath): string;
}

/** Transfers resolve for every HTTP status, and reject on a network failure or an abort. */
export interface Files extends FileStore {
  /** Sends the file as the body of a PUT request. */
  upload(path: FilePath, url: string, options?: TransferOptions): Promise<TransferResponse>;
  /** Replaces the file only after a complete 2xx response. A failed write is a `FileWriteError`. */
  download(url: string, path: FilePath, options?: TransferOptions): Promise<TransferResponse>;
}
