import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '../../components/overlays/dialogStore';
import { showToast } from '../../components/overlays/toastStore';
import { invalidateLedger } from '../../hooks/useLedgerQuery';
import { hasUnbackedChanges } from '../../lib/backup/backupPolicy';
import { clearBackupBase, readBackupState } from '../../lib/backup/backupState';
import { countLivePriceLists, deleteAccountPriceLists } from '../../lib/priceLists/publishedLists';
import { cancelTask } from '../backup/backupStore';
import { useBackupEnvironment } from '../backup/useBackupEnvironment';
import { useConfirmPattern } from '../lock/useConfirmPattern';
import { describeApiError } from './describeApiError';
import { runAuthorized, saveSession, type Credentials } from './useSession';

interface AccountActions {
  signOut: () => Promise<void>;
  deleteAccount: () => Promise<void>;
}

/** Both actions keep the ledger, and the address with which a forgotten pattern is reset. */
export function useAccountActions({ email, token }: Credentials): AccountActions {
  const { services, database, queryClient } = useBackupEnvironment();
  const { backup, secureStore } = services;
  const confirmPattern = useConfirmPattern();
  const { t } = useTranslation();

  async function buildSignOutMessage(): Promise<string> {
    const paragraphs: string[] = [t('account.signOut.message')];
    if (hasUnbackedChanges(await readBackupState(database), email))
      paragraphs.push(t('account.signOut.unbacked'));
    // Only the server knows of lists that another phone has published.
    const count = await backup
      .countLivePriceLists(token)
      .catch(() => countLivePriceLists(database, email));
    if (count > 0) paragraphs.push(t('account.signOut.liveLists', { count }));
    return paragraphs.join('\n\n');
  }

  async function signOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'log-out-outline',
      tone: 'warning',
      title: t('account.signOut.title'),
      message: await buildSignOutMessage(),
      confirmLabel: t('account.signOut.action'),
    });
    if (!isConfirmed || !(await confirmPattern())) return;
    await saveSession(secureStore, { status: 'signedOut', email, token: null });
    await cancelTask();
    showToast({ message: t('account.signOut.done') });
    // Signing out also works offline: the phone has already discarded the only copy of the token.
    await backup.signOut(token).catch(() => undefined);
  }

  async function deleteAccount(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'trash-outline',
      tone: 'danger',
      title: t('account.deletion.title'),
      message: t('account.deletion.message', { email }),
      confirmLabel: t('account.deletion.confirm'),
    });
    if (!isConfirmed || !(await confirmPattern())) return;
    await cancelTask();
    await runAuthorized(secureStore, () => backup.deleteAccount(token));
    await saveSession(secureStore, { status: 'signedOut', email, token: null });
    await deleteAccountPriceLists(database, email);
    if ((await readBackupState(database)).base?.email === email)
      await clearBackupBase(database, email);
    await invalidateLedger(queryClient);
    showToast({ message: t('account.deletion.done') });
  }

  function showFailure(error: unknown): void {
    showToast({ tone: 'danger', message: describeApiError(error, t) });
  }

  return {
    signOut: () => signOut().catch(showFailure),
    deleteAccount: () => deleteAccount().catch(showFailure),
  };
}
