import type { Database } from '../database/database';
import { getFirstRow } from '../database/statements';

const LAST_NUMBER = /\d{1,9}(?=\D*$)/;

/** "Tokyo box 12" → "Tokyo box 13". Returns null for a name without a number. */
export function incrementBoxName(name: string): string | null {
  if (!LAST_NUMBER.test(name)) return null;
  return name.replace(LAST_NUMBER, (digits) =>
    String(Number(digits) + 1).padStart(digits.length, '0'),
  );
}

/** Continues the numbering of the newest box, or else calls `formatName` with the next number. */
export function suggestBoxName(
  database: Database,
  formatName: (number: number) => string,
): Promise<string> {
  return database.read(async (executor) => {
    const newestBox = await getFirstRow<{ name: string; boxCount: number }>(
      executor,
      `SELECT name, (SELECT count(*) FROM boxes) AS boxCount FROM boxes
       ORDER BY created_at DESC, id DESC LIMIT 1`,
    );
    if (!newestBox) return formatName(1);
    return incrementBoxName(newestBox.name) ?? formatName(newestBox.boxCount + 1);
  });
}
