import { useCallback, useState } from 'react';

import type { OrderListItem } from '../../../lib/orders/order';

interface OrderSelection {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  selectOrders: (orderIds: string[]) => void;
  toggleOrder: (order: OrderListItem) => void;
  endSelection: () => void;
}

export function useOrderSelection(): OrderSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  return {
    selectedIds,
    selectOrders: useCallback((orderIds) => setSelectedIds(new Set(orderIds)), []),
    toggleOrder: useCallback(({ id }) => {
      setSelectedIds((previousIds) => {
        const nextIds = new Set(previousIds);
        if (!nextIds.delete(id)) nextIds.add(id);
        return nextIds;
      });
    }, []),
    endSelection: useCallback(() => setSelectedIds(null), []),
  };
}
