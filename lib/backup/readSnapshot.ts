import { SnapshotError } from './snapshotError';
import {
  assertSupportedVersion,
  parseHeaderLine,
  parsePageLine,
  parseTrailerLine,
  removeEnvelope,
  type HashFunction,
  type SnapshotHeader,
  type SnapshotPage,
} from './snapshotFormat';

/** A snapshot file, with or without the server's envelope. */
export interface SnapshotSource {
  sizeBytes: number;
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

export interface SnapshotReader {
  header: SnapshotHeader;
  /** Returns null after the last page, and only if the checksum of the whole snapshot matches. */
  readPage(): Promise<SnapshotPage | null>;
  getReadFraction(): number;
}

const LINE_FEED = 0x0a;
const VERSION_PREFIX_BYTES = 1024;
const TYPICAL_LINE_BYTES = 128 * 1024;
const MAX_LINE_BYTES = 32 * 1024 * 1024;

/** Reads the header. Throws a `SnapshotError` for a newer format or damaged content. */
export async function openSnapshot(
  source: SnapshotSource,
  sha256: HashFunction,
): Promise<SnapshotReader> {
  const decoder = new TextDecoder();
  let offset = 0;

  async function readLine(): Promise<string> {
    for (let length = TYPICAL_LINE_BYTES; length <= MAX_LINE_BYTES; length *= 4) {
      const remainingBytes = source.sizeBytes - offset;
      if (remainingBytes <= 0)
        throw new SnapshotError('damaged', 'the file ends before its checksum');
      const bytes = await source.readBytes(offset, Math.min(length, remainingBytes));
      const lineFeedIndex = bytes.indexOf(LINE_FEED);
      if (lineFeedIndex < 0 && length < remainingBytes) continue;
      const lineLength = lineFeedIndex < 0 ? bytes.length : lineFeedIndex;
      offset += lineLength + 1;
      return decoder.decode(bytes.subarray(0, lineLength));
    }
    throw new SnapshotError('damaged', `a line is longer than ${MAX_LINE_BYTES} bytes`);
  }

  assertSupportedVersion(decoder.decode(await source.readBytes(0, VERSION_PREFIX_BYTES)));
  const headerLine = removeEnvelope(await readLine());
  let checksum = await sha256(headerLine);

  return {
    header: parseHeaderLine(headerLine),
    async readPage() {
      const line = await readLine();
      const expectedChecksum = parseTrailerLine(line);
      if (expectedChecksum === null) {
        checksum = await sha256(checksum + line);
        return parsePageLine(line);
      }
      if (checksum !== expectedChecksum) throw new SnapshotError('damaged', 'the checksum differs');
      return null;
    },
    getReadFraction: () => Math.min(1, offset / source.sizeBytes),
  };
}
