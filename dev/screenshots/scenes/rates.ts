import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'rates-first-run', ledger: 'empty', run: ({ navigate }) => navigate('Rates') },
  { name: 'rates-list', ledger: 'demo', run: ({ navigate }) => navigate('Rates') },
  {
    name: 'rates-invalid',
    ledger: 'empty',
    run: async ({ navigate, fill, press, t }) => {
      await navigate('Rates');
      await fill('1 JPY =', '1,350');
      await press(t('rates.confirm'));
    },
  },
  {
    name: 'rates-far',
    ledger: 'demo',
    run: async ({ navigate, fill, press, t }) => {
      await navigate('Rates');
      await fill('1 JPY =', '0.48');
      await press(t('rates.save'));
    },
  },
  {
    name: 'rates-sheet',
    ledger: 'demo',
    run: async ({ navigate, press }) => {
      await navigate('Rates');
      await press('USD');
    },
  },
  {
    name: 'rates-sale-currency',
    ledger: 'demo',
    height: 1000,
    run: async ({ navigate, fill }) => {
      await navigate('SaleCurrencyChange', { saleCurrency: 'HKD' });
      await fill('1 CNY =', '1.08');
    },
  },
  ...(['pending', 'error'] as const).map((fault): Scene => ({
    name: `rates-${fault === 'pending' ? 'loading' : 'error'}`,
    ledger: 'empty',
    run: async ({ navigate, setReadFault }) => {
      await setReadFault(fault);
      await navigate('Rates');
    },
  })),
];
