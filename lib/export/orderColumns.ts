import type { Order, OrderLine } from '../orders/order';
import type { OutputCell } from '../spreadsheet/writeXlsx';
import {
  buildAmountCell,
  buildFlagCell,
  WIDE_COLUMN,
  type ExportColumn,
  type ExportLabels,
} from './columns';

export interface OrderRow {
  order: Order;
  line: OrderLine;
  isFirstLine: boolean;
  /** The order's number in the file that it was imported from. */
  sourceNumber: string | null;
}

type OrderColumn = ExportColumn<OrderRow>;

/** An order's own values go on its first line only, so that each column adds up in a spreadsheet. */
function buildOrderColumn(
  field: OrderColumn['field'],
  getValue: (order: Order) => OutputCell,
  width?: number,
): OrderColumn {
  return {
    field,
    width,
    getCell: ({ order, isFirstLine }) => (isFirstLine ? getValue(order) : null),
  };
}

function buildOrderAmountColumn(
  field: OrderColumn['field'],
  getAmount: (order: Order) => number,
): OrderColumn {
  return buildOrderColumn(field, (order) => buildAmountCell(getAmount(order), order.saleCurrency));
}

function buildLineAmountColumn(
  field: OrderColumn['field'],
  getAmount: (line: OrderLine) => number | null,
): OrderColumn {
  return {
    field,
    getCell: ({ order, line }) => buildAmountCell(getAmount(line), order.saleCurrency),
  };
}

function buildRateCell(rate: string | null): OutputCell {
  return rate === null ? null : { decimal: rate, fractionDigits: rate.split('.')[1]?.length ?? 0 };
}

export function buildOrderColumns(labels: ExportLabels): OrderColumn[] {
  return [
    { field: 'orderNumber', width: 10, getCell: ({ order }) => order.number },
    { field: 'orderDate', getCell: ({ order }) => ({ date: order.orderDate }) },
    { field: 'customer', width: 20, getCell: ({ order }) => order.contact.name },
    { field: 'product', width: WIDE_COLUMN, getCell: ({ line }) => line.name },
    { field: 'variant', getCell: ({ line }) => line.variant || null },
    { field: 'quantity', width: 8, getCell: ({ line }) => line.quantity },
    buildLineAmountColumn('unitPrice', (line) => line.unitSale),
    buildLineAmountColumn('lineTotal', (line) => line.lineSale),
    { field: 'saleCurrency', getCell: ({ order }) => order.saleCurrency },
    { field: 'priceLevel', getCell: ({ line }) => line.priceLevel || null },
    {
      field: 'unitCost',
      getCell: ({ line }) => buildAmountCell(line.unitCost, line.purchaseCurrency),
    },
    { field: 'purchaseCurrency', getCell: ({ line }) => line.purchaseCurrency },
    { field: 'exchangeRate', getCell: ({ line }) => buildRateCell(line.exchangeRate) },
    buildLineAmountColumn('lineCost', (line) => line.lineCost),
    buildOrderAmountColumn('shippingFee', (order) => order.shippingFee),
    buildOrderAmountColumn('discount', (order) => order.discount),
    buildOrderAmountColumn('otherFees', (order) => order.otherFees),
    buildOrderAmountColumn('boxShare', (order) => order.boxShare),
    buildOrderAmountColumn('orderSale', (order) => order.sale),
    buildOrderAmountColumn('orderCost', (order) => order.cost),
    buildOrderAmountColumn('orderProfit', (order) => order.profit),
    buildOrderAmountColumn('amountPaid', (order) => order.paidTotal),
    buildOrderAmountColumn('amountDue', (order) => order.amountDue),
    buildOrderColumn('paid', (order) => buildFlagCell(order.paid, labels)),
    buildOrderColumn('supplierPaid', (order) => buildFlagCell(order.supplierPaid, labels)),
    buildOrderColumn('shipped', (order) => buildFlagCell(order.shipped, labels)),
    buildOrderColumn('status', (order) => order.statusLabel),
    buildOrderColumn('box', (order) => order.box?.name ?? null),
    buildOrderColumn('trackingNumber', (order) => order.trackingNumber, 24),
    buildOrderColumn('phone', (order) => order.contact.phone, 18),
    buildOrderColumn('address', (order) => order.contact.address, WIDE_COLUMN),
    buildOrderColumn('recipientName', (order) => order.recipientName),
    buildOrderColumn('recipientPhone', (order) => order.recipientPhone, 18),
    buildOrderColumn('recipientAddress', (order) => order.recipientAddress, WIDE_COLUMN),
    buildOrderColumn('note', (order) => order.note, WIDE_COLUMN),
    { field: 'sourceNumber', getCell: ({ sourceNumber }) => sourceNumber },
    { field: 'recordId', width: 18, getCell: ({ order }) => order.id },
  ];
}
