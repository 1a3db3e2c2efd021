import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/layout/Stack';
import { ListRow } from '../../components/ListRow';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryFallback } from '../../components/states/QueryFallback';
import { useDatabase } from '../../hooks/useDatabase';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useLedgerWrite } from '../../hooks/useLedgerWrite';
import { useServices } from '../../hooks/useServices';
import { formatListCode } from '../../lib/priceLists/listCode';
import { deleteViewedList, listRecentLists } from '../../lib/priceLists/viewedLists';
import { prunePhotos } from './photoCache';

export function RecentLists({ onOpen }: { onOpen: (code: string) => void }): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const services = useServices();
  const database = useDatabase();
  const writeLedger = useLedgerWrite();
  // Always stale, so that it reloads on each return from the viewer.
  const query = useQuery({
    queryKey: ['recentLists'],
    queryFn: () => listRecentLists(database),
    enabled: useIsScreenActive(),
  });

  async function removeList(code: string): Promise<void> {
    await writeLedger(async () => {
      await deleteViewedList(database, code);
      await prunePhotos(queryClient, services, database);
    });
    await query.refetch();
  }

  if (!query.data) return <QueryFallback query={query} rowCount={2} />;
  if (query.data.length === 0) {
    return (
      <EmptyState
        icon="pricetags-outline"
        title={t('priceLists.lookup.emptyTitle')}
        message={t('priceLists.lookup.emptyMessage')}
      />
    );
  }
  return (
    <Card title={t('priceLists.lookup.recent')}>
      {query.data.map(({ code, title, itemCount }) => {
        const displayTitle = title ?? t('priceLists.untitled');
        return (
          <Row key={code} gap={0}>
            <Column grow>
              <ListRow
                icon="pricetags-outline"
                title={displayTitle}
                subtitle={`${formatListCode(code)} · ${t('priceLists.productCount', { count: itemCount })}`}
                trailing={null}
                onPress={() => onOpen(code)}
              />
            </Column>
            <IconButton
              icon="close"
              color="muted"
              label={t('priceLists.lookup.forget', { title: displayTitle })}
              onPress={() => removeList(code)}
            />
          </Row>
        );
      })}
    </Card>
  );
}
