import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import type { PriceListDraft } from '../../../lib/priceLists/draft';
import type { AgentLevel } from '../../../lib/products/product';

interface PreviewNoticesProps {
  draft: PriceListDraft;
  /** The level of the live list that `draft` replaces. */
  previousLevel: AgentLevel | undefined;
}

export function PreviewNotices({
  draft: { level, items, productIds },
  previousLevel,
}: PreviewNoticesProps): ReactElement {
  const { t } = useTranslation();
  const fallbackCount = items.filter((item) => item.retailFallback).length;
  const unpricedCount = productIds.length - items.length;
  return (
    <>
      <Notice icon="lock-closed-outline" message={t('priceLists.preview.privacy')} />
      {previousLevel !== undefined && previousLevel !== level && (
        <Notice
          tone="warning"
          message={t('priceLists.preview.levelChanged', { level, previousLevel })}
        />
      )}
      {fallbackCount > 0 && (
        <Notice
          tone="warning"
          message={t('priceLists.preview.fallback', { count: fallbackCount, level })}
        />
      )}
      {unpricedCount > 0 && (
        <Notice
          tone="warning"
          message={t('priceLists.preview.unpriced', { count: unpricedCount })}
        />
      )}
    </>
  );
}
