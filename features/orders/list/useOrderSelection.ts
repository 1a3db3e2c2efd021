import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/overlays/toastStore';
import { useDatabase } from '../../../hooks/useDatabase';
import { listOrderIds } from '../../../lib/orders/listOrders';
import type { OrderListItem } from '../../../lib/orders/order';
import type { OrderFilter } from '../../../lib/orders/orderFilter';

interface OrderSelection {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  selectOrders: (orderIds: string[]) => void;
  /** Selects `keptIds` and every order that matches `filter`. */
  selectMatches: (filter: OrderFilter, keptIds?: string[]) => Promise<void>;
  toggleOrder: (order: OrderListItem) => void;
  endSelection: () => void;
}

export function useOrderSelection(): OrderSelection {
  const { t } = useTranslation();
  const database = useDatabase();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);

  async function selectMatches(filter: OrderFilter, keptIds: string[] = []): Promise<void> {
    try {
      const matchedIds = await listOrderIds(database, filter, { isSorted: false });
      setSelectedIds(new Set(keptIds.concat(matchedIds)));
    } catch {
      showToast({ tone: 'danger', message: t('common.loadFailedTitle') });
    }
  }

  return {
    selectedIds,
    selectMatches,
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
