import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryFallback } from '../../components/states/QueryFallback';

interface MissingBoxScreenProps {
  title: string;
  /** Its data is null when the box has been deleted. */
  query: UseQueryResult<unknown>;
}

/** Stands in for a box screen that is loading, has failed to load, or has no box. */
export function MissingBoxScreen({ title, query }: MissingBoxScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen title={title}>
      {query.data === null ? (
        <EmptyState icon="cube-outline" tone="neutral" title={t('boxes.detail.notFoundTitle')} />
      ) : (
        <QueryFallback query={query} />
      )}
    </ScrollScreen>
  );
}
