import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { useLedgerWrite } from '../../../hooks/useLedgerWrite';
import { restoreOrders } from '../../../lib/orders/orderDeletion';

/** A draft can outlive its order, which must be restored before the draft can be saved. */
export function DeletedOrderNotice({ orderId }: { orderId: string }): ReactElement | null {
  const { t } = useTranslation();
  const writeLedger = useLedgerWrite();
  const [isRestored, setIsRestored] = useState(false);
  if (isRestored) return null;

  async function restoreOrder(): Promise<void> {
    const result = await writeLedger((database) => restoreOrders(database, [orderId]), {
      message: t('orders.trash.restored'),
    });
    setIsRestored(result.ok);
  }

  return (
    <Notice
      tone="danger"
      icon="trash-outline"
      message={t('orders.draft.orderDeleted')}
      action={{ label: t('common.restore'), onPress: restoreOrder }}
    />
  );
}
