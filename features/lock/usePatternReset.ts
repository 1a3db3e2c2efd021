import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/overlays/toastStore';
import { useServices } from '../../hooks/useServices';
import { useRestoreLatestBackup } from '../backup/useRestoreLatestBackup';
import { removePattern } from './lockStore';
import { useUnlock } from './useUnlock';

type ResetMode = 'restoreBackup' | 'keepLedger';

export type PatternReset = UseMutationResult<void, Error, ResetMode>;

/** Removes the pattern and unlocks. The caller must have verified a new emailed code. */
export function usePatternReset(): PatternReset {
  const { t } = useTranslation();
  const services = useServices();
  const restoreLatestBackup = useRestoreLatestBackup();
  const unlock = useUnlock();

  return useMutation({
    async mutationFn(mode: ResetMode) {
      const isLedgerReplaced =
        mode === 'restoreBackup' && (await restoreLatestBackup()) === 'restored';
      await removePattern(services);
      unlock({ isLedgerReplaced });
      showToast({
        message: t(isLedgerReplaced ? 'lock.forgot.restored' : 'lock.forgot.ledgerKept'),
        tone: 'success',
      });
    },
  });
}
