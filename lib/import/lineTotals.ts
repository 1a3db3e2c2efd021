import type { RowReader } from './rowReader';
import type { OrderRecord } from './types';

/** Returns `goods` with and without each of the two adjustments. */
function listTotals(goods: number, shippingFee: number, discount: number): number[] {
  return [goods, goods + shippingFee, goods - discount, goods + shippingFee - discount];
}

/**
 * Rejects each row whose line total contradicts its unit price, as when the seller lowered only the
 * total. A column such as "Amount" may also include the row's charges, or cover the whole order.
 */
export function checkLineTotals(
  readers: RowReader[],
  order: Pick<OrderRecord, 'lines' | 'saleCurrency' | 'shippingFee' | 'discount'>,
): void {
  const { lines, saleCurrency, shippingFee, discount } = order;
  const lineSales = lines.map(({ unitSale, quantity }) => unitSale * quantity);
  const goods = lineSales.reduce((sum, lineSale) => sum + lineSale, 0);
  readers.forEach((reader, index) => {
    const statedTotal = reader.readAmount('lineTotal', saleCurrency);
    const lineSale = lineSales[index] ?? 0;
    if (statedTotal === null || statedTotal === lineSale) return;
    const possibleTotals = [
      ...listTotals(
        lineSale,
        reader.readAmount('shippingFee', saleCurrency) ?? 0,
        reader.readAmount('discount', saleCurrency) ?? 0,
      ),
      ...listTotals(goods, shippingFee, discount),
    ];
    if (!possibleTotals.includes(statedTotal)) reader.reject('lineTotal', 'totalMismatch');
  });
}
