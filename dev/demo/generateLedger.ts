import { buildBoxInput, type BoxInput } from '../../lib/boxes/box';
import { insertBoxes } from '../../lib/boxes/boxWrites';
import type { ContactInput } from '../../lib/contacts/contact';
import { insertContacts } from '../../lib/contacts/contactRows';
import type { SqlExecutor } from '../../lib/database/connection';
import type { Database } from '../../lib/database/database';
import { runWithoutTriggers } from '../../lib/database/derivedTables';
import { createId } from '../../lib/database/id';
import { addDays, getToday, type LocalDate } from '../../lib/dates/localDate';
import { insertOrders, type NewOrder } from '../../lib/orders/insertOrders';
import { ORDER_DEFAULTS } from '../../lib/orders/order';
import type { ProductInput } from '../../lib/products/product';
import { insertProducts } from '../../lib/products/productRows';
import { insertStatus } from '../../lib/statuses/statuses';
import { generateContact, generateProduct } from './generatedCatalog';
import { createRandom, type Random } from './random';
import { buildSampleLine, getEntryTime, SAMPLE_RATES, writeSampleSettings } from './sampleData';

export interface LedgerSize {
  orderCount: number;
  contactCount: number;
  productCount: number;
  /** The orders are spread evenly over this many years, ending today. */
  years: number;
  seed: number;
}

interface Generator extends LedgerSize {
  random: Random;
  today: LocalDate;
  contacts: ContactInput[];
  products: ProductInput[];
  statusIds: string[];
}

/** Each run of this many orders shares a box, which about 60% of them join. */
const ORDERS_PER_BOX = 50;
const ORDERS_PER_BATCH = 40 * ORDERS_PER_BOX;
/** The newest orders are still in progress; nearly all older ones are paid and shipped. */
const OPEN_ORDER_COUNT = 200;

function generateOrder(generator: Generator, index: number, boxId: string): NewOrder {
  const { random, orderCount } = generator;
  const newerCount = orderCount - 1 - index;
  const age = Math.floor((newerCount * generator.years * 365) / orderCount);
  const orderDate = addDays(generator.today, -age);
  const doneProbability = newerCount < OPEN_ORDER_COUNT ? 0.5 : 0.99;
  const contact = random.pickSkewedItem(generator.contacts);
  const paid = random.nextBoolean(doneProbability);
  const shipped = random.nextBoolean(doneProbability);
  const hasTracking = shipped && random.nextBoolean(0.5);
  return {
    ...ORDER_DEFAULTS,
    id: createId(),
    contactId: contact.id,
    orderDate,
    saleCurrency: 'CNY',
    lines: Array.from({ length: random.nextInteger(1, 5) }, () =>
      buildSampleLine(random.pickSkewedItem(generator.products), contact, random.nextInteger(1, 4)),
    ),
    shippingFee: random.pickItem([0, 1000, 1200]),
    otherFees: random.nextBoolean(0.1) ? 300 : 0,
    discount: random.nextBoolean(0.1) ? 500 : 0,
    supplierPaid: random.nextBoolean(doneProbability),
    shipped,
    statusId: random.nextBoolean(0.1) ? random.pickSkewedItem(generator.statusIds) : null,
    trackingNumber: hasTracking ? `SF${random.nextInteger(2e12, 9e12)}` : null,
    carrierCode: hasTracking ? 'sf' : null,
    paid,
    deposits: random.nextBoolean(0.15) ? [{ amount: 1000, paymentDate: orderDate }] : [],
    boxId: random.nextBoolean(0.6) ? boxId : null,
    createdAt: getEntryTime(orderDate),
  };
}

async function insertBatch(
  executor: SqlExecutor,
  generator: Generator,
  startIndex: number,
): Promise<void> {
  const endIndex = Math.min(startIndex + ORDERS_PER_BATCH, generator.orderCount);
  const boxes: (BoxInput & { createdAt?: number })[] = [];
  const orders: NewOrder[] = [];
  for (let boxStart = startIndex; boxStart < endIndex; boxStart += ORDERS_PER_BOX) {
    const boxId = createId();
    const boxOrders = Array.from(
      { length: Math.min(ORDERS_PER_BOX, endIndex - boxStart) },
      (_, offset) => generateOrder(generator, boxStart + offset, boxId),
    );
    orders.push(...boxOrders);
    boxes.push({
      ...buildBoxInput(boxId, `Box ${boxStart / ORDERS_PER_BOX + 1}`, 'CNY', 'JPY'),
      shippingFee: generator.random.nextInteger(80, 200) * 100,
      feeExchangeRate: SAMPLE_RATES.JPY ?? null,
      createdAt: boxOrders[0]?.createdAt,
    });
  }
  await insertBoxes(executor, boxes);
  await insertOrders(executor, orders);
}

/** Fills an empty ledger with orders of 3 lines on average. `seed` fixes everything but the ids. */
export function generateLedger(database: Database, size: LedgerSize): Promise<void> {
  const random = createRandom(size.seed);
  const today = getToday();
  const contacts = Array.from({ length: size.contactCount }, () => generateContact(random));
  const products = Array.from({ length: size.productCount }, () => generateProduct(random));
  return database.write((executor) =>
    runWithoutTriggers(executor, async () => {
      await writeSampleSettings(executor, today);
      const statusIds: string[] = [];
      for (const label of ['Rush', 'Gift', 'Pre-order']) {
        statusIds.push((await insertStatus(executor, label)).id);
      }
      await insertContacts(executor, contacts);
      await insertProducts(executor, products);
      const generator = { ...size, random, today, contacts, products, statusIds };
      for (let index = 0; index < size.orderCount; index += ORDERS_PER_BATCH) {
        await insertBatch(executor, generator, index);
      }
    }),
  );
}
