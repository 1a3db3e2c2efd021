import type { Scene, SceneContext } from '../scene';

async function openWithProduct({ navigate, queryLedger, fill, t }: SceneContext): Promise<void> {
  const [product] = await queryLedger<{ id: string }>(
    "SELECT id FROM products WHERE purchase_currency = 'JPY' ORDER BY purchase_price DESC LIMIT 1",
  );
  await navigate('Calculator', { productId: product?.id });
  await fill(t('calculator.feePercent'), '0.6');
  await fill(t('calculator.shippingShare'), '12');
}

export const scenes: Scene[] = [
  { name: 'calculator-empty', ledger: 'empty', run: ({ navigate }) => navigate('Calculator') },
  { name: 'calculator-result', ledger: 'demo', run: openWithProduct },
  {
    name: 'calculator-invalid',
    ledger: 'demo',
    run: async (context) => {
      await openWithProduct(context);
      await context.fill(context.t('calculator.marginPercent'), '99.5');
    },
  },
  {
    name: 'calculator-apply',
    ledger: 'demo',
    run: async (context) => {
      await openWithProduct(context);
      await context.press(context.t('calculator.apply.title'));
    },
  },
  {
    name: 'calculator-apply-new',
    ledger: 'demo',
    run: async ({ navigate, fill, press, t }) => {
      await navigate('Calculator');
      await fill(t('calculator.purchasePrice'), '3200');
      await press(t('calculator.apply.title'));
      await press(t('calculator.apply.save'));
    },
  },
  {
    name: 'calculator-error',
    ledger: 'empty',
    run: async ({ navigate, setReadFault }) => {
      await setReadFault('error');
      await navigate('Calculator');
    },
  },
];
