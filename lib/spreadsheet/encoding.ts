// Expo's global TextDecoder supports UTF-8 only.
import { TextDecoder } from '@exodus/bytes/encoding.js';
import { SpreadsheetError } from './errors';

/** WHATWG encoding labels. `utf-16` is little-endian, as Excel's "Unicode Text" writes it. */
export const ENCODINGS = [
  'utf-8',
  'gb18030',
  'big5',
  'shift_jis',
  'windows-1252',
  'utf-16',
  'utf-16be',
] as const;

export type Encoding = (typeof ENCODINGS)[number];

export interface EncodingSample {
  encoding: Encoding;
  text: string;
}

const SAMPLE_BYTE_COUNT = 64 * 1024;
const SAMPLE_LENGTH = 80;

// UTF-16 can pass as another encoding: NUL pads its ASCII, and U+FFFE is a byte-swapped BOM.
const MISDECODED_UTF16 = /[\0\uFFFE]/;

function decodeStrictly(bytes: Uint8Array, encoding: Encoding, stream: boolean): string | null {
  const decoder = new TextDecoder(encoding, { fatal: true });
  try {
    const text = decoder.decode(bytes, { stream });
    return MISDECODED_UTF16.test(text) ? null : text;
  } catch {
    // In fatal mode, decode() throws on the first invalid byte sequence.
    return null;
  }
}

export function decodeText(bytes: Uint8Array, encoding: Encoding): string {
  const text = decodeStrictly(bytes, encoding, false);
  if (text === null) throw new SpreadsheetError({ code: 'invalidEncoding', encoding });
  return text;
}

/**
 * Returns the first non-ASCII line in each encoding that the start of the file is valid in. Legacy
 * encodings accept each other's bytes, so only a person can tell which is right.
 */
export function listEncodingSamples(bytes: Uint8Array): EncodingSample[] {
  const isPartial = bytes.length > SAMPLE_BYTE_COUNT;
  return ENCODINGS.flatMap((encoding) => {
    const text = decodeStrictly(bytes.subarray(0, SAMPLE_BYTE_COUNT), encoding, isPartial);
    const lines = text?.split(/[\r\n]+/) ?? [];
    // A table has a header and a row. Almost any bytes are valid UTF-16, but as a single line.
    if (lines.length < 2) return [];
    const line = lines.find((candidate) => /[^\t -~]/.test(candidate)) ?? lines[0] ?? '';
    return [{ encoding, text: line.slice(0, SAMPLE_LENGTH) }];
  });
}
