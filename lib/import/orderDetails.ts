import { countCharacters, TEXT_LIMITS } from '../database/validation';
import { isValidAmount } from '../money/amount';
import type { Field } from './fields';
import type { OrderContext } from './orderLines';
import type { RowReader } from './rowReader';
import type { OrderRecord } from './types';

type OrderDetails = Omit<
  OrderRecord,
  | 'rowNumber'
  | 'sourceKey'
  | 'sourceNumber'
  | 'exportedOrder'
  | 'orderDate'
  | 'saleCurrency'
  | 'customer'
  | 'lines'
> &
  Pick<OrderRecord['customer'], 'phone' | 'address'>;

/** Returns the distinct values that the rows of one order hold, in file order. */
function readDistinctValues<Value>(
  readers: RowReader[],
  readValue: (reader: RowReader) => Value | null,
): Value[] {
  const values: Value[] = [];
  for (const reader of readers) {
    const value = readValue(reader);
    if (value !== null && !values.includes(value)) values.push(value);
  }
  return values;
}

function readCharge(
  readers: RowReader[],
  field: Field,
  currency: string,
  { options, questions }: OrderContext,
): number {
  let total = 0;
  for (const reader of readers) {
    const amount = reader.readAmount(field, currency);
    if (!amount) continue;
    if (total > 0) questions.repeatedCharge ??= { field, rowNumber: reader.row.rowNumber };
    if (total === 0 || options.repeatedCharges !== 'once') total += amount;
    else if (amount !== total) reader.reject(field, 'conflictingValue');
    if (!isValidAmount(total)) reader.reject(field, 'tooLarge');
  }
  return total;
}

/** A payment that is merged across orders does not say how much of it each order received. */
function rejectSharedPayment(readers: RowReader[]): void {
  const rowNumbers = readers.map(({ row }) => row.rowNumber);
  for (const reader of readers) {
    const span = reader.getMergedSpan('amountPaid');
    if (!span) continue;
    const isWithinOrder =
      rowNumbers.includes(span.firstRowNumber) && rowNumbers.includes(span.lastRowNumber);
    if (!isWithinOrder) reader.reject('amountPaid', 'mergedCell');
  }
}

/** Rows that disagree on payment leave the amount received unknown, so they reject the order. */
function readPaid(readers: RowReader[]): boolean {
  let paid: boolean | null = null;
  for (const reader of readers) {
    const flag = reader.readFlag('paid');
    paid ??= flag;
    if (flag !== null && flag !== paid) reader.reject('paid', 'conflictingValue');
  }
  return paid ?? false;
}

/** An order is shipped, or paid to the supplier, only if none of its rows says otherwise. */
function readCompletionFlag(readers: RowReader[], field: Field): boolean {
  const flags = readDistinctValues(readers, (reader) => reader.readFlag(field));
  return flags.length === 1 && flags[0] === true;
}

/** Reads the values that belong to a whole order. Any of its rows may hold them. */
export function readOrderDetails(
  readers: [RowReader, ...RowReader[]],
  saleCurrency: string,
  context: OrderContext,
): OrderDetails {
  function readTexts(field: Field, maxLength: number): string[] {
    return readDistinctValues(readers, (reader) => reader.readText(field, maxLength));
  }
  function readIdentifiers(field: Field, maxLength: number): string[] {
    return readDistinctValues(readers, (reader) => reader.readOptionalIdentifier(field, maxLength));
  }

  // An order stores one tracking number; those of further parcels are kept in its note.
  const [trackingNumber = null, ...otherTrackingNumbers] = readIdentifiers(
    'trackingNumber',
    TEXT_LIMITS.trackingNumber,
  );
  const note = [...readTexts('note', TEXT_LIMITS.note), ...otherTrackingNumbers].join('\n');
  if (countCharacters(note) > TEXT_LIMITS.note) readers[0].reject('note', 'tooLong');
  rejectSharedPayment(readers);

  return {
    shippingFee: readCharge(readers, 'shippingFee', saleCurrency, context),
    discount: readCharge(readers, 'discount', saleCurrency, context),
    otherFees: readCharge(readers, 'otherFees', saleCurrency, context),
    amountPaid: readCharge(readers, 'amountPaid', saleCurrency, context),
    paid: readPaid(readers),
    supplierPaid: readCompletionFlag(readers, 'supplierPaid'),
    shipped: readCompletionFlag(readers, 'shipped'),
    statusId: null,
    trackingNumber,
    carrierCode: null,
    phone: readIdentifiers('phone', TEXT_LIMITS.phone)[0] ?? null,
    address: readTexts('address', TEXT_LIMITS.address)[0] ?? null,
    recipientName: readTexts('recipientName', TEXT_LIMITS.name)[0] ?? null,
    recipientPhone: readIdentifiers('recipientPhone', TEXT_LIMITS.phone)[0] ?? null,
    recipientAddress: readTexts('recipientAddress', TEXT_LIMITS.address)[0] ?? null,
    note: note === '' ? null : note,
  };
}
