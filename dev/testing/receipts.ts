import type { Database } from '../../lib/database/database';
import type { Order } from '../../lib/orders/order';
import { addPayment } from '../../lib/payments/payments';
import { updateSettings } from '../../lib/settings/settings';
import { addOrder } from './ledger';

/**
 * Adds a part-paid order with a value in every field that a receipt must omit. Its cost is 113.37
 * and its profit 56.63.
 */
export async function addReceiptOrder(database: Database): Promise<Order> {
  await updateSettings(database, { shopName: 'Momo', paymentInstructions: 'Alipay: momo' });
  const order = await addOrder(database, {
    orderDate: '2026-03-10',
    shippingFee: 1200,
    discount: 200,
    otherFees: 777,
    note: 'Private note',
    lines: [
      {
        variant: 'Rose',
        quantity: 2,
        priceLevel: 3,
        unitSale: 8000,
        unitCost: 1100,
        purchaseCurrency: 'JPY',
        exchangeRate: '0.048',
      },
    ],
  });
  await addPayment(database, {
    orderId: order.id,
    amount: 5000,
    paymentDate: '2026-03-11',
    note: 'Private note',
  });
  return order;
}
