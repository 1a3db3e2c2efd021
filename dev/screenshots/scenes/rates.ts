import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'rates-first-run', ledger: 'empty', run: ({ openRoute }) => openRoute('Rates') },
  { name: 'rates-list', ledger: 'demo', run: ({ openRoute }) => openRoute('Rates') },
  {
    name: 'rates-invalid',
    ledger: 'empty',
    run: async ({ openRoute, fillField, pressControl, t }) => {
      await openRoute('Rates');
      await fillField('1 JPY =', '1,350');
      await pressControl(t('rates.confirm'));
    },
  },
  {
    name: 'rates-far',
    ledger: 'demo',
    run: async ({ openRoute, fillField, pressControl, t }) => {
      await openRoute('Rates');
      await fillField('1 JPY =', '0.48');
      await pressControl(t('rates.save'));
    },
  },
  {
    name: 'rates-sheet',
    ledger: 'demo',
    run: async ({ openRoute, pressControl }) => {
      await openRoute('Rates');
      await pressControl('USD');
    },
  },
  {
    name: 'rates-sale-currency',
    ledger: 'demo',
    height: 1000,
    run: async ({ openRoute, fillField }) => {
      await openRoute('SaleCurrencyChange', { saleCurrency: 'HKD' });
      await fillField('1 CNY =', '1.08');
    },
  },
  ...(['pending', 'error'] as const).map((fault): Scene => ({
    name: `rates-${fault === 'pending' ? 'loading' : 'error'}`,
    ledger: 'empty',
    run: async ({ openRoute, setReadFault }) => {
      await setReadFault(fault);
      await openRoute('Rates');
    },
  })),
];
