import type { TFunction } from 'i18next';

import type { RecordCounts } from '../../lib/backup/ledgerContents';

/** "3 orders · 2 products · 1 contact" */
export function describeRecordCounts(
  { orders = 0, products = 0, contacts = 0 }: Partial<RecordCounts>,
  t: TFunction,
): string {
  return (
    [
      t('common.orderCount', { count: orders }),
      t('backup.productCount', { count: products }),
      t('backup.contactCount', { count: contacts }),
    ]
      // A line may break between two counts but not inside one.
      .map((count) => count.replace(/ /g, '\u00a0'))
      .join(' · ')
  );
}
