import { useState, type ReactElement } from 'react';

import type { ImportSource } from '../../lib/import/previewImport';
import type { FlagAnswers } from '../../lib/import/types';
import type { Sheet } from '../../lib/spreadsheet/types';
import { ColumnsStep } from './ColumnsStep';
import { PreviewStep } from './preview/PreviewStep';
import { ProgressStep } from './ProgressStep';
import { ResultStep } from './ResultStep';
import { useImportPreview } from './useImportPreview';
import { useImportRun } from './useImportRun';
import type { UndoHandler } from './useUndoImport';

interface LoadedFileStepsProps {
  fileName: string;
  sheets: Sheet[];
  initialSource: ImportSource;
  onUndo: UndoHandler;
  onBack: () => void;
  onClose: () => void;
}

/** Takes one file through columns, preview, import and result. Answers survive going back. */
export function LoadedFileSteps({
  fileName,
  sheets,
  initialSource,
  onUndo,
  onBack,
  onClose,
}: LoadedFileStepsProps): ReactElement {
  const [source, setSource] = useState(initialSource);
  const [flagAnswers, setFlagAnswers] = useState<FlagAnswers>({});
  const { preview, options, fraction, updatePreview, closePreview } = useImportPreview(source);
  const importRun = useImportRun(fileName);

  if (preview === null) {
    return fraction === null ? (
      <ColumnsStep
        fileName={fileName}
        sheets={sheets}
        source={source}
        onChange={setSource}
        onNext={() => void updatePreview()}
        onBack={onBack}
      />
    ) : (
      <ProgressStep
        stage="checking"
        fileName={fileName}
        fraction={fraction}
        onStop={closePreview}
      />
    );
  }
  if (importRun.result) {
    return (
      <ResultStep
        fileName={fileName}
        preview={preview}
        result={importRun.result}
        onUndo={onUndo}
        onClose={onClose}
      />
    );
  }
  if (importRun.fraction !== null) {
    return (
      <ProgressStep
        stage="importing"
        fileName={fileName}
        fraction={importRun.fraction}
        onStop={importRun.stopImport}
      />
    );
  }
  return (
    <PreviewStep
      fileName={fileName}
      preview={preview}
      fraction={fraction}
      options={options}
      flagAnswers={flagAnswers}
      onChangeOptions={(changes) => void updatePreview(changes)}
      onChangeFlags={(changes) => setFlagAnswers({ ...flagAnswers, ...changes })}
      onImport={() => importRun.startImport(preview, flagAnswers)}
      onBack={closePreview}
    />
  );
}
