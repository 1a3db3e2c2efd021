import { TEXT_LIMITS } from '../database/validation';
import { MAX_LINE_COUNT, type OrderFlag } from '../orders/order';
import { calculateOrderTotals } from '../orders/totals';
import { processInBatches, scaleProgress, type ProgressListener } from '../spreadsheet/progress';
import { inferDateOrder } from './dates';
import type { ColumnMapping } from './fields';
import { checkLineTotals } from './lineTotals';
import { readOrderDetails } from './orderDetails';
import { groupOrderRows, type OrderGroup } from './orderGroups';
import { readLines, readSaleCurrency, type OrderContext } from './orderLines';
import type { RejectedRow } from './rejection';
import { buildOrderKey } from './sourceKeys';
import { collectTexts, type Table } from './table';
import { cleanCell } from './text';
import {
  buildEmptyQuestions,
  buildRateKey,
  type ImportOptions,
  type OrderRecord,
  type ParsedRows,
} from './types';

function listMissingFlags(mapping: ColumnMapping): OrderFlag[] {
  const columns = { ...mapping, paid: mapping.paid ?? mapping.amountPaid };
  return (['paid', 'supplierPaid', 'shipped'] as const).filter(
    (flag) => columns[flag] === undefined,
  );
}

/** Gives each line that lacks a rate the seller's answer, and records the question. */
function fillMissingRates(order: OrderRecord, { options, questions }: OrderContext): void {
  for (const line of order.lines) {
    if (!line.unitCost || line.exchangeRate !== null) continue;
    const pair = { purchaseCurrency: line.purchaseCurrency, saleCurrency: order.saleCurrency };
    const rateKey = buildRateKey(pair);
    if (!questions.missingRates.some((other) => buildRateKey(other) === rateKey)) {
      questions.missingRates.push(pair);
    }
    line.exchangeRate = options.rates[rateKey] ?? null;
  }
}

/** Returns null if any row is bad; the reader of that row then holds the rejection. */
function readOrder(group: OrderGroup, context: OrderContext): OrderRecord | null {
  const { readers, date, customerName } = group;
  const [firstReader] = readers;
  const { rowNumber } = firstReader.row;
  if (readers.length > MAX_LINE_COUNT) {
    firstReader.rejection ??= { rowNumber, reason: 'tooManyLines' };
    return null;
  }
  const saleCurrency = readSaleCurrency(readers, context);
  const lines = readLines(readers, saleCurrency, context);
  const { phone, address, ...details } = readOrderDetails(readers, saleCurrency, context);
  const sourceNumber = firstReader.readIdentifier('sourceNumber', TEXT_LIMITS.name) ?? group.number;
  const orderId = firstReader.getText('recordId');
  checkLineTotals(readers, { ...details, lines, saleCurrency });
  if (date === null || customerName === null || readers.some(({ rejection }) => rejection)) {
    return null;
  }

  // An order without a number is identified by its lines instead.
  const reference =
    sourceNumber ??
    JSON.stringify(lines.map((line) => [line.name, line.variant, line.quantity, line.unitSale]));
  const order: OrderRecord = {
    ...details,
    rowNumber,
    sourceKey: buildOrderKey(reference, date, customerName),
    sourceNumber,
    exportedOrder: orderId && group.number ? { id: orderId, number: group.number } : null,
    orderDate: date,
    customer: { name: customerName, phone, address },
    saleCurrency,
    lines,
  };
  fillMissingRates(order, context);
  const { violation } = calculateOrderTotals(order);
  if (violation === null || violation === 'rateRequired') return order;
  firstReader.rejection = { rowNumber, reason: violation };
  return null;
}

function listRejectedRows({ readers }: OrderGroup): RejectedRow[] {
  const causeRowNumber = readers.find(({ rejection }) => rejection)?.row.rowNumber;
  return readers.map(
    ({ rejection, row: { rowNumber } }) =>
      rejection ?? { rowNumber, reason: 'orderRejected', causeRowNumber },
  );
}

export async function parseOrders(
  table: Table,
  options: ImportOptions,
  onProgress?: ProgressListener,
): Promise<ParsedRows<OrderRecord>> {
  const dateTexts = collectTexts(table.rows, [table.mapping.orderDate]);
  const { order: inferredOrder, ambiguity } = inferDateOrder(Array.from(dateTexts, cleanCell));
  const dateOrder = ambiguity ? (options.dateOrder ?? inferredOrder) : inferredOrder;
  const { groups, captionRows: rejectedRows } = await groupOrderRows(
    table,
    dateOrder,
    scaleProgress(onProgress, 0, 0.3),
  );
  const questions = {
    ...buildEmptyQuestions(),
    dateAmbiguity: ambiguity,
    missingFlags: listMissingFlags(table.mapping),
  };
  const records: OrderRecord[] = [];
  const occurrenceCounts = new Map<string, number>();

  function addGroup(group: OrderGroup): void {
    const order = readOrder(group, { options, questions });
    if (order === null) {
      for (const rejectedRow of listRejectedRows(group)) rejectedRows.push(rejectedRow);
      return;
    }
    // Equal orders in one file are distinct sales, so each occurrence gets its own key.
    const occurrence = (occurrenceCounts.get(order.sourceKey) ?? 0) + 1;
    occurrenceCounts.set(order.sourceKey, occurrence);
    if (occurrence > 1) order.sourceKey += `\n${occurrence}`;
    records.push(order);
  }

  await processInBatches(
    groups,
    (batch) => batch.forEach(addGroup),
    scaleProgress(onProgress, 0.3, 1),
  );
  rejectedRows.sort((left, right) => left.rowNumber - right.rowNumber);
  return { records, rejectedRows, nameOnlyRowNumbers: [], questions };
}
