import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../../components/Text';

/** Explains why product figures do not add up to the period's totals. */
export function ProductNote(): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color="muted">
      {t('statistics.ranking.productNote')}
    </Text>
  );
}
