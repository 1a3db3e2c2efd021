import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { useLedgerWrite } from '../../../hooks/useLedgerWrite';
import type { Box } from '../../../lib/boxes/box';
import { markBox } from '../../../lib/boxes/boxMembers';
import { revertOrderFlag } from '../../../lib/orders/orderFlags';

/** A step that every member has completed is shown as done and cannot be pressed. */
export function MarkButtons({ box }: { box: Box }): ReactElement {
  const { t } = useTranslation();
  const writeLedger = useLedgerWrite();
  const isPurchased = box.supplierPaidCount === box.orderCount;
  const isShipped = box.shippedCount === box.orderCount;

  function markMembers(status: 'purchased' | 'shipped'): Promise<unknown> {
    return writeLedger((database) => markBox(database, box.id, status), {
      message: ({ changedOrderIds }) =>
        t(`boxes.detail.marked.${status}`, { count: changedOrderIds.length }),
      undo: revertOrderFlag,
    });
  }

  return (
    <>
      <Button
        grow
        variant="secondary"
        disabled={isPurchased}
        icon={isPurchased ? 'checkmark' : undefined}
        label={t(isPurchased ? 'boxes.status.purchased' : 'boxes.detail.markPurchased')}
        onPress={() => markMembers('purchased')}
      />
      <Button
        grow
        variant={isShipped ? 'secondary' : 'primary'}
        disabled={isShipped}
        icon={isShipped ? 'checkmark' : undefined}
        label={t(isShipped ? 'boxes.status.shipped' : 'boxes.detail.markShipped')}
        onPress={() => markMembers('shipped')}
      />
    </>
  );
}
