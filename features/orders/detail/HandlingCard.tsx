import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { showMenu } from '../../../components/overlays/menuStore';
import { useLedgerWrite } from '../../../hooks/useLedgerWrite';
import { revertBoxMove, setOrdersBox } from '../../../lib/boxes/boxMembers';
import type { Order, OrderBox } from '../../../lib/orders/order';
import { BoxPickerSheet } from '../../boxes/BoxPickerSheet';
import { useOrderActions } from '../useOrderActions';
import { useStatusMenu } from '../useStatusMenu';
import { useOpenRelated } from './useOpenRelated';

/** The order's custom status and box, both changed in place. */
export function HandlingCard({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { openBox } = useOpenRelated();
  const writeLedger = useLedgerWrite();
  const { changeStatus } = useOrderActions();
  const { showStatusMenu } = useStatusMenu();
  const [isBoxPickerOpen, setIsBoxPickerOpen] = useState(false);

  function showBoxMenu(box: OrderBox): void {
    showMenu({
      title: box.name,
      items: [
        {
          icon: 'cube-outline',
          tone: 'warning',
          label: t('orders.detail.openBox'),
          onPress: () => openBox(box.id),
        },
        {
          icon: 'swap-horizontal',
          tone: 'info',
          label: t('orders.moveToBox'),
          onPress: () => setIsBoxPickerOpen(true),
        },
        {
          icon: 'remove-circle-outline',
          tone: 'danger',
          label: t('orders.removeFromBox'),
          onPress: () =>
            writeLedger((database) => setOrdersBox(database, [order.id], null), {
              message: t('orders.removedFromBox'),
              undo: revertBoxMove,
            }),
        },
      ],
    });
  }

  return (
    <Card gap={4} style={{ paddingVertical: 10 }}>
      <ListRow
        icon="flag-outline"
        tone="warning"
        title={t('orders.status')}
        value={order.statusLabel ?? t('common.none')}
        onPress={() =>
          showStatusMenu({
            statusId: order.statusId,
            onSelect: (statusId) => changeStatus([order.id], statusId),
          })
        }
      />
      <ListRow
        icon="cube-outline"
        tone="info"
        title={t('orders.detail.box')}
        value={order.box?.name ?? t('orders.detail.noBox')}
        onPress={() => (order.box ? showBoxMenu(order.box) : setIsBoxPickerOpen(true))}
      />
      {isBoxPickerOpen && (
        <BoxPickerSheet orderIds={[order.id]} onClose={() => setIsBoxPickerOpen(false)} />
      )}
    </Card>
  );
}
