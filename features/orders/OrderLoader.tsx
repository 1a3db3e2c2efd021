import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { EmptyState } from '../../components/states/EmptyState';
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
  const { t } = useTranslation();
  const query = useLedgerQuery(['order', orderId], (database) => getOrder(database, orderId));
  if (query.data && !query.isError) return children(query.data);
  return (
    <ScrollScreen title={title}>
      {query.data === null ? (
        <EmptyState
          icon="receipt-outline"
          tone="neutral"
          title={t('orders.detail.missingTitle')}
          message={t('orders.detail.missingMessage')}
        />
      ) : (
        <QueryFallback query={query} rowCount={3} />
      )}
    </ScrollScreen>
  );
}
