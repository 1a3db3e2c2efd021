import { getToday } from '../../../lib/dates/localDate';
import { getPeriod, type PeriodUnit } from '../../../lib/statistics/period';
import type { Scene, SceneContext } from '../scene';

const FULL_HEIGHT = 1240;

function buildScope(unit: PeriodUnit): object {
  return { period: getPeriod(unit, getToday()), currency: 'CNY' };
}

async function openUnit({ page, openRoute, t }: SceneContext, unit: PeriodUnit): Promise<void> {
  await openRoute('Statistics');
  await page.getByRole('tab', { name: t(`statistics.units.${unit}`), exact: true }).click();
}

function buildFaultScene(
  name: string,
  fault: 'pending' | 'error',
  route: string,
  params?: object,
): Scene {
  return {
    name,
    ledger: 'demo',
    run: async ({ openRoute, setReadFault }) => {
      await setReadFault(fault);
      await openRoute(route, params);
    },
  };
}

const RANKING_PARAMS = {
  scope: buildScope('year'),
  choice: { subject: 'product', metric: 'sale' },
};

export const scenes: Scene[] = [
  { name: 'statistics-month', ledger: 'demo', run: ({ openRoute }) => openRoute('Statistics') },
  {
    name: 'statistics-previous-month',
    ledger: 'demo',
    height: FULL_HEIGHT,
    run: async ({ openRoute, pressControl, t }) => {
      await openRoute('Statistics');
      await pressControl(t('statistics.previous.month'));
    },
  },
  {
    name: 'statistics-earlier-month',
    ledger: 'demo',
    run: async ({ openRoute, pressControl, t }) => {
      await openRoute('Statistics');
      await pressControl(t('statistics.previous.month'));
      await pressControl(t('statistics.previous.month'));
    },
  },
  {
    name: 'statistics-day',
    ledger: 'demo',
    height: FULL_HEIGHT,
    run: (context) => openUnit(context, 'day'),
  },
  {
    name: 'statistics-year',
    ledger: 'demo',
    height: FULL_HEIGHT,
    run: async (context) => {
      await openUnit(context, 'year');
      await context.pressControl(context.t('statistics.previous.year'));
      await context.pressControl(context.t('statistics.ranking.titles.contact'));
    },
  },
  {
    name: 'statistics-loss-and-currencies',
    ledger: 'stress',
    height: FULL_HEIGHT,
    run: (context) => openUnit(context, 'day'),
  },
  { name: 'statistics-empty', ledger: 'empty', run: ({ openRoute }) => openRoute('Statistics') },
  {
    name: 'statistics-empty-period',
    ledger: 'demo',
    run: async (context) => {
      await openUnit(context, 'year');
      await context.pressControl(context.t('statistics.previous.year'));
      await context.pressControl(context.t('statistics.previous.year'));
    },
  },
  {
    name: 'statistics-empty-day',
    ledger: 'demo',
    run: async (context) => {
      await context.queryLedger(
        'UPDATE orders SET deleted_at = 1, box_id = NULL WHERE order_date = ?',
        [getToday()],
      );
      await openUnit(context, 'day');
    },
  },
  buildFaultScene('statistics-loading', 'pending', 'Statistics'),
  buildFaultScene('statistics-error', 'error', 'Statistics'),
  {
    name: 'statistics-ranking',
    ledger: 'demo',
    run: ({ openRoute }) => openRoute('Ranking', RANKING_PARAMS),
  },
  {
    name: 'statistics-longest-metric',
    ledger: 'demo',
    height: FULL_HEIGHT,
    run: async ({ openRoute, pressControl, t }) => {
      await openRoute('Statistics');
      await pressControl(
        t('statistics.ranking.rankedBy', { metric: t('statistics.metrics.sale') }),
      );
      await pressControl(t('statistics.metrics.quantity'));
    },
  },
  {
    name: 'statistics-ranking-metric',
    ledger: 'demo',
    run: async ({ openRoute, pressControl, t }) => {
      await openRoute('Ranking', {
        ...RANKING_PARAMS,
        choice: { subject: 'contact', metric: 'profit' },
      });
      await pressControl(
        t('statistics.ranking.rankedBy', { metric: t('statistics.metrics.profit') }),
      );
    },
  },
  {
    name: 'statistics-ranking-empty',
    ledger: 'empty',
    run: ({ openRoute }) => openRoute('Ranking', RANKING_PARAMS),
  },
  buildFaultScene('statistics-ranking-error', 'error', 'Ranking', RANKING_PARAMS),
  {
    name: 'statistics-ranking-entry',
    ledger: 'demo',
    run: async ({ openRoute, pressControl }) => {
      await openRoute('Ranking', RANKING_PARAMS);
      await pressControl(/^1\s/);
    },
  },
  {
    name: 'statistics-day-orders',
    ledger: 'demo',
    run: ({ openRoute }) => openRoute('PeriodOrders', { scope: buildScope('day') }),
  },
  {
    name: 'statistics-missing-costs',
    ledger: 'stress',
    run: ({ openRoute }) => openRoute('MissingCostOrders', { scope: buildScope('month') }),
  },
  {
    name: 'statistics-missing-costs-empty',
    ledger: 'empty',
    run: ({ openRoute }) => openRoute('MissingCostOrders', { scope: buildScope('month') }),
  },
];
