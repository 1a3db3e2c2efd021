import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useDatabase } from '../../hooks/useDatabase';
import { useServices } from '../../hooks/useServices';
import type { BackupEnvironment } from './backupTasks';

export function useBackupEnvironment(): BackupEnvironment {
  const services = useServices();
  const database = useDatabase();
  const queryClient = useQueryClient();
  return useMemo(() => ({ services, database, queryClient }), [services, database, queryClient]);
}
