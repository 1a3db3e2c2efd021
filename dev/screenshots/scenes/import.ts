import type { Scene, SceneContext } from '../scene';

const ORDERS = [
  'March orders',
  'Order no,Date,Customer,Product,Qty,Unit price,Cost,Source',
  '301,02/03/2026,Lin Yue,Face serum,2,220,3200,WeChat',
  '301,02/03/2026,Lin Yue,Lip balm,3,80,1100,WeChat',
  '302,04/03/2026,王芳,蒸汽眼罩,6,45,,Xiaohongshu',
  '303,05/03/2026,Chen Jing,Matcha gift set,1,268,4200,WeChat',
  '304,07/03/2026,Zhao Min,Sunscreen,two,98,1230,WeChat',
  '304,07/03/2026,Zhao Min,Lip balm,1,80,1100,WeChat',
  '305,08/03/2026,,Wool scarf,1,420,6800,WeChat',
].join('\n');
const ORDER_HEADER = 'Order no,Date,Customer,Product,Qty,Unit price,Paid,Supplier paid,Shipped';
const PRODUCTS =
  'Name,Cost,Currency,Price\nHand cream,1650,JPY,96\n羊毛围巾,59.99,USD,1080\nGift bag,,,';
/** "商品名称,零售价" and "口红,199". */
const GB18030_PRODUCTS = Buffer.from('c9ccc6b7c3fbb3c62cc1e3cadbbcdb0abfdabaec2c313939', 'hex');

function buildOrders(rowCount: number, quantity: number): string {
  const rows = Array.from(
    { length: rowCount },
    (_, index) => `${index},2026-03-14,Lin Yue,Lip balm,${quantity},80,yes,yes,yes`,
  );
  return [ORDER_HEADER, ...rows].join('\n');
}

async function pickFile(
  { page, t, openRoute, pressControl }: SceneContext,
  content: string | Buffer,
  kind = 'orders',
): Promise<void> {
  await openRoute('Import', { kind });
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(t('import.start.chooseFile'));
  const file = { name: `${kind}-2026.csv`, mimeType: 'text/csv', buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}

async function openPreview(context: SceneContext, content = ORDERS, kind?: string): Promise<void> {
  await pickFile(context, content, kind);
  await context.pressControl(context.t('import.columns.next'));
  await context.page.getByText(context.t('import.preview.rejected'), { exact: true }).waitFor();
}

async function answerQuestions(context: SceneContext): Promise<void> {
  const { t, pressControl, fillField } = context;
  await openPreview(context);
  await pressControl(t('import.questions.enterRate'));
  await fillField('1 JPY =', '0.048');
  await pressControl(t('import.questions.useRate'));
  await pressControl(t('import.questions.dateOrders.dmy'));
  for (const flag of ['paid', 'supplierPaid', 'shipped'] as const) {
    await pressControl(`${t(`import.questions.${flag}`)} ${t('import.questions.all')}`);
  }
}

async function importOrders(context: SceneContext): Promise<void> {
  const { page, t, pressControl } = context;
  await answerQuestions(context);
  await pressControl(
    t('import.preview.confirm', { records: t('import.counts.orders', { count: 3 }) }),
  );
  await page.getByText(t('import.result.importAnother')).waitFor();
}

/** Imports an order without a number, then previews the same row with another quantity. */
async function previewChangedOrder(context: SceneContext): Promise<void> {
  const { page, t, pressControl } = context;
  const records = t('import.counts.orders', { count: 1 });
  await pickFile(context, buildOrders(1, 1).replace('Order no', 'Remark'));
  await pressControl(t('import.columns.next'));
  await pressControl(t('import.preview.confirm', { records }));
  await pressControl(t('import.result.importAnother'));
  await pickFile(context, buildOrders(1, 2).replace('Order no', 'Remark'));
  await pressControl(t('import.columns.next'));
  await page.getByText(t('import.preview.confirm', { records })).waitFor();
}

export const scenes: Scene[] = [
  { name: 'import-start', ledger: 'empty', run: ({ openRoute }) => openRoute('Import') },
  { name: 'import-columns', ledger: 'empty', run: (context) => pickFile(context, ORDERS) },
  {
    name: 'import-columns-missing',
    ledger: 'empty',
    run: (context) => pickFile(context, ORDERS.replace('Customer', 'Who')),
  },
  {
    name: 'import-encoding',
    ledger: 'empty',
    run: (context) => pickFile(context, GB18030_PRODUCTS, 'products'),
  },
  {
    name: 'import-refused',
    ledger: 'empty',
    run: (context) => pickFile(context, 'Name\n"Lin\nWang'),
  },
  { name: 'import-preview', ledger: 'empty', height: 1400, run: (context) => openPreview(context) },
  { name: 'import-preview-answered', ledger: 'empty', height: 1400, run: answerQuestions },
  { name: 'import-preview-changed-order', ledger: 'empty', run: previewChangedOrder },
  {
    name: 'import-preview-products',
    ledger: 'demo',
    run: (context) => openPreview(context, `${PRODUCTS}\nHand cream,1650,JPY,96`, 'products'),
  },
  {
    name: 'import-rejected-rows',
    ledger: 'empty',
    run: async (context) => {
      await openPreview(context, buildOrders(40, -1));
      await context.pressControl(context.t('common.seeAll'));
    },
  },
  {
    name: 'import-progress',
    ledger: 'empty',
    run: async (context) => {
      await pickFile(context, ORDERS);
      await context.setReadFault('pending');
      await context.pressControl(context.t('import.columns.next'));
    },
  },
  { name: 'import-result', ledger: 'empty', run: importOrders },
  {
    name: 'import-history',
    ledger: 'empty',
    run: async (context) => {
      await importOrders(context);
      await context.pressControl(context.t('import.result.importAnother'));
    },
  },
  {
    name: 'import-undo-kept',
    ledger: 'empty',
    run: async (context) => {
      await importOrders(context);
      await context.queryLedger('UPDATE orders SET updated_at = updated_at + 1 WHERE number = 1');
      await context.pressControl(context.t('common.undo'));
      await context.pressControl(context.t('import.undo.confirm'));
    },
  },
  {
    name: 'export-choices',
    ledger: 'demo',
    run: ({ openRoute }) => openRoute('Export', { orderFilter: { paid: false } }),
  },
  {
    name: 'export-ready',
    ledger: 'demo',
    run: async ({ page, t, openRoute, pressControl }) => {
      await openRoute('Export');
      await pressControl(new RegExp(`^${t('export.confirm', { records: '' })}\\d`));
      await page.getByText(t('export.filesTitle')).waitFor();
    },
  },
  { name: 'export-empty', ledger: 'empty', run: ({ openRoute }) => openRoute('Export') },
  {
    name: 'export-error',
    ledger: 'empty',
    run: async ({ openRoute, setReadFault }) => {
      await setReadFault('error');
      await openRoute('Export');
    },
  },
];
