import type { Scene, SceneContext } from '../scene';

async function openHighestPricedProduct(
  { navigate, queryLedger }: SceneContext,
  route: string,
): Promise<void> {
  const [row] = await queryLedger<{ productId: string }>(
    'SELECT id AS productId FROM products ORDER BY retail_price DESC LIMIT 1',
  );
  await navigate(route, row);
}

async function fillNewProduct({ navigate, fill, t, language }: SceneContext): Promise<void> {
  await navigate('ProductEditor');
  await fill(t('products.editor.name'), language === 'en' ? 'Lip balm' : '润唇膏');
  await fill(t('products.editor.purchasePrice'), '1100');
  await fill(t('products.editor.retailPrice'), '80');
}

export const scenes: Scene[] = [
  { name: 'products-list', ledger: 'demo', run: ({ navigate }) => navigate('Products') },
  {
    name: 'products-level',
    ledger: 'demo',
    run: async ({ navigate, press, t }) => {
      await navigate('Products');
      await press(t('products.priceLevel', { level: t('common.retail') }));
      await press(t('common.level', { level: 3 }));
    },
  },
  {
    name: 'products-menu',
    ledger: 'demo',
    run: async ({ navigate, page, t }) => {
      await navigate('Products');
      await page
        .getByRole('button', { name: t('products.cost', { amount: '' }) })
        .first()
        .click({ delay: 800 });
    },
  },
  { name: 'products-empty', ledger: 'empty', run: ({ navigate }) => navigate('Products') },
  {
    name: 'products-archived-empty',
    ledger: 'empty',
    run: async ({ navigate, press, t }) => {
      await navigate('Products');
      await press(t('products.archived'));
    },
  },
  {
    name: 'products-no-match',
    ledger: 'demo',
    run: async ({ navigate, page, t }) => {
      await navigate('Products');
      await page.getByRole('searchbox', { name: t('products.search') }).fill('zzz');
    },
  },
  ...(['pending', 'error'] as const).map((fault): Scene => ({
    name: `products-${fault === 'pending' ? 'loading' : 'error'}`,
    ledger: 'empty',
    run: async ({ navigate, setReadFault }) => {
      await setReadFault(fault);
      await navigate('Products');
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
      await context.press(context.t('products.editor.save'));
    },
  },
  {
    name: 'products-detail-missing',
    ledger: 'empty',
    run: ({ navigate }) => navigate('ProductDetail', { productId: 'deleted' }),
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
      const { fill, press, t } = context;
      await fillNewProduct(context);
      await fill(t('common.level', { level: 1 }), '12');
      await fill(t('common.level', { level: 2 }), '70.125');
      await press(t('products.editor.save'));
    },
  },
  {
    name: 'products-fill',
    ledger: 'demo',
    run: async (context) => {
      await openHighestPricedProduct(context, 'ProductEditor');
      await context.press(context.t('products.fill.open'));
    },
  },
  {
    name: 'products-photo-menu',
    ledger: 'demo',
    run: async (context) => {
      await context.navigate('ProductEditor');
      await context.press(context.t('products.photo.add'));
    },
  },
  {
    name: 'products-detail-archived',
    ledger: 'demo',
    run: async (context) => {
      await openHighestPricedProduct(context, 'ProductDetail');
      await context.press(context.t('common.more'));
      await context.press(context.t('products.actions.archiveDescription'));
    },
  },
  {
    name: 'products-detail-error',
    ledger: 'empty',
    run: async ({ navigate, setReadFault }) => {
      await setReadFault('error');
      await navigate('ProductDetail', { productId: 'unreadable' });
    },
  },
];
