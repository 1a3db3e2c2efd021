import { buildContactInput } from '../contacts/contact';
import type { SqlExecutor } from '../database/connection';
import { createId } from '../database/id';
import { buildProductInput } from '../products/product';
import { processInBatches, type ProgressListener } from '../spreadsheet/progress';
import {
  addToContactIndex,
  findContact,
  findContactByName,
  readContactIndex,
  readExportedCatalogIds,
  readExportedOrderNumbers,
  readOrderKeys,
  readProductIndex,
  type KnownContact,
} from './ledgerIndex';
import { buildContactKey } from './sourceKeys';
import { buildNameKey, memoizeByText } from './text';
import type {
  CatalogRecord,
  ContactRecord,
  ImportRecords,
  OrderRecord,
  ProductRecord,
  RecordCounts,
} from './types';

export interface PlannedOrder {
  record: OrderRecord;
  contact: KnownContact;
  /** One per line. */
  productIds: string[];
}

/** The records that an import would add to the ledger as it is now. */
export interface ImportPlan {
  products: (ProductRecord & { id: string })[];
  contacts: (ContactRecord & { id: string })[];
  orders: PlannedOrder[];
  /** The first row of each record that is left out because the ledger or the file already has it. */
  duplicateRowNumbers: number[];
}

/** Namesakes within the file are all kept, unless their rows are equal in every field. */
async function selectNewRecords<Item extends CatalogRecord>(
  records: Item[],
  isInLedger: (record: Item) => boolean,
  onProgress?: ProgressListener,
): Promise<{ newRecords: (Item & { id: string })[]; duplicateRowNumbers: number[] }> {
  const newRecords: (Item & { id: string })[] = [];
  const duplicateRowNumbers: number[] = [];
  const contents = new Set<string>();

  function addRecord(record: Item): void {
    const content = JSON.stringify({ ...record, rowNumber: 0, name: buildNameKey(record.name) });
    if (contents.has(content) || isInLedger(record)) duplicateRowNumbers.push(record.rowNumber);
    else newRecords.push({ ...record, id: createId() });
    contents.add(content);
  }

  await processInBatches(records, (batch) => batch.forEach(addRecord), onProgress);
  return { newRecords, duplicateRowNumbers };
}

async function planOrders(
  executor: SqlExecutor,
  records: OrderRecord[],
  onProgress?: ProgressListener,
): Promise<ImportPlan> {
  const plan: ImportPlan = { products: [], contacts: [], orders: [], duplicateRowNumbers: [] };
  const orderKeys = await readOrderKeys(executor, records);
  const exportedNumbers = await readExportedOrderNumbers(executor, records);
  const productIds = await readProductIndex(executor);
  const contactIndex = await readContactIndex(executor);
  const getNameKey = memoizeByText(buildNameKey);

  function resolveContact({ customer, rowNumber }: OrderRecord): KnownContact {
    // The phone on an order is often the recipient's, so a new one does not mean a new customer.
    const knownContact =
      findContact(contactIndex, customer) ?? findContactByName(contactIndex, customer.name);
    if (knownContact) return knownContact;
    const input = buildContactInput(createId(), customer.name);
    const contact = { ...input, ...customer, rowNumber, archived: false };
    plan.contacts.push(contact);
    addToContactIndex(contactIndex, buildContactKey(contact), contact);
    return contact;
  }

  function resolveProductIds({ lines, rowNumber }: OrderRecord): string[] {
    return lines.map(({ name, purchaseCurrency }) => {
      const knownId = productIds.get(getNameKey(name));
      if (knownId) return knownId;
      const input = buildProductInput(createId(), name, purchaseCurrency);
      plan.products.push({ ...input, rowNumber, archived: false });
      productIds.set(getNameKey(name), input.id);
      return input.id;
    });
  }

  function isInLedger({ sourceKey, exportedOrder }: OrderRecord): boolean {
    if (orderKeys.has(sourceKey)) return true;
    // A row that the seller copied to start a new order keeps the id, but gets another number.
    return exportedOrder !== null && exportedNumbers.get(exportedOrder.id) === exportedOrder.number;
  }

  function addOrder(record: OrderRecord): void {
    if (isInLedger(record)) {
      plan.duplicateRowNumbers.push(record.rowNumber);
      return;
    }
    plan.orders.push({
      record,
      contact: resolveContact(record),
      productIds: resolveProductIds(record),
    });
  }

  await processInBatches(records, (batch) => batch.forEach(addOrder), onProgress);
  return plan;
}

/** Compares a file's records with the ledger. It writes nothing. */
export async function planImport(
  executor: SqlExecutor,
  { kind, records }: ImportRecords,
  onProgress?: ProgressListener,
): Promise<ImportPlan> {
  if (kind === 'orders') return planOrders(executor, records, onProgress);
  const exportedIds = await readExportedCatalogIds(executor, kind, records);
  if (kind === 'products') {
    const productIds = await readProductIndex(executor);
    const { newRecords, duplicateRowNumbers } = await selectNewRecords(
      records,
      ({ name, exportedId = '' }) =>
        exportedIds.has(exportedId) || productIds.has(buildNameKey(name)),
      onProgress,
    );
    return { products: newRecords, contacts: [], orders: [], duplicateRowNumbers };
  }
  const contactIndex = await readContactIndex(executor);
  const { newRecords, duplicateRowNumbers } = await selectNewRecords(
    records,
    (contact) =>
      exportedIds.has(contact.exportedId ?? '') || findContact(contactIndex, contact) !== undefined,
    onProgress,
  );
  return { products: [], contacts: newRecords, orders: [], duplicateRowNumbers };
}

export function countPlannedRecords(plan: ImportPlan): RecordCounts {
  return {
    orders: plan.orders.length,
    products: plan.products.length,
    contacts: plan.contacts.length,
  };
}
