import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/overlays/toastStore';
import { useServices } from '../../hooks/useServices';
import type { KeyValueStore } from '../../services/storage/keyValueStore';

const STORAGE_KEY = 'automaticBackup';

export async function isAutomaticBackupEnabled(preferences: KeyValueStore): Promise<boolean> {
  return (await preferences.getItem(STORAGE_KEY)) !== 'off';
}

export function useAutomaticBackupSetting(): {
  isEnabled: boolean;
  setEnabled: (isEnabled: boolean) => Promise<void>;
} {
  const { preferences } = useServices();
  const queryClient = useQueryClient();
  const { t } = useTranslation();
  const { data: isEnabled = true } = useQuery({
    queryKey: [STORAGE_KEY],
    queryFn: () => isAutomaticBackupEnabled(preferences),
  });

  async function setEnabled(value: boolean): Promise<void> {
    try {
      await preferences.setItem(STORAGE_KEY, value ? 'on' : 'off');
      queryClient.setQueryData([STORAGE_KEY], value);
    } catch {
      showToast({ tone: 'danger', message: t('common.saveFailed') });
    }
  }

  return { isEnabled, setEnabled };
}
