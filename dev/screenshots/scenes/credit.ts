import type { Scene, SceneContext } from '../scene';

/** Overpays one of a contact's unpaid orders by about 20 units and returns that contact. */
async function overpayOrder({
  queryLedger,
  navigate,
  press,
  fill,
  t,
}: SceneContext): Promise<{ contactId: string }> {
  const [order] = await queryLedger<{ orderId: string; contactId: string; amount: number }>(
    `SELECT id AS orderId, contact_id AS contactId, min(amount_due) / 100 + 20 AS amount
     FROM orders WHERE amount_due > 0 AND deleted_at IS NULL
     GROUP BY contact_id ORDER BY count(*) DESC LIMIT 1`,
  );
  if (!order) throw new Error('the ledger has no unpaid order');
  await navigate('OrderPayments', { orderId: order.orderId });
  await press(t('payments.payment.title'));
  await fill(t('payments.amount'), String(order.amount));
  await press(t('payments.payment.save'));
  return { contactId: order.contactId };
}

export const scenes: Scene[] = [
  {
    name: 'credit-contact',
    ledger: 'demo',
    run: async (context) => context.navigate('ContactDetail', await overpayOrder(context)),
  },
  {
    name: 'credit-receive',
    ledger: 'demo',
    run: async (context) => context.navigate('ReceivePayment', await overpayOrder(context)),
  },
];
