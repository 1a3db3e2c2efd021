import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/states/EmptyState';
import { ErrorState } from '../../components/states/ErrorState';
import { Skeleton } from '../../components/states/Skeleton';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { isOfflineError } from '../account/describeApiError';
import { useSession } from '../account/useSession';
import { describeBackupError } from './describeBackupError';

/** What to show in place of the account's backups while there is none to show. */
export function CloudFallback({ query }: { query: UseQueryResult<unknown> }): ReactElement {
  const navigation = useStackNavigation();
  const { t } = useTranslation();
  const status = useSession((session) => session.status);
  if (status !== 'signedIn') {
    return (
      <EmptyState
        icon="cloud-outline"
        title={t('backup.history.signInTitle')}
        message={t(
          status === 'expired' ? 'account.errors.sessionExpired' : 'backup.history.signInMessage',
        )}
        action={{ label: t('account.signIn'), onPress: () => navigation.navigate('SignIn') }}
      />
    );
  }
  if (query.isError)
    return (
      <ErrorState
        isOffline={isOfflineError(query.error)}
        message={describeBackupError(query.error, t)}
        onRetry={() => query.refetch()}
      />
    );
  if (query.isPending) return <Skeleton rowCount={4} />;
  return (
    <EmptyState
      icon="cloud-upload-outline"
      title={t('backup.history.emptyTitle')}
      message={t('backup.history.emptyMessage')}
      action={{ label: t('backup.history.goToBackup'), onPress: () => navigation.popTo('Backup') }}
    />
  );
}
