import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { IMPORT_KINDS, type ImportKind } from '../../../lib/import/fields';
import type { UndoHandler } from '../useUndoImport';
import { FilePickerCard } from './FilePickerCard';
import { HistoryCard } from './HistoryCard';
import { InstructionsCard } from './InstructionsCard';

interface StartStepProps {
  kind: ImportKind;
  onChangeKind: (kind: ImportKind) => void;
  onPick: () => Promise<void>;
  onUndo: UndoHandler;
}

export function StartStep({ kind, onChangeKind, onPick, onUndo }: StartStepProps): ReactElement {
  const { t } = useTranslation();
  const options = IMPORT_KINDS.map((value) => ({ value, label: t(`import.kinds.${value}`) }));
  return (
    <ScrollScreen
      title={t('import.title')}
      subtitle={t('import.subtitle')}
      accessory={
        <SegmentedControl variant="header" options={options} value={kind} onChange={onChangeKind} />
      }
    >
      <FilePickerCard onPick={onPick} />
      <HistoryCard onUndo={onUndo} />
      <InstructionsCard kind={kind} />
    </ScrollScreen>
  );
}
