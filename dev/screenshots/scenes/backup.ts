import { routeServer, SAMPLE_SESSION, type ServerScript } from '../backupServer';
import type { Scene, SceneContext } from '../scene';

type Step = (context: SceneContext) => Promise<unknown>;

const EIGHT_DAYS_MS = 8 * 24 * 60 * 60 * 1000;

/** A signed-in scene that starts on the Backup screen. */
function buildScene(name: string, script: ServerScript, ...steps: Step[]): Scene {
  return {
    name: `backup-${name}`,
    ledger: 'demo',
    secureStore: { session: SAMPLE_SESSION },
    async run(context) {
      await routeServer(context.page, script);
      await context.openRoute('Backup');
      for (const step of steps) await step(context);
    },
  };
}

const pressBackUp: Step = ({ pressControl, t }) => pressControl(t('backup.backUpNow'));
const goOffline: Step = ({ setOnline }) => setOnline(false);
const openHistory: Step = ({ openRoute }) => openRoute('BackupHistory');
const pressLatest: Step = ({ pressControl, t }) => pressControl(t('backup.history.latest'));
const waitForAlert: Step = ({ page }) => page.getByRole('alert').first().waitFor();

const backUp: Step = async (context) => {
  await pressBackUp(context);
  await context.page.getByText(context.t('backup.status.upToDate.title')).waitFor();
};

const startRestore: Step = async (context) => {
  await openHistory(context);
  await pressLatest(context);
  await context.page.getByRole('dialog').getByRole('button').first().click();
};

const restore: Step = async (context) => {
  await startRestore(context);
  await context.page.getByText(context.t('backup.restore.done')).waitFor();
};

const losePhoto: Step = ({ queryLedger }) =>
  queryLedger("UPDATE products SET photo_key = 'lost.jpg' WHERE rowid = 1");

const fillDisk: Step = ({ page }) =>
  page.evaluate(() => {
    tallyboxDev.services.files.appendBytes = () =>
      Promise.reject(new Error('No space left on device'));
  });

export const scenes: Scene[] = [
  { name: 'backup-signed-out', ledger: 'demo', run: ({ openRoute }) => openRoute('Backup') },
  buildScene('history-loading', { pendingPath: '/backups' }, openHistory),
  buildScene(
    'history-error',
    { refusals: { '/backups': { status: 503, code: 'service_unavailable' } } },
    openHistory,
  ),
  { ...buildScene('empty', {}), ledger: 'empty' },
  { ...buildScene('restorable', { backupCount: 2 }), ledger: 'empty' },
  buildScene('up-to-date', {}, backUp, ({ pressControl, t }) =>
    pressControl(t('backup.automatic.title')),
  ),
  buildScene('progress', { pendingPath: '/backup' }, pressBackUp, ({ page, t }) =>
    page.getByText(t('backup.steps.uploading')).waitFor(),
  ),
  buildScene('offline', {}, goOffline, pressBackUp),
  buildScene(
    'error',
    { refusals: { '/backup': { status: 413, code: 'quota_exceeded' } } },
    pressBackUp,
    waitForAlert,
  ),
  buildScene('expired', { refusals: { '/backups': { status: 401, code: 'session_expired' } } }),
  buildScene('paused', { backupCount: 1 }),
  buildScene('conflict', { backupCount: 1 }, pressBackUp),
  buildScene('conflict-confirmation', { backupCount: 1 }, pressBackUp, ({ pressControl, t }) =>
    pressControl(t('backup.conflict.phone.action')),
  ),
  buildScene('different-account', {}, backUp, async (context) => {
    await routeServer(context.page);
    const session = JSON.stringify({ ...SAMPLE_SESSION, email: 'lin.yue@example.com' });
    await context.page.evaluate(
      (text) => tallyboxDev.services.secureStore.setItem('session', text),
      session,
    );
    await context.restartApp();
    await context.openRoute('Backup');
    await pressBackUp(context);
  }),
  buildScene('history', { backupCount: 6 }, openHistory),
  buildScene('history-with-copy', {}, backUp, backUp, restore, openHistory),
  buildScene('history-empty', {}, openHistory),
  buildScene('history-offline', {}, goOffline, openHistory),
  {
    name: 'backup-history-signed-out',
    ledger: 'empty',
    run: ({ openRoute }) => openRoute('BackupHistory'),
  },
  buildScene('restore-confirmation', { backupCount: 6 }, openHistory, pressLatest),
  buildScene('restore-progress', { backupCount: 1, pendingPath: '/backups/1' }, startRestore),
  buildScene('restore-damaged', { backupCount: 1 }, startRestore, waitForAlert),
  buildScene('restore-disk-full', { backupCount: 1 }, fillDisk, startRestore, waitForAlert),
  buildScene(
    'restored',
    { refusals: { '/media/lost.jpg': { status: 404, code: 'not_found' } } },
    losePhoto,
    backUp,
    restore,
  ),
  {
    name: 'backup-reminder',
    ledger: 'demo',
    async run({ queryLedger, restartApp }) {
      await queryLedger('UPDATE change_state SET first_unbacked_change_at = ?', [
        Date.now() - EIGHT_DAYS_MS,
      ]);
      await restartApp();
    },
  },
];
