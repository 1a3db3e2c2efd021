import { openApp } from '../../../e2e/support/preview';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'app-start-failed',
    ledger: 'empty',
    run: ({ page, setReadFault }) => openApp(page, { beforeStart: () => setReadFault('error') }),
  },
  {
    name: 'app-crashed',
    ledger: 'empty',
    expectedError: /^TypeError: Cannot read properties of undefined/,
    run: async ({ openRoute, page, t }) => {
      // The screen throws while rendering, because its required params are missing.
      await openRoute('Ranking');
      await page.getByText(t('common.crashMessage')).waitFor();
    },
  },
  {
    name: 'app-currency-sheet',
    ledger: 'empty',
    run: async ({ openRoute, pressControl, t }) => {
      await openRoute('Rates');
      await pressControl(t('rates.purchaseCurrency'));
    },
  },
];
