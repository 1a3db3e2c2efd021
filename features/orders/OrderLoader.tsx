import type { ReactElement } from 'react';

import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { NotFoundState } from '../../components/states/NotFoundState';
import { QueryFallback } from '../../components/states/QueryFallback';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { getOrder } from '../../lib/orders/getOrder';
import type { Order } from '../../lib/orders/order';

interface OrderLoaderProps {
  orderId: string;
  /** The header title while there is no order to show. */
  title: string;
  children: (order: Order) => ReactElement;
}

/** Renders the screen of one order, or its loading, error or not-found state. */
export function OrderLoader({ orderId, title, children }: OrderLoaderProps): ReactElement {
  const query = useLedgerQuery(['order', orderId], (database) => getOrder(database, orderId));
  if (query.data && !query.isError) return children(query.data);
  return (
    <ScrollScreen title={title}>
      {query.data === null ? (
        <NotFoundState record="order" />
      ) : (
        <QueryFallback query={query} rowCount={3} />
      )}
    </ScrollScreen>
  );
}
