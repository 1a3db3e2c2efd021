import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import type { IconName } from '../../../components/Icon';
import { Column, Row } from '../../../components/layout/Stack';
import { Text } from '../../../components/Text';
import { IconTile } from '../../../components/Tile';
import type { Tone } from '../../../constants/colors';
import { buildTemplate } from '../../../lib/export/template';
import type { ImportKind } from '../../../lib/import/fields';
import { buildExportLabels } from '../../export/exportLabels';
import { useSpreadsheetFiles } from '../../export/useSpreadsheetFiles';

interface InstructionProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

function Instruction({ icon, tone, title, message }: InstructionProps): ReactElement {
  return (
    <Row gap={12} align="flex-start">
      <IconTile icon={icon} tone={tone} size={38} />
      <Column grow>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="muted">
          {message}
        </Text>
      </Column>
    </Row>
  );
}

export function InstructionsCard({ kind }: { kind: ImportKind }): ReactElement {
  const { t } = useTranslation();
  const { saveFile, shareFile, reportFailure } = useSpreadsheetFiles();

  async function shareTemplate(): Promise<void> {
    const labels = buildExportLabels(kind, t);
    const fileName = `${t('import.start.templateName', { kind: labels.sheetName })}.xlsx`;
    await saveFile(fileName, await buildTemplate(kind, labels));
    await shareFile(fileName);
  }

  return (
    <Card title={t('import.start.howItWorks')} gap={14}>
      <Instruction
        icon="grid-outline"
        tone="success"
        title={t('import.start.prepareTitle')}
        message={t(`import.start.prepare.${kind}`)}
      />
      <Instruction
        icon="eye-outline"
        tone="info"
        title={t('import.start.checkTitle')}
        message={t('import.start.check')}
      />
      <Instruction
        icon="arrow-undo-outline"
        tone="highlight"
        title={t('import.start.importTitle')}
        message={t('import.start.import')}
      />
      <Button
        variant="secondary"
        icon="share-outline"
        label={t('import.start.shareTemplate')}
        onPress={() => reportFailure(shareTemplate)}
      />
    </Card>
  );
}
