import { signInToNewAccount } from '../../../e2e/support/serverSession';
import { openPreview, publishList, signInAndPublish, stallRequests } from '../priceListSteps';
import type { Scene, SceneContext } from '../scene';

async function revokeOpenList({ pressControl, t }: SceneContext): Promise<void> {
  await pressControl(t('priceLists.detail.revokeDetail'));
  await pressControl(t('priceLists.detail.revokeConfirm'));
}

async function raiseLevelTwoPrices({ queryLedger, restartApp }: SceneContext): Promise<void> {
  await queryLedger(
    'UPDATE products SET agent_price_2 = ifnull(agent_price_2, 0) + 100 WHERE rowid <= 3',
  );
  await restartApp();
}

async function startPublishing(context: SceneContext, prepare: () => Promise<void>): Promise<void> {
  await signInToNewAccount(context.page);
  await openPreview(context);
  await prepare();
  await context.pressControl(new RegExp(`^${context.t('priceLists.preview.publish')}$`));
}

export const scenes: Scene[] = [
  { name: 'lists-empty', ledger: 'empty', run: ({ openRoute }) => openRoute('PriceLists') },
  {
    name: 'lists-loading',
    ledger: 'empty',
    async run({ openRoute, setReadFault }) {
      await setReadFault('pending');
      await openRoute('PriceLists');
    },
  },
  {
    name: 'lists-offline',
    ledger: 'empty',
    async run({ page, openRoute, setOnline }) {
      await signInToNewAccount(page);
      await setOnline(false);
      await openRoute('PriceLists');
    },
  },
  {
    name: 'lists-all',
    ledger: 'demo',
    async run(context) {
      await signInAndPublish(context);
      await raiseLevelTwoPrices(context);
      await publishList(context, 5);
      await revokeOpenList(context);
      await context.restartApp();
      await publishList(context, 3);
      await context.restartApp();
      await context.openRoute('PriceLists');
    },
  },
  {
    name: 'lists-editor-empty',
    ledger: 'empty',
    run: ({ openRoute }) => openRoute('PriceListEditor'),
  },
  {
    name: 'lists-editor',
    ledger: 'demo',
    async run({ page, openRoute, pressControl, t }) {
      await openRoute('PriceListEditor');
      await pressControl(t('priceLists.editor.levelOption', { level: 3 }));
      await pressControl(t('priceLists.editor.selectAll'));
      await page.getByRole('checkbox').nth(1).click();
    },
  },
  { name: 'lists-preview', ledger: 'demo', run: (context) => openPreview(context, 3) },
  {
    name: 'lists-uploading',
    ledger: 'demo',
    run: (context) => startPublishing(context, () => stallRequests(context, '/media/*', 6)),
  },
  {
    name: 'lists-publish-offline',
    ledger: 'demo',
    run: (context) => startPublishing(context, () => context.setOnline(false)),
  },
  {
    name: 'lists-published',
    ledger: 'demo',
    async run(context) {
      await signInAndPublish(context);
    },
  },
  {
    name: 'lists-out-of-date',
    ledger: 'demo',
    async run(context) {
      const code = await signInAndPublish(context);
      await raiseLevelTwoPrices(context);
      await context.openRoute('PriceListDetail', { code });
    },
  },
  {
    name: 'lists-revoke-failed',
    ledger: 'demo',
    async run(context) {
      await signInAndPublish(context);
      await context.setOnline(false);
      await revokeOpenList(context);
    },
  },
  {
    name: 'lists-revoked',
    ledger: 'demo',
    async run(context) {
      await signInAndPublish(context);
      await revokeOpenList(context);
    },
  },
];
