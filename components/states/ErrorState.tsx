import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PressHandler } from '../../hooks/useAsyncPress';
import { EmptyState } from './EmptyState';

export function ErrorState({
  onRetry,
  message,
}: {
  onRetry: PressHandler;
  message?: string;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.loadFailedTitle')}
      message={message ?? t('common.loadFailedMessage')}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
