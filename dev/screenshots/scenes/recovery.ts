import { openApp } from '../../../e2e/support/preview';
import type { Scene, SceneContext } from '../scene';

function launchDamaged({ page, setReadFault }: SceneContext): Promise<void> {
  return openApp(page, { beforeStart: () => setReadFault('corrupt') });
}

export const scenes: Scene[] = [
  { name: 'recovery-damaged', ledger: 'empty', run: launchDamaged },
  {
    name: 'recovery-too-new',
    ledger: 'empty',
    async run({ queryLedger, restartApp }) {
      await queryLedger('PRAGMA user_version = 999');
      await restartApp();
    },
  },
  {
    name: 'recovery-partly-damaged',
    ledger: 'demo',
    async run({ openRoute, setReadFault }) {
      await openRoute('Orders');
      await setReadFault('corrupt');
      await openRoute('Products');
    },
  },
  {
    name: 'recovery-kept-files',
    ledger: 'demo',
    height: 1000,
    async run(context) {
      await launchDamaged(context);
      await context.pressControl(context.t('recovery.startEmpty'));
      await context.openRoute('Backup');
    },
  },
];
