import { getItem } from '../../demo/random';
import type { Scene, SceneContext } from '../scene';

interface BoxRow {
  id: string;
  name: string;
}

async function findBox(context: SceneContext, clauses = ''): Promise<BoxRow> {
  const sql = `SELECT id, name FROM boxes ${clauses} ORDER BY created_at DESC, id DESC LIMIT 1`;
  return getItem(await context.queryLedger<BoxRow>(sql), 0);
}

function openTab({ openRoute }: SceneContext): Promise<void> {
  return openRoute('Tabs', { screen: 'Boxes' });
}

async function openNewestBox(context: SceneContext, route = 'BoxDetail'): Promise<void> {
  await context.openRoute(route, { boxId: (await findBox(context)).id });
}

async function openMemberMenu(context: SceneContext): Promise<void> {
  await openNewestBox(context);
  const [order] = await context.queryLedger<{ number: number }>(
    'SELECT min(number) AS number FROM orders WHERE box_id = ?',
    [(await findBox(context)).id],
  );
  await context.pressControl(context.t('boxes.detail.orderActions', { number: order?.number }));
}

async function openWithFault(context: SceneContext, fault: 'pending' | 'error'): Promise<void> {
  await context.setReadFault(fault);
  await openTab(context);
}

export const scenes: Scene[] = [
  { name: 'boxes-list', ledger: 'demo', run: openTab },
  { name: 'boxes-empty', ledger: 'empty', run: openTab },
  { name: 'boxes-loading', ledger: 'demo', run: (context) => openWithFault(context, 'pending') },
  { name: 'boxes-error', ledger: 'demo', run: (context) => openWithFault(context, 'error') },
  { name: 'boxes-detail', ledger: 'demo', run: openNewestBox },
  { name: 'boxes-detail-whole', ledger: 'demo', height: 1400, run: openNewestBox },
  {
    name: 'boxes-detail-shipped',
    ledger: 'demo',
    height: 1500,
    run: async (context) => {
      const box = await findBox(context, "WHERE carrier_code = 'sf'");
      await context.openRoute('BoxDetail', { boxId: box.id });
    },
  },
  {
    name: 'boxes-detail-empty',
    ledger: 'demo',
    run: async ({ openRoute, fillField, pressControl, t }) => {
      await openRoute('BoxEditor');
      await fillField(t('boxes.editor.fee'), '4200');
      await pressControl(t('boxes.editor.save'));
    },
  },
  {
    name: 'boxes-detail-missing',
    ledger: 'empty',
    run: ({ openRoute }) => openRoute('BoxDetail', { boxId: 'unknown' }),
  },
  {
    name: 'boxes-delete',
    ledger: 'demo',
    run: async (context) => {
      await openNewestBox(context);
      await context.pressControl(context.t('common.more'));
      await context.pressControl(context.t('boxes.deleteBox'));
    },
  },
  { name: 'boxes-editor', ledger: 'demo', run: (context) => openNewestBox(context, 'BoxEditor') },
  {
    name: 'boxes-editor-errors',
    ledger: 'empty',
    run: async ({ openRoute, fillField, pressControl, t }) => {
      await openRoute('BoxEditor');
      await fillField(t('boxes.name'), '');
      await fillField(t('boxes.editor.fee'), '12.5');
      await pressControl(t('boxes.editor.save'));
    },
  },
  {
    name: 'boxes-order-picker',
    ledger: 'demo',
    run: async (context) => {
      await openNewestBox(context, 'BoxOrderPicker');
      await context.page.getByRole('checkbox').first().click();
    },
  },
  {
    name: 'boxes-picker',
    ledger: 'demo',
    run: async (context) => {
      await openMemberMenu(context);
      await context.pressControl(context.t('orders.moveToBox'));
    },
  },
];
