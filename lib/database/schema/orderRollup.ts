/** A derived table that holds `order_count` and sums over the orders that are not deleted. */
export interface OrderRollup {
  table: string;
  /** Column name → its type, and its expression in which `$` stands for the order row. */
  keys: Record<string, { type: 'TEXT' | 'INTEGER'; expression: string }>;
  /** Column name → the expression to sum. */
  sums: Record<string, string>;
  /** Restricts the orders that are counted. */
  condition?: string;
  /** A table constraint. */
  constraint?: string;
}

function bindRow(expression: string, row: string): string {
  return expression.replace(/\$/g, row);
}

function getCondition({ condition }: OrderRollup): string {
  return condition ? `$.deleted_at IS NULL AND ${condition}` : '$.deleted_at IS NULL';
}

function getKeyExpressions({ keys }: OrderRollup): string {
  return Object.values(keys)
    .map((key) => key.expression)
    .join(', ');
}

function buildAddition(rollup: OrderRollup): string {
  const { table, keys, sums } = rollup;
  const increments = Object.keys(sums).map((name) => `${name} = ${name} + excluded.${name}`);
  return bindRow(
    `INSERT INTO ${table}
     SELECT ${getKeyExpressions(rollup)}, 1, ${Object.values(sums).join(', ')}
     WHERE ${getCondition(rollup)}
     ON CONFLICT (${Object.keys(keys).join(', ')})
     DO UPDATE SET order_count = order_count + 1, ${increments.join(', ')};`,
    'NEW',
  );
}

function buildSubtraction(rollup: OrderRollup): string {
  const { table, keys, sums } = rollup;
  const decrements = Object.entries(sums).map(([name, sum]) => `${name} = ${name} - (${sum})`);
  const keyMatch = Object.entries(keys)
    .map(([name, key]) => `${name} = (${key.expression})`)
    .join(' AND ');
  return bindRow(
    `UPDATE ${table} SET order_count = order_count - 1, ${decrements.join(', ')}
     WHERE ${keyMatch} AND ${getCondition(rollup)};
     DELETE FROM ${table} WHERE ${keyMatch} AND order_count = 0;`,
    'OLD',
  );
}

/** Returns the statements that create the table and the triggers that maintain it. */
export function buildRollupSql(rollup: OrderRollup): string {
  const { table, keys, sums, constraint } = rollup;
  const definitions = [
    ...Object.entries(keys).map(([name, key]) => `${name} ${key.type} NOT NULL`),
    ...['order_count', ...Object.keys(sums)].map((name) => `${name} INTEGER NOT NULL`),
    `PRIMARY KEY (${Object.keys(keys).join(', ')})`,
    ...(constraint ? [constraint] : []),
  ];
  const expressions = [getKeyExpressions(rollup), getCondition(rollup), ...Object.values(sums)];
  const inputColumns = new Set(expressions.join(' ').match(/\$\.\w+/g));
  const watchedColumns = Array.from(inputColumns, (column) => column.slice('$.'.length));
  return `
    CREATE TABLE ${table} (${definitions.join(', ')}) STRICT, WITHOUT ROWID;
    CREATE TRIGGER ${table}_after_insert AFTER INSERT ON orders
      BEGIN ${buildAddition(rollup)} END;
    CREATE TRIGGER ${table}_after_delete AFTER DELETE ON orders
      BEGIN ${buildSubtraction(rollup)} END;
    CREATE TRIGGER ${table}_after_update AFTER UPDATE OF ${watchedColumns.join(', ')} ON orders
      BEGIN ${buildSubtraction(rollup)} ${buildAddition(rollup)} END;`;
}

/** Returns the statements that recompute the table from `orders`. */
export function buildRollupRebuildSql(rollup: OrderRollup): string {
  const sums = Object.values(rollup.sums).map((sum) => `sum(${sum})`);
  return bindRow(
    `DELETE FROM ${rollup.table};
     INSERT INTO ${rollup.table}
     SELECT ${getKeyExpressions(rollup)}, count(*), ${sums.join(', ')}
     FROM orders NOT INDEXED WHERE ${getCondition(rollup)} GROUP BY ${getKeyExpressions(rollup)};`,
    'orders',
  );
}
