import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import type { ImportKind } from '../../lib/import/fields';
import { EncodingStep } from './EncodingStep';
import { KeptRecordsSheet } from './KeptRecordsSheet';
import { LoadedFileSteps } from './LoadedFileSteps';
import { ProgressStep } from './ProgressStep';
import { RefusalStep } from './RefusalStep';
import { StartStep } from './start/StartStep';
import { useImportFile } from './useImportFile';
import { useUndoImport } from './useUndoImport';

type ImportScreenProps = StaticScreenProps<{ kind?: ImportKind } | undefined>;

export function ImportScreen({ route }: ImportScreenProps): ReactElement {
  const [kind, setKind] = useState(route.params?.kind ?? 'orders');
  const { file, fraction, pickFile, selectEncoding, goBack, closeFile } = useImportFile(kind);
  const { requestUndo, partialUndo, dismissPartialUndo } = useUndoImport(closeFile);

  function renderStep(): ReactElement {
    if (file === null)
      return (
        <StartStep kind={kind} onChangeKind={setKind} onPick={pickFile} onUndo={requestUndo} />
      );
    const fileName = file.pickedFile.name;
    switch (file.status) {
      case 'reading':
        return (
          <ProgressStep stage="reading" fileName={fileName} fraction={fraction} onStop={goBack} />
        );
      case 'refused':
        return (
          <RefusalStep
            fileName={fileName}
            message={file.message}
            onPick={pickFile}
            onBack={goBack}
          />
        );
      case 'needsEncoding':
        return (
          <EncodingStep
            fileName={fileName}
            invalidEncoding={file.invalidEncoding}
            samples={file.samples}
            onSelect={selectEncoding}
            onBack={goBack}
          />
        );
      case 'loaded':
        return (
          <LoadedFileSteps
            fileName={fileName}
            sheets={file.sheets}
            initialSource={file.source}
            onUndo={requestUndo}
            onBack={goBack}
            onClose={closeFile}
          />
        );
    }
  }

  return (
    <>
      {renderStep()}
      {partialUndo && <KeptRecordsSheet result={partialUndo} onClose={dismissPartialUndo} />}
    </>
  );
}
