import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/overlays/toastStore';
import { useProgressTask } from '../../hooks/useProgressTask';
import { useServices } from '../../hooks/useServices';
import type { ImportKind } from '../../lib/import/fields';
import type { ImportSource } from '../../lib/import/previewImport';
import { readImportFile } from '../../lib/import/readImportFile';
import {
  listEncodingSamples,
  type Encoding,
  type EncodingSample,
} from '../../lib/spreadsheet/encoding';
import { SpreadsheetError } from '../../lib/spreadsheet/errors';
import { assertFileSize } from '../../lib/spreadsheet/readSpreadsheet';
import type { Sheet } from '../../lib/spreadsheet/types';
import type { PickedDocument } from '../../services/documents/documents';
import { describeFileProblem } from './importText';

interface EncodingChoice {
  status: 'needsEncoding';
  pickedFile: PickedDocument;
  invalidEncoding: Encoding;
  samples: EncodingSample[];
}

type FileState =
  | EncodingChoice
  | { status: 'reading'; pickedFile: PickedDocument }
  | { status: 'refused'; pickedFile: PickedDocument; message: string }
  | {
      status: 'loaded';
      pickedFile: PickedDocument;
      sheets: Sheet[];
      source: ImportSource;
      encodingChoice: EncodingChoice | null;
    };

interface ImportFile {
  /** Null until a file is picked. */
  file: FileState | null;
  fraction: number;
  pickFile: () => Promise<void>;
  selectEncoding: (encoding: Encoding) => void;
  /** Returns to the choice of encoding if there was one, and otherwise closes the file. */
  goBack: () => void;
  closeFile: () => void;
}

export function useImportFile(kind: ImportKind): ImportFile {
  const { t } = useTranslation();
  const { documents } = useServices();
  const { fraction, runTask, cancelTask } = useProgressTask();
  const [file, setFile] = useState<FileState | null>(null);

  function buildFailureState(
    error: unknown,
    pickedFile: PickedDocument,
    bytes?: Uint8Array,
  ): FileState {
    if (!(error instanceof SpreadsheetError)) {
      return { status: 'refused', pickedFile, message: t('import.refusal.unreadable') };
    }
    const { problem } = error;
    if (problem.code !== 'invalidEncoding' || !bytes) {
      return { status: 'refused', pickedFile, message: describeFileProblem(problem, t) };
    }
    const samples = listEncodingSamples(bytes).filter(
      ({ encoding }) => encoding !== 'utf-8' && encoding !== problem.encoding,
    );
    return samples.length > 0
      ? { status: 'needsEncoding', pickedFile, invalidEncoding: problem.encoding, samples }
      : { status: 'refused', pickedFile, message: t('import.encoding.noneFits') };
  }

  async function readFile(
    pickedFile: PickedDocument,
    encoding: Encoding,
    encodingChoice: EncodingChoice | null,
  ): Promise<void> {
    setFile({ status: 'reading', pickedFile });
    let bytes: Uint8Array | undefined;
    try {
      assertFileSize(pickedFile.size);
      const contents = await runTask(async (onProgress) => {
        bytes = await pickedFile.readBytes();
        return readImportFile(kind, bytes, encoding, onProgress);
      });
      if (contents) setFile({ status: 'loaded', pickedFile, encodingChoice, ...contents });
    } catch (error) {
      setFile(buildFailureState(error, pickedFile, bytes));
    }
  }

  async function pickFile(): Promise<void> {
    try {
      const pickedFile = await documents.pick();
      if (pickedFile) await readFile(pickedFile, 'utf-8', null);
    } catch {
      showToast({ tone: 'danger', message: t('import.refusal.unreadable') });
    }
  }

  function closeFile(): void {
    cancelTask();
    setFile(null);
  }

  return {
    file,
    fraction: fraction ?? 0,
    pickFile,
    selectEncoding: (encoding) => {
      if (file?.status === 'needsEncoding') void readFile(file.pickedFile, encoding, file);
    },
    goBack: () => (file?.status === 'loaded' ? setFile(file.encodingChoice) : closeFile()),
    closeFile,
  };
}
