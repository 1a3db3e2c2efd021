import type { ContactInput } from '../../lib/contacts/contact';
import { createId } from '../../lib/database/id';
import { addDays, type LocalDate } from '../../lib/dates/localDate';
import type { NewOrder } from '../../lib/orders/insertOrders';
import { ORDER_DEFAULTS } from '../../lib/orders/order';
import type { ProductInput } from '../../lib/products/product';
import type { Language } from '../../locales';
import { createRandom, getItem, type Random } from './random';
import { buildSampleLine, getEntryTime, translateText } from './sampleData';

export interface DemoContext {
  today: LocalDate;
  language: Language;
  products: ProductInput[];
  contacts: ContactInput[];
  statusIds: Record<'rush' | 'gift' | 'preorder', string>;
  /** Newest first. */
  boxIds: string[];
}

type LineSeed = [productIndex: number, quantity: number, variant?: string];

export const DEMO_DAY_COUNT = 365;
export const DEMO_BOX_COUNT = 12;

const DAYS_PER_BOX = 5;
const SCRIPTED_DAY_COUNT = 2;
const SEED = 2027;

/** Returns the age in days of the oldest order that the box at `boxIndex` can hold. */
export function getBoxAge(boxIndex: number): number {
  return boxIndex * DAYS_PER_BOX + SCRIPTED_DAY_COUNT - 1;
}

function buildOrder(
  { today, products }: DemoContext,
  age: number,
  contact: ContactInput,
  lines: LineSeed[],
): NewOrder {
  const orderDate = addDays(today, -age);
  return {
    ...ORDER_DEFAULTS,
    id: createId(),
    contactId: contact.id,
    orderDate,
    saleCurrency: 'CNY',
    createdAt: getEntryTime(orderDate),
    lines: lines.map(([productIndex, quantity, variant]) =>
      buildSampleLine(getItem(products, productIndex), contact, quantity, variant),
    ),
  };
}

function buildPastOrder(context: DemoContext, random: Random, age: number): NewOrder {
  const contact = random.pickSkewedItem(context.contacts);
  const pickedProducts = new Set(
    Array.from({ length: random.nextInteger(1, 3) }, () => random.pickSkewedItem(context.products)),
  );
  const lines = Array.from(pickedProducts, (product): LineSeed => {
    const maxQuantity = contact.agentLevel && product.purchaseCurrency === 'JPY' ? 5 : 2;
    return [context.products.indexOf(product), random.nextInteger(1, maxQuantity)];
  });
  const order = buildOrder(context, age, contact, lines);
  const boxIndex = Math.ceil((age - SCRIPTED_DAY_COUNT + 1) / DAYS_PER_BOX);
  const isFromJapan = order.lines.every((line) => line.purchaseCurrency === 'JPY');
  const paid = age > 20 || random.nextBoolean(0.6);
  const hasDeposit = !paid && random.nextBoolean(0.5);
  return {
    ...order,
    shippingFee: random.pickItem([0, 0, 1000, 1200]),
    discount: random.nextBoolean(0.08) ? 500 : 0,
    otherFees: random.nextBoolean(0.15) ? 300 : 0,
    supplierPaid: true,
    shipped: boxIndex > 1,
    boxId: isFromJapan ? (context.boxIds[boxIndex] ?? null) : null,
    paid,
    deposits: hasDeposit ? [{ amount: 3000, paymentDate: order.orderDate }] : [],
  };
}

/** Yesterday's and today's orders, which show each state on the first screen. */
function buildRecentOrders(context: DemoContext): NewOrder[] {
  const { today, language, statusIds } = context;
  const boxId = getItem(context.boxIds, 0);
  const rose = translateText(['Rose', '玫瑰色'], language);

  function buildFor(contactIndex: number, age: number, ...lines: LineSeed[]): NewOrder {
    return buildOrder(context, age, getItem(context.contacts, contactIndex), lines);
  }

  return [
    { ...buildFor(6, 1, [13, 1, 'M']), statusId: statusIds.preorder },
    { ...buildFor(5, 1, [5, 3], [6, 2]), supplierPaid: true },
    {
      ...buildFor(4, 1, [10, 1]),
      paid: true,
      supplierPaid: true,
      shipped: true,
      trackingNumber: 'SF1000000000002',
      carrierCode: 'sf',
    },
    { ...buildFor(3, 0, [4, 4]), paid: true, discount: 8800, statusId: statusIds.gift },
    { ...buildFor(2, 0, [2, 6]), boxId },
    { ...buildFor(1, 0, [3, 1]), paid: true, supplierPaid: true, boxId },
    {
      ...buildFor(0, 0, [0, 2], [1, 3, rose]),
      shippingFee: 1200,
      supplierPaid: true,
      statusId: statusIds.rush,
      boxId,
      deposits: [{ amount: 20_000, paymentDate: today }],
      trackingNumber: 'SF1000000000001',
      carrierCode: 'sf',
      note: translateText(['Needs it before the 20th', '20 号之前要收到'], language),
    },
  ];
}

/** Oldest first. Business grows over the year. */
export function buildDemoOrders(context: DemoContext): NewOrder[] {
  const random = createRandom(SEED);
  const orders: NewOrder[] = [];
  for (let age = DEMO_DAY_COUNT; age >= SCRIPTED_DAY_COUNT; age -= 1) {
    const orderCount = age < 120 ? random.nextInteger(1, 3) : random.nextInteger(0, 3);
    for (let index = 0; index < orderCount; index += 1) {
      orders.push(buildPastOrder(context, random, age));
    }
  }
  return [...orders, ...buildRecentOrders(context)];
}
