import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '../../components/overlays/dialogStore';
import { showToast } from '../../components/overlays/toastStore';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { countRecords, isLedgerEmpty } from '../../lib/backup/ledgerContents';
import { KEPT_COPY_COUNT, listRestoreCopies } from '../../lib/backup/restoreCopies';
import { isCancellation, runRestore, type RestoreSource } from './backupTasks';
import { describeRecordCounts } from './describeRecordCounts';
import { useBackupEnvironment } from './useBackupEnvironment';

type RestorePrompt = 'restore' | 'undo' | 'offer';

/**
 * Returns a function that asks for confirmation and resolves with the answer. A confirmed restore
 * continues on the Backup screen, which shows its progress and its failure.
 */
export function useRestore(): (source: RestoreSource, prompt?: RestorePrompt) => Promise<boolean> {
  const environment = useBackupEnvironment();
  const { database, services } = environment;
  const navigation = useStackNavigation();
  const { formatDateTime } = useDateFormat();
  const { t } = useTranslation();

  async function buildMessage(source: RestoreSource): Promise<string> {
    const currentCounts = await database.read(countRecords);
    const droppedCopy = (await database.read(listRestoreCopies))[KEPT_COPY_COUNT - 1];
    const { recordCounts } = 'copy' in source ? source.copy : source.backup;
    const time = formatDateTime('copy' in source ? source.copy.createdAt : source.backup.updatedAt);
    const paragraphs = [`${time}\n${describeRecordCounts(recordCounts, t)}`];
    if (!isLedgerEmpty(currentCounts))
      paragraphs.push(t('backup.restore.replaces', { count: currentCounts.orders }));
    if (droppedCopy)
      paragraphs.push(
        t('backup.restore.dropsCopy', { time: formatDateTime(droppedCopy.createdAt) }),
      );
    return paragraphs.join('\n\n');
  }

  async function restoreLedger(source: RestoreSource): Promise<void> {
    try {
      await runRestore(environment, source);
      services.haptics.success();
      showToast({ message: t('backup.restore.done') });
    } catch (error) {
      if (!isCancellation(error)) services.haptics.error();
    }
  }

  return async (source, prompt = 'restore') => {
    const isConfirmed = await requestConfirmation({
      icon: prompt === 'undo' ? 'arrow-undo-outline' : 'cloud-download-outline',
      tone: prompt === 'offer' ? 'success' : 'warning',
      title: t(`backup.restore.prompts.${prompt}`),
      message: await buildMessage(source),
      confirmLabel: t(prompt === 'undo' ? 'backup.undo.action' : 'common.restore'),
      cancelLabel: prompt === 'offer' ? t('backup.restore.notNow') : undefined,
    });
    if (!isConfirmed) return false;
    navigation.popTo('Backup');
    void restoreLedger(source);
    return true;
  };
}
