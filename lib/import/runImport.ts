import { insertContacts } from '../contacts/contactRows';
import type { SqlExecutor } from '../database/connection';
import type { Database } from '../database/database';
import { createId } from '../database/id';
import { insertRows } from '../database/statements';
import { insertOrders, type NewOrder } from '../orders/insertOrders';
import { insertProducts } from '../products/productRows';
import { processInBatches, scaleProgress, type ProgressListener } from '../spreadsheet/progress';
import type { ImportKind } from './fields';
import { countPlannedRecords, planImport, type ImportPlan, type PlannedOrder } from './importPlan';
import { countOpenQuestions, type ImportPreview } from './previewImport';
import { buildContactKey } from './sourceKeys';
import { buildNameKey } from './text';
import type { FlagAnswers, RecordCounts } from './types';

export interface ImportRequest {
  fileName: string;
  flagAnswers: FlagAnswers;
  onProgress?: ProgressListener;
}

export interface ImportResult {
  importId: string;
  addedCounts: RecordCounts;
  duplicateCount: number;
}

interface RecordLink {
  id: string;
  sourceKey: string;
  sourceNumber?: string | null;
}

function buildNewOrder(
  { record, contact, productIds }: PlannedOrder,
  flags: FlagAnswers,
): NewOrder & RecordLink {
  const { phone, address } = record.customer;
  const { amountPaid: amount, orderDate: paymentDate } = record;
  return {
    ...record,
    ...flags,
    id: createId(),
    contactId: contact.id,
    lines: record.lines.map((line, index) => ({ ...line, productId: productIds[index] ?? '' })),
    deposits: amount > 0 ? [{ amount, paymentDate }] : [],
    // An existing contact is never overwritten, so details that differ stay on the order.
    recipientPhone: record.recipientPhone ?? (phone === contact.phone ? null : phone),
    recipientAddress: record.recipientAddress ?? (address === contact.address ? null : address),
  };
}

async function writePlan(
  executor: SqlExecutor,
  importId: string,
  plan: ImportPlan,
  flags: FlagAnswers,
  onProgress?: ProgressListener,
): Promise<void> {
  function insertLinks(kind: ImportKind, links: RecordLink[]): Promise<void> {
    const rows = links.map(({ id, sourceKey, sourceNumber = null }) => ({
      record_id: id,
      import_id: importId,
      kind,
      source_key: sourceKey,
      source_number: sourceNumber,
    }));
    return insertRows(executor, 'imported_records', rows);
  }

  const recordCount = plan.products.length + plan.contacts.length + plan.orders.length;
  const productsEnd = plan.products.length / recordCount;
  const contactsEnd = productsEnd + plan.contacts.length / recordCount;
  await processInBatches(
    plan.products,
    async (products) => {
      await insertProducts(executor, products);
      const links = products.map(({ id, name }) => ({ id, sourceKey: buildNameKey(name) }));
      await insertLinks('products', links);
    },
    scaleProgress(onProgress, 0, productsEnd),
  );
  await processInBatches(
    plan.contacts,
    async (contacts) => {
      await insertContacts(executor, contacts);
      const links = contacts.map((item) => ({ id: item.id, sourceKey: buildContactKey(item) }));
      await insertLinks('contacts', links);
    },
    scaleProgress(onProgress, productsEnd, contactsEnd),
  );
  // Oldest first, so that the new order numbers follow the dates.
  const sortedOrders = [...plan.orders].sort(
    ({ record: left }, { record: right }) =>
      Number(left.orderDate > right.orderDate) - Number(left.orderDate < right.orderDate) ||
      left.rowNumber - right.rowNumber,
  );
  await processInBatches(
    sortedOrders,
    async (batch) => {
      const orders = batch.map((order) => buildNewOrder(order, flags));
      await insertOrders(executor, orders);
      await insertLinks('orders', orders);
    },
    scaleProgress(onProgress, contactsEnd, 1),
  );
}

/**
 * Adds the previewed records in one transaction: any failure, or a throw from `onProgress`, leaves
 * the ledger unchanged. It plans again inside the transaction, so a stale preview adds nothing twice.
 */
export async function runImport(
  database: Database,
  preview: ImportPreview,
  { fileName, flagAnswers, onProgress }: ImportRequest,
): Promise<ImportResult> {
  const openQuestionCount = countOpenQuestions(preview, flagAnswers);
  if (openQuestionCount > 0) {
    throw new Error(`preview has ${openQuestionCount} unanswered questions`);
  }
  const flags: FlagAnswers = Object.fromEntries(
    preview.questions.missingFlags.map((flag) => [flag, flagAnswers[flag]]),
  );
  return database.write(async (executor) => {
    const plan = await planImport(executor, preview, scaleProgress(onProgress, 0, 0.1));
    const addedCounts = countPlannedRecords(plan);
    const importId = createId();
    if (addedCounts[preview.kind] > 0) {
      await insertRows(executor, 'imports', [
        { id: importId, kind: preview.kind, file_name: fileName, created_at: Date.now() },
      ]);
      await writePlan(executor, importId, plan, flags, scaleProgress(onProgress, 0.1, 1));
    }
    return { importId, addedCounts, duplicateCount: plan.duplicateRowNumbers.length };
  });
}
