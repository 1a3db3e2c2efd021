import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../Icon';
import { EmptyState } from './EmptyState';

const recordIcons = {
  order: 'receipt-outline',
  product: 'pricetag-outline',
  contact: 'person-outline',
  box: 'cube-outline',
} satisfies Record<string, IconName>;

/** Shown when the record of a screen has been deleted, or replaced by a restore. */
export function NotFoundState({ record }: { record: keyof typeof recordIcons }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={recordIcons[record]}
      tone="neutral"
      title={t(`common.notFound.${record}`)}
      message={t('common.notFound.message')}
      action={{ label: t('common.goBack'), onPress: () => navigation.goBack() }}
    />
  );
}
