import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { Notice } from '../../components/Notice';
import { requestConfirmation } from '../../components/overlays/dialogStore';
import { QueryFallback } from '../../components/states/QueryFallback';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { countRecords, getLastEditAt } from '../../lib/backup/ledgerContents';
import type { BackupSummary } from '../../services/backup/backupServices';
import { useSession } from '../account/useSession';
import { CloudFallback } from './CloudFallback';
import { LedgerChoiceCard } from './LedgerChoiceCard';
import { useBackUpNow } from './useBackUpNow';
import { useCloudBackups } from './useCloudBackups';
import { useRestore } from './useRestore';

function ConflictChoices({ latest }: { latest: BackupSummary }): ReactElement {
  const navigation = useStackNavigation();
  const { formatDateTime } = useDateFormat();
  const { t } = useTranslation();
  const email = useSession((session) => session.email);
  const backUpNow = useBackUpNow();
  const requestRestore = useRestore();
  const ledger = useLedgerQuery(['ledgerOverview'], (database) =>
    database.read(async (executor) => ({
      recordCounts: await countRecords(executor),
      lastEditAt: await getLastEditAt(executor),
    })),
  );
  if (!ledger.data) return <QueryFallback query={ledger} rowCount={4} />;
  const { recordCounts, lastEditAt } = ledger.data;

  async function keepPhoneLedger(): Promise<void> {
    const cloudOrderCount = latest.recordCounts.orders ?? 0;
    const isConfirmed = await requestConfirmation({
      icon: 'cloud-upload-outline',
      tone: cloudOrderCount > recordCounts.orders ? 'danger' : 'warning',
      title: t('backup.conflict.confirmTitle'),
      message: t('backup.conflict.confirmMessage', {
        email,
        phoneOrders: t('common.orderCount', { count: recordCounts.orders }),
        cloudOrders: t('common.orderCount', { count: cloudOrderCount }),
      }),
      confirmLabel: t('backup.conflict.confirm'),
    });
    if (!isConfirmed) return;
    navigation.popTo('Backup');
    void backUpNow({ latest });
  }

  return (
    <>
      <Notice tone="warning" message={t('backup.conflict.message')} />
      <LedgerChoiceCard
        side="cloud"
        dateText={t('backup.conflict.backedUpAt', { time: formatDateTime(latest.updatedAt) })}
        recordCounts={latest.recordCounts}
        onChoose={() => requestRestore({ backup: latest })}
      />
      <LedgerChoiceCard
        side="phone"
        dateText={
          lastEditAt === null
            ? t('backup.conflict.emptyLedger')
            : t('backup.conflict.editedAt', { time: formatDateTime(lastEditAt) })
        }
        recordCounts={recordCounts}
        onChoose={keepPhoneLedger}
      />
    </>
  );
}

/** Asks which ledger to continue with when the cloud holds a backup that this phone has not seen. */
export function BackupConflictScreen(): ReactElement {
  const { t } = useTranslation();
  const email = useSession((session) => session.email);
  const backups = useCloudBackups();
  const latest = backups.data?.[0];
  return (
    <ScrollScreen title={t('backup.conflict.title')} subtitle={email ?? undefined}>
      {latest ? <ConflictChoices latest={latest} /> : <CloudFallback query={backups} />}
    </ScrollScreen>
  );
}
