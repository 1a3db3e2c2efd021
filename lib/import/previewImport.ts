import type { Database } from '../database/database';
import { calculateOrderTotals } from '../orders/totals';
import { processInBatches, scaleProgress, type ProgressListener } from '../spreadsheet/progress';
import type { Sheet } from '../spreadsheet/types';
import { findPossiblyChangedRows } from './changedOrders';
import type { ImportKind } from './fields';
import type { TableLayout } from './headers';
import { planImport, type ImportPlan, type PlannedOrder } from './importPlan';
import { parseContacts, parseProducts } from './parseCatalog';
import { parseOrders } from './parseOrders';
import { buildTable } from './table';
import {
  buildRateKey,
  type FlagAnswers,
  type ImportOptions,
  type ImportRecords,
  type ParsedRows,
} from './types';

export interface ImportSource extends TableLayout {
  kind: ImportKind;
  sheet: Sheet;
}

export interface CurrencyTotals {
  currency: string;
  sale: number;
  cost: number;
  profit: number;
}

interface OrderSummary {
  lineCount: number;
  missingCostCount: number;
  totals: CurrencyTotals[];
}

type ParsedFile = ImportRecords & Omit<ParsedRows<never>, 'records'>;

export type ImportPreview = ParsedFile &
  OrderSummary & {
    options: ImportOptions;
    plan: ImportPlan;
    /** New orders that may be corrections of imported ones; see `findPossiblyChangedRows`. */
    possiblyChangedRowNumbers: number[];
  };

async function parseFile(
  { kind, sheet, ...layout }: ImportSource,
  options: ImportOptions,
  onProgress?: ProgressListener,
): Promise<ParsedFile> {
  const table = buildTable(kind, sheet, layout);
  if (kind === 'orders') return { kind, ...(await parseOrders(table, options, onProgress)) };
  if (kind === 'products') return { kind, ...(await parseProducts(table, options, onProgress)) };
  return { kind, ...(await parseContacts(table, onProgress)) };
}

async function summarizeOrders(
  orders: PlannedOrder[],
  onProgress?: ProgressListener,
): Promise<OrderSummary> {
  const summary: OrderSummary = { lineCount: 0, missingCostCount: 0, totals: [] };

  function addOrder({ record }: PlannedOrder): void {
    const { sale, cost, profit, missingCostCount } = calculateOrderTotals(record);
    summary.lineCount += record.lines.length;
    summary.missingCostCount += missingCostCount;
    const totals = summary.totals.find(({ currency }) => currency === record.saleCurrency);
    if (!totals) {
      summary.totals.push({ currency: record.saleCurrency, sale, cost, profit });
      return;
    }
    totals.sale += sale;
    totals.cost += cost;
    totals.profit += profit;
  }

  await processInBatches(orders, (batch) => batch.forEach(addOrder), onProgress);
  return summary;
}

/** Works out what importing `source` would add, reject and skip. It writes nothing. */
export async function previewImport(
  database: Database,
  source: ImportSource,
  options: ImportOptions,
  onProgress?: ProgressListener,
): Promise<ImportPreview> {
  const parsed = await parseFile(source, options, scaleProgress(onProgress, 0, 0.7));
  const plan = await database.read((executor) =>
    planImport(executor, parsed, scaleProgress(onProgress, 0.7, 0.9)),
  );
  const possiblyChangedRowNumbers =
    parsed.kind === 'orders'
      ? await database.read((executor) =>
          findPossiblyChangedRows(executor, parsed.records, plan.orders),
        )
      : [];
  const summary = await summarizeOrders(plan.orders, scaleProgress(onProgress, 0.9, 1));
  return { ...parsed, ...summary, options, plan, possiblyChangedRowNumbers };
}

/** Returns the key of each rate that the file needs and the options lack. */
export function listUnansweredRates({ questions, options }: ImportPreview): string[] {
  return questions.missingRates.map(buildRateKey).filter((key) => options.rates[key] === undefined);
}

/** Returns the number of answers that are still needed before the import can run. */
export function countOpenQuestions(preview: ImportPreview, flagAnswers: FlagAnswers): number {
  const { questions, options } = preview;
  return [
    questions.dateAmbiguity !== null && options.dateOrder === null,
    questions.repeatedCharge !== null && options.repeatedCharges === null,
    ...listUnansweredRates(preview),
    ...questions.missingFlags.map((flag) => flagAnswers[flag] === undefined),
  ].filter(Boolean).length;
}
