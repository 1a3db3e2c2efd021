import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { MAX_EXPORT_ROWS } from '../../lib/export/exportLedger';
import { formatRecordCount } from '../import/importText';
import type { ExportedFile } from './useExport';
import { useSpreadsheetFiles } from './useSpreadsheetFiles';

export function ExportedFilesCard({ files }: { files: ExportedFile[] }): ReactElement {
  const { t } = useTranslation();
  const { shareFile, reportFailure } = useSpreadsheetFiles();
  return (
    <Card title={t('export.filesTitle')}>
      {files.length > 1 && <Notice message={t('export.splitNotice', { limit: MAX_EXPORT_ROWS })} />}
      {files.map(({ kind, fileName, recordCount }) => (
        <ListRow
          key={fileName}
          icon="document-text-outline"
          tone="success"
          title={fileName}
          subtitle={formatRecordCount(kind, recordCount, t)}
          trailing={
            <IconButton
              icon="share-outline"
              label={t('export.shareFile', { fileName })}
              onPress={() => reportFailure(() => shareFile(fileName))}
            />
          }
        />
      ))}
    </Card>
  );
}
