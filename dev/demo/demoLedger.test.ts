import { countBoxes } from '../../lib/boxes/boxQueries';
import { getToday } from '../../lib/dates/localDate';
import { getDayTotals, listSaleCurrencies, summarizeOrders } from '../../lib/orders/orderSummary';
import { createTestDatabase } from '../testing/ledger';
import { loadDemoLedger } from './demoLedger';
import { generateLedger } from './generateLedger';
import { loadStressLedger } from './stressLedger';

const savePhoto = async () => 'photo.jpg';

test.each(['en', 'zh-Hans'] as const)(
  'the %s demo has orders today and a box in each status',
  async (language) => {
    const database = await createTestDatabase();
    await loadDemoLedger(database, { language, savePhoto });
    expect(await getDayTotals(database, getToday())).toMatchObject([{ orderCount: 4 }]);
    expect(await countBoxes(database)).toEqual({ open: 1, purchased: 1, shipped: 10 });
  },
);

test.each(['en', 'zh-Hans'] as const)(
  'the %s stress ledger has two sale currencies',
  async (language) => {
    const database = await createTestDatabase();
    await loadStressLedger(database, { language, savePhoto });
    expect(await listSaleCurrencies(database)).toEqual(['CNY', 'HKD']);
  },
);

test('the same seed generates the same totals', async () => {
  const summaries = [];
  for (const database of [await createTestDatabase(), await createTestDatabase()]) {
    await generateLedger(database, {
      orderCount: 120,
      contactCount: 9,
      productCount: 9,
      years: 1,
      seed: 7,
    });
    summaries.push(await summarizeOrders(database));
  }
  expect(summaries[0]).toEqual({ ...summaries[1], orderCount: 120 });
});
