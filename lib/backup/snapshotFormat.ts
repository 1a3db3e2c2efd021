import { MIGRATIONS } from '../database/migrations';
import type { RecordCounts } from './ledgerContents';
import { SnapshotError } from './snapshotError';

// A snapshot is one JSON object, laid out as a header line, one line per page and a trailer line.
// See docs/snapshot-format.md.

/** A snapshot has the version of its schema, so the database's migrations also upgrade backups. */
export const FORMAT_VERSION = MIGRATIONS.length;

export interface SnapshotHeader {
  formatVersion: number;
  snapshotId: string;
  /** An ISO 8601 instant. */
  createdAt: string;
  recordCounts: RecordCounts;
  mediaKeys: string[];
}

export interface SnapshotPage {
  table: string;
  columns: string[];
  /** A JSON array of rows. It stays text, because SQLite both writes and reads it. */
  rowsJson: string;
}

/** Returns the hexadecimal SHA-256 of the UTF-8 encoding of `text`. */
export type HashFunction = (text: string) => Promise<string>;

const HEADER_START = '{"formatVersion":';
const ROWS_MEMBER = ',"rows":';
const VERSION_PATTERN = /"formatVersion"\s*:\s*(\d+)/;
const TRAILER_PATTERN = /^\],"checksum":"([0-9a-f]{64})"\}/;

export function formatHeaderLine({ formatVersion, ...members }: SnapshotHeader): string {
  return `${JSON.stringify({ formatVersion, ...members }).slice(0, -1)},"pages":[`;
}

export function formatPageLine(
  { table, columns, rowsJson }: SnapshotPage,
  isFirst: boolean,
): string {
  return `${isFirst ? '' : ','}${JSON.stringify({ table, columns }).slice(0, -1)}${ROWS_MEMBER}${rowsJson}}`;
}

export function formatTrailerLine(checksum: string): string {
  return `],"checksum":"${checksum}"}`;
}

/** Reads only the version, so that a newer format is recognised whatever its layout. */
export function assertSupportedVersion(leadingText: string): void {
  const version = Number(VERSION_PATTERN.exec(leadingText)?.[1] ?? 0);
  if (version < 1) throw new SnapshotError('damaged', 'formatVersion is missing');
  if (version > FORMAT_VERSION) {
    throw new SnapshotError('formatTooNew', `formatVersion ${version} is above ${FORMAT_VERSION}`);
  }
}

/** Removes what the server puts before a snapshot: `{"revision":…,"snapshot":`. */
export function removeEnvelope(firstLine: string): string {
  return firstLine.slice(Math.max(0, firstLine.indexOf(HEADER_START)));
}

export function parseHeaderLine(line: string): SnapshotHeader {
  const { pages, ...header } = parseJson<SnapshotHeader & { pages: unknown }>(`${line}]}`);
  if (!Number.isInteger(header.formatVersion) || typeof header.snapshotId !== 'string') {
    throw new SnapshotError('damaged', 'the header lacks formatVersion or snapshotId');
  }
  return header;
}

export function parsePageLine(line: string): SnapshotPage {
  const rowsIndex = line.indexOf(ROWS_MEMBER);
  if (rowsIndex < 0) throw new SnapshotError('damaged', 'a page has no rows');
  const { table, columns } = parseJson<SnapshotPage>(
    `${line.slice(line.indexOf('{'), rowsIndex)}}`,
  );
  if (!Array.isArray(columns)) throw new SnapshotError('damaged', 'a page has no columns');
  return { table, columns, rowsJson: line.slice(rowsIndex + ROWS_MEMBER.length, -1) };
}

/** Returns the checksum, or null if `line` is not the trailer. */
export function parseTrailerLine(line: string): string | null {
  return TRAILER_PATTERN.exec(line)?.[1] ?? null;
}

function parseJson<Value>(text: string): Value {
  try {
    return JSON.parse(text) as Value;
  } catch (cause) {
    throw new SnapshotError('damaged', 'a line is not valid JSON', cause);
  }
}
