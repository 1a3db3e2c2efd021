import type { Database } from '../database/database';
import { getRequiredRow } from '../database/statements';
import { CURRENT_CURRENCY_FIRST } from '../settings/settings';

/** Sums of a product's order lines in one sale currency. Fees and discounts belong to orders. */
export interface ProductTotals {
  saleCurrency: string;
  itemCount: number;
  sale: number;
  profit: number;
}

export interface ProductSales {
  /** The current sale currency first. */
  totals: ProductTotals[];
  /** Lines without a cost, which count as 0 in `profit`. */
  missingCostCount: number;
}

// The IN lists supply the leading key columns, so the totals are found by seeks, not by a scan.
export function getProductSales(database: Database, productId: string): Promise<ProductSales> {
  return database.read(async (executor) => {
    const totals = await executor.getAllAsync<ProductTotals>(
      `SELECT sale_currency AS saleCurrency, sum(item_count) AS itemCount, sum(sale_total) AS sale,
         sum(sale_total - cost_total) AS profit
       FROM product_year_totals
       WHERE sale_currency IN (SELECT sale_currency FROM currency_totals)
         AND period IN (SELECT substr(order_date, 1, 4) FROM order_day_totals) AND product_id = ?
       GROUP BY sale_currency
       ${CURRENT_CURRENCY_FIRST}`,
      [productId],
    );
    const { missingCostCount } = await getRequiredRow<{ missingCostCount: number }>(
      executor,
      `SELECT count(*) AS missingCostCount
       FROM order_lines INDEXED BY order_lines_with_missing_cost
       CROSS JOIN orders ON orders.number = order_lines.order_number
       WHERE product_id = ? AND line_cost IS NULL AND deleted_at IS NULL`,
      [productId],
    );
    return { totals, missingCostCount };
  });
}
