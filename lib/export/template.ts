import { FIELDS, type Field, type ImportKind } from '../import/fields';
import { writeXlsx } from '../spreadsheet/writeXlsx';
import { buildHeaders, type ExportLabels } from './columns';

const OMITTED_FIELDS: Field[] = [
  'archived',
  'initials',
  'lineTotal',
  'saleCurrency',
  'priceLevel',
  'sourceNumber',
  'recordId',
  'recipientName',
  'recipientPhone',
  'recipientAddress',
];
const IDENTIFIER_FIELDS: Field[] = ['orderNumber', 'phone', 'trackingNumber'];
const FORMATTED_ROW_COUNT = 1000;

/**
 * Returns an .xlsx file with headers and no example rows, which could be imported by mistake. Its
 * identifier columns are formatted as text, so that Excel keeps leading zeros and long numbers.
 */
export function buildTemplate(kind: ImportKind, labels: ExportLabels): Promise<Uint8Array> {
  const fields = [...FIELDS[kind]].filter((field) => !OMITTED_FIELDS.includes(field));
  const emptyRow = fields.map((field) => (IDENTIFIER_FIELDS.includes(field) ? '' : null));
  return writeXlsx({
    name: labels.sheetName,
    columns: buildHeaders(
      fields.map((field) => ({ field, width: 18 })),
      labels,
    ),
    rows: Array.from({ length: FORMATTED_ROW_COUNT }, () => emptyRow),
  });
}
