import type { SqlExecutor, SqlValue } from '../database/connection';
import { groupRows, JSON_LIST } from '../database/statements';
import type { PaymentState } from '../payments/payment';
import type { OrderListItem, OrderListLine } from './order';
import { mapStoredState, STORED_STATE_COLUMNS, type StoredStateRow } from './storedState';

type ListItemRow = StoredStateRow &
  Omit<OrderListItem, keyof StoredStateRow | keyof PaymentState | 'lines' | 'photoKey'>;

const SUMMARY_LINE_COUNT = 4;

/** `clauses` follows `FROM orders`; the result keeps its order. */
export async function selectOrderListItems(
  executor: SqlExecutor,
  clauses: string,
  parameters: SqlValue[],
): Promise<OrderListItem[]> {
  const rows = await executor.getAllAsync<ListItemRow>(
    `SELECT id, number, order_date AS orderDate, sale_currency AS saleCurrency,
       contact_id AS contactId, status_id AS statusId, box_id AS boxId,
       tracking_number AS trackingNumber, deleted_at AS deletedAt, ${STORED_STATE_COLUMNS},
       (SELECT name FROM contacts WHERE id = contact_id) AS contactName,
       (SELECT agent_level FROM contacts WHERE id = contact_id) AS agentLevel,
       (SELECT label FROM custom_statuses WHERE id = status_id) AS statusLabel,
       (SELECT name FROM boxes WHERE id = box_id) AS boxName,
       (SELECT max(position) + 1 FROM order_lines WHERE order_id = orders.id) AS lineCount
     FROM orders ${clauses}`,
    parameters,
  );
  const lineRows = await executor.getAllAsync<OrderListLine & { orderId: string }>(
    `SELECT order_id AS orderId, product_id AS productId, name, variant, quantity,
       (SELECT photo_key FROM products WHERE id = product_id) AS photoKey
     FROM order_lines WHERE order_id IN ${JSON_LIST} AND position < ${SUMMARY_LINE_COUNT}
     ORDER BY order_id, position`,
    [JSON.stringify(rows.map((row) => row.id))],
  );
  const linesByOrder = groupRows(lineRows, (line) => line.orderId);
  return rows.map((row) => {
    const lines = (linesByOrder.get(row.id) ?? []).map(({ orderId, ...line }) => line);
    const photoKey = lines.find((line) => line.photoKey !== null)?.photoKey ?? null;
    return { ...mapStoredState(row), lines, photoKey };
  });
}
