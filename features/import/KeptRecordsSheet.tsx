import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import type { UndoResult } from '../../lib/import/undoImport';
import { describeRemovedRecords } from './importText';
import { KIND_TILES } from './kindTiles';
import { ListSheet } from './ListSheet';

interface KeptRecordsSheetProps {
  result: UndoResult;
  onClose: () => void;
}

export function KeptRecordsSheet({ result, onClose }: KeptRecordsSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListSheet
      title={t('import.undo.keptTitle', { count: result.keptRecords.length })}
      subtitle={describeRemovedRecords(result.removedCounts, t)}
      items={result.keptRecords}
      renderItem={({ kind, name, orderNumber, reason }) => (
        <ListRow
          {...KIND_TILES[kind]}
          title={
            orderNumber === null ? name : t('import.undo.order', { number: orderNumber, name })
          }
          subtitle={t(`import.undo.${reason}`)}
        />
      )}
      onClose={onClose}
    />
  );
}
