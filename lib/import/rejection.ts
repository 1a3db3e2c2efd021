import type { ParseFailureReason } from '../money/parseResult';
import type { Field } from './fields';

export type RejectionReason =
  | ParseFailureReason
  | 'invalidDate'
  | 'invalidFlag'
  | 'invalidLevel'
  | 'invalidContactKind'
  | 'unknownCurrency'
  | 'tooLong'
  | 'garbledText'
  | 'formulaError'
  | 'roundedNumber'
  | 'extraCells'
  | 'captionRow'
  | 'otherColumns'
  | 'mergedCell'
  | 'indivisibleTotal'
  | 'totalMismatch'
  | 'rateForSameCurrency'
  | 'conflictingValue'
  | 'tooManyLines'
  | 'totalTooLarge'
  | 'discountTooLarge'
  | 'orderRejected';

export interface RejectedRow {
  rowNumber: number;
  reason: RejectionReason;
  field?: Field;
  /** The offending cell, shortened. */
  text?: string;
  /** For `orderRejected`: the row of the same order that has the problem. For `otherColumns`: the header. */
  causeRowNumber?: number;
}
