import { TEXT_LIMITS } from '../database/validation';
import type { LocalDate } from '../dates/localDate';
import { processInBatches, type ProgressListener } from '../spreadsheet/progress';
import type { SheetRow } from '../spreadsheet/types';
import { isOrderCaption, listFilledTexts } from './captions';
import { parseDate, type DateOrder } from './dates';
import { isTotalLabel } from './keywords';
import type { RejectedRow } from './rejection';
import { RowReader } from './rowReader';
import type { Table } from './table';
import { memoizeByText } from './text';

const IDENTITY_FIELDS = ['orderNumber', 'orderDate', 'customer'] as const;

/** A part is null when its cell is empty or bad. */
export interface OrderIdentity {
  number: string | null;
  date: LocalDate | null;
  customerName: string | null;
}

/** The rows of one order, in file order. */
export interface OrderGroup extends OrderIdentity {
  readers: [RowReader, ...RowReader[]];
}

/** True for a caption that may name another order, which the rows under it would belong to. */
function isOrderHeading(reader: RowReader): boolean {
  return (
    IDENTITY_FIELDS.some((field) => reader.hasOwnText(field)) &&
    !listFilledTexts(reader.row).some(isTotalLabel)
  );
}

/** True if the two identities differ in no date or customer that both have. */
function isCompatible(table: Table, left: OrderIdentity, right: OrderIdentity): boolean {
  const { getNameKey } = table;
  return (
    (left.date === null || right.date === null || left.date === right.date) &&
    (left.customerName === null ||
      right.customerName === null ||
      getNameKey(left.customerName) === getNameKey(right.customerName))
  );
}

function joinGroup(group: OrderGroup, identity: OrderIdentity, reader: RowReader): void {
  group.readers.push(reader);
  group.number ??= identity.number;
  // A row whose date or customer is unreadable may also start the next order of that number, so
  // the group forgets that part and takes the rows that follow as well. It is rejected either way.
  const isUnreadable = reader.rejection !== null;
  group.date = isUnreadable ? identity.date : (group.date ?? identity.date);
  group.customerName = isUnreadable
    ? identity.customerName
    : (group.customerName ?? identity.customerName);
  for (const field of ['orderDate', 'customer'] as const) {
    if (!group.readers[0].getText(field) && !reader.getText(field)) reader.reject(field, 'empty');
  }
}

/**
 * Groups rows by order number, date and customer. A row that leaves some of these empty, as merged
 * cells do, joins the order that it continues. Without a number column, every row that has a date
 * or a customer starts an order.
 */
export async function groupOrderRows(
  table: Table,
  dateOrder: DateOrder,
  onProgress?: ProgressListener,
): Promise<{ groups: OrderGroup[]; captionRows: RejectedRow[] }> {
  const hasNumbers = table.mapping.orderNumber !== undefined;
  const parseDateText = memoizeByText((text) => parseDate(text, dateOrder));
  const groups: OrderGroup[] = [];
  const captionRows: RejectedRow[] = [];
  const groupsByKey = new Map<string, OrderGroup>();
  const latestGroupsByNumber = new Map<string, OrderGroup>();
  let previousGroup: OrderGroup | undefined;
  let followsHeading = false;

  function buildGroupKey({ number, date, customerName }: OrderIdentity): string {
    return [table.getNameKey(number ?? ''), date, table.getNameKey(customerName ?? '')].join('\n');
  }

  function findGroup(identity: OrderIdentity, reader: RowReader): OrderGroup | undefined {
    if (!hasNumbers) {
      const isContinuation = !reader.hasOwnText('orderDate') && !reader.hasOwnText('customer');
      return isContinuation ? previousGroup : undefined;
    }
    const continuesPrevious =
      previousGroup !== undefined &&
      (identity.number === null || previousGroup.number === null) &&
      isCompatible(table, previousGroup, identity);
    if (continuesPrevious) return previousGroup;
    if (identity.number === null) return undefined;
    const latestGroup = latestGroupsByNumber.get(table.getNameKey(identity.number));
    if (latestGroup && isCompatible(table, latestGroup, identity)) return latestGroup;
    return groupsByKey.get(buildGroupKey(identity));
  }

  function startGroup(identity: OrderIdentity, reader: RowReader): OrderGroup {
    if (hasNumbers && identity.number === null) reader.reject('orderNumber', 'empty');
    if (identity.date === null) reader.reject('orderDate', 'empty');
    if (identity.customerName === null) reader.reject('customer', 'empty');
    const group: OrderGroup = { ...identity, readers: [reader] };
    groups.push(group);
    if (identity.number !== null) groupsByKey.set(buildGroupKey(identity), group);
    return group;
  }

  function addRow(row: SheetRow): void {
    const reader = new RowReader(table, row);
    if (isOrderCaption(table, row)) {
      captionRows.push({ rowNumber: row.rowNumber, reason: 'captionRow' });
      followsHeading ||= isOrderHeading(reader);
      return;
    }
    // Such a row may continue the order above or start the heading's, so neither can be imported.
    if (followsHeading && !IDENTITY_FIELDS.some((field) => reader.getText(field))) {
      reader.reject('customer', 'empty');
    }
    followsHeading = false;
    const identity: OrderIdentity = {
      number: reader.readIdentifier('orderNumber', TEXT_LIMITS.name),
      date: reader.readKeyword('orderDate', parseDateText, 'invalidDate'),
      customerName: reader.readName('customer'),
    };
    // The cells of a shifted row are in the wrong columns, so they must not split it from its order.
    if (table.isShifted(row)) Object.assign(identity, { date: null, customerName: null });
    // Under another header no cell can be trusted, so the row must not join an order above it.
    const group = table.otherHeaderRowNumbers.has(row) ? undefined : findGroup(identity, reader);
    if (group) joinGroup(group, identity, reader);
    previousGroup = group ?? startGroup(identity, reader);
    if (identity.number !== null) {
      latestGroupsByNumber.set(table.getNameKey(identity.number), previousGroup);
    }
  }

  await processInBatches(table.rows, (rows) => rows.forEach(addRow), onProgress);
  return { groups, captionRows };
}
