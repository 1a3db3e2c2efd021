import type { SqlExecutor } from '../database/connection';
import type { Database } from '../database/database';
import { LedgerError } from '../database/ledgerError';
import { insertRows, updateRows, type SqlRow } from '../database/statements';
import {
  assertAmount,
  assertCurrency,
  assertRate,
  cleanOptionalText,
  cleanRequiredText,
  TEXT_LIMITS,
} from '../database/validation';
import { MAX_AMOUNT } from '../money/amount';
import { tryConvertAmount } from '../money/conversion';
import type { Box, BoxInput } from './box';
import { moveOrders, readMemberIds, restoreMemberships, type BoxMoveUndo } from './boxMembers';
import { readBox, readRequiredBox } from './boxQueries';
import { refreshBoxes } from './refreshBoxes';

export interface BoxDeletionUndo {
  box: Box;
  boxMove: BoxMoveUndo;
}

type BoxFee = Pick<BoxInput, 'shippingFee' | 'feeCurrency' | 'feeExchangeRate' | 'saleCurrency'>;

/** Returns the fee in the sale currency, or null when it needs a rate and has none. */
export function convertBoxFee(fee: BoxFee): number | null {
  return tryConvertAmount(fee.shippingFee, {
    fromCurrency: fee.feeCurrency,
    toCurrency: fee.saleCurrency,
    exchangeRate: fee.feeExchangeRate,
  });
}

function buildBoxRow(input: BoxInput, updatedAt: number): SqlRow & { id: string } {
  assertCurrency(input.saleCurrency);
  assertCurrency(input.feeCurrency);
  assertAmount(input.shippingFee, 'shippingFee');
  assertRate(input.feeExchangeRate);
  const convertedFee = convertBoxFee(input);
  if (convertedFee === null) {
    throw new LedgerError(
      'rateRequired',
      `no rate from ${input.feeCurrency} to ${input.saleCurrency}`,
    );
  }
  if (convertedFee > MAX_AMOUNT) {
    throw new LedgerError('totalTooLarge', `converted fee ${convertedFee} exceeds ${MAX_AMOUNT}`);
  }
  return {
    id: input.id,
    name: cleanRequiredText(input.name, 'name', TEXT_LIMITS.name),
    sale_currency: input.saleCurrency,
    shipping_fee: input.shippingFee,
    fee_currency: input.feeCurrency,
    fee_exchange_rate: input.feeCurrency === input.saleCurrency ? '1' : input.feeExchangeRate,
    converted_fee: convertedFee,
    tracking_number: cleanOptionalText(
      input.trackingNumber,
      'trackingNumber',
      TEXT_LIMITS.trackingNumber,
    ),
    carrier_code: input.carrierCode,
    recipient_phone: cleanOptionalText(input.recipientPhone, 'recipientPhone', TEXT_LIMITS.phone),
    updated_at: updatedAt,
  };
}

export function insertBoxes(
  executor: SqlExecutor,
  inputs: readonly (BoxInput & { createdAt?: number })[],
): Promise<void> {
  const now = Date.now();
  const rows = inputs.map(({ createdAt = now, ...input }) => ({
    ...buildBoxRow(input, createdAt),
    created_at: createdAt,
  }));
  return insertRows(executor, 'boxes', rows);
}

async function writeBox(executor: SqlExecutor, input: BoxInput): Promise<void> {
  const savedBox = await readBox(executor, input.id);
  if (!savedBox) return insertBoxes(executor, [input]);
  if (savedBox.saleCurrency !== input.saleCurrency) {
    throw new LedgerError(
      'saleCurrencyMismatch',
      `box ${input.id} is in ${savedBox.saleCurrency}, not ${input.saleCurrency}`,
    );
  }
  await updateRows(executor, 'boxes', [buildBoxRow(input, Date.now())]);
  await refreshBoxes(executor, [input.id]);
}

/** Creates the box with `input.id`, or updates it, and adds `addedOrderIds` to it. */
export function saveBox(
  database: Database,
  input: BoxInput,
  addedOrderIds: readonly string[] = [],
): Promise<{ box: Box; boxMove: BoxMoveUndo }> {
  return database.write(async (executor) => {
    await writeBox(executor, input);
    const boxMove = await moveOrders(executor, addedOrderIds, input.id);
    return { box: await readRequiredBox(executor, input.id), boxMove };
  });
}

/** Undoes a `saveBox` that created a box for some orders. */
export function revertBoxCreation(
  database: Database,
  { box, boxMove }: { box: Box; boxMove: BoxMoveUndo },
): Promise<void> {
  return database.write(async (executor) => {
    await restoreMemberships(executor, boxMove);
    await executor.runAsync(
      'DELETE FROM boxes WHERE id = ? AND NOT EXISTS (SELECT 1 FROM orders WHERE box_id = boxes.id)',
      [box.id],
    );
  });
}

export function setBoxTracking(
  database: Database,
  boxId: string,
  { trackingNumber, carrierCode }: Pick<BoxInput, 'trackingNumber' | 'carrierCode'>,
): Promise<void> {
  return database.write(async (executor) => {
    const box = await readRequiredBox(executor, boxId);
    await writeBox(executor, { ...box, trackingNumber, carrierCode });
  });
}

/** The orders stay in the ledger and lose their shipping shares. */
export function deleteBox(database: Database, boxId: string): Promise<BoxDeletionUndo> {
  return database.write(async (executor) => {
    const box = await readRequiredBox(executor, boxId);
    const boxMove = await moveOrders(executor, await readMemberIds(executor, boxId), null);
    await executor.runAsync('DELETE FROM boxes WHERE id = ?', [boxId]);
    return { box, boxMove };
  });
}

export function revertBoxDeletion(database: Database, undo: BoxDeletionUndo): Promise<void> {
  return database.write(async (executor) => {
    await insertBoxes(executor, [undo.box]);
    await restoreMemberships(executor, undo.boxMove);
  });
}
