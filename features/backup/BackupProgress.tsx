import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Column, Row } from '../../components/layout/Stack';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useTheme } from '../../hooks/useTheme';
import { useBackupStore } from './backupStore';

/** The current step of the running backup or restore. */
export function BackupProgress(): ReactElement | null {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const task = useBackupStore((state) => state.task);
  if (!task) return null;
  const label = t(`backup.steps.${task.step}`);
  const isMeasurable = task.step !== 'checking' && task.step !== 'replacing';
  return (
    <Column gap={8}>
      <Row>
        <Column grow>
          <Text variant="detail" weight="medium" aria-live="polite">
            {label}
          </Text>
        </Column>
        {isMeasurable ? (
          <Text variant="detail" weight="semibold" color="primary">
            {task.percent}%
          </Text>
        ) : (
          <ActivityIndicator size={18} color={colors.primary} aria-hidden />
        )}
      </Row>
      <ProgressBar
        fraction={task.step === 'replacing' ? 1 : task.percent / 100}
        label={label}
        color="accent"
      />
    </Column>
  );
}
