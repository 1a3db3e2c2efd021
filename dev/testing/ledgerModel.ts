import { allocateShippingFee } from '../../lib/boxes/allocation';
import { getBox } from '../../lib/boxes/boxQueries';
import { convertAmount } from '../../lib/money/conversion';
import { readOrders } from '../../lib/orders/getOrder';
import type { OrderInput } from '../../lib/orders/order';
import { addBox, addContact, addProduct, createTestDatabase } from './ledger';
import { dumpLedger, dumpRebuiltLedger } from './ledgerState';

/** The model keeps only what the seller entered. Every total is recomputed from it. */
export interface ModelOrder {
  input: OrderInput;
  boxId: string | null;
  deleted: boolean;
  payments: number[];
  /** Incoming and outgoing, oldest first. Both orders of a transfer hold the same object. */
  transfers: ModelTransfer[];
}

export interface ModelTransfer {
  source: ModelOrder;
  destination: ModelOrder;
  amount: number;
}

export async function createLedger() {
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

export type Ledger = Awaited<ReturnType<typeof createLedger>>;

function sumValues(values: number[]) {
  return values.reduce((sum, value) => sum + value, 0);
}

function getLineSale({ input }: ModelOrder) {
  return sumValues(input.lines.map((line) => line.unitSale * line.quantity));
}

function listPaymentAmounts(order: ModelOrder) {
  return [
    ...order.payments,
    ...order.transfers.map(({ source, amount }) => (source === order ? -amount : amount)),
  ];
}

export function getPaidTotal(order: ModelOrder) {
  return sumValues(listPaymentAmounts(order));
}

export function getBalance(order: ModelOrder) {
  return getLineSale(order) + order.input.shippingFee - order.input.discount - getPaidTotal(order);
}

export function isPaid(order: ModelOrder) {
  return listPaymentAmounts(order).length > 0 && getBalance(order) <= 0;
}

export function addModelTransfer(transfer: ModelTransfer) {
  for (const order of [transfer.source, transfer.destination]) order.transfers.push(transfer);
}

export function removeModelTransfer(transfer: ModelTransfer) {
  for (const order of [transfer.source, transfer.destination]) {
    order.transfers = order.transfers.filter((other) => other !== transfer);
  }
}

/** Reduces each of `transfers`, newest first, by as much as its destination still holds. */
export function reverseModelTransfers(transfers: ModelTransfer[]) {
  for (const transfer of [...transfers].reverse()) {
    transfer.amount -= Math.min(transfer.amount, getPaidTotal(transfer.destination));
    if (transfer.amount === 0) removeModelTransfer(transfer);
  }
}

export function listLiveOrders({ orders }: Ledger) {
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

export async function expectLedgerToMatchModel(ledger: Ledger) {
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
        paidTotal: getPaidTotal(order),
        amountDue: Math.max(getBalance(order), 0),
        paid: isPaid(order),
        box: order.boxId === null ? null : { id: order.boxId },
        deletedAt: order.deleted ? expect.any(Number) : null,
      };
    }),
  );
  expect(await dumpLedger(database)).toEqual(await dumpRebuiltLedger(database));
}
