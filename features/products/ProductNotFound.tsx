import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/states/EmptyState';

export function ProductNotFound(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon="pricetag-outline" tone="neutral" title={t('errors.ledger.productNotFound')} />
  );
}
