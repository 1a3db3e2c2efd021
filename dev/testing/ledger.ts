import { buildBoxInput, type Box, type BoxInput } from '../../lib/boxes/box';
import { saveBox } from '../../lib/boxes/boxWrites';
import { buildContactInput, type Contact, type ContactInput } from '../../lib/contacts/contact';
import { saveContact } from '../../lib/contacts/contactWrites';
import { openDatabase, type Database } from '../../lib/database/database';
import { createId } from '../../lib/database/id';
import { getToday } from '../../lib/dates/localDate';
import {
  ORDER_DEFAULTS,
  type Order,
  type OrderInput,
  type OrderLineInput,
} from '../../lib/orders/order';
import { saveOrder } from '../../lib/orders/saveOrder';
import { buildProductInput, type Product, type ProductInput } from '../../lib/products/product';
import { getProduct } from '../../lib/products/productQueries';
import { saveProduct } from '../../lib/products/productWrites';
import { openSqliteConnection } from '../node/sqlite';

/** `product` supplies the line's id, name, retail price and cost. */
export type LineOverrides = Partial<OrderLineInput> & { product?: Product };

export type OrderOverrides = Partial<Omit<OrderInput, 'lines'>> & {
  lines?: LineOverrides[];
  paid?: boolean;
};

export function createTestDatabase(): Promise<Database> {
  return openDatabase(openSqliteConnection());
}

/** Defaults to "Lip balm", bought for 60.00 CNY and sold for 100.00. */
export function addProduct(
  database: Database,
  overrides: Partial<ProductInput> = {},
): Promise<Product> {
  return saveProduct(database, {
    ...buildProductInput(createId(), 'Lip balm', 'CNY'),
    purchasePrice: 6000,
    retailPrice: 10_000,
    ...overrides,
  });
}

/** Defaults to the customer "Lin Yue". An `agentLevel` makes the contact an agent. */
export function addContact(
  database: Database,
  overrides: Partial<ContactInput> = {},
): Promise<Contact> {
  return saveContact(database, {
    ...buildContactInput(createId(), 'Lin Yue'),
    kind: overrides.agentLevel ? 'agent' : 'customer',
    ...overrides,
  });
}

export function buildLine(
  product: Product,
  overrides: Partial<OrderLineInput> = {},
): OrderLineInput {
  return {
    productId: product.id,
    name: product.name,
    variant: '',
    quantity: 1,
    priceLevel: 0,
    retailFallback: false,
    unitSale: product.retailPrice ?? 0,
    unitCost: product.purchasePrice,
    purchaseCurrency: product.purchaseCurrency,
    exchangeRate: null,
    ...overrides,
  };
}

/** Builds an unsaved order for today, and adds a default contact or product where none is given. */
export async function buildOrderInput(
  database: Database,
  { lines = [{}], ...overrides }: Omit<OrderOverrides, 'paid'> = {},
): Promise<OrderInput> {
  const saleCurrency = overrides.saleCurrency ?? 'CNY';
  const orderLines: OrderLineInput[] = [];
  for (const { product, ...line } of lines) {
    const lineProduct =
      product ??
      (line.productId ? await getProduct(database, line.productId) : null) ??
      (await addProduct(database, {
        name: line.name ?? 'Lip balm',
        purchaseCurrency: saleCurrency,
      }));
    orderLines.push(buildLine(lineProduct, line));
  }
  return {
    ...ORDER_DEFAULTS,
    id: createId(),
    orderDate: getToday(),
    saleCurrency,
    ...overrides,
    contactId: overrides.contactId ?? (await addContact(database)).id,
    lines: orderLines,
  };
}

/** Defaults to one unpaid line with a sale of 100.00 CNY and a cost of 60.00. */
export async function addOrder(
  database: Database,
  { paid = false, ...overrides }: OrderOverrides = {},
): Promise<Order> {
  return saveOrder(database, await buildOrderInput(database, overrides), paid ? 'on' : 'unchanged');
}

/** Defaults to "Tokyo box" in CNY, with no fee. */
export async function addBox(
  database: Database,
  { orderIds = [], ...overrides }: Partial<BoxInput> & { orderIds?: string[] } = {},
): Promise<Box> {
  const defaults = buildBoxInput(createId(), 'Tokyo box', overrides.saleCurrency ?? 'CNY');
  return (await saveBox(database, { ...defaults, ...overrides }, orderIds)).box;
}
