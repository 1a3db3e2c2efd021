import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PressHandler } from '../../hooks/useAsyncPress';
import { EmptyState } from './EmptyState';

export function ErrorState({
  onRetry,
  message,
  isOffline,
}: {
  onRetry: PressHandler;
  message?: string;
  /** A missing connection is expected in an offline-first app, so it is not drawn as a fault. */
  isOffline?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'info' : 'danger'}
      title={t(isOffline ? 'common.needsNetwork' : 'common.loadFailedTitle')}
      message={message ?? t('common.loadFailedMessage')}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
