import { openApp } from '../../../e2e/support/preview';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'app-start-failed',
    ledger: 'empty',
    run: ({ page, setReadFault }) => openApp(page, { beforeStart: () => setReadFault('error') }),
  },
  {
    name: 'app-currency-sheet',
    ledger: 'empty',
    run: async ({ navigate, press, t }) => {
      await navigate('Rates');
      await press(t('rates.purchaseCurrency'));
    },
  },
];
