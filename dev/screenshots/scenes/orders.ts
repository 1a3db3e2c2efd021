import type { Scene, SceneContext } from '../scene';

const LONG_PRESS_MS = 800;

/** The newest live order that meets `condition`, preferring those with several lines. */
async function findOrder(
  { queryLedger }: SceneContext,
  condition = 'TRUE',
): Promise<{ orderId: string; contactId: string }> {
  const [order] = await queryLedger<{ orderId: string; contactId: string }>(
    `SELECT id AS orderId, contact_id AS contactId FROM orders WHERE deleted_at IS NULL
     ORDER BY (${condition}) DESC, order_date DESC, item_count DESC LIMIT 1`,
  );
  if (!order) throw new Error('the ledger has no live order');
  return order;
}

const DEPOSIT = 'paid_total > 0 AND amount_due > 0';

async function openOrder(context: SceneContext, route: string, condition = DEPOSIT): Promise<void> {
  const { orderId } = await findOrder(context, condition);
  await context.openRoute(route, { orderId });
}

async function openFirstOrderMenu({ page, t }: SceneContext): Promise<void> {
  const name = new RegExp(`^${t('orders.order')} \\d+, `);
  await page.getByRole('button', { name }).first().click({ delay: LONG_PRESS_MS });
}

async function selectTwoOrders(context: SceneContext): Promise<void> {
  await openFirstOrderMenu(context);
  await context.pressControl(context.t('orders.selection.start'));
  await context.page.getByRole('checkbox').nth(2).click();
}

function openWithFault(route: string, fault: 'pending' | 'error'): Scene['run'] {
  return async (context) => {
    const order = await findOrder(context);
    await context.setReadFault(fault);
    await context.openRoute(route, order);
  };
}

export const scenes: Scene[] = [
  { name: 'orders-list', ledger: 'demo', run: async () => {} },
  { name: 'orders-empty', ledger: 'empty', run: async () => {} },
  {
    name: 'orders-filtered',
    ledger: 'demo',
    run: async ({ pressControl, t }) => {
      await pressControl(t('orders.filterAny', { name: t('orders.flags.shipped.name') }));
      await pressControl(t('orders.filterOnly', { state: t('orders.flags.shipped.on') }));
    },
  },
  {
    name: 'orders-no-match',
    ledger: 'demo',
    run: ({ fillField, t }) => fillField(t('orders.searchPlaceholder'), 'zzzz'),
  },
  {
    name: 'orders-error',
    ledger: 'demo',
    run: async ({ setReadFault, fillField, t }) => {
      await setReadFault('error');
      await fillField(t('orders.searchPlaceholder'), 'l');
    },
  },
  { name: 'orders-menu', ledger: 'demo', run: openFirstOrderMenu },
  { name: 'orders-selection', ledger: 'demo', run: selectTwoOrders },
  {
    name: 'orders-dates',
    ledger: 'demo',
    run: ({ pressControl, t }) => pressControl(t('orders.dates.title')),
  },
  { name: 'order-editor-new', ledger: 'demo', run: ({ openRoute }) => openRoute('OrderEditor') },
  { name: 'order-editor', ledger: 'demo', run: (context) => openOrder(context, 'OrderEditor') },
  {
    name: 'order-editor-whole',
    ledger: 'demo',
    height: 1500,
    run: (context) => openOrder(context, 'OrderEditor'),
  },
  {
    name: 'order-editor-errors',
    ledger: 'empty',
    run: async ({ openRoute, pressControl, t }) => {
      await openRoute('OrderEditor');
      await pressControl(t('orders.editor.save'));
    },
  },
  {
    name: 'order-editor-add-item',
    ledger: 'demo',
    run: async ({ openRoute, pressControl, fillField, t }) => {
      await openRoute('OrderEditor');
      await pressControl(t('orders.editor.addItem'));
      await fillField(t('products.search'), 'm');
    },
  },
  {
    name: 'order-editor-line',
    ledger: 'demo',
    run: async (context) => {
      await openOrder(context, 'OrderEditor');
      await context.pressControl(context.t('orders.editor.lineOptions', { name: '' }));
    },
  },
  {
    name: 'order-editor-leave',
    ledger: 'demo',
    run: async (context) => {
      await openOrder(context, 'OrderEditor');
      await context.fillField(context.t('orders.discount'), '5');
      await context.pressControl(context.t('common.close'));
    },
  },
  {
    name: 'order-editor-date',
    ledger: 'demo',
    run: async ({ openRoute, pressControl, t }) => {
      await openRoute('OrderEditor');
      await pressControl(t('orders.editor.orderDate'));
    },
  },
  { name: 'order-detail', ledger: 'demo', run: (context) => openOrder(context, 'OrderDetail') },
  {
    name: 'order-detail-whole',
    ledger: 'demo',
    height: 1300,
    run: (context) => openOrder(context, 'OrderDetail', 'tracking_number IS NOT NULL'),
  },
  {
    name: 'order-detail-missing',
    ledger: 'empty',
    run: ({ openRoute }) => openRoute('OrderDetail', { orderId: 'unknown' }),
  },
  {
    name: 'order-delete',
    ledger: 'demo',
    run: async (context) => {
      await openOrder(context, 'OrderDetail');
      await context.pressControl(context.t('common.more'));
      await context.pressControl(context.t('common.delete'));
    },
  },
  {
    name: 'orders-deleted',
    ledger: 'demo',
    run: async (context) => {
      await openOrder(context, 'OrderDetail', 'paid_total = 0');
      await context.pressControl(context.t('common.more'));
      await context.pressControl(context.t('common.delete'));
      await context.page.getByText(context.t('common.undo')).waitFor();
      await context.openRoute('RecentlyDeleted');
    },
  },
  {
    name: 'orders-deleted-empty',
    ledger: 'empty',
    run: ({ openRoute }) => openRoute('RecentlyDeleted'),
  },
  {
    name: 'orders-deleted-loading',
    ledger: 'demo',
    run: openWithFault('RecentlyDeleted', 'pending'),
  },
  { name: 'order-detail-loading', ledger: 'demo', run: openWithFault('OrderDetail', 'pending') },
  { name: 'order-editor-failed', ledger: 'demo', run: openWithFault('OrderEditor', 'error') },
  {
    name: 'orders-draft',
    ledger: 'demo',
    run: async ({ openRoute, fillField, pressControl, t }) => {
      await openRoute('OrderEditor');
      await fillField(t('orders.shippingCharged'), '12');
      await pressControl(t('common.close'));
      await pressControl(t('orders.draft.keep'));
    },
  },
  {
    name: 'payments-receive-failed',
    ledger: 'demo',
    run: openWithFault('ReceivePayment', 'error'),
  },
  {
    name: 'payments-history',
    ledger: 'demo',
    run: (context) => openOrder(context, 'OrderPayments'),
  },
  {
    name: 'payments-empty',
    ledger: 'demo',
    run: (context) => openOrder(context, 'OrderPayments', 'payment_count = 0'),
  },
  {
    name: 'payments-refund',
    ledger: 'demo',
    run: async (context) => {
      await openOrder(context, 'OrderPayments');
      await context.pressControl(context.t('payments.refund.name'));
      await context.fillField(context.t('payments.amount'), '20');
    },
  },
  {
    name: 'payments-receive',
    ledger: 'demo',
    run: async ({ queryLedger, openRoute, fillField, t }) => {
      const [contact] = await queryLedger<{ contactId: string; currency: string }>(
        `SELECT contact_id AS contactId, sale_currency AS currency FROM orders WHERE amount_due > 0
         GROUP BY 1, 2 ORDER BY count(*) DESC LIMIT 1`,
      );
      await openRoute('ReceivePayment', contact);
      await fillField(t('payments.amount'), '800');
    },
  },
];
