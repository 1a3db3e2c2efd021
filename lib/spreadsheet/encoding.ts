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

const SAMPLE_BYTE_COUNT = 64 * 1024;
const SAMPLE_LENGTH = 80;

// UTF-16 can pass as another encoding: NUL pads its ASCII, and U+FFFE is a byte-swapped BOM.
const MISDECODED_UTF16 = /[\0\uFFFE]/;

function decodeStrictly(bytes: Uint8Array, encoding: Encoding, stream: boolean): string | null {
  try {
    const text = new TextDecoder(encoding, { fatal: true }).decode(bytes, { stream });
    return MISDECODED_UTF16.test(text) ? null : text;
  } catch (error) {
    if (error instanceof TypeError) return null;
    throw error;
  }
}

export function decodeText(bytes: Uint8Array, encoding: Encoding): string {
  const text = decodeStrictly(bytes, encoding, false);
  if (text === null) throw new SpreadsheetError({ code: 'invalidEncoding', encoding });
  return text;
}

/**
 * Returns the first non-ASCII line as `encoding` reads it, or null if the start of the file is
 * invalid in it. Legacy encodings accept each other's bytes, so only a reader can tell them apart.
 */
export function decodeSample(bytes: Uint8Array, encoding: Encoding): string | null {
  const isPartial = bytes.length > SAMPLE_BYTE_COUNT;
  const text = decodeStrictly(bytes.subarray(0, SAMPLE_BYTE_COUNT), encoding, isPartial);
  if (text === null) return null;
  const lines = text.split(/[\r\n]+/);
  const line = lines.find((candidate) => /[^\t -~]/.test(candidate)) ?? lines[0] ?? '';
  return line.slice(0, SAMPLE_LENGTH);
}
