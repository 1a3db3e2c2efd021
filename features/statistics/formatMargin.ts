import { calculateMargin, formatPercent } from '../../lib/money/percent';

/** A dash stands for the margin of a sale of 0. */
export function formatMargin({ sale, cost }: { sale: number; cost: number }): string {
  const margin = calculateMargin(sale, cost);
  return margin === null ? '–' : formatPercent(margin);
}
