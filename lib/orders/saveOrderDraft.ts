import type { SqlExecutor } from '../database/connection';
import type { Database } from '../database/database';
import { buildProductInput, RETAIL_LEVEL, type ProductInput } from '../products/product';
import { insertProducts, readProducts } from '../products/productRows';
import { findDefaultRate, readDefaultRates, writeDefaultRate } from '../rates/rates';
import { readSettings } from '../settings/settings';
import type { Order, OrderInput, OrderLineInput } from './order';
import type { OrderDraft } from './orderDraft';
import { parseOrderDraft } from './parseOrderDraft';
import { writeOrder } from './saveOrder';

/** The line's price becomes the product's price at the line's level. */
function buildProductFromLine(line: OrderLineInput, isCurrentSaleCurrency: boolean): ProductInput {
  const product = buildProductInput(line.productId, line.name, line.purchaseCurrency);
  const price = isCurrentSaleCurrency ? line.unitSale : null;
  return {
    ...product,
    purchasePrice: line.unitCost,
    retailPrice: line.priceLevel === RETAIL_LEVEL ? price : null,
    agentPrices: product.agentPrices.map((_, index) =>
      index + 1 === line.priceLevel ? price : null,
    ),
  };
}

async function createMissingProducts(
  executor: SqlExecutor,
  { lines, saleCurrency }: OrderInput,
): Promise<void> {
  const products = await readProducts(
    executor,
    lines.map((line) => line.productId),
  );
  const knownIds = new Set(products.map((product) => product.id));
  const isCurrentSaleCurrency = (await readSettings(executor)).saleCurrency === saleCurrency;
  const newProducts: ProductInput[] = [];
  for (const line of lines) {
    if (knownIds.has(line.productId)) continue;
    knownIds.add(line.productId);
    newProducts.push(buildProductFromLine(line, isCurrentSaleCurrency));
  }
  await insertProducts(executor, newProducts);
}

/** A rate becomes the default only for a currency that has none, so it is asked for once. */
async function createMissingDefaultRates(
  executor: SqlExecutor,
  { lines, saleCurrency }: OrderInput,
): Promise<void> {
  const defaultRates = await readDefaultRates(executor);
  const ratesByCurrency = new Map(lines.map((line) => [line.purchaseCurrency, line.exchangeRate]));
  for (const [purchaseCurrency, exchangeRate] of ratesByCurrency) {
    if (
      exchangeRate !== null &&
      findDefaultRate(defaultRates, purchaseCurrency, saleCurrency) === null
    ) {
      await writeDefaultRate(executor, { purchaseCurrency, saleCurrency, exchangeRate });
    }
  }
}

/** Saves a validated draft, with the products and rates that it introduces, in one transaction. */
export function saveOrderDraft(database: Database, draft: OrderDraft): Promise<Order> {
  const input = parseOrderDraft(draft);
  return database.write(async (executor) => {
    await createMissingProducts(executor, input);
    // The rate of an old order that is being edited is not today's rate.
    if (draft.baseUpdatedAt === null) await createMissingDefaultRates(executor, input);
    return writeOrder(executor, input, draft.paidSwitch);
  });
}
