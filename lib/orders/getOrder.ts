import { readContacts } from '../contacts/contactRows';
import type { SqlExecutor } from '../database/connection';
import type { Database } from '../database/database';
import { LedgerError } from '../database/ledgerError';
import { groupRows, JSON_LIST } from '../database/statements';
import { readPayments } from '../payments/paymentRows';
import type { Order, OrderBox, OrderInput, OrderLine } from './order';
import { mapStoredState, STORED_STATE_COLUMNS, type StoredStateRow } from './storedState';

type OrderRow = StoredStateRow &
  Omit<OrderInput, 'lines' | 'supplierPaid' | 'shipped'> &
  Pick<Order, 'number' | 'statusLabel' | 'createdAt' | 'updatedAt' | 'deletedAt'> & {
    boxJson: string | null;
  };

type LineRow = Omit<OrderLine, 'retailFallback'> & { orderId: string; retailFallback: number };

function readOrderRows(executor: SqlExecutor, ids: readonly string[]): Promise<OrderRow[]> {
  return executor.getAllAsync<OrderRow>(
    `SELECT id, number, contact_id AS contactId, order_date AS orderDate,
       sale_currency AS saleCurrency, shipping_fee AS shippingFee, other_fees AS otherFees,
       discount, status_id AS statusId, tracking_number AS trackingNumber,
       carrier_code AS carrierCode, recipient_name AS recipientName,
       recipient_phone AS recipientPhone, recipient_address AS recipientAddress, note,
       created_at AS createdAt, updated_at AS updatedAt, deleted_at AS deletedAt,
       ${STORED_STATE_COLUMNS},
       (SELECT label FROM custom_statuses WHERE id = orders.status_id) AS statusLabel,
       (SELECT json_object('id', id, 'name', name, 'trackingNumber', tracking_number,
          'carrierCode', carrier_code, 'recipientPhone', boxes.recipient_phone)
         FROM boxes WHERE id = orders.box_id) AS boxJson
     FROM orders WHERE id IN ${JSON_LIST} ORDER BY order_date, number`,
    [JSON.stringify(ids)],
  );
}

function readLineRows(executor: SqlExecutor, orderIds: readonly string[]): Promise<LineRow[]> {
  return executor.getAllAsync<LineRow>(
    `SELECT order_id AS orderId, product_id AS productId, name, variant, quantity,
       price_level AS priceLevel, retail_fallback AS retailFallback, unit_sale AS unitSale,
       unit_cost AS unitCost, purchase_currency AS purchaseCurrency, exchange_rate AS exchangeRate,
       line_sale AS lineSale, line_cost AS lineCost,
       (SELECT photo_key FROM products WHERE id = product_id) AS photoKey
     FROM order_lines WHERE order_id IN ${JSON_LIST} ORDER BY order_id, position`,
    [JSON.stringify(orderIds)],
  );
}

/** Reads whole orders, deleted ones included, oldest first, in four statements. */
export async function readOrders(executor: SqlExecutor, ids: readonly string[]): Promise<Order[]> {
  const rows = await readOrderRows(executor, ids);
  if (rows.length === 0) return [];
  const linesByOrder = groupRows(await readLineRows(executor, ids), (line) => line.orderId);
  const paymentsByOrder = groupRows(await readPayments(executor, ids), ({ orderId }) => orderId);
  const contacts = await readContacts(
    executor,
    Array.from(new Set(rows.map((row) => row.contactId))),
  );
  const contactsById = new Map(contacts.map((contact) => [contact.id, contact]));

  return rows.map(({ boxJson, ...row }) => {
    const contact = contactsById.get(row.contactId);
    if (!contact) throw new LedgerError('contactNotFound', `no contact with id ${row.contactId}`);
    return {
      ...mapStoredState(row),
      contact,
      box: boxJson === null ? null : (JSON.parse(boxJson) as OrderBox),
      lines: (linesByOrder.get(row.id) ?? []).map(({ orderId, ...line }) => ({
        ...line,
        retailFallback: line.retailFallback === 1,
      })),
      payments: paymentsByOrder.get(row.id) ?? [],
    };
  });
}

export async function readOrder(executor: SqlExecutor, id: string): Promise<Order | null> {
  const [order] = await readOrders(executor, [id]);
  return order ?? null;
}

export async function readRequiredOrder(executor: SqlExecutor, id: string): Promise<Order> {
  const order = await readOrder(executor, id);
  if (!order) throw new LedgerError('orderNotFound', `no order with id ${id}`);
  return order;
}

/** A deleted order is returned with its `deletedAt`. */
export function getOrder(database: Database, id: string): Promise<Order | null> {
  return database.read((executor) => readOrder(executor, id));
}
