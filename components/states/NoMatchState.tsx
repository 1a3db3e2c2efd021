import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

/** Shown when a search or filter hides every row. */
export function NoMatchState({ onClear }: { onClear: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      tone="info"
      title={t('common.noMatchTitle')}
      message={t('common.noMatchMessage')}
      action={{ label: t('common.showAll'), onPress: onClear }}
    />
  );
}
