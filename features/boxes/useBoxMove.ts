import { useTranslation } from 'react-i18next';

import { useLedgerWrite } from '../../hooks/useLedgerWrite';
import type { Box } from '../../lib/boxes/box';
import { revertBoxMove, setOrdersBox } from '../../lib/boxes/boxMembers';
import { describeBoxMove } from './boxText';

/** Returns a function that moves orders to a box, or out of any, with Undo. It reports success. */
export function useBoxMove(): (orderIds: string[], box: Box | null) => Promise<boolean> {
  const { t } = useTranslation();
  const writeLedger = useLedgerWrite();
  return async (orderIds, box) => {
    const result = await writeLedger(
      (database) => setOrdersBox(database, orderIds, box?.id ?? null),
      {
        message: (move) => (box ? describeBoxMove(t, box.name, move) : t('orders.removedFromBox')),
        undo: revertBoxMove,
      },
    );
    return result.ok;
  };
}
