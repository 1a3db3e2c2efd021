import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { requestConfirmation } from '../../components/overlays/dialogStore';
import { showToast } from '../../components/overlays/toastStore';
import { Text } from '../../components/Text';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { useServices } from '../../hooks/useServices';
import { DAMAGED_LEDGER_DIRECTORY, listDamagedFiles } from '../../services/backup/damagedLedgers';

/** The files of ledgers that were quarantined, for the seller to send for repair or to delete. */
export function DamagedFilesCard(): ReactElement | null {
  const { t } = useTranslation();
  const { files, sharing } = useServices();
  const { data: fileNames, refetch } = useLedgerQuery(['damagedFiles'], () =>
    listDamagedFiles(files),
  );
  if (!fileNames?.length) return null;

  function showStorageError(): void {
    showToast({ tone: 'danger', message: t('account.errors.storage') });
  }

  function shareFile(name: string): void {
    sharing
      .shareFile(`${DAMAGED_LEDGER_DIRECTORY}/${name}`, { mimeType: 'application/octet-stream' })
      .catch(showStorageError);
  }

  async function deleteFiles(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'trash-outline',
      tone: 'danger',
      title: t('recovery.files.deleteTitle'),
      message: t('recovery.files.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) return;
    await files.delete(DAMAGED_LEDGER_DIRECTORY).catch(showStorageError);
    await refetch();
  }

  return (
    <Card title={t('recovery.files.title')}>
      <Text variant="detail" color="muted">
        {t('recovery.files.detail')}
      </Text>
      {fileNames.map((name) => (
        <ListRow
          key={name}
          icon="document-outline"
          tone="warning"
          title={name}
          trailing={<Icon name="share-outline" size={20} color="muted" />}
          onPress={() => shareFile(name)}
        />
      ))}
      <Button
        variant="danger"
        label={t('recovery.files.delete')}
        onPress={() => void deleteFiles()}
      />
    </Card>
  );
}
