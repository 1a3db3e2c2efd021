import { selectContacts } from '../../lib/contacts/contactRows';
import type { SqlExecutor } from '../../lib/database/connection';
import type { ImportKind } from '../../lib/import/fields';
import { readOrders } from '../../lib/orders/getOrder';
import { readOrderIds } from '../../lib/orders/listOrders';
import { selectProducts } from '../../lib/products/productRows';

// Ids and timestamps are omitted, so that equal files print equal reports.
const OMITTED_KEYS = new Set(
  `id contactId productId createdAt updatedAt deletedAt photoKey customInitials lastOrderDate
   statusId statusLabel carrierCode box boxShare payments retailFallback`.split(/\s+/),
);

async function readOrderReport(executor: SqlExecutor, currency: string): Promise<object> {
  const orders = await readOrders(executor, await readOrderIds(executor, {}));
  const saleTotals: Record<string, number> = {};
  for (const { saleCurrency, sale } of orders) {
    saleTotals[saleCurrency] = (saleTotals[saleCurrency] ?? 0) + sale;
  }
  return {
    orderCount: orders.length,
    lineCount: orders.reduce((sum, { lines }) => sum + lines.length, 0),
    saleTotal: saleTotals[currency] ?? 0,
    saleTotals,
    orders: orders.map(({ contact, ...order }) => ({ customer: contact.name, ...order })),
  };
}

/** Reads back what the ledger holds. `saleTotal` covers the orders in `currency`. */
export async function readLedgerReport(
  executor: SqlExecutor,
  kind: ImportKind,
  currency: string,
): Promise<object> {
  if (kind === 'orders') return readOrderReport(executor, currency);
  if (kind === 'products') return { products: await selectProducts(executor, 'ORDER BY id', []) };
  return { contacts: await selectContacts(executor, 'ORDER BY id', []) };
}

export function formatReport(report: object): string {
  return JSON.stringify(report, (key, value) => (OMITTED_KEYS.has(key) ? undefined : value), 2);
}
