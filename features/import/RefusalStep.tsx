import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { EmptyState } from '../../components/states/EmptyState';
import { useStepBack } from './useStepBack';

interface RefusalStepProps {
  fileName: string;
  message: string;
  onPick: () => Promise<void>;
  onBack: () => void;
}

export function RefusalStep({ fileName, message, onPick, onBack }: RefusalStepProps): ReactElement {
  const { t } = useTranslation();
  useStepBack(onBack);
  return (
    <ScrollScreen title={t('import.title')} subtitle={fileName}>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('import.refusal.title')}
        message={message}
        action={{ label: t('import.refusal.chooseAnother'), onPress: onPick }}
      />
    </ScrollScreen>
  );
}
