import { createHash } from 'node:crypto';

import { drawPattern, startPattern } from '../../../e2e/support/pattern';
import type { LockRecord } from '../../../lib/lock/lockRecord';
import { serializePattern } from '../../../lib/lock/pattern';
import type { Scene, SceneContext } from '../scene';

const PATTERN = [0, 3, 4, 8];
const WRONG_PATTERN = [2, 5, 8, 7];

const lock: LockRecord = {
  salt: 'salt',
  hash: createHash('sha256')
    .update(`salt:${serializePattern(PATTERN)}`)
    .digest('hex'),
  failureCount: 0,
};
const session = { status: 'signedOut', email: 'mei@example.com', token: null };

function createLockedScene(name: string, run: Scene['run']): Scene {
  return { name, ledger: 'empty', secureStore: { lock }, run };
}

/** Opens "Forgot pattern" on a phone that was signed in, with a server that accepts any code. */
function createRecoveryScene(name: string, run: Scene['run']): Scene {
  return {
    name,
    ledger: 'empty',
    secureStore: { lock, session },
    async run(context) {
      await context.page.route('**/auth/*', (route) => route.fulfill({ json: { token: 'token' } }));
      await context.pressControl(context.t('lock.forgot.link'));
      await run(context);
    },
  };
}

async function enterCode({ fillField, pressControl, t }: SceneContext): Promise<void> {
  await pressControl(t('lock.forgot.sendCode'));
  await fillField(t('account.code.label'), '123456');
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
  createLockedScene('lock-tap-mode', async ({ pressControl, t }) => {
    await pressControl(t('lock.useTapMode'));
    await pressControl(t('lock.dots.topLeft'));
    await pressControl(t('lock.dots.bottomRight'));
  }),
  createLockedScene('lock-forgot-unavailable', ({ pressControl, t }) =>
    pressControl(t('lock.forgot.link')),
  ),
  createRecoveryScene('lock-forgot-offline', async ({ pressControl, setOnline, t }) => {
    await setOnline(false);
    await pressControl(t('lock.forgot.sendCode'));
  }),
  createRecoveryScene('lock-forgot-code', ({ pressControl, t }) =>
    pressControl(t('lock.forgot.sendCode')),
  ),
  createRecoveryScene('lock-forgot-restoring', async (context) => {
    await context.page.route('**/backups', () => undefined);
    await enterCode(context);
  }),
  createRecoveryScene('lock-forgot-failed', async (context) => {
    await context.page.route('**/backups', (route) => route.abort());
    await enterCode(context);
  }),
  createLockedScene('lock-confirm', async ({ page, openRoute, pressControl, t }) => {
    await drawPattern(page, PATTERN);
    await openRoute('LockSettings');
    await pressControl(t('lock.settings.change'));
  }),
  createLockedScene('lock-error', async ({ page, restartApp }) => {
    await page.evaluate(() => tallyboxDev.services.secureStore.setItem('lock', 'unreadable'));
    await restartApp();
  }),
  { name: 'lock-setup', ledger: 'empty', run: ({ openRoute }) => openRoute('PatternSetup') },
  { name: 'lock-settings-off', ledger: 'empty', run: ({ openRoute }) => openRoute('LockSettings') },
  {
    name: 'lock-sign-in-first',
    ledger: 'empty',
    async run({ openRoute, pressControl, t }) {
      await openRoute('LockSettings');
      await pressControl(t('lock.settings.set'));
    },
  },
  {
    name: 'lock-settings-on',
    ledger: 'empty',
    secureStore: { lock, session },
    async run({ page, openRoute }) {
      await drawPattern(page, PATTERN);
      await openRoute('LockSettings');
    },
  },
];
