import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import type { PublishedList } from '../../lib/priceLists/publishedLists';

export function StatusBadge({ list }: { list: PublishedList }): ReactElement {
  const { t } = useTranslation();
  if (list.revoked) return <Badge icon="ban-outline" label={t('priceLists.status.revoked')} />;
  if (list.changedItemCount > 0)
    return <Badge tone="warning" icon="time" label={t('priceLists.status.outOfDate')} />;
  return <Badge tone="success" icon="checkmark-circle" label={t('priceLists.status.live')} />;
}
