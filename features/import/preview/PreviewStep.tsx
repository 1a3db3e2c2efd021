import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { Column } from '../../../components/layout/Stack';
import { ProgressBar } from '../../../components/ProgressBar';
import { countPlannedRecords } from '../../../lib/import/importPlan';
import { countOpenQuestions, type ImportPreview } from '../../../lib/import/previewImport';
import { formatRecordCount } from '../importText';
import { RejectedRowsCard } from '../RejectedRowsCard';
import { useStepBack } from '../useStepBack';
import { QuestionsCard, type AnswerProps } from './QuestionsCard';
import { SampleCard } from './SampleCard';
import { SummaryCard } from './SummaryCard';

interface PreviewStepProps extends AnswerProps {
  fileName: string;
  preview: ImportPreview;
  /** Not null while a changed answer is being applied. */
  fraction: number | null;
  onImport: () => Promise<void>;
  onBack: () => void;
}

export function PreviewStep({
  fileName,
  preview,
  fraction,
  onImport,
  onBack,
  ...answerProps
}: PreviewStepProps): ReactElement {
  const { t } = useTranslation();
  useStepBack(onBack);
  const recordCount = countPlannedRecords(preview.plan)[preview.kind];
  const openQuestionCount = countOpenQuestions(preview, answerProps.flagAnswers);
  // Flags apply to new orders only. The other answers can change which orders are new.
  const questions =
    recordCount > 0
      ? preview.questions
      : { ...preview.questions, missingFlags: [], missingRates: [] };

  function getButtonLabel(): string {
    if (fraction !== null) return t('import.progress.checking');
    if (recordCount === 0) return t('import.preview.nothingToAdd');
    if (openQuestionCount > 0)
      return t('import.preview.openQuestions', { count: openQuestionCount });
    return t('import.preview.confirm', {
      records: formatRecordCount(preview.kind, recordCount, t),
    });
  }

  return (
    <ScrollScreen
      overlapsHeader
      title={t('import.preview.title')}
      subtitle={fileName}
      footer={
        <Column grow gap={8}>
          {fraction !== null && (
            <ProgressBar fraction={fraction} color="accent" label={t('import.progress.checking')} />
          )}
          <Button
            label={getButtonLabel()}
            disabled={fraction !== null || recordCount === 0 || openQuestionCount > 0}
            onPress={onImport}
          />
        </Column>
      }
    >
      <SummaryCard preview={preview} />
      <QuestionsCard questions={questions} {...answerProps} />
      <RejectedRowsCard rows={preview.rejectedRows} />
      <SampleCard preview={preview} />
    </ScrollScreen>
  );
}
