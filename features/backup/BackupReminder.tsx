import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '../../components/Notice';
import { spacing } from '../../constants/theme';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { isReminderDue } from '../../lib/backup/backupPolicy';
import { useBackupStatus } from './useBackupStatus';

/** Shown after a week of unbacked changes, and at once when backups wait for the seller. */
export function BackupReminder(): ReactElement | null {
  const navigation = useStackNavigation();
  const { t } = useTranslation();
  const { status, query } = useBackupStatus();
  if (!status) return null;

  const { name, state } = status;
  const isPaused = name === 'expired' || name === 'conflict' || name === 'differentAccount';
  if (!isPaused && !isReminderDue(state, query.dataUpdatedAt)) return null;
  return (
    <View style={styles.reminder}>
      <Notice
        tone="warning"
        icon="cloud-offline-outline"
        message={t(`backup.reminder.${isPaused ? name : 'overdue'}`)}
        action={
          name === 'expired'
            ? { label: t('account.signIn'), onPress: () => navigation.navigate('SignIn') }
            : {
                label: t(isPaused ? 'backup.reminder.review' : 'backup.reminder.backUp'),
                onPress: () => navigation.navigate('Backup'),
              }
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ reminder: { marginBottom: spacing.cardGap } });
