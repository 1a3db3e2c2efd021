import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { STATUS_APPEARANCES } from './statusAppearance';
import { useBackupStatus } from './useBackupStatus';

export function BackupSettingsRow(): ReactElement {
  const navigation = useStackNavigation();
  const { formatDateTime } = useDateFormat();
  const { t } = useTranslation();
  const { status } = useBackupStatus();

  function buildSubtitle(): string {
    if (!status) return t('common.loading');
    const { name, lastBackupAt } = status;
    const showsTime = lastBackupAt !== null && (name === 'upToDate' || name === 'unbacked');
    return showsTime
      ? t('backup.lastBackupAt', { time: formatDateTime(lastBackupAt) })
      : t(`backup.status.${name}.title`);
  }

  return (
    <ListRow
      {...STATUS_APPEARANCES[status?.name ?? 'empty']}
      title={t('backup.title')}
      subtitle={buildSubtitle()}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
