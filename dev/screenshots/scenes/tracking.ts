import { SERVER_URL } from '../../../e2e/support/addresses';
import { waitUntilStable } from '../inspectPage';
import type { Scene, SceneContext } from '../scene';

// Numbers that the dev server's provider knows.
const IN_TRANSIT_NUMBER = 'SF1000000000001';
const DELIVERED_NUMBER = 'SF1000000000002';
const SLOW_NUMBER = 'SF1000000000004';

/** Opens the newest order with `trackingNumber` as its only parcel. */
async function showParcel(
  { page, openRoute, queryLedger, t }: SceneContext,
  trackingNumber: string,
): Promise<void> {
  await queryLedger('UPDATE boxes SET tracking_number = NULL');
  const [order] = await queryLedger<{ id: string }>(
    `UPDATE orders SET tracking_number = ?, carrier_code = NULL
     WHERE number = (SELECT max(number) FROM orders WHERE deleted_at IS NULL) RETURNING id`,
    [trackingNumber],
  );
  await openRoute('OrderDetail', { orderId: order?.id });
  if (trackingNumber !== SLOW_NUMBER)
    await page.getByText(t('tracking.checking')).waitFor({ state: 'hidden' });
  await waitUntilStable(page);
  await page
    .getByRole('button', { name: t('tracking.copyNumber') })
    .evaluate((button) => button.scrollIntoView({ block: 'center' }));
}

export const scenes: Scene[] = [
  {
    name: 'tracking-timeline',
    ledger: 'demo',
    run: (context) => showParcel(context, DELIVERED_NUMBER),
  },
  { name: 'tracking-loading', ledger: 'demo', run: (context) => showParcel(context, SLOW_NUMBER) },
  {
    name: 'tracking-unknown',
    ledger: 'demo',
    run: (context) => showParcel(context, '9400111206206406260787'),
  },
  {
    name: 'tracking-offline',
    ledger: 'demo',
    async run(context) {
      await showParcel(context, IN_TRANSIT_NUMBER);
      await context.restartApp();
      await context.setOnline(false);
      await showParcel(context, IN_TRANSIT_NUMBER);
    },
  },
  {
    name: 'tracking-no-provider',
    ledger: 'demo',
    async run(context) {
      await context.page.route(`${SERVER_URL}/track/**`, (route) =>
        route.fulfill({ status: 503, json: { code: 'tracking_not_configured', message: '' } }),
      );
      await showParcel(context, IN_TRANSIT_NUMBER);
    },
  },
  {
    name: 'tracking-carrier',
    ledger: 'demo',
    async run(context) {
      await showParcel(context, '773012345678901');
      await context.pressControl(context.t('tracking.chooseCarrier'));
    },
  },
];
