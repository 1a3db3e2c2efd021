import { signInToNewAccount } from '../../../e2e/support/serverSession';
import { openPreview, publishList, signInAndPublish, stallRequests } from '../priceListSteps';
import type { Scene, SceneContext } from '../scene';

async function revokeOpenList({ press, t }: SceneContext): Promise<void> {
  await press(t('priceLists.detail.revokeDetail'));
  await press(t('priceLists.detail.revokeConfirm'));
}

async function raiseLevelTwoPrices({ queryLedger, restart }: SceneContext): Promise<void> {
  await queryLedger(
    'UPDATE products SET agent_price_2 = ifnull(agent_price_2, 0) + 100 WHERE rowid <= 3',
  );
  await restart();
}

async function startPublishing(context: SceneContext, prepare: () => Promise<void>): Promise<void> {
  await signInToNewAccount(context.page);
  await openPreview(context);
  await prepare();
  await context.press(new RegExp(`^${context.t('priceLists.preview.publish')}$`));
}

export const scenes: Scene[] = [
  { name: 'lists-empty', ledger: 'empty', run: ({ navigate }) => navigate('PriceLists') },
  {
    name: 'lists-loading',
    ledger: 'empty',
    async run({ navigate, setReadFault }) {
      await setReadFault('pending');
      await navigate('PriceLists');
    },
  },
  {
    name: 'lists-offline',
    ledger: 'empty',
    async run({ page, navigate, setOnline }) {
      await signInToNewAccount(page);
      await setOnline(false);
      await navigate('PriceLists');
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
      await context.restart();
      await publishList(context, 3);
      await context.restart();
      await context.navigate('PriceLists');
    },
  },
  {
    name: 'lists-editor-empty',
    ledger: 'empty',
    run: ({ navigate }) => navigate('PriceListEditor'),
  },
  {
    name: 'lists-editor',
    ledger: 'demo',
    async run({ page, navigate, press, t }) {
      await navigate('PriceListEditor');
      await press(t('priceLists.editor.levelOption', { level: 3 }));
      await press(t('priceLists.editor.selectAll'));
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
      await context.navigate('PriceListDetail', { code });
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
