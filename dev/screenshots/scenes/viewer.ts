import { signInAndPublish, stallRequests } from '../priceListSteps';
import type { Scene, SceneContext } from '../scene';

const UNKNOWN_CODE = 'ABCD2345';

async function openPublishedList(context: SceneContext): Promise<string> {
  const code = await signInAndPublish(context);
  await context.restartApp();
  await context.openRoute('PriceListViewer', { code });
  await context.page.locator('img[src^="blob:"]:visible').last().waitFor();
  return code;
}

export const scenes: Scene[] = [
  { name: 'viewer-lookup', ledger: 'empty', run: ({ openRoute }) => openRoute('PriceListLookup') },
  {
    name: 'viewer-recent',
    ledger: 'demo',
    async run(context) {
      await openPublishedList(context);
      await context.openRoute('PriceListLookup');
      await context.fillField(context.t('priceLists.lookup.label'), 'ABC');
      await context.pressControl(context.t('priceLists.lookup.open'));
    },
  },
  {
    name: 'viewer-list',
    ledger: 'demo',
    async run(context) {
      await openPublishedList(context);
    },
  },
  {
    name: 'viewer-item',
    ledger: 'demo',
    async run(context) {
      await openPublishedList(context);
      await context.page
        .getByRole('button', { name: /\d\.\d\d/ })
        .filter({ visible: true })
        .first()
        .click();
    },
  },
  {
    name: 'viewer-saved-copy',
    ledger: 'demo',
    async run(context) {
      const code = await openPublishedList(context);
      await context.restartApp();
      await context.setOnline(false);
      await context.openRoute('PriceListViewer', { code });
    },
  },
  {
    name: 'viewer-loading',
    ledger: 'empty',
    async run(context) {
      await stallRequests(context, '/lists/*');
      await context.openRoute('PriceListViewer', { code: UNKNOWN_CODE });
    },
  },
  {
    name: 'viewer-unavailable',
    ledger: 'empty',
    run: ({ openRoute }) => openRoute('PriceListViewer', { code: UNKNOWN_CODE }),
  },
  {
    name: 'viewer-needs-network',
    ledger: 'empty',
    async run({ openRoute, setOnline }) {
      await setOnline(false);
      await openRoute('PriceListViewer', { code: UNKNOWN_CODE });
    },
  },
];
