import { routeServer, SAMPLE_EMAIL, SAMPLE_SESSION } from '../backupServer';
import type { Scene, SceneContext } from '../scene';

async function requestCode({ openRoute, fillField, pressControl, t }: SceneContext): Promise<void> {
  await openRoute('SignIn');
  await fillField(t('account.email.label'), SAMPLE_EMAIL);
  await pressControl(t('account.email.send'));
}

async function enterCode(context: SceneContext, code: string): Promise<void> {
  await requestCode(context);
  await context.fillField(context.t('account.code.label'), code);
}

export const scenes: Scene[] = [
  { name: 'account-sign-in', ledger: 'empty', run: ({ openRoute }) => openRoute('SignIn') },
  {
    name: 'account-sign-in-rate-limited',
    ledger: 'empty',
    async run(context) {
      await routeServer(context.page, {
        refusals: { '/auth/request': { status: 429, code: 'rate_limited' } },
      });
      await requestCode(context);
    },
  },
  {
    name: 'account-sign-in-offline',
    ledger: 'empty',
    async run(context) {
      await context.setOnline(false);
      await requestCode(context);
    },
  },
  {
    name: 'account-sign-in-expired',
    ledger: 'empty',
    secureStore: { session: { status: 'expired', email: SAMPLE_EMAIL, token: null } },
    run: ({ openRoute }) => openRoute('SignIn'),
  },
  {
    name: 'account-code',
    ledger: 'empty',
    async run(context) {
      await routeServer(context.page);
      await enterCode(context, '4820');
    },
  },
  {
    name: 'account-code-invalid',
    ledger: 'empty',
    async run(context) {
      await routeServer(context.page, {
        refusals: { '/auth/verify': { status: 401, code: 'invalid_code' } },
      });
      await enterCode(context, '482017');
      await context.page.getByText(context.t('account.errors.invalidCode')).waitFor();
    },
  },
  {
    name: 'account-restore-offer',
    ledger: 'empty',
    async run(context) {
      await routeServer(context.page, { backupCount: 1 });
      await enterCode(context, '482017');
      await context.page.getByRole('dialog').waitFor();
    },
  },
  ...(['signOut', 'deletion'] as const).map((action): Scene => ({
    name: action === 'signOut' ? 'account-sign-out' : 'account-delete',
    ledger: 'demo',
    secureStore: { session: SAMPLE_SESSION },
    async run(context) {
      await routeServer(context.page);

      await context.openRoute('Backup');
      await context.pressControl(context.t(`account.${action}.action`));
      await context.page.getByRole('dialog').waitFor();
    },
  })),
];
