import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { LinkButton } from '../../../components/LinkButton';
import { MenuSheet } from '../../../components/overlays/MenuSheet';
import { ValueRow } from '../../../components/ValueRow';
import type { BoxDetail } from '../../../lib/boxes/box';
import { formatMoney } from '../../../lib/money/format';
import type { OrderListItem } from '../../../lib/orders/order';
import { BoxPickerSheet } from '../BoxPickerSheet';
import { useBoxMove } from '../useBoxMove';
import { IncrementalRows } from './IncrementalRows';
import { MemberRow } from './MemberRow';

interface MembersCardProps {
  box: BoxDetail;
  onAddOrders: () => void;
}

export function MembersCard({ box, onAddOrders }: MembersCardProps): ReactElement {
  const { t } = useTranslation();
  const moveOrders = useBoxMove();
  const [menuOrder, setMenuOrder] = useState<OrderListItem | null>(null);
  const [movingOrderId, setMovingOrderId] = useState<string | null>(null);
  const { saleCurrency } = box;
  return (
    <Card
      gap={8}
      title={t('boxes.detail.orders')}
      trailing={<LinkButton icon="add" label={t('boxes.detail.addOrders')} onPress={onAddOrders} />}
    >
      <IncrementalRows
        rows={box.orders}
        renderRow={(order) => <MemberRow key={order.id} order={order} onShowMenu={setMenuOrder} />}
      />
      <Divider />
      {box.otherFees > 0 && (
        <ValueRow label={t('orders.otherFees')} value={formatMoney(box.otherFees, saleCurrency)} />
      )}
      <ValueRow label={t('boxes.totalCost')} value={formatMoney(box.totalCost, saleCurrency)} />
      <ValueRow
        isTotal
        label={t('boxes.detail.sales')}
        value={formatMoney(box.sale, saleCurrency)}
      />
      {menuOrder && (
        <MenuSheet
          title={menuOrder.contactName}
          subtitle={t('orders.orderNumber', { number: menuOrder.number })}
          onClose={() => setMenuOrder(null)}
          items={[
            {
              icon: 'cube-outline',
              tone: 'warning',
              label: t('orders.moveToBox'),
              onPress: () => setMovingOrderId(menuOrder.id),
            },
            {
              icon: 'exit-outline',
              tone: 'neutral',
              label: t('orders.removeFromBox'),
              onPress: () => moveOrders([menuOrder.id], null),
            },
          ]}
        />
      )}
      {movingOrderId !== null && (
        <BoxPickerSheet orderIds={[movingOrderId]} onClose={() => setMovingOrderId(null)} />
      )}
    </Card>
  );
}
