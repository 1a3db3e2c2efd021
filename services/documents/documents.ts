import type { ByteRange } from '../files/files';

export interface PickedDocument {
  name: string;
  size: number;
  /** Reads the whole document, or `range`, which is shortened at the end of the document. */
  readBytes(range?: ByteRange): Promise<Uint8Array>;
}

export interface Documents {
  /**
   * Asks the user for a file and resolves to null on cancel. Every type is offered, because chat
   * apps often save spreadsheets with a generic MIME type.
   */
  pick(): Promise<PickedDocument | null>;
}
