import { drawPattern, startPattern } from '../../../e2e/support/pattern';
import type { Scene, SceneContext } from '../scene';

const PATTERN = [0, 3, 4, 8];
const WRONG_PATTERN = [2, 5, 8, 7];

async function setPattern({ page, navigate, t }: SceneContext): Promise<void> {
  await navigate('PatternSetup');
  await drawPattern(page, PATTERN);
  await page.getByText(t('lock.setup.repeatTitle'), { exact: true }).waitFor();
  await drawPattern(page, PATTERN);
  await page.getByText(t('lock.setup.saved')).waitFor();
}

function createLockedScene(name: string, run: Scene['run']): Scene {
  return {
    name,
    ledger: 'empty',
    async run(context) {
      await setPattern(context);
      await context.restart();
      await run(context);
    },
  };
}

export const scenes: Scene[] = [
  createLockedScene('lock-unlock', ({ page }) => startPattern(page, PATTERN)),
  createLockedScene('lock-cooldown', async ({ page, t }) => {
    for (let count = 4; count > 0; count -= 1) {
      await drawPattern(page, WRONG_PATTERN);
      await page.getByText(t('lock.wrongPattern', { count })).waitFor();
    }
    await drawPattern(page, WRONG_PATTERN);
  }),
  createLockedScene('lock-tap-mode', async ({ press, t }) => {
    await press(t('lock.useTapMode'));
    await press(t('lock.dots.topLeft'));
    await press(t('lock.dots.bottomRight'));
  }),
  { name: 'lock-setup', ledger: 'empty', run: ({ navigate }) => navigate('PatternSetup') },
  { name: 'lock-settings-off', ledger: 'empty', run: ({ navigate }) => navigate('LockSettings') },
  {
    name: 'lock-sign-in-first',
    ledger: 'empty',
    async run({ navigate, press, t }) {
      await navigate('LockSettings');
      await press(t('lock.settings.set'));
    },
  },
  {
    name: 'lock-settings-on',
    ledger: 'empty',
    async run(context) {
      await setPattern(context);
      await context.navigate('LockSettings');
    },
  },
];
