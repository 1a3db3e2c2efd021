import type { SqlExecutor, SqlValue } from '../database/connection';
import type { Database } from '../database/database';
import { LedgerError } from '../database/ledgerError';
import { buildOffsetPage, PAGE_SIZE, type Page } from '../database/page';
import { selectOrderListItems } from '../orders/orderListItems';
import type { Box, BoxDetail, BoxStatus } from './box';
import { readPurchaseList } from './purchaseList';

/** A field that is omitted or null does not filter. */
export interface BoxFilter {
  status?: BoxStatus | null;
  saleCurrency?: string | null;
}

const BOXES_WITH_TOTALS = 'boxes LEFT JOIN box_totals ON box_id = id';

// An empty box has no row in box_totals, so both comparisons are null and it is open.
const BOX_STATUS = `CASE WHEN shipped_count = order_count THEN 'shipped'
  WHEN supplier_paid_count = order_count THEN 'purchased' ELSE 'open' END`;

function selectBoxes(
  executor: SqlExecutor,
  clauses: string,
  parameters: SqlValue[],
): Promise<Box[]> {
  return executor.getAllAsync<Box>(
    `SELECT id, name, sale_currency AS saleCurrency, shipping_fee AS shippingFee,
       fee_currency AS feeCurrency, fee_exchange_rate AS feeExchangeRate,
       tracking_number AS trackingNumber, carrier_code AS carrierCode,
       recipient_phone AS recipientPhone, ${BOX_STATUS} AS status,
       converted_fee AS convertedFee, ifnull(order_count, 0) AS orderCount,
       ifnull(supplier_paid_count, 0) AS supplierPaidCount,
       ifnull(shipped_count, 0) AS shippedCount, ifnull(item_count, 0) AS itemCount,
       ifnull(missing_cost_count, 0) AS missingCostCount, ifnull(goods_cost, 0) AS goodsCost,
       ifnull(other_fees, 0) AS otherFees,
       ifnull(goods_cost + other_fees, 0) + converted_fee AS totalCost,
       ifnull(sale_total, 0) AS sale,
       ifnull(sale_total - goods_cost - other_fees - converted_fee, 0) AS profit,
       ifnull(amount_due, 0) AS amountDue, created_at AS createdAt
     FROM ${BOXES_WITH_TOTALS} ${clauses}`,
    parameters,
  );
}

export async function readBox(executor: SqlExecutor, id: string): Promise<Box | null> {
  const [box] = await selectBoxes(executor, 'WHERE id = ?', [id]);
  return box ?? null;
}

export async function readRequiredBox(executor: SqlExecutor, id: string): Promise<Box> {
  const box = await readBox(executor, id);
  if (!box) throw new LedgerError('boxNotFound', `no box with id ${id}`);
  return box;
}

/** Newest first. */
export function listBoxes(
  database: Database,
  { status = null, saleCurrency = null }: BoxFilter = {},
  cursor: number | null = null,
): Promise<Page<Box>> {
  const offset = cursor ?? 0;
  return database.read(async (executor) => {
    const boxes = await selectBoxes(
      executor,
      `WHERE (? IS NULL OR ${BOX_STATUS} = ?) AND (? IS NULL OR sale_currency = ?)
       ORDER BY created_at DESC, id DESC LIMIT ? OFFSET ?`,
      [status, status, saleCurrency, saleCurrency, PAGE_SIZE + 1, offset],
    );
    return buildOffsetPage(boxes, offset);
  });
}

export function countBoxes(database: Database): Promise<Record<BoxStatus, number>> {
  return database.read(async (executor) => {
    const rows = await executor.getAllAsync<{ status: BoxStatus; boxCount: number }>(
      `SELECT ${BOX_STATUS} AS status, count(*) AS boxCount FROM ${BOXES_WITH_TOTALS} GROUP BY 1`,
      [],
    );
    const counts = { open: 0, purchased: 0, shipped: 0 };
    for (const { status, boxCount } of rows) counts[status] = boxCount;
    return counts;
  });
}

export function getBox(database: Database, id: string): Promise<BoxDetail | null> {
  return database.read(async (executor) => {
    const box = await readBox(executor, id);
    if (!box) return null;
    const clauses = 'WHERE box_id = ? ORDER BY order_date, number';
    return {
      ...box,
      orders: await selectOrderListItems(executor, clauses, [id]),
      purchaseList: await readPurchaseList(executor, id),
    };
  });
}

/** Like `getBox`, without the members and the purchase list. */
export function getBoxSummary(database: Database, id: string): Promise<Box | null> {
  return database.read((executor) => readBox(executor, id));
}
