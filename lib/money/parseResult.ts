export const PARSE_FAILURE_REASONS = [
  'empty',
  'invalid',
  'negative',
  'ambiguous',
  'tooManyDecimals',
  'tooSmall',
  'tooLarge',
  'wrongCurrency',
] as const;

export type ParseFailureReason = (typeof PARSE_FAILURE_REASONS)[number];

export type ParseResult<Value> =
  { ok: true; value: Value } | { ok: false; reason: ParseFailureReason };
