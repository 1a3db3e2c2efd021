import type { SqlExecutor } from '../database/connection';
import type { Database } from '../database/database';
import { getFirstRow, groupRows, JSON_LIST } from '../database/statements';
import type { LocalDate } from '../dates/localDate';
import { readShop, type ReceiptLine, type Shop } from './receipt';

/** Keeps the shared text well under the 1 MB that an Android intent can carry. */
export const MAX_STATEMENT_ORDER_COUNT = 500;
export const MAX_STATEMENT_LINE_COUNT = 8;

export type StatementLine = Pick<ReceiptLine, 'name' | 'variant' | 'quantity'>;

export interface StatementOrder {
  orderNumber: number;
  orderDate: LocalDate;
  total: number;
  paidTotal: number;
  amountDue: number;
  /** The first `MAX_STATEMENT_LINE_COUNT` lines. */
  lines: StatementLine[];
  omittedLineCount: number;
}

/** What a contact owes in one currency. Like `Receipt`, it holds nothing that is private. */
export interface Statement {
  shop: Shop;
  customerName: string;
  currency: string;
  /** Every currency in which the contact has an amount due. */
  currencies: string[];
  /** Unpaid orders, oldest first. */
  orders: StatementOrder[];
  /** The sum of the unpaid orders that precede the newest `MAX_STATEMENT_ORDER_COUNT`. */
  broughtForward: { orderCount: number; amountDue: number };
  unpaidOrderCount: number;
  unpaidTotal: number;
  /** Overpayments on the contact's other orders, up to `unpaidTotal`. */
  credit: number;
  amountDue: number;
}

type OrderRow = Omit<StatementOrder, 'lines'> & { id: string; unpaidOrderCount: number };

/**
 * Returns null when the contact does not exist. The currency is the first in which something is
 * owed among `preferredCurrency`, the current sale currency and the others.
 */
export function getStatement(
  database: Database,
  contactId: string,
  preferredCurrency?: string,
): Promise<Statement | null> {
  return database.read(async (executor) => {
    const contact = await getFirstRow<{ name: string; saleCurrency: string }>(
      executor,
      'SELECT name, sale_currency AS saleCurrency FROM contacts, ledger_settings WHERE contacts.id = ?',
      [contactId],
    );
    if (!contact) return null;
    const debts = await executor.getAllAsync<{
      currency: string;
      unpaidTotal: number;
      amountDue: number;
    }>(
      `SELECT sale_currency AS currency, amount_due AS unpaidTotal,
         max(sale_total - paid_total, 0) AS amountDue
       FROM contact_totals WHERE contact_id = ? AND amount_due > 0
       ORDER BY sale_currency <> ?, sale_currency`,
      [contactId, contact.saleCurrency],
    );
    const debt = debts.find(({ currency }) => currency === preferredCurrency) ?? debts[0];
    const { currency = contact.saleCurrency, unpaidTotal = 0, amountDue = 0 } = debt ?? {};
    const { orders, unpaidOrderCount } = await readUnpaidOrders(executor, contactId, currency);
    return {
      shop: await readShop(executor),
      customerName: contact.name,
      currency,
      currencies: debts.map((other) => other.currency),
      orders,
      broughtForward: {
        orderCount: unpaidOrderCount - orders.length,
        amountDue: orders.reduce((remainder, order) => remainder - order.amountDue, unpaidTotal),
      },
      unpaidOrderCount,
      unpaidTotal,
      credit: unpaidTotal - amountDue,
      amountDue,
    };
  });
}

async function readUnpaidOrders(
  executor: SqlExecutor,
  contactId: string,
  currency: string,
): Promise<Pick<Statement, 'orders' | 'unpaidOrderCount'>> {
  const rows = await executor.getAllAsync<OrderRow>(
    `SELECT *, (SELECT max(count(*) - ${MAX_STATEMENT_LINE_COUNT}, 0) FROM order_lines
       WHERE order_id = unpaid.id) AS omittedLineCount
     FROM (SELECT id, number AS orderNumber, order_date AS orderDate, sale_total AS total,
         paid_total AS paidTotal, amount_due AS amountDue, count(*) OVER () AS unpaidOrderCount
       FROM orders INDEXED BY orders_with_amount_due
       WHERE contact_id = ? AND sale_currency = ? AND amount_due > 0 AND deleted_at IS NULL
       ORDER BY order_date DESC, number DESC LIMIT ${MAX_STATEMENT_ORDER_COUNT}) AS unpaid
     ORDER BY orderDate, orderNumber`,
    [contactId, currency],
  );
  const lines = await executor.getAllAsync<StatementLine & { orderId: string }>(
    `SELECT order_id AS orderId, name, variant, quantity FROM order_lines
     WHERE order_id IN ${JSON_LIST} AND position < ${MAX_STATEMENT_LINE_COUNT}
     ORDER BY order_id, position`,
    [JSON.stringify(rows.map((row) => row.id))],
  );
  const linesByOrderId = groupRows(lines, (line) => line.orderId);
  return {
    unpaidOrderCount: rows[0]?.unpaidOrderCount ?? 0,
    orders: rows.map(
      ({ id, orderNumber, orderDate, total, paidTotal, amountDue, omittedLineCount }) => ({
        orderNumber,
        orderDate,
        total,
        paidTotal,
        amountDue,
        omittedLineCount,
        lines: (linesByOrderId.get(id) ?? []).map(({ name, variant, quantity }) => ({
          name,
          variant,
          quantity,
        })),
      }),
    ),
  };
}
