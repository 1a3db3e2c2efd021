import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { NotFoundState } from '../../components/states/NotFoundState';
import { QueryFallback } from '../../components/states/QueryFallback';

interface MissingBoxScreenProps {
  title: string;
  /** Its data is null when the box has been deleted. */
  query: UseQueryResult<unknown>;
}

/** Stands in for a box screen that is loading, has failed to load, or has no box. */
export function MissingBoxScreen({ title, query }: MissingBoxScreenProps): ReactElement {
  return (
    <ScrollScreen title={title}>
      {query.data === null ? <NotFoundState record="box" /> : <QueryFallback query={query} />}
    </ScrollScreen>
  );
}
