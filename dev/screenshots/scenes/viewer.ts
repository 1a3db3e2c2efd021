import { signInAndPublish, stallRequests } from '../priceListSteps';
import type { Scene, SceneContext } from '../scene';

const UNKNOWN_CODE = 'ABCD2345';

async function openPublishedList(context: SceneContext): Promise<string> {
  const code = await signInAndPublish(context);
  await context.restart();
  await context.navigate('PriceListViewer', { code });
  await context.page.locator('img[src^="blob:"]:visible').last().waitFor();
  return code;
}

export const scenes: Scene[] = [
  { name: 'viewer-lookup', ledger: 'empty', run: ({ navigate }) => navigate('PriceListLookup') },
  {
    name: 'viewer-recent',
    ledger: 'demo',
    async run(context) {
      await openPublishedList(context);
      await context.navigate('PriceListLookup');
      await context.fill(context.t('priceLists.lookup.label'), 'ABC');
      await context.press(context.t('priceLists.lookup.open'));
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
      await context.restart();
      await context.setOnline(false);
      await context.navigate('PriceListViewer', { code });
    },
  },
  {
    name: 'viewer-loading',
    ledger: 'empty',
    async run(context) {
      await stallRequests(context, '/lists/*');
      await context.navigate('PriceListViewer', { code: UNKNOWN_CODE });
    },
  },
  {
    name: 'viewer-unavailable',
    ledger: 'empty',
    run: ({ navigate }) => navigate('PriceListViewer', { code: UNKNOWN_CODE }),
  },
  {
    name: 'viewer-needs-network',
    ledger: 'empty',
    async run({ navigate, setOnline }) {
      await setOnline(false);
      await navigate('PriceListViewer', { code: UNKNOWN_CODE });
    },
  },
];
