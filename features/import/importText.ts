import type { TFunction } from 'i18next';

import { IMPORT_KINDS, type Field, type ImportKind } from '../../lib/import/fields';
import type { RejectedRow } from '../../lib/import/rejection';
import type { RecordCounts } from '../../lib/import/types';
import type { FileProblem } from '../../lib/spreadsheet/errors';

export function formatRecordCount(kind: ImportKind, count: number, t: TFunction): string {
  return t(`import.counts.${kind}`, { count });
}

/** "2 orders, 1 product". Kinds with no records are left out. */
export function formatRecordCounts(counts: RecordCounts, t: TFunction): string {
  return IMPORT_KINDS.filter((kind) => counts[kind] > 0)
    .map((kind) => formatRecordCount(kind, counts[kind], t))
    .join(t('common.listSeparator'));
}

export function describeMissingFields(fields: Field[], t: TFunction): string {
  const names = fields.map((field) => t(`import.fields.${field}`));
  return t('import.columns.missing', { fields: names.join(t('common.listSeparator')) });
}

export function describeRejection(
  { reason, field, text = '', causeRowNumber = 0 }: RejectedRow,
  t: TFunction,
): string {
  const fieldName = field ? t(`import.fields.${field}`) : '';
  return t(`import.reasons.${reason}`, { field: fieldName, text, causeRowNumber });
}

export function describeFileProblem(problem: FileProblem, t: TFunction): string {
  if (problem.code === 'invalidEncoding') {
    const encoding = t(`import.encoding.names.${problem.encoding}`);
    return t('import.refusal.invalidEncoding', { encoding });
  }
  if (problem.code === 'unbalancedQuote') {
    return t('import.refusal.unbalancedQuote', { rowNumber: problem.rowNumber });
  }
  return 'limit' in problem
    ? t(`import.refusal.${problem.code}`, { limit: problem.limit })
    : t(`import.refusal.${problem.code}`);
}

export function describeRemovedRecords(removedCounts: RecordCounts, t: TFunction): string {
  const records = formatRecordCounts(removedCounts, t);
  return records === '' ? t('import.undo.nothingRemoved') : t('import.undo.removed', { records });
}
