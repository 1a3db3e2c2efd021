import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/states/EmptyState';

export function ContactNotFound(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon="person-outline" tone="neutral" title={t('errors.ledger.contactNotFound')} />
  );
}
