/** A derived table that sums the lines of the orders that are not deleted, by product and period. */
export interface ProductRollup {
  table: string;
  /** The length of the prefix of `order_date` that names the period. */
  periodLength: number;
}

/** The SQL names of a line and its order, and the clause that selects them. */
interface LineSource {
  line: string;
  order: string;
  clause: string;
}

const KEY_COLUMNS = 'sale_currency, period, product_id';
const SUM_COLUMNS = ['line_count', 'item_count', 'sale_total', 'cost_total'];

function getKeyExpressions({ periodLength }: ProductRollup, { line, order }: LineSource): string {
  return `${order}.sale_currency, substr(${order}.order_date, 1, ${periodLength}), ${line}.product_id`;
}

function getSumExpressions({ line }: LineSource): string[] {
  return ['1', `${line}.quantity`, `${line}.line_sale`, `ifnull(${line}.line_cost, 0)`];
}

function selectChangedLine(row: 'OLD' | 'NEW'): LineSource {
  const clause = `FROM orders WHERE number = ${row}.order_number AND deleted_at IS NULL`;
  return { line: row, order: 'orders', clause };
}

function selectLinesOfChangedOrder(row: 'OLD' | 'NEW'): LineSource {
  const clause = `FROM order_lines WHERE order_id = ${row}.id AND ${row}.deleted_at IS NULL`;
  return { line: 'order_lines', order: row, clause };
}

function buildUpsert(rollup: ProductRollup, source: LineSource, operator: '+' | '-'): string {
  const changes = SUM_COLUMNS.map((name) => `${name} = ${name} ${operator} excluded.${name}`);
  return `INSERT INTO ${rollup.table}
    SELECT ${getKeyExpressions(rollup, source)}, ${getSumExpressions(source).join(', ')}
    ${source.clause} ON CONFLICT (${KEY_COLUMNS}) DO UPDATE SET ${changes.join(', ')};`;
}

function buildSubtraction(rollup: ProductRollup, source: LineSource): string {
  return `${buildUpsert(rollup, source, '-')}
    DELETE FROM ${rollup.table} WHERE line_count = 0
      AND (${KEY_COLUMNS}) IN (SELECT ${getKeyExpressions(rollup, source)} ${source.clause});`;
}

/** Returns the statements that create the table and the triggers that maintain it. */
export function buildProductRollupSql(rollup: ProductRollup): string {
  const { table } = rollup;
  return `
    CREATE TABLE ${table} (
      sale_currency TEXT NOT NULL, period TEXT NOT NULL, product_id TEXT NOT NULL,
      ${SUM_COLUMNS.map((name) => `${name} INTEGER NOT NULL`).join(', ')},
      PRIMARY KEY (${KEY_COLUMNS})
    ) STRICT, WITHOUT ROWID;
    CREATE TRIGGER ${table}_after_line_insert AFTER INSERT ON order_lines
      BEGIN ${buildUpsert(rollup, selectChangedLine('NEW'), '+')} END;
    CREATE TRIGGER ${table}_after_line_delete AFTER DELETE ON order_lines
      BEGIN ${buildSubtraction(rollup, selectChangedLine('OLD'))} END;
    CREATE TRIGGER ${table}_after_order_update
      AFTER UPDATE OF order_date, sale_currency, deleted_at ON orders
      BEGIN
        ${buildSubtraction(rollup, selectLinesOfChangedOrder('OLD'))}
        ${buildUpsert(rollup, selectLinesOfChangedOrder('NEW'), '+')}
      END;`;
}

/** Returns the statements that recompute `months` from the order lines, and `years` from `months`. */
export function buildProductRollupRebuildSql(months: ProductRollup, years: ProductRollup): string {
  const source: LineSource = {
    line: 'order_lines',
    order: 'orders',
    clause: `FROM order_lines NOT INDEXED CROSS JOIN orders ON number = order_number
      WHERE deleted_at IS NULL`,
  };
  const lineSums = getSumExpressions(source).map((expression) => `sum(${expression})`);
  const monthSums = SUM_COLUMNS.map((name) => `sum(${name})`);
  return `
    DELETE FROM ${months.table};
    INSERT INTO ${months.table}
      SELECT ${getKeyExpressions(months, source)}, ${lineSums.join(', ')}
      ${source.clause} GROUP BY 1, 2, 3;
    DELETE FROM ${years.table};
    INSERT INTO ${years.table}
      SELECT sale_currency, substr(period, 1, ${years.periodLength}), product_id, ${monthSums.join(', ')}
      FROM ${months.table} GROUP BY 1, 2, 3;`;
}
