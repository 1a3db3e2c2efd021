import { OrderPaymentsScreen } from './OrderPaymentsScreen';
import { ReceivePaymentScreen } from './ReceivePaymentScreen';

export const paymentScreens = {
  OrderPayments: OrderPaymentsScreen,
  ReceivePayment: ReceivePaymentScreen,
};
