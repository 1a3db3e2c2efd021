import type { ContactInput } from '../contacts/contact';
import type { OrderFlag, OrderInput, OrderLineInput } from '../orders/order';
import type { ProductInput } from '../products/product';
import type { CurrencyPair } from '../rates/rates';
import type { DateAmbiguity, DateOrder } from './dates';
import type { Field, ImportKind } from './fields';
import type { RejectedRow } from './rejection';

/** The seller's answers on how to read the file. Null, or a missing rate, is unanswered. */
export interface ImportOptions {
  /** Applies to prices that state no currency. Products always use the ledger's sale currency. */
  saleCurrency: string;
  /** Applies to costs that state no currency. */
  purchaseCurrency: string;
  dateOrder: DateOrder | null;
  /** Whether a charge on several rows of one order is the same charge, or one per row. */
  repeatedCharges: 'once' | 'sum' | null;
  /** Rates for rows that have none, by `buildRateKey`. */
  rates: Record<string, string>;
}

/** What the file leaves open, whether or not `ImportOptions` answers it. */
export interface ImportQuestions {
  dateAmbiguity: DateAmbiguity | null;
  repeatedCharge: { field: Field; rowNumber: number } | null;
  missingRates: CurrencyPair[];
  missingFlags: OrderFlag[];
  usesSaleCurrency: boolean;
  usesPurchaseCurrency: boolean;
}

/** The value of each flag in `ImportQuestions.missingFlags`, for every order of the file. */
export type FlagAnswers = Partial<Record<OrderFlag, boolean>>;

export interface CatalogRecord {
  rowNumber: number;
  name: string;
  archived: boolean;
  /** For a row of an export: the record's id in the ledger that it came from. */
  exportedId?: string;
}

export type ProductRecord = Omit<ProductInput, 'id'> & CatalogRecord;
export type ContactRecord = Omit<ContactInput, 'id'> & CatalogRecord;
export type LineRecord = Omit<OrderLineInput, 'productId'>;

export interface OrderRecord extends Omit<OrderInput, 'id' | 'contactId' | 'lines'> {
  /** The first row of the order. */
  rowNumber: number;
  sourceKey: string;
  sourceNumber: string | null;
  /** For a row of an export: the order's id and number in the ledger that it came from. */
  exportedOrder: { id: string; number: string } | null;
  customer: Pick<ContactInput, 'name' | 'phone' | 'address'>;
  lines: LineRecord[];
  paid: boolean;
  amountPaid: number;
}

/** The valid records of a file. They refer to each other by name, and have no ids yet. */
export type ImportRecords =
  | { kind: 'orders'; records: OrderRecord[] }
  | { kind: 'products'; records: ProductRecord[] }
  | { kind: 'contacts'; records: ContactRecord[] };

export type RecordCounts = Record<ImportKind, number>;

export interface ParsedRows<Item> {
  records: Item[];
  rejectedRows: RejectedRow[];
  /** Records that have only a name while others have more, and so may be headings or notes. */
  nameOnlyRowNumbers: number[];
  questions: ImportQuestions;
}

/** Returns the options of a file that has no answers yet. */
export function buildImportOptions({
  saleCurrency,
  purchaseCurrency,
}: CurrencyPair): ImportOptions {
  return { saleCurrency, purchaseCurrency, dateOrder: null, repeatedCharges: null, rates: {} };
}

export function buildRateKey({ purchaseCurrency, saleCurrency }: CurrencyPair): string {
  return `${purchaseCurrency}/${saleCurrency}`;
}

export function buildEmptyQuestions(): ImportQuestions {
  return {
    dateAmbiguity: null,
    repeatedCharge: null,
    missingRates: [],
    missingFlags: [],
    usesSaleCurrency: false,
    usesPurchaseCurrency: false,
  };
}
