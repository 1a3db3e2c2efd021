export type LedgerErrorCode =
  | 'schemaTooNew'
  | 'ledgerTotalTooLarge'
  | 'orderNotFound'
  | 'contactNotFound'
  | 'productNotFound'
  | 'boxNotFound'
  | 'statusNotFound'
  | 'paymentNotFound'
  | 'nameRequired'
  | 'textTooLong'
  | 'invalidAmount'
  | 'invalidQuantity'
  | 'invalidRate'
  | 'invalidDate'
  | 'invalidCurrency'
  | 'invalidLevel'
  | 'invalidPercent'
  | 'rateRequired'
  | 'linesRequired'
  | 'tooManyLines'
  | 'totalTooLarge'
  | 'discountTooLarge'
  | 'saleCurrencyMismatch'
  | 'refundExceedsPayments'
  | 'noOrdersToSettle'
  | 'contactInUse'
  | 'productInUse'
  | 'duplicateStatus';

/** A violated ledger rule. Screens choose their text by `code`; `message` is for developers. */
export class LedgerError extends Error {
  readonly code: LedgerErrorCode;

  constructor(code: LedgerErrorCode, detail: string) {
    super(`${code}: ${detail}`);
    this.name = 'LedgerError';
    this.code = code;
  }
}
