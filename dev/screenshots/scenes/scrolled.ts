import type { Scene, SceneContext } from '../scene';

const SCROLL_DISTANCE = 70;

async function scrollBody({ page }: SceneContext): Promise<void> {
  // The gutter holds no control that would consume the wheel event.
  await page.mouse.move(8, 400);
  await page.mouse.wheel(0, SCROLL_DISTANCE);
}

/** One scene per kind of scrolling body, with its first card partly under the header. */
export const scenes: Scene[] = [
  {
    name: 'scrolled-statistics',
    ledger: 'demo',
    run: async (context) => {
      await context.openRoute('Statistics');
      await scrollBody(context);
    },
  },
  {
    name: 'scrolled-box-detail',
    ledger: 'demo',
    run: async (context) => {
      const [row] = await context.queryLedger<{ boxId: string }>(
        'SELECT box_id AS boxId FROM orders WHERE box_id IS NOT NULL ORDER BY number DESC LIMIT 1',
      );
      await context.openRoute('BoxDetail', row);
      await scrollBody(context);
    },
  },
  {
    name: 'scrolled-contact-detail',
    ledger: 'demo',
    run: async (context) => {
      const [row] = await context.queryLedger<{ contactId: string }>(
        'SELECT contact_id AS contactId FROM orders WHERE deleted_at IS NULL ORDER BY number DESC LIMIT 1',
      );
      await context.openRoute('ContactDetail', row);
      await scrollBody(context);
    },
  },
];
