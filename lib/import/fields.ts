export const IMPORT_KINDS = ['orders', 'products', 'contacts'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export const AGENT_PRICE_FIELDS = [
  'agentPrice1',
  'agentPrice2',
  'agentPrice3',
  'agentPrice4',
  'agentPrice5',
  'agentPrice6',
] as const;

/** The fields that each kind of file can hold, in the order that screens list them. */
export const FIELDS = {
  products: [
    'productName',
    'purchasePrice',
    'purchaseCurrency',
    'retailPrice',
    ...AGENT_PRICE_FIELDS,
    'initials',
    'stockNote',
    'archived',
    'recordId',
  ],
  contacts: [
    'contactName',
    'phone',
    'address',
    'contactKind',
    'agentLevel',
    'note',
    'archived',
    'recordId',
  ],
  orders: [
    'orderNumber',
    'orderDate',
    'customer',
    'product',
    'variant',
    'quantity',
    'unitPrice',
    'lineTotal',
    'saleCurrency',
    'priceLevel',
    'unitCost',
    'purchaseCurrency',
    'exchangeRate',
    'shippingFee',
    'discount',
    'otherFees',
    'paid',
    'amountPaid',
    'supplierPaid',
    'shipped',
    'trackingNumber',
    'phone',
    'address',
    'recipientName',
    'recipientPhone',
    'recipientAddress',
    'note',
    'sourceNumber',
    'recordId',
  ],
} as const;

export type Field = (typeof FIELDS)[ImportKind][number];

/** The zero-based column index of each field that the file holds. */
export type ColumnMapping = Partial<Record<Field, number>>;

const REQUIRED_FIELDS: Record<ImportKind, Field[]> = {
  products: ['productName'],
  contacts: ['contactName'],
  orders: ['orderDate', 'customer', 'product', 'quantity', 'unitPrice'],
};

export function listMissingFields(kind: ImportKind, mapping: ColumnMapping): Field[] {
  return REQUIRED_FIELDS[kind].filter((field) => {
    const isDerived = field === 'unitPrice' && mapping.lineTotal !== undefined;
    return mapping[field] === undefined && !isDerived;
  });
}

/** Returns `mapping` with `field` read from `columnIndex` only; null ignores that column. */
export function assignColumn(
  mapping: ColumnMapping,
  columnIndex: number,
  field: Field | null,
): ColumnMapping {
  const otherEntries = Object.entries(mapping).filter(([, index]) => index !== columnIndex);
  return Object.fromEntries(field ? [...otherEntries, [field, columnIndex]] : otherEntries);
}
