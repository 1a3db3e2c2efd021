import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'settings', ledger: 'demo', height: 1100, run: ({ openRoute }) => openRoute('Settings') },
  {
    name: 'settings-language',
    ledger: 'empty',
    run: async ({ openRoute, pressControl, t }) => {
      await openRoute('Settings');
      await pressControl(t('settings.language'));
    },
  },
  { name: 'settings-statuses', ledger: 'demo', run: ({ openRoute }) => openRoute('Statuses') },
  {
    name: 'settings-statuses-empty',
    ledger: 'empty',
    run: ({ openRoute }) => openRoute('Statuses'),
  },
  {
    name: 'settings-status-error',
    ledger: 'empty',
    run: async ({ openRoute, pressControl, fillField, t }) => {
      await openRoute('Statuses');
      await pressControl(t('settings.statuses.add'));
      await fillField(t('settings.statuses.label'), 'Waiting for the supplier');
      await pressControl(t('common.save'));
    },
  },
];
