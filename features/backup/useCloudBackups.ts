import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../hooks/useServices';
import type { BackupSummary } from '../../services/backup/backupServices';
import { runAuthorized, useSession } from '../account/useSession';

/** The account's revisions, newest first. Never cached: the seller decides by what they show. */
export function useCloudBackups(): UseQueryResult<BackupSummary[]> {
  const { backup, secureStore } = useServices();
  const { status, email } = useSession();
  return useQuery({
    queryKey: ['cloudBackups', email, status],
    queryFn: ({ signal }) =>
      runAuthorized(secureStore, ({ token }) => backup.listBackups(token, { signal })),
    enabled: status === 'signedIn',
    gcTime: 0,
  });
}
