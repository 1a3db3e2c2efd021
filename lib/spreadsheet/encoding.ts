// Expo's global TextDecoder supports UTF-8 only.
import { TextDecoder } from '@kayahr/text-encoding/no-encodings';
import '@kayahr/text-encoding/encodings/big5';
import '@kayahr/text-encoding/encodings/gb18030';
import '@kayahr/text-encoding/encodings/shift_jis';
import '@kayahr/text-encoding/encodings/utf-16be';
import '@kayahr/text-encoding/encodings/utf-16le';
import '@kayahr/text-encoding/encodings/windows-1252';

import { SpreadsheetError } from './errors';
import { reportProgress, type ProgressListener } from './progress';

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

const CHUNK_BYTE_COUNT = 128 * 1024;
const SAMPLE_LENGTH = 80;

// UTF-16 can pass as another encoding: NUL pads its ASCII, and U+FFFE is a byte-swapped BOM.
const MISDECODED_UTF16 = /[\0\uFFFE]/;

/** Returns null if `bytes` are invalid. `stream` allows them to end inside a character. */
function decodeChunk(decoder: TextDecoder, bytes: Uint8Array, stream: boolean): string | null {
  try {
    const text = decoder.decode(bytes, { stream });
    return MISDECODED_UTF16.test(text) ? null : text;
  } catch {
    // In fatal mode, decode() throws on the first invalid byte sequence.
    return null;
  }
}

export async function decodeText(
  bytes: Uint8Array,
  encoding: Encoding,
  onProgress?: ProgressListener,
): Promise<string> {
  const decoder = new TextDecoder(encoding, { fatal: true });
  const texts: string[] = [];
  for (let start = 0; start < bytes.length; start += CHUNK_BYTE_COUNT) {
    const end = Math.min(start + CHUNK_BYTE_COUNT, bytes.length);
    const text = decodeChunk(decoder, bytes.subarray(start, end), end < bytes.length);
    if (text === null) throw new SpreadsheetError({ code: 'invalidEncoding', encoding });
    texts.push(text);
    await reportProgress(onProgress, end / bytes.length);
  }
  return texts.join('');
}

/**
 * Returns the first non-ASCII line in each encoding that the start of the file is valid in. Legacy
 * encodings accept each other's bytes, so only a person can tell which is right.
 */
export function listEncodingSamples(bytes: Uint8Array): EncodingSample[] {
  const isPartial = bytes.length > CHUNK_BYTE_COUNT;
  return ENCODINGS.flatMap((encoding) => {
    const decoder = new TextDecoder(encoding, { fatal: true });
    const text = decodeChunk(decoder, bytes.subarray(0, CHUNK_BYTE_COUNT), isPartial);
    const lines = text?.split(/[\r\n]+/) ?? [];
    // A table has a header and a row. Almost any bytes are valid UTF-16, but as a single line.
    if (lines.length < 2) return [];
    const line = lines.find((candidate) => /[^\t -~]/.test(candidate)) ?? lines[0] ?? '';
    return [{ encoding, text: line.slice(0, SAMPLE_LENGTH) }];
  });
}
