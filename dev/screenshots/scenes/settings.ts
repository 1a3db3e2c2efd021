import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'settings', ledger: 'demo', height: 1100, run: ({ navigate }) => navigate('Settings') },
  {
    name: 'settings-language',
    ledger: 'empty',
    run: async ({ navigate, press, t }) => {
      await navigate('Settings');
      await press(t('settings.language'));
    },
  },
  { name: 'settings-statuses', ledger: 'demo', run: ({ navigate }) => navigate('Statuses') },
  { name: 'settings-statuses-empty', ledger: 'empty', run: ({ navigate }) => navigate('Statuses') },
  {
    name: 'settings-status-error',
    ledger: 'empty',
    run: async ({ navigate, press, fill, t }) => {
      await navigate('Statuses');
      await press(t('settings.statuses.add'));
      await fill(t('settings.statuses.label'), 'Waiting for the supplier');
      await press(t('common.save'));
    },
  },
];
