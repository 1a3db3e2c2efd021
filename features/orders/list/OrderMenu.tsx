import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuSheet } from '../../../components/overlays/MenuSheet';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { formatMoney } from '../../../lib/money/format';
import type { OrderListItem } from '../../../lib/orders/order';
import { flagAppearance, ORDER_FLAGS } from '../flagAppearance';
import { useOrderActions } from '../useOrderActions';

interface OrderMenuProps {
  order: OrderListItem;
  onClose: () => void;
  onAddToBox: () => void;
  onSelect: () => void;
}

/** The long-press menu of an order. */
export function OrderMenu({ order, onClose, onAddToBox, onSelect }: OrderMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { changeFlag, removeOrders } = useOrderActions();
  return (
    <MenuSheet
      title={order.contactName}
      subtitle={`${t('orders.orderNumber', { number: order.number })} · ${formatMoney(order.sale, order.saleCurrency)}`}
      onClose={onClose}
      items={[
        ...ORDER_FLAGS.filter((flag) => !order[flag]).map((flag) => ({
          ...flagAppearance[flag],
          label: t(`orders.flags.${flag}.mark`),
          onPress: () => changeFlag([order.id], flag, true),
        })),
        {
          icon: 'copy-outline',
          tone: 'neutral',
          label: t('common.copy'),
          onPress: () => navigation.navigate('OrderEditor', { copyFromId: order.id }),
        },
        {
          icon: 'cube-outline',
          tone: 'warning',
          label: t(order.boxId ? 'orders.moveToBox' : 'orders.addToBox'),
          onPress: onAddToBox,
        },
        {
          icon: 'checkbox-outline',
          tone: 'neutral',
          label: t('orders.selection.start'),
          onPress: onSelect,
        },
        {
          icon: 'trash-outline',
          tone: 'danger',
          label: t('common.delete'),
          onPress: () => removeOrders([order.id]),
        },
      ]}
    />
  );
}
