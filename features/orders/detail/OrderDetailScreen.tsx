import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OrderLoader } from '../OrderLoader';
import { OrderDetail } from './OrderDetail';

export function OrderDetailScreen({ route }: StaticScreenProps<{ orderId: string }>): ReactElement {
  const { t } = useTranslation();
  return (
    <OrderLoader orderId={route.params.orderId} title={t('orders.order')}>
      {(order) => <OrderDetail order={order} />}
    </OrderLoader>
  );
}
