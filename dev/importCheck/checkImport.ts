import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';

import {
  describeFileProblem,
  describeMissingFields,
  describeRejection,
} from '../../features/import/importText';
import { openDatabase } from '../../lib/database/database';
import { listMissingFields } from '../../lib/import/fields';
import {
  listUnansweredRates,
  previewImport,
  type ImportPreview,
  type ImportSource,
} from '../../lib/import/previewImport';
import { readImportFile } from '../../lib/import/readImportFile';
import { runImport } from '../../lib/import/runImport';
import { changeSaleCurrency } from '../../lib/settings/saleCurrency';
import { ENCODINGS } from '../../lib/spreadsheet/encoding';
import { SpreadsheetError } from '../../lib/spreadsheet/errors';
import { assertFileSize } from '../../lib/spreadsheet/readSpreadsheet';
import { createI18n } from '../../locales';
import { openSqliteConnection } from '../node/sqlite';
import type { CheckArguments } from './arguments';
import { readLedgerReport } from './report';

const { t } = createI18n('en');
const FLAG_ANSWERS = { paid: true, supplierPaid: true, shipped: true };

async function readSource({ kind, path, encoding }: CheckArguments): Promise<ImportSource> {
  try {
    assertFileSize((await stat(path)).size);
    return (await readImportFile(kind, await readFile(path), encoding)).source;
  } catch (error) {
    if (!(error instanceof SpreadsheetError)) throw error;
    const { problem } = error;
    const hint =
      problem.code === 'invalidEncoding' ? ` Pass --encoding ${ENCODINGS.join('|')}.` : '';
    throw new Error(`${t('import.refusal.title')}. ${describeFileProblem(problem, t)}${hint}`);
  }
}

/** The app asks these questions in its preview; here an option has to answer them. */
function assertAnswered(preview: ImportPreview): void {
  const { questions, options } = preview;
  const { dateAmbiguity, repeatedCharge } = questions;
  if (dateAmbiguity && options.dateOrder === null) {
    const orders = dateAmbiguity.readings.map(({ order }) => order).join('|');
    throw new Error(`The date "${dateAmbiguity.text}" is ambiguous. Pass --date-order ${orders}.`);
  }
  if (repeatedCharge && options.repeatedCharges === null) {
    const { field, rowNumber } = repeatedCharge;
    throw new Error(
      `Row ${rowNumber} repeats ${field} within an order. Pass --repeated-charges once|sum.`,
    );
  }
  const [rateKey] = listUnansweredRates(preview);
  if (rateKey) throw new Error(`Some rows have no exchange rate. Pass --rate ${rateKey}=RATE.`);
}

/** Imports a file into an empty in-memory ledger. It throws if the file is refused. */
export async function checkImport(checkArguments: CheckArguments): Promise<object> {
  const { kind, path, options } = checkArguments;
  const source = await readSource(checkArguments);
  const missingFields = listMissingFields(kind, source.mapping);
  if (missingFields.length > 0) {
    throw new Error(`A required column was not found. ${describeMissingFields(missingFields, t)}`);
  }

  const database = await openDatabase(openSqliteConnection());
  try {
    await changeSaleCurrency(database, { saleCurrency: options.saleCurrency, exchangeRate: null });
    const preview = await previewImport(database, source, options);
    assertAnswered(preview);
    const request = { fileName: basename(path), flagAnswers: FLAG_ANSWERS };
    const { duplicateCount } = await runImport(database, preview, request);
    return {
      ...(await database.read((executor) =>
        readLedgerReport(executor, kind, options.saleCurrency),
      )),
      duplicateCount,
      rejectedRows: preview.rejectedRows.map((row) => ({
        ...row,
        message: describeRejection(row, t),
      })),
    };
  } finally {
    await database.close();
  }
}
