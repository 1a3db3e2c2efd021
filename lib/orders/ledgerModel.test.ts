import fc from 'fast-check';

import { buildLine } from '../../dev/testing/ledger';
import {
  addModelTransfer,
  createLedger,
  expectLedgerToMatchModel,
  getBalance,
  getPaidTotal,
  isPaid,
  listLiveOrders,
  removeModelTransfer,
  reverseModelTransfers,
  type Ledger,
  type ModelOrder,
} from '../../dev/testing/ledgerModel';
import { revertBoxMove, setOrdersBox } from '../boxes/boxMembers';
import { saveBox } from '../boxes/boxWrites';
import { applyContactCredit } from '../payments/contactCredit';
import { applyContactPayment } from '../payments/contactPayment';
import { addPayment, addRefund, removePayment, revertPaymentChange } from '../payments/payments';
import { setDefaultRate } from '../rates/rates';
import { getOrder } from './getOrder';
import { ORDER_DEFAULTS } from './order';
import { deleteOrders, restoreOrders, revertOrderDeletion } from './orderDeletion';
import { revertOrderFlag, setOrderFlag } from './orderFlags';
import { saveOrder } from './saveOrder';

/** Returns an undo, and a model update that runs only if the step is not undone. */
type Step = (
  ledger: Ledger,
) => Promise<{ undo?: () => Promise<void>; updateModel: () => unknown } | null>;

function pickItem<Item>(items: Item[], index: number) {
  return items[index % items.length];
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
    function updateModel() {
      if (!order) {
        ledger.orders.push({ input, boxId: null, deleted: false, payments: [], transfers: [] });
        return;
      }
      if (order.input.contactId !== input.contactId) reverseModelTransfers(order.transfers);
      order.input = input;
    }
    return { updateModel };
  });

function buildOrderSteps<Value>(
  values: fc.Arbitrary<Value>,
  run: (ledger: Ledger, order: ModelOrder, value: Value) => ReturnType<Step>,
) {
  return fc.tuple(indexes, values).map(([index, value]): Step => async (ledger) => {
    const orders = listLiveOrders(ledger);
    // Few orders have a transfer, so half of the steps prefer them.
    const preferred = orders.filter(({ transfers }) => index >= 50 && transfers.length > 0);
    const order = pickItem(preferred, index) ?? pickItem(orders, index);
    return order ? run(ledger, order, value) : null;
  });
}

const deleteSteps = buildOrderSteps(fc.constant(null), async ({ database }, order) => {
  const undo = await deleteOrders(database, [order.input.id]);
  function updateModel() {
    Object.assign(order, { deleted: true, boxId: null });
    // Outgoing transfers are kept too, because their source is now deleted.
    reverseModelTransfers(order.transfers.filter(({ source }) => !source.deleted));
  }
  return { undo: () => revertOrderDeletion(database, undo), updateModel };
});

const restoreSteps = indexes.map((index): Step => async ({ database, orders }) => {
  const order = pickItem(
    orders.filter(({ deleted }) => deleted),
    index,
  );
  if (!order) return null;
  await restoreOrders(database, [order.input.id]);
  const updateModel = () => {
    order.deleted = false;
    reverseModelTransfers(order.transfers.filter(({ destination }) => destination.deleted));
  };
  return { updateModel };
});

const moveSteps = buildOrderSteps(
  fc.option(indexes),
  async ({ database, boxes }, order, boxIndex) => {
    const boxId = boxIndex === null ? null : pickItem(boxes, boxIndex)!.id;
    const undo = await setOrdersBox(database, [order.input.id], boxId);
    return { undo: () => revertBoxMove(database, undo), updateModel: () => (order.boxId = boxId) };
  },
);

const feeSteps = fc
  .tuple(indexes, amounts, rates)
  .map(([index, shippingFee, feeExchangeRate]): Step => async ({ database, boxes }) => {
    const box = pickItem(boxes, index)!;
    const fee = { shippingFee, feeCurrency: 'JPY', feeExchangeRate };
    await saveBox(database, { ...box, ...fee });
    return { updateModel: () => Object.assign(box, fee) };
  });

const defaultRateSteps = rates.map((exchangeRate): Step => async ({ database }) => {
  await setDefaultRate(database, { purchaseCurrency: 'JPY', saleCurrency: 'CNY', exchangeRate });
  return null;
});

async function payOrder({ database }: Ledger, order: ModelOrder, amount: number) {
  const change = await addPayment(database, { orderId: order.input.id, amount });
  return {
    undo: () => revertPaymentChange(database, change),
    updateModel: () => order.payments.push(amount),
  };
}

const paymentSteps = buildOrderSteps(positiveAmounts, payOrder);

const overpaymentSteps = buildOrderSteps(positiveAmounts, (ledger, order, credit) =>
  payOrder(ledger, order, Math.max(getBalance(order), 0) + credit),
);

async function refundOrder({ database }: Ledger, order: ModelOrder, amount: number) {
  const refund = addRefund(database, { orderId: order.input.id, amount });
  if (amount > getPaidTotal(order)) {
    await expect(refund).rejects.toMatchObject({ code: 'refundExceedsPayments' });
    return null;
  }
  const change = await refund;
  const credit = Math.max(-getBalance(order), 0);
  return {
    undo: () => revertPaymentChange(database, change),
    updateModel: () => {
      order.input.discount += Math.max(amount - credit, 0);
      order.payments.push(-amount);
    },
  };
}

const refundSteps = buildOrderSteps(positiveAmounts, refundOrder);

const fullRefundSteps = buildOrderSteps(fc.constant(null), (ledger, order) =>
  refundOrder(ledger, order, Math.max(getPaidTotal(order), 1)),
);

const paidSteps = buildOrderSteps(fc.constant(null), async ({ database }, order) => {
  const undo = await setOrderFlag(database, [order.input.id], 'paid', true);
  return {
    undo: () => revertOrderFlag(database, undo),
    updateModel: () => isPaid(order) || order.payments.push(getBalance(order)),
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
    function updateModel() {
      let remainingAmount = amount;
      for (const order of [...dueOrders, lastOrder]) {
        const part =
          order === lastOrder ? remainingAmount : Math.min(remainingAmount, getBalance(order));
        if (part > 0) order.payments.push(part);
        remainingAmount -= part;
      }
    }
    return { undo: () => revertPaymentChange(ledger.database, change), updateModel };
  },
);

const creditSteps = buildOrderSteps(fc.constant(null), async (ledger, { input: { contactId } }) => {
  const change = await applyContactCredit(ledger.database, { contactId, saleCurrency: 'CNY' });
  const orders = listLiveOrders(ledger).filter((order) => order.input.contactId === contactId);
  function updateModel() {
    for (const source of orders) {
      for (const destination of orders) {
        const amount = Math.min(-getBalance(source), getBalance(destination));
        if (amount > 0) addModelTransfer({ source, destination, amount });
      }
    }
  }
  return { undo: () => revertPaymentChange(ledger.database, change), updateModel };
});

const transferRemovalSteps = buildOrderSteps(indexes, async ({ database }, order, index) => {
  const transfer = pickItem(order.transfers, index);
  if (!transfer) return null;
  const { payments } = (await getOrder(database, order.input.id))!;
  const transferRows = payments.filter(({ kind }) => kind === 'transfer');
  const removal = removePayment(database, pickItem(transferRows, index)!);
  if (transfer.amount > getPaidTotal(transfer.destination)) {
    await expect(removal).rejects.toMatchObject({ code: 'refundExceedsPayments' });
    return null;
  }
  const change = await removal;
  return {
    undo: () => revertPaymentChange(database, change),
    updateModel: () => removeModelTransfer(transfer),
  };
});

function assertModelProperty(steps: fc.Arbitrary<Step>, minStepCount: number) {
  const isUndone = fc.nat(3).map((value) => value === 0);
  return fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(steps, isUndone), { minLength: minStepCount, maxLength: 2 * minStepCount }),
      async (sequence) => {
        const ledger = await createLedger();
        for (const [runStep, shouldUndo] of sequence) {
          const result = await runStep(ledger);
          if (shouldUndo && result?.undo) await result.undo();
          else result?.updateModel();
          await expectLedgerToMatchModel(ledger);
        }
        await ledger.database.close();
      },
    ),
    { seed: 1, numRuns: 20 },
  );
}

test('after any sequence of writes and undos, every stored total equals a fresh calculation', () =>
  assertModelProperty(
    fc.oneof(
      { arbitrary: saveSteps, weight: 4 },
      { arbitrary: moveSteps, weight: 4 },
      deleteSteps,
      restoreSteps,
      feeSteps,
      defaultRateSteps,
      paymentSteps,
      refundSteps,
      paidSteps,
      contactPaymentSteps,
      creditSteps,
    ),
    20,
  ));

test('the totals also hold when credit is often moved, removed, refunded and returned', () =>
  assertModelProperty(
    fc.oneof(
      { arbitrary: saveSteps, weight: 6 },
      { arbitrary: overpaymentSteps, weight: 3 },
      { arbitrary: creditSteps, weight: 4 },
      { arbitrary: deleteSteps, weight: 2 },
      transferRemovalSteps,
      fullRefundSteps,
      restoreSteps,
    ),
    40,
  ));
