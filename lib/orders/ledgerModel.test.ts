import fc from 'fast-check';

import {
  addBox,
  addContact,
  addProduct,
  buildLine,
  createTestDatabase,
} from '../../dev/testing/ledger';
import { dumpLedger, dumpRebuiltLedger } from '../../dev/testing/ledgerState';
import { allocateShippingFee } from '../boxes/allocation';
import { revertBoxMove, setOrdersBox } from '../boxes/boxMembers';
import { getBox } from '../boxes/boxQueries';
import { saveBox } from '../boxes/boxWrites';
import { convertAmount } from '../money/conversion';
import { applyContactPayment } from '../payments/contactPayment';
import { addPayment, addRefund, revertPaymentChange } from '../payments/payments';
import { setDefaultRate } from '../rates/rates';
import { readOrders } from './getOrder';
import { ORDER_DEFAULTS, type OrderInput } from './order';
import { deleteOrders, restoreOrders, revertOrderDeletion } from './orderDeletion';
import { revertOrderFlag, setOrderFlag } from './orderFlags';
import { saveOrder } from './saveOrder';

/** The model keeps only what the seller entered. Every total is recomputed from it. */
interface ModelOrder {
  input: OrderInput;
  boxId: string | null;
  deleted: boolean;
  payments: number[];
}

async function createLedger() {
  const database = await createTestDatabase();
  return {
    database,
    contacts: [await addContact(database), await addContact(database, { agentLevel: 2 })],
    products: [await addProduct(database), await addProduct(database, { purchaseCurrency: 'JPY' })],
    boxes: [await addBox(database), await addBox(database, { shippingFee: 1001 })],
    /** In the order of their numbers. */
    orders: [] as ModelOrder[],
  };
}

type Ledger = Awaited<ReturnType<typeof createLedger>>;
/** Returns an undo, and a model update that runs only if the step is not undone. */
type Step = (
  ledger: Ledger,
) => Promise<{ undo?: () => Promise<void>; update: () => unknown } | null>;

function pickItem<Item>(items: Item[], index: number) {
  return items[index % items.length];
}

function sumValues(values: number[]) {
  return values.reduce((sum, value) => sum + value, 0);
}

function getLineSale({ input }: ModelOrder) {
  return sumValues(input.lines.map((line) => line.unitSale * line.quantity));
}

function getBalance(order: ModelOrder) {
  return (
    getLineSale(order) + order.input.shippingFee - order.input.discount - sumValues(order.payments)
  );
}

function isPaid(order: ModelOrder) {
  return order.payments.length > 0 && getBalance(order) <= 0;
}

function listLiveOrders({ orders }: Ledger) {
  // The sort is stable, so orders of one date stay in the order of their numbers.
  return orders
    .filter((order) => !order.deleted)
    .sort((left, right) => left.input.orderDate.localeCompare(right.input.orderDate));
}

function convertToYuan(amount: number, fromCurrency: string, exchangeRate: string | null) {
  return convertAmount(amount, {
    fromCurrency,
    toCurrency: 'CNY',
    exchangeRate: exchangeRate ?? '1',
  });
}

const indexes = fc.nat(99);
const amounts = fc.oneof(fc.constant(0), fc.nat(50_000));
const positiveAmounts = fc.integer({ min: 1, max: 80_000 });
const rates = fc.constantFrom('0.048', '0.04753219', '0.051');
const lineSeeds = fc.record({
  index: indexes,
  quantity: fc.integer({ min: 1, max: 9 }),
  unitSale: amounts,
  unitCost: fc.option(amounts),
  exchangeRate: rates,
});
const orderSeeds = fc.record({
  lines: fc.array(lineSeeds, { minLength: 1, maxLength: 3 }),
  orderDate: fc.constantFrom('2025-12-31', '2026-01-01', '2026-02-15'),
  shippingFee: amounts,
  otherFees: amounts,
  shipped: fc.boolean(),
});

const saveSteps = fc
  .tuple(fc.option(indexes, { freq: 2 }), indexes, orderSeeds)
  .map(([orderIndex, contactIndex, seed]): Step => async (ledger) => {
    const order = orderIndex === null ? undefined : pickItem(listLiveOrders(ledger), orderIndex);
    const input = {
      ...ORDER_DEFAULTS,
      ...seed,
      id: order?.input.id ?? `order${ledger.orders.length}`,
      contactId: pickItem(ledger.contacts, contactIndex)!.id,
      saleCurrency: 'CNY',
      lines: seed.lines.map(({ index, ...line }) =>
        buildLine(pickItem(ledger.products, index)!, line),
      ),
    };
    await saveOrder(ledger.database, input);
    return {
      update: () =>
        order
          ? (order.input = input)
          : ledger.orders.push({ input, boxId: null, deleted: false, payments: [] }),
    };
  });

function buildOrderSteps<Value>(
  values: fc.Arbitrary<Value>,
  run: (ledger: Ledger, order: ModelOrder, value: Value) => ReturnType<Step>,
) {
  return fc.tuple(indexes, values).map(([index, value]): Step => async (ledger) => {
    const order = pickItem(listLiveOrders(ledger), index);
    return order ? run(ledger, order, value) : null;
  });
}

const deleteSteps = buildOrderSteps(fc.constant(null), async ({ database }, order) => {
  const undo = await deleteOrders(database, [order.input.id]);
  return {
    undo: () => revertOrderDeletion(database, undo),
    update: () => Object.assign(order, { deleted: true, boxId: null }),
  };
});

const restoreSteps = indexes.map((index): Step => async ({ database, orders }) => {
  const order = pickItem(
    orders.filter(({ deleted }) => deleted),
    index,
  );
  if (!order) return null;
  await restoreOrders(database, [order.input.id]);
  return { update: () => (order.deleted = false) };
});

const moveSteps = buildOrderSteps(
  fc.option(indexes),
  async ({ database, boxes }, order, boxIndex) => {
    const boxId = boxIndex === null ? null : pickItem(boxes, boxIndex)!.id;
    const undo = await setOrdersBox(database, [order.input.id], boxId);
    return { undo: () => revertBoxMove(database, undo), update: () => (order.boxId = boxId) };
  },
);

const feeSteps = fc
  .tuple(indexes, amounts, rates)
  .map(([index, shippingFee, feeExchangeRate]): Step => async ({ database, boxes }) => {
    const box = pickItem(boxes, index)!;
    const fee = { shippingFee, feeCurrency: 'JPY', feeExchangeRate };
    await saveBox(database, { ...box, ...fee });
    return { update: () => Object.assign(box, fee) };
  });

const defaultRateSteps = rates.map((exchangeRate): Step => async ({ database }) => {
  await setDefaultRate(database, { purchaseCurrency: 'JPY', saleCurrency: 'CNY', exchangeRate });
  return null;
});

const paymentSteps = buildOrderSteps(positiveAmounts, async ({ database }, order, amount) => {
  const change = await addPayment(database, { orderId: order.input.id, amount });
  return {
    undo: () => revertPaymentChange(database, change),
    update: () => order.payments.push(amount),
  };
});

const refundSteps = buildOrderSteps(positiveAmounts, async ({ database }, order, amount) => {
  const refund = addRefund(database, { orderId: order.input.id, amount });
  if (amount > sumValues(order.payments)) {
    await expect(refund).rejects.toMatchObject({ code: 'refundExceedsPayments' });
    return null;
  }
  const change = await refund;
  const credit = Math.max(-getBalance(order), 0);
  return {
    undo: () => revertPaymentChange(database, change),
    update: () => {
      order.input.discount += Math.max(amount - credit, 0);
      order.payments.push(-amount);
    },
  };
});

const paidSteps = buildOrderSteps(fc.constant(null), async ({ database }, order) => {
  const undo = await setOrderFlag(database, [order.input.id], 'paid', true);
  return {
    undo: () => revertOrderFlag(database, undo),
    update: () => isPaid(order) || order.payments.push(getBalance(order)),
  };
});

const contactPaymentSteps = buildOrderSteps(
  positiveAmounts,
  async (ledger, { input: { contactId } }, amount) => {
    const change = await applyContactPayment(ledger.database, {
      contactId,
      saleCurrency: 'CNY',
      amount,
    });
    const orders = listLiveOrders(ledger).filter((order) => order.input.contactId === contactId);
    const dueOrders = orders.filter((order) => getBalance(order) > 0);
    const lastOrder = dueOrders.pop() ?? orders[orders.length - 1]!;
    function update() {
      let remainingAmount = amount;
      for (const order of [...dueOrders, lastOrder]) {
        const part =
          order === lastOrder ? remainingAmount : Math.min(remainingAmount, getBalance(order));
        if (part > 0) order.payments.push(part);
        remainingAmount -= part;
      }
    }
    return { undo: () => revertPaymentChange(ledger.database, change), update };
  },
);

async function expectLedgerToMatchModel(ledger: Ledger) {
  const { database, orders } = ledger;
  const shares = new Map<ModelOrder, number>();
  for (const box of ledger.boxes) {
    const members = listLiveOrders(ledger).filter((order) => order.boxId === box.id);
    const fee = convertToYuan(box.shippingFee, box.feeCurrency, box.feeExchangeRate);
    allocateShippingFee(fee, members.map(getLineSale)).forEach((share, index) =>
      shares.set(members[index]!, share),
    );
    const actual = (await getBox(database, box.id))!;
    expect(sumValues(actual.orders.map((order) => order.boxShare))).toBe(
      members.length > 0 ? fee : 0,
    );
    expect(actual.profit).toBe(sumValues(actual.orders.map((order) => order.profit)));
  }

  const actualOrders = await database.read((executor) =>
    readOrders(
      executor,
      orders.map(({ input }) => input.id),
    ),
  );
  expect(actualOrders.sort((left, right) => left.number - right.number)).toMatchObject(
    orders.map((order) => {
      const { lines, shippingFee, discount, otherFees } = order.input;
      const costs = lines.map((line) =>
        convertToYuan(
          (line.unitCost ?? 0) * line.quantity,
          line.purchaseCurrency,
          line.exchangeRate,
        ),
      );
      return {
        sale: getLineSale(order) + shippingFee - discount,
        cost: sumValues(costs) + otherFees + (shares.get(order) ?? 0),
        amountDue: Math.max(getBalance(order), 0),
        paid: isPaid(order),
        box: order.boxId === null ? null : { id: order.boxId },
        deletedAt: order.deleted ? expect.any(Number) : null,
      };
    }),
  );
  expect(await dumpLedger(database)).toEqual(await dumpRebuiltLedger(database));
}

test('after any sequence of writes and undos, every stored total equals a fresh calculation', async () => {
  const steps = fc.oneof(
    { arbitrary: saveSteps, weight: 4 },
    { arbitrary: moveSteps, weight: 4 },
    ...[
      deleteSteps,
      restoreSteps,
      feeSteps,
      defaultRateSteps,
      paymentSteps,
      refundSteps,
      paidSteps,
      contactPaymentSteps,
    ].map((arbitrary) => ({ arbitrary, weight: 1 })),
  );
  const isUndone = fc.nat(3).map((value) => value === 0);
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(steps, isUndone), { minLength: 20, maxLength: 40 }),
      async (sequence) => {
        const ledger = await createLedger();
        for (const [runStep, shouldUndo] of sequence) {
          const result = await runStep(ledger);
          if (shouldUndo && result?.undo) await result.undo();
          else result?.update();
          await expectLedgerToMatchModel(ledger);
        }
        await ledger.database.close();
      },
    ),
    { seed: 1, numRuns: 20 },
  );
});
