import type { Contact } from '../contacts/contact';
import { AGENT_PRICE_FIELDS } from '../import/fields';
import type { Product } from '../products/product';
import {
  buildAmountCell,
  buildFlagCell,
  WIDE_COLUMN,
  type ExportColumn,
  type ExportLabels,
} from './columns';

export function buildProductColumns(
  currency: string,
  labels: ExportLabels,
): ExportColumn<Product>[] {
  return [
    { field: 'productName', width: WIDE_COLUMN, getCell: ({ name }) => name },
    {
      field: 'purchasePrice',
      getCell: (product) => buildAmountCell(product.purchasePrice, product.purchaseCurrency),
    },
    { field: 'purchaseCurrency', getCell: ({ purchaseCurrency }) => purchaseCurrency },
    {
      field: 'retailPrice',
      currency,
      getCell: ({ retailPrice }) => buildAmountCell(retailPrice, currency),
    },
    ...AGENT_PRICE_FIELDS.map((field, index): ExportColumn<Product> => ({
      field,
      currency,
      getCell: ({ agentPrices }) => buildAmountCell(agentPrices[index] ?? null, currency),
    })),
    { field: 'initials', getCell: ({ customInitials }) => customInitials },
    { field: 'stockNote', width: WIDE_COLUMN, getCell: ({ stockNote }) => stockNote },
    { field: 'archived', getCell: ({ archived }) => buildFlagCell(archived, labels) },
    { field: 'recordId', width: 18, getCell: ({ id }) => id },
  ];
}

export function buildContactColumns(labels: ExportLabels): ExportColumn<Contact>[] {
  return [
    { field: 'contactName', width: 20, getCell: ({ name }) => name },
    { field: 'contactKind', getCell: ({ kind }) => labels[kind] },
    { field: 'agentLevel', getCell: ({ agentLevel }) => agentLevel },
    { field: 'phone', width: 18, getCell: ({ phone }) => phone },
    { field: 'address', width: WIDE_COLUMN, getCell: ({ address }) => address },
    { field: 'note', width: WIDE_COLUMN, getCell: ({ note }) => note },
    { field: 'archived', getCell: ({ archived }) => buildFlagCell(archived, labels) },
    { field: 'recordId', width: 18, getCell: ({ id }) => id },
  ];
}
