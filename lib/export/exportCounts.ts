import type { Database } from '../database/database';
import { getRequiredRow } from '../database/statements';
import type { RecordCounts } from '../import/types';
import type { OrderFilter } from '../orders/orderFilter';
import { summarizeOrders } from '../orders/orderSummary';

export interface ExportCounts extends RecordCounts {
  /** Null without a filter. */
  filteredOrders: number | null;
}

/** Counts what each export would hold. Archived products and contacts are included. */
export async function countExportRecords(
  database: Database,
  orderFilter: OrderFilter | null,
): Promise<ExportCounts> {
  const catalogCounts = await database.read((executor) =>
    getRequiredRow<Omit<RecordCounts, 'orders'>>(
      executor,
      'SELECT (SELECT count(*) FROM products) AS products, (SELECT count(*) FROM contacts) AS contacts',
    ),
  );
  return {
    ...catalogCounts,
    orders: (await summarizeOrders(database, {})).orderCount,
    filteredOrders: orderFilter && (await summarizeOrders(database, orderFilter)).orderCount,
  };
}
