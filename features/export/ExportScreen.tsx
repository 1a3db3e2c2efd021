import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { Column } from '../../components/layout/Stack';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryFallback } from '../../components/states/QueryFallback';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { countExportRecords, type ExportCounts } from '../../lib/export/exportCounts';
import { IMPORT_KINDS, type ImportKind } from '../../lib/import/fields';
import type { OrderFilter } from '../../lib/orders/orderFilter';
import { formatRecordCount } from '../import/importText';
import { KIND_TILES } from '../import/kindTiles';
import { ExportedFilesCard } from './ExportedFilesCard';
import { useExport } from './useExport';

type ExportScreenProps = StaticScreenProps<{ orderFilter?: OrderFilter } | undefined>;
type ExportChoice = keyof ExportCounts;

const CHOICES: ExportChoice[] = ['filteredOrders', ...IMPORT_KINDS];

function getKind(choice: ExportChoice): ImportKind {
  return choice === 'filteredOrders' ? 'orders' : choice;
}

export function ExportScreen({ route }: ExportScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const orderFilter = route.params?.orderFilter ?? null;
  const query = useLedgerQuery(['exportCounts', orderFilter], (database) =>
    countExportRecords(database, orderFilter),
  );
  const [choice, setChoice] = useState<ExportChoice>(orderFilter ? 'filteredOrders' : 'orders');
  const { fraction, exportedFiles, startExport } = useExport();
  const header = { title: t('export.title'), subtitle: t('export.subtitle') };
  const counts = query.data;

  if (!counts || query.isError) {
    return (
      <ScrollScreen {...header}>
        <QueryFallback query={query} rowCount={3} />
      </ScrollScreen>
    );
  }
  if (IMPORT_KINDS.every((kind) => counts[kind] === 0)) {
    return (
      <ScrollScreen {...header}>
        <EmptyState
          icon="share-outline"
          title={t('export.emptyTitle')}
          message={t('export.emptyMessage')}
          action={{ label: t('export.importAction'), onPress: () => navigation.navigate('Import') }}
        />
      </ScrollScreen>
    );
  }

  const kind = getKind(choice);
  const recordCount = counts[choice] ?? 0;
  const confirmLabel =
    recordCount === 0
      ? t('export.nothingToExport')
      : t('export.confirm', { records: formatRecordCount(kind, recordCount, t) });
  return (
    <ScrollScreen
      {...header}
      footer={
        <Column grow gap={8}>
          {fraction !== null && (
            <ProgressBar fraction={fraction} color="accent" label={t('export.exporting')} />
          )}
          <Button
            icon="share-outline"
            label={fraction === null ? confirmLabel : t('export.exporting')}
            disabled={recordCount === 0}
            onPress={() =>
              startExport(kind, choice === 'filteredOrders' ? route.params?.orderFilter : undefined)
            }
          />
        </Column>
      }
    >
      {exportedFiles.length > 0 && <ExportedFilesCard files={exportedFiles} />}
      <Card title={t('export.heading')}>
        {CHOICES.filter((option) => counts[option] !== null).map((option) => (
          <ListRow
            key={option}
            {...(option === 'filteredOrders'
              ? { icon: 'funnel-outline', tone: 'success' }
              : KIND_TILES[option])}
            title={t(`export.choices.${option}`)}
            subtitle={formatRecordCount(getKind(option), counts[option] ?? 0, t)}
            isChecked={option === choice}
            onPress={() => setChoice(option)}
          />
        ))}
      </Card>
      <Notice message={t(`export.contents.${kind}`)} />
    </ScrollScreen>
  );
}
