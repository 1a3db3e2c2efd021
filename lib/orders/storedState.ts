import { calculatePaymentState, type PaymentState } from '../payments/payment';
import type { OrderTotals } from './order';

/** The stored totals and flags, which both the detail and the list read. */
export const STORED_STATE_COLUMNS = `orders.item_count AS itemCount,
  orders.missing_cost_count AS missingCostCount, orders.line_sale_total AS lineSaleTotal,
  orders.goods_cost AS goodsCost, orders.box_share AS boxShare, orders.sale_total AS sale,
  orders.cost_total AS cost, orders.sale_total - orders.cost_total AS profit,
  orders.paid_total AS paidTotal, orders.payment_count AS paymentCount,
  orders.supplier_paid AS supplierPaid, orders.shipped`;

export interface StoredStateRow extends OrderTotals {
  paidTotal: number;
  paymentCount: number;
  supplierPaid: number;
  shipped: number;
}

type MappedState<Row> = Omit<Row, 'paymentCount' | 'supplierPaid' | 'shipped'> &
  PaymentState & { supplierPaid: boolean; shipped: boolean };

export function mapStoredState<Row extends StoredStateRow>(row: Row): MappedState<Row> {
  const { paymentCount, supplierPaid, shipped, ...otherColumns } = row;
  return {
    ...otherColumns,
    ...calculatePaymentState(row.sale, row.paidTotal, paymentCount),
    supplierPaid: supplierPaid === 1,
    shipped: shipped === 1,
  };
}
