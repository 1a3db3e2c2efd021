import type { TFunction } from 'i18next';

import type { ExportLabels } from '../../lib/export/columns';
import type { ImportKind } from '../../lib/import/fields';

export function buildExportLabels(kind: ImportKind, t: TFunction): ExportLabels {
  return {
    sheetName: t(`import.kinds.${kind}`),
    headers: {
      ...t('import.fields', { returnObjects: true }),
      ...t('export.headers', { returnObjects: true }),
    },
    yes: t('import.yes'),
    no: t('import.no'),
    customer: t('export.customer'),
    agent: t('export.agent'),
  };
}
