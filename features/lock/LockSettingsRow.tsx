import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useHasPattern } from './lockStore';

export function LockSettingsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const hasPattern = useHasPattern();
  return (
    <ListRow
      icon="lock-closed-outline"
      tone="highlight"
      title={t('lock.title')}
      value={t(hasPattern ? 'lock.on' : 'lock.off')}
      onPress={() => navigation.navigate('LockSettings')}
    />
  );
}
