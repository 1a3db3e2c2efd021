import type { Encoding } from './encoding';

export type FileProblem =
  | { code: 'fileTooLarge'; limit: number }
  | { code: 'expandedTooLarge'; limit: number }
  | { code: 'tooManyRows'; limit: number }
  | { code: 'gridTooLarge'; limit: number }
  | { code: 'invalidEncoding'; encoding: Encoding }
  | { code: 'unbalancedQuote'; rowNumber: number }
  | { code: 'legacyWorkbook' }
  | { code: 'damagedWorkbook' }
  | { code: 'emptyFile' };

/** The whole file is refused. Screens translate `problem`. */
export class SpreadsheetError extends Error {
  constructor(
    readonly problem: FileProblem,
    options?: ErrorOptions,
  ) {
    super(`Spreadsheet refused: ${JSON.stringify(problem)}`, options);
    this.name = 'SpreadsheetError';
  }
}
