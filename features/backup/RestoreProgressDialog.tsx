import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column } from '../../components/layout/Stack';
import { Overlay } from '../../components/overlays/Overlay';
import { Text } from '../../components/Text';
import { IconTile } from '../../components/Tile';
import { radii } from '../../constants/theme';
import { BackupProgress } from './BackupProgress';
import { cancelTask, useBackupStore } from './backupStore';

/** Covers the app during a restore, so that nothing is typed into the ledger being replaced. */
export function RestoreProgressDialog(): ReactElement | null {
  const { t } = useTranslation();
  const step = useBackupStore(({ task }) => (task?.kind === 'restore' ? task.step : null));
  if (step === null) return null;
  const isLedgerRestored = step === 'downloadingPhotos';
  return (
    <Overlay onClose={() => undefined}>
      <Column grow align="center" justify="center" style={styles.frame}>
        <Card gap={20} style={styles.dialog}>
          <Column align="center" gap={8}>
            <IconTile
              icon="cloud-download-outline"
              tone={isLedgerRestored ? 'success' : 'info'}
              size={60}
            />
            <Text role="heading" variant="title" align="center">
              {t(isLedgerRestored ? 'backup.restore.photosTitle' : 'backup.restore.progressTitle')}
            </Text>
            <Text color="muted" align="center">
              {t(
                isLedgerRestored
                  ? 'backup.restore.photosMessage'
                  : 'backup.restore.progressMessage',
              )}
            </Text>
          </Column>
          <BackupProgress />
          <Button
            variant="plain"
            label={t(isLedgerRestored ? 'backup.restore.finishLater' : 'common.cancel')}
            disabled={step === 'replacing'}
            onPress={cancelTask}
          />
        </Card>
      </Column>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  frame: { padding: 24 },
  dialog: {
    width: '100%',
    maxWidth: 360,
    padding: 20,
    paddingTop: 26,
    paddingBottom: 14,
    borderRadius: radii.sheet,
  },
});
