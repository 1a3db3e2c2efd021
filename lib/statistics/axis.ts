import { getCurrency } from '../money/currencies';
import { formatTrimmedDecimal } from '../money/decimal';

const MAX_STEP_COUNT = 4;
const STEP_MULTIPLIERS = [1, 2, 5];

/** A power of ten and the suffix that abbreviates it, such as 3 and "k". */
export interface CompactUnit {
  exponent: number;
  suffix: string;
}

function chooseStep(span: number, minimumStep: number): number {
  for (let magnitude = minimumStep; ; magnitude *= 10) {
    const multiplier = STEP_MULTIPLIERS.find((value) => value * magnitude * MAX_STEP_COUNT >= span);
    if (multiplier !== undefined) return multiplier * magnitude;
  }
}

/** Returns at least two ascending, round amounts that include 0 and cover every one of `amounts`. */
export function buildAxisTicks(amounts: readonly number[], currency: string): number[] {
  const minimum = Math.min(0, ...amounts);
  const maximum = Math.max(0, ...amounts);
  const step = chooseStep(maximum - minimum, 10 ** getCurrency(currency).exponent);
  const firstIndex = Math.floor(minimum / step);
  const lastIndex = Math.max(Math.ceil(maximum / step), firstIndex + 1);
  return Array.from(
    { length: lastIndex - firstIndex + 1 },
    (_, index) => (firstIndex + index) * step,
  );
}

/** Writes a tick exactly, in the largest of the ascending `units` that it reaches: "1.5k". */
export function formatAxisTick(
  amount: number,
  currency: string,
  units: readonly CompactUnit[],
): string {
  const { exponent } = getCurrency(currency);
  const unit = units
    .filter((candidate) => Math.abs(amount) >= 10 ** (exponent + candidate.exponent))
    .pop();
  const digits = formatTrimmedDecimal(BigInt(amount), exponent + (unit?.exponent ?? 0));
  return digits.replace('-', '−') + (unit?.suffix ?? '');
}
