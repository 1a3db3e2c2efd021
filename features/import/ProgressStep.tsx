import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { Column } from '../../components/layout/Stack';
import { ProgressBar } from '../../components/ProgressBar';
import { EmptyState } from '../../components/states/EmptyState';
import { useTheme } from '../../hooks/useTheme';
import { useStepBack } from './useStepBack';

interface ProgressStepProps {
  stage: 'reading' | 'checking' | 'importing';
  fileName: string;
  fraction: number;
  onStop: () => void;
}

export function ProgressStep({
  stage,
  fileName,
  fraction,
  onStop,
}: ProgressStepProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  useStepBack(onStop);
  const title = t(`import.progress.${stage}`);
  return (
    <ScrollScreen
      title={t('import.title')}
      subtitle={fileName}
      footer={
        <Button grow variant="secondary" label={t('import.progress.stop')} onPress={onStop} />
      }
    >
      <EmptyState
        icon={stage === 'importing' ? 'download-outline' : 'document-text-outline'}
        tone="info"
        title={title}
        message={t(
          stage === 'importing'
            ? 'import.progress.importingMessage'
            : 'import.progress.nothingSaved',
        )}
      >
        <Column gap={16} style={styles.progress}>
          <ProgressBar fraction={fraction} label={title} color="accent" />
          {/* It animates natively, also while one library call occupies the JavaScript thread. */}
          <ActivityIndicator color={colors.primary} aria-hidden />
        </Column>
      </EmptyState>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ progress: { width: '80%', marginTop: 14 } });
