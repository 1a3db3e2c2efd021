import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useLedgerQuery } from '../../../hooks/useLedgerQuery';
import { listRecentImports } from '../../../lib/import/importHistory';
import { formatRecordCount } from '../importText';
import { KIND_TILES } from '../kindTiles';
import type { UndoHandler } from '../useUndoImport';

export function HistoryCard({ onUndo }: { onUndo: UndoHandler }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const { data: pastImports, isError, refetch } = useLedgerQuery(['imports'], listRecentImports);
  if (!isError && !pastImports?.length) return null;
  return (
    <Card title={t('import.start.history')}>
      {isError ? (
        <Notice
          tone="danger"
          message={t('common.loadFailedTitle')}
          action={{ label: t('common.retry'), onPress: () => refetch() }}
        />
      ) : (
        pastImports?.map(({ id, kind, fileName, createdAt, recordCount }) => (
          <ListRow
            key={id}
            {...KIND_TILES[kind]}
            title={fileName}
            subtitle={`${formatRecordCount(kind, recordCount, t)} · ${formatDateTime(createdAt)}`}
            trailing={
              <Button
                variant="plain"
                label={t('common.undo')}
                onPress={() => onUndo(id, fileName)}
              />
            }
          />
        ))
      )}
    </Card>
  );
}
