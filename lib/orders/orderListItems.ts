import type { SqlExecutor, SqlValue } from '../database/connection';
import type { PaymentState } from '../payments/payment';
import type { OrderListItem, OrderListLine } from './order';
import { mapStoredState, STORED_STATE_COLUMNS, type StoredStateRow } from './storedState';

type ListItemRow = StoredStateRow &
  Omit<OrderListItem, keyof StoredStateRow | keyof PaymentState | 'lines' | 'photoKey'> & {
    linesJson: string;
  };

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
       (SELECT max(position) + 1 FROM order_lines WHERE order_id = orders.id) AS lineCount,
       (SELECT json_group_array(json_object('productId', product_id, 'name', name,
           'variant', variant, 'quantity', quantity,
           'photoKey', (SELECT photo_key FROM products WHERE id = product_id)) ORDER BY position)
         FROM order_lines
         WHERE order_id = orders.id AND position < ${SUMMARY_LINE_COUNT}) AS linesJson
     FROM orders ${clauses}`,
    parameters,
  );
  return rows.map(({ linesJson, ...row }) => {
    const lines = JSON.parse(linesJson) as OrderListLine[];
    const photoKey = lines.find((line) => line.photoKey !== null)?.photoKey ?? null;
    return { ...mapStoredState(row), lines, photoKey };
  });
}
