import type { Scene, SceneContext } from '../scene';

async function openWithProduct({
  openRoute,
  queryLedger,
  fillField,
  t,
}: SceneContext): Promise<void> {
  const [product] = await queryLedger<{ id: string }>(
    "SELECT id FROM products WHERE purchase_currency = 'JPY' ORDER BY purchase_price DESC LIMIT 1",
  );
  await openRoute('Calculator', { productId: product?.id });
  await fillField(t('calculator.feePercent'), '0.6');
  await fillField(t('calculator.shippingShare'), '12');
}

export const scenes: Scene[] = [
  { name: 'calculator-empty', ledger: 'empty', run: ({ openRoute }) => openRoute('Calculator') },
  { name: 'calculator-result', ledger: 'demo', run: openWithProduct },
  {
    name: 'calculator-invalid',
    ledger: 'demo',
    run: async (context) => {
      await openWithProduct(context);
      await context.fillField(context.t('calculator.marginPercent'), '99.5');
    },
  },
  {
    name: 'calculator-apply',
    ledger: 'demo',
    run: async (context) => {
      await openWithProduct(context);
      await context.pressControl(context.t('calculator.apply.title'));
    },
  },
  {
    name: 'calculator-apply-new',
    ledger: 'demo',
    run: async ({ openRoute, fillField, pressControl, t }) => {
      await openRoute('Calculator');
      await fillField(t('calculator.purchasePrice'), '3200');
      await pressControl(t('calculator.apply.title'));
      await pressControl(t('calculator.apply.save'));
    },
  },
  {
    name: 'calculator-error',
    ledger: 'empty',
    run: async ({ openRoute, setReadFault }) => {
      await setReadFault('error');
      await openRoute('Calculator');
    },
  },
];
