import type { SqlExecutor } from '../database/connection';
import type { Database } from '../database/database';
import { LedgerError } from '../database/ledgerError';
import { getRequiredRow } from '../database/statements';
import { assertCurrency, cleanOptionalText, TEXT_LIMITS } from '../database/validation';
import { isValidPercent } from '../money/percent';
import { AGENT_LEVELS } from '../products/product';

export interface LedgerSettings {
  saleCurrency: string;
  /** The default for new products and boxes. */
  purchaseCurrency: string;
  currenciesConfirmed: boolean;
  shopName: string | null;
  paymentInstructions: string | null;
  paymentQrPhotoKey: string | null;
  /** Basis points off the retail price for agent levels 1 to 6. */
  levelPercentages: (number | null)[];
}

/** The sale currency changes through `changeSaleCurrency`, which also converts prices. */
export type SettingsChanges = Partial<Omit<LedgerSettings, 'saleCurrency'>>;

type SettingsRow = Omit<LedgerSettings, 'currenciesConfirmed' | 'levelPercentages'> & {
  currenciesConfirmed: number;
  levelPercentages: string;
};

/** Sorts rows with a `saleCurrency` column: the current sale currency, then the others by code. */
export const CURRENT_CURRENCY_FIRST =
  'ORDER BY saleCurrency <> (SELECT sale_currency FROM ledger_settings), saleCurrency';

export async function readSettings(executor: SqlExecutor): Promise<LedgerSettings> {
  const row = await getRequiredRow<SettingsRow>(
    executor,
    `SELECT sale_currency AS saleCurrency, purchase_currency AS purchaseCurrency,
       currencies_confirmed AS currenciesConfirmed, shop_name AS shopName,
       payment_instructions AS paymentInstructions, payment_qr_photo_key AS paymentQrPhotoKey,
       level_percentages AS levelPercentages
     FROM ledger_settings`,
  );
  return {
    ...row,
    currenciesConfirmed: row.currenciesConfirmed === 1,
    levelPercentages: JSON.parse(row.levelPercentages) as (number | null)[],
  };
}

export async function writeSettings(
  executor: SqlExecutor,
  changes: SettingsChanges,
): Promise<void> {
  const settings = { ...(await readSettings(executor)), ...changes };
  assertCurrency(settings.purchaseCurrency);
  assertLevelPercentages(settings.levelPercentages);
  await executor.runAsync(
    `UPDATE ledger_settings SET purchase_currency = ?, currencies_confirmed = ?, shop_name = ?,
       payment_instructions = ?, payment_qr_photo_key = ?, level_percentages = ?`,
    [
      settings.purchaseCurrency,
      Number(settings.currenciesConfirmed),
      cleanOptionalText(settings.shopName, 'shopName', TEXT_LIMITS.name),
      cleanOptionalText(settings.paymentInstructions, 'paymentInstructions', TEXT_LIMITS.note),
      settings.paymentQrPhotoKey,
      JSON.stringify(settings.levelPercentages),
    ],
  );
}

function assertLevelPercentages(percentages: readonly (number | null)[]): void {
  const isValid =
    percentages.length === AGENT_LEVELS.length &&
    percentages.every((basisPoints) => basisPoints === null || isValidPercent(basisPoints));
  if (!isValid) {
    throw new LedgerError('invalidPercent', 'levelPercentages needs 6 values from 0 to 10000');
  }
}

export function getSettings(database: Database): Promise<LedgerSettings> {
  return database.read(readSettings);
}

export function updateSettings(database: Database, changes: SettingsChanges): Promise<void> {
  return database.write((executor) => writeSettings(executor, changes));
}
