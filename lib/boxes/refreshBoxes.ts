import type { SqlExecutor } from '../database/connection';
import { LedgerError } from '../database/ledgerError';
import { groupRows, JSON_LIST, updateRows } from '../database/statements';
import { allocateShippingFee } from './allocation';

interface MemberRow {
  id: string;
  boxId: string;
  convertedFee: number;
  hasBoxCurrency: number;
  lineSaleTotal: number;
  boxShare: number;
  ownCost: number;
}

/**
 * Recomputes the shares and purchase ticks of `boxIds`, skipping nulls. Every write that changes a
 * member, the membership or the fee ends with this call, in the same transaction.
 */
export async function refreshBoxes(
  executor: SqlExecutor,
  boxIds: readonly (string | null)[],
): Promise<void> {
  const ids = Array.from(new Set(boxIds)).filter((id) => id !== null);
  if (ids.length === 0) return;
  await reallocateFees(executor, ids);
  await capBoughtQuantities(executor, ids);
}

async function reallocateFees(executor: SqlExecutor, boxIds: readonly string[]): Promise<void> {
  const members = await executor.getAllAsync<MemberRow>(
    `SELECT orders.id, box_id AS boxId, converted_fee AS convertedFee,
       orders.sale_currency = boxes.sale_currency AS hasBoxCurrency,
       line_sale_total AS lineSaleTotal, box_share AS boxShare, cost_total - box_share AS ownCost
     FROM boxes CROSS JOIN orders ON box_id = boxes.id
     WHERE boxes.id IN ${JSON_LIST} ORDER BY boxes.id, order_date, number`,
    [JSON.stringify(boxIds)],
  );
  const foreignMember = members.find((member) => !member.hasBoxCurrency);
  if (foreignMember) {
    throw new LedgerError(
      'saleCurrencyMismatch',
      `order ${foreignMember.id} is not in the sale currency of box ${foreignMember.boxId}`,
    );
  }

  const rows = Array.from(groupRows(members, (member) => member.boxId).values()).flatMap(
    (boxMembers) => {
      const orderValues = boxMembers.map((member) => member.lineSaleTotal);
      const shares = allocateShippingFee(boxMembers[0]?.convertedFee ?? 0, orderValues);
      return boxMembers.flatMap(({ id, boxShare, ownCost }, index) => {
        const share = shares[index] ?? 0;
        return share === boxShare ? [] : [{ id, box_share: share, cost_total: ownCost + share }];
      });
    },
  );
  await updateRows(executor, 'orders', rows);
}

/** A tick follows a quantity down, so that any later rise unticks the row. */
async function capBoughtQuantities(
  executor: SqlExecutor,
  boxIds: readonly string[],
): Promise<void> {
  const parameters = [JSON.stringify(boxIds)];
  await executor.runAsync(
    `WITH required AS MATERIALIZED (
       SELECT box_id, product_id, variant, sum(quantity) AS quantity
       FROM orders CROSS JOIN order_lines ON order_id = orders.id
       WHERE box_id IN (SELECT box_id FROM box_purchases WHERE box_id IN ${JSON_LIST})
       GROUP BY box_id, product_id, variant)
     UPDATE box_purchases SET bought_quantity = min(bought_quantity, ifnull(
       (SELECT quantity FROM required WHERE required.box_id = box_purchases.box_id
          AND required.product_id = box_purchases.product_id
          AND required.variant = box_purchases.variant), 0))
     WHERE box_id IN ${JSON_LIST}`,
    [...parameters, ...parameters],
  );
  await executor.runAsync(
    `DELETE FROM box_purchases WHERE box_id IN ${JSON_LIST} AND bought_quantity = 0`,
    parameters,
  );
}
