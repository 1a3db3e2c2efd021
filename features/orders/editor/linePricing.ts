import type { Database } from '../../../lib/database/database';
import { formatOptionalAmount } from '../../../lib/money/format';
import { prefillLine, type PrefillContext } from '../../../lib/orders/linePrefill';
import type { PriceLevel, Product } from '../../../lib/products/product';
import { getProducts } from '../../../lib/products/productQueries';
import { findDefaultRate } from '../../../lib/rates/rates';
import { USER_CHANGE, type OrderForm } from './orderForm';

/** Fills the rate of `purchaseCurrency` from Settings, unless the order already has one. */
export function prefillRate(
  form: OrderForm,
  purchaseCurrency: string,
  { rates, saleCurrency }: PrefillContext,
): void {
  if (form.getValues(`rates.${purchaseCurrency}`)) return;
  form.setValue(
    `rates.${purchaseCurrency}`,
    findDefaultRate(rates, purchaseCurrency, saleCurrency) ?? '',
  );
}

/** A line keeps its typed price when `product` has none for the level, or is not saved yet. */
export function setLinePriceLevel(
  form: OrderForm,
  index: number,
  level: PriceLevel,
  product: Product | null | undefined,
  context: PrefillContext,
): void {
  const line = product && prefillLine(product, level, context);
  form.setValue(`lines.${index}.priceLevel`, level, USER_CHANGE);
  form.setValue(`lines.${index}.retailFallback`, line?.retailFallback ?? false, USER_CHANGE);
  if (!line || line.unitSale === null) return;
  form.setValue(
    `lines.${index}.unitSale`,
    formatOptionalAmount(line.unitSale, context.saleCurrency),
    USER_CHANGE,
  );
}

export async function repriceLines(
  database: Database,
  form: OrderForm,
  level: PriceLevel,
  context: PrefillContext,
): Promise<void> {
  const products = await getProducts(
    database,
    form.getValues('lines').map((line) => line.productId),
  );
  const productsById = new Map(products.map((product) => [product.id, product]));
  form
    .getValues('lines')
    .forEach(({ productId }, index) =>
      setLinePriceLevel(form, index, level, productsById.get(productId), context),
    );
}
