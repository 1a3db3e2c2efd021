import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/states/EmptyState';
import { useStackNavigation } from '../../../hooks/useStackNavigation';

export function ProductsEmptyState({ archived }: { archived: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  if (archived) {
    return (
      <EmptyState
        icon="archive-outline"
        tone="neutral"
        title={t('products.empty.archivedTitle')}
        message={t('products.empty.archivedMessage')}
      />
    );
  }
  return (
    <EmptyState
      icon="pricetags-outline"
      title={t('products.empty.title')}
      message={t('products.empty.message')}
      action={{
        label: t('products.add'),
        icon: 'add',
        onPress: () => navigation.navigate('ProductEditor'),
      }}
    >
      <Button
        variant="plain"
        label={t('products.empty.import')}
        onPress={() => navigation.navigate('Import', { kind: 'products' })}
      />
    </EmptyState>
  );
}
