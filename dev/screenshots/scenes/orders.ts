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
  await context.navigate(route, { orderId });
}

async function openFirstOrderMenu({ page, t }: SceneContext): Promise<void> {
  const name = new RegExp(`^${t('orders.order')} \\d+, `);
  await page.getByRole('button', { name }).first().click({ delay: LONG_PRESS_MS });
}

async function selectTwoOrders(context: SceneContext): Promise<void> {
  await openFirstOrderMenu(context);
  await context.press(context.t('orders.selection.start'));
  await context.page.getByRole('checkbox').nth(2).click();
}

function openWithFault(route: string, fault: 'pending' | 'error'): Scene['run'] {
  return async (context) => {
    const order = await findOrder(context);
    await context.setReadFault(fault);
    await context.navigate(route, order);
  };
}

export const scenes: Scene[] = [
  { name: 'orders-list', ledger: 'demo', run: async () => {} },
  { name: 'orders-empty', ledger: 'empty', run: async () => {} },
  {
    name: 'orders-filtered',
    ledger: 'demo',
    run: async ({ press, t }) => {
      await press(t('orders.filterAny', { name: t('orders.flags.shipped.name') }));
      await press(t('orders.filterOnly', { state: t('orders.flags.shipped.on') }));
    },
  },
  {
    name: 'orders-no-match',
    ledger: 'demo',
    run: ({ fill, t }) => fill(t('orders.searchPlaceholder'), 'zzzz'),
  },
  {
    name: 'orders-error',
    ledger: 'demo',
    run: async ({ setReadFault, fill, t }) => {
      await setReadFault('error');
      await fill(t('orders.searchPlaceholder'), 'l');
    },
  },
  { name: 'orders-menu', ledger: 'demo', run: openFirstOrderMenu },
  { name: 'orders-selection', ledger: 'demo', run: selectTwoOrders },
  { name: 'orders-dates', ledger: 'demo', run: ({ press, t }) => press(t('orders.dates.title')) },
  { name: 'order-editor-new', ledger: 'demo', run: ({ navigate }) => navigate('OrderEditor') },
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
    run: async ({ navigate, press, t }) => {
      await navigate('OrderEditor');
      await press(t('orders.editor.save'));
    },
  },
  {
    name: 'order-editor-add-item',
    ledger: 'demo',
    run: async ({ navigate, press, fill, t }) => {
      await navigate('OrderEditor');
      await press(t('orders.editor.addItem'));
      await fill(t('products.search'), 'm');
    },
  },
  {
    name: 'order-editor-line',
    ledger: 'demo',
    run: async (context) => {
      await openOrder(context, 'OrderEditor');
      await context.press(context.t('orders.editor.lineOptions', { name: '' }));
    },
  },
  {
    name: 'order-editor-leave',
    ledger: 'demo',
    run: async (context) => {
      await openOrder(context, 'OrderEditor');
      await context.fill(context.t('orders.discount'), '5');
      await context.press(context.t('common.close'));
    },
  },
  {
    name: 'order-editor-date',
    ledger: 'demo',
    run: async ({ navigate, press, t }) => {
      await navigate('OrderEditor');
      await press(t('orders.editor.orderDate'));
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
    run: ({ navigate }) => navigate('OrderDetail', { orderId: 'unknown' }),
  },
  {
    name: 'order-delete',
    ledger: 'demo',
    run: async (context) => {
      await openOrder(context, 'OrderDetail');
      await context.press(context.t('common.more'));
      await context.press(context.t('common.delete'));
    },
  },
  {
    name: 'orders-deleted',
    ledger: 'demo',
    run: async (context) => {
      await openOrder(context, 'OrderDetail', 'paid_total = 0');
      await context.press(context.t('common.more'));
      await context.press(context.t('common.delete'));
      await context.page.getByText(context.t('common.undo')).waitFor();
      await context.navigate('RecentlyDeleted');
    },
  },
  {
    name: 'orders-deleted-empty',
    ledger: 'empty',
    run: ({ navigate }) => navigate('RecentlyDeleted'),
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
    run: async ({ navigate, fill, press, t }) => {
      await navigate('OrderEditor');
      await fill(t('orders.shippingCharged'), '12');
      await press(t('common.close'));
      await press(t('orders.draft.keep'));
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
      await context.press(context.t('payments.refund.name'));
      await context.fill(context.t('payments.amount'), '20');
    },
  },
  {
    name: 'payments-receive',
    ledger: 'demo',
    run: async ({ queryLedger, navigate, fill, t }) => {
      const [contact] = await queryLedger<{ contactId: string; currency: string }>(
        `SELECT contact_id AS contactId, sale_currency AS currency FROM orders WHERE amount_due > 0
         GROUP BY 1, 2 ORDER BY count(*) DESC LIMIT 1`,
      );
      await navigate('ReceivePayment', contact);
      await fill(t('payments.amount'), '800');
    },
  },
];
