import type { Scene, SceneContext } from '../scene';

async function openHighestPricedProduct(
  { openRoute, queryLedger }: SceneContext,
  route: string,
): Promise<void> {
  const [row] = await queryLedger<{ productId: string }>(
    'SELECT id AS productId FROM products ORDER BY retail_price DESC LIMIT 1',
  );
  await openRoute(route, row);
}

async function fillNewProduct({ openRoute, fillField, t, language }: SceneContext): Promise<void> {
  await openRoute('ProductEditor');
  await fillField(t('products.editor.name'), language === 'en' ? 'Lip balm' : '润唇膏');
  await fillField(t('products.editor.purchasePrice'), '1100');
  await fillField(t('products.editor.retailPrice'), '80');
}

export const scenes: Scene[] = [
  { name: 'products-list', ledger: 'demo', run: ({ openRoute }) => openRoute('Products') },
  {
    name: 'products-level',
    ledger: 'demo',
    run: async ({ openRoute, pressControl, t }) => {
      await openRoute('Products');
      await pressControl(t('products.priceLevel', { level: t('common.retail') }));
      await pressControl(t('common.level', { level: 3 }));
    },
  },
  {
    name: 'products-menu',
    ledger: 'demo',
    run: async ({ openRoute, page, t }) => {
      await openRoute('Products');
      await page
        .getByRole('button', { name: t('products.cost', { amount: '' }) })
        .first()
        .click({ delay: 800 });
    },
  },
  { name: 'products-empty', ledger: 'empty', run: ({ openRoute }) => openRoute('Products') },
  {
    name: 'products-archived-empty',
    ledger: 'empty',
    run: async ({ openRoute, pressControl, t }) => {
      await openRoute('Products');
      await pressControl(t('products.archived'));
    },
  },
  {
    name: 'products-no-match',
    ledger: 'demo',
    run: async ({ openRoute, page, t }) => {
      await openRoute('Products');
      await page.getByRole('searchbox', { name: t('products.search') }).fill('zzz');
    },
  },
  ...(['pending', 'error'] as const).map((fault): Scene => ({
    name: `products-${fault === 'pending' ? 'loading' : 'error'}`,
    ledger: 'empty',
    run: async ({ openRoute, setReadFault }) => {
      await setReadFault(fault);
      await openRoute('Products');
    },
  })),
  {
    name: 'products-detail',
    ledger: 'demo',
    run: (context) => openHighestPricedProduct(context, 'ProductDetail'),
  },
  {
    name: 'products-detail-new',
    ledger: 'empty',
    run: async (context) => {
      await fillNewProduct(context);
      await context.pressControl(context.t('products.editor.save'));
    },
  },
  {
    name: 'products-detail-missing',
    ledger: 'empty',
    run: ({ openRoute }) => openRoute('ProductDetail', { productId: 'deleted' }),
  },
  {
    name: 'products-editor',
    ledger: 'demo',
    height: 1240,
    run: (context) => openHighestPricedProduct(context, 'ProductEditor'),
  },
  { name: 'products-editor-new', ledger: 'empty', run: fillNewProduct },
  {
    name: 'products-editor-errors',
    ledger: 'demo',
    height: 1240,
    run: async (context) => {
      const { fillField, pressControl, t } = context;
      await fillNewProduct(context);
      await fillField(t('common.level', { level: 1 }), '12');
      await fillField(t('common.level', { level: 2 }), '70.125');
      await pressControl(t('products.editor.save'));
    },
  },
  {
    name: 'products-fill',
    ledger: 'demo',
    run: async (context) => {
      await openHighestPricedProduct(context, 'ProductEditor');
      await context.pressControl(context.t('products.fill.open'));
    },
  },
  {
    name: 'products-photo-menu',
    ledger: 'demo',
    run: async (context) => {
      await context.openRoute('ProductEditor');
      await context.pressControl(context.t('products.photo.add'));
    },
  },
  {
    name: 'products-detail-archived',
    ledger: 'demo',
    run: async (context) => {
      await openHighestPricedProduct(context, 'ProductDetail');
      await context.pressControl(context.t('common.more'));
      await context.pressControl(context.t('products.actions.archiveDescription'));
    },
  },
  {
    name: 'products-detail-error',
    ledger: 'empty',
    run: async ({ openRoute, setReadFault }) => {
      await setReadFault('error');
      await openRoute('ProductDetail', { productId: 'unreadable' });
    },
  },
];
