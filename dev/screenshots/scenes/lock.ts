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
      await context.press(context.t('lock.forgot.link'));
      await run(context);
    },
  };
}

async function enterCode({ fill, press, t }: SceneContext): Promise<void> {
  await press(t('lock.forgot.sendCode'));
  await fill(t('account.code.label'), '123456');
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
  createLockedScene('lock-forgot-unavailable', ({ press, t }) => press(t('lock.forgot.link'))),
  createRecoveryScene('lock-forgot-offline', async ({ press, setOnline, t }) => {
    await setOnline(false);
    await press(t('lock.forgot.sendCode'));
  }),
  createRecoveryScene('lock-forgot-code', ({ press, t }) => press(t('lock.forgot.sendCode'))),
  createRecoveryScene('lock-forgot-restoring', async (context) => {
    await context.page.route('**/backups', () => undefined);
    await enterCode(context);
  }),
  createRecoveryScene('lock-forgot-failed', async (context) => {
    await context.page.route('**/backups', (route) => route.abort());
    await enterCode(context);
  }),
  createLockedScene('lock-confirm', async ({ page, navigate, press, t }) => {
    await drawPattern(page, PATTERN);
    await navigate('LockSettings');
    await press(t('lock.settings.change'));
  }),
  createLockedScene('lock-error', async ({ page, restart }) => {
    await page.evaluate(() => tallyboxDev.services.secureStore.setItem('lock', 'unreadable'));
    await restart();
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
    secureStore: { lock, session },
    async run({ page, navigate }) {
      await drawPattern(page, PATTERN);
      await navigate('LockSettings');
    },
  },
];
