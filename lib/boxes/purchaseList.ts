import type { SqlExecutor } from '../database/connection';
import type { Database } from '../database/database';
import { groupRows, JSON_LIST } from '../database/statements';
import type { CurrencyAmount, PurchaseList, PurchaseRow } from './box';

export interface PurchaseTick {
  boxId: string;
  productId: string;
  variant: string;
  boughtQuantity: number;
}

/** The lines of one product and variant that share a cost. */
interface PurchaseGroup extends Pick<
  PurchaseRow,
  'productId' | 'name' | 'variant' | 'photoKey' | 'quantity' | 'boughtQuantity'
> {
  unitCost: number | null;
  currency: string;
}

function sumCostsByCurrency(groups: readonly PurchaseGroup[]): CurrencyAmount[] {
  const amounts = new Map<string, number>();
  for (const { currency, unitCost, quantity } of groups) {
    if (unitCost !== null)
      amounts.set(currency, (amounts.get(currency) ?? 0) + unitCost * quantity);
  }
  return Array.from(amounts, ([currency, amount]) => ({ currency, amount }));
}

function buildPurchaseRow(first: PurchaseGroup, groups: readonly PurchaseGroup[]): PurchaseRow {
  const { unitCost, currency, ...row } = first;
  const quantity = groups.reduce((sum, group) => sum + group.quantity, 0);
  return {
    ...row,
    quantity,
    ticked: row.boughtQuantity >= quantity,
    unitCost: groups.length === 1 && unitCost !== null ? { currency, amount: unitCost } : null,
    totals: sumCostsByCurrency(groups),
    hasMissingCost: groups.some((group) => group.unitCost === null),
  };
}

/** One row per product and variant, sorted by name so that a tick never moves a row. */
export async function readPurchaseList(
  executor: SqlExecutor,
  boxId: string,
): Promise<PurchaseList> {
  const groups = await executor.getAllAsync<PurchaseGroup>(
    `SELECT line.product_id AS productId, products.name, line.variant, photo_key AS photoKey,
       unit_cost AS unitCost, line.purchase_currency AS currency, sum(quantity) AS quantity,
       ifnull(bought_quantity, 0) AS boughtQuantity
     FROM orders CROSS JOIN order_lines AS line ON order_id = orders.id
     CROSS JOIN products ON products.id = line.product_id
     LEFT JOIN box_purchases AS tick ON tick.box_id = orders.box_id
       AND tick.product_id = line.product_id AND tick.variant = line.variant
     WHERE orders.box_id = ?
     GROUP BY sort_name, line.product_id, line.variant, line.purchase_currency, unit_cost
     ORDER BY sort_name, line.product_id, line.variant, line.purchase_currency, unit_cost`,
    [boxId],
  );
  const groupsByRow = groupRows(groups, (group) => `${group.productId} ${group.variant}`);
  const rows = Array.from(groupsByRow.values()).flatMap((rowGroups) =>
    rowGroups[0] ? [buildPurchaseRow(rowGroups[0], rowGroups)] : [],
  );
  return { rows, totals: sumCostsByCurrency(groups) };
}

export function readPurchaseTicks(
  executor: SqlExecutor,
  boxIds: readonly (string | null)[],
): Promise<PurchaseTick[]> {
  return executor.getAllAsync<PurchaseTick>(
    `SELECT box_id AS boxId, product_id AS productId, variant, bought_quantity AS boughtQuantity
     FROM box_purchases WHERE box_id IN ${JSON_LIST}`,
    [JSON.stringify(boxIds)],
  );
}

/** Skips ticks whose box or product no longer exists. Follow it with `refreshBoxes`. */
export async function writePurchaseTicks(
  executor: SqlExecutor,
  ticks: readonly PurchaseTick[],
): Promise<void> {
  await executor.runAsync(
    `INSERT OR REPLACE INTO box_purchases (box_id, product_id, variant, bought_quantity)
     SELECT boxes.id, products.id, value ->> 'variant', value ->> 'boughtQuantity'
     FROM json_each(?) CROSS JOIN boxes ON boxes.id = value ->> 'boxId'
     CROSS JOIN products ON products.id = value ->> 'productId'`,
    [JSON.stringify(ticks)],
  );
}

/** Ticks a row at its current quantity, or unticks it. */
export function setPurchaseTick(
  database: Database,
  boxId: string,
  { productId, variant }: Pick<PurchaseRow, 'productId' | 'variant'>,
  ticked: boolean,
): Promise<void> {
  const source = ticked
    ? `INSERT OR REPLACE INTO box_purchases (box_id, product_id, variant, bought_quantity)
       SELECT box_id, product_id, variant, sum(quantity)
       FROM orders CROSS JOIN order_lines ON order_id = orders.id
       WHERE box_id = ? AND +product_id = ? AND variant = ? GROUP BY box_id`
    : 'DELETE FROM box_purchases WHERE box_id = ? AND product_id = ? AND variant = ?';
  return database.write(async (executor) => {
    await executor.runAsync(source, [boxId, productId, variant]);
  });
}
