import type { Scene, SceneContext } from '../scene';

/** Overpays one of a contact's unpaid orders by about 20 units and returns that contact. */
async function overpayOrder({
  queryLedger,
  openRoute,
  pressControl,
  fillField,
  t,
}: SceneContext): Promise<{ contactId: string }> {
  const [order] = await queryLedger<{ orderId: string; contactId: string; amount: number }>(
    `SELECT id AS orderId, contact_id AS contactId, min(amount_due) / 100 + 20 AS amount
     FROM orders WHERE amount_due > 0 AND deleted_at IS NULL
     GROUP BY contact_id ORDER BY count(*) DESC LIMIT 1`,
  );
  if (!order) throw new Error('the ledger has no unpaid order');
  await openRoute('OrderPayments', { orderId: order.orderId });
  await pressControl(t('payments.payment.title'));
  await fillField(t('payments.amount'), String(order.amount));
  await pressControl(t('payments.payment.save'));
  return { contactId: order.contactId };
}

/** Uses a contact's credit and opens `route` on the order that gave or received it. */
function buildTransferScene(
  name: string,
  route: string,
  direction: 'source' | 'destination',
): Scene {
  return {
    name,
    ledger: 'demo',
    async run(context) {
      const { openRoute, pressControl, queryLedger, t } = context;
      await openRoute('ContactDetail', await overpayOrder(context));
      await pressControl(t('payments.useCredit'));
      await context.page.getByText(t('payments.useCredit')).waitFor({ state: 'hidden' });
      const [order] = await queryLedger<{ orderId: string }>(
        "SELECT order_id AS orderId FROM payments WHERE kind = 'transfer' AND (amount < 0) = ?",
        [Number(direction === 'source')],
      );
      await context.restartApp();
      await openRoute(route, order);
    },
  };
}

export const scenes: Scene[] = [
  {
    name: 'credit-contact',
    ledger: 'demo',
    run: async (context) => context.openRoute('ContactDetail', await overpayOrder(context)),
  },
  {
    name: 'credit-receive',
    ledger: 'demo',
    run: async (context) => context.openRoute('ReceivePayment', await overpayOrder(context)),
  },
  buildTransferScene('credit-moved-payments', 'OrderPayments', 'source'),
  { ...buildTransferScene('credit-moved-receipt', 'Receipt', 'source'), height: 1100 },
  { ...buildTransferScene('credit-received-order', 'OrderDetail', 'destination'), height: 1300 },
];
