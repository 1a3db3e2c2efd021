import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { setClock } from '../../dev/testing/clock';
import { addContact, addOrder, addProduct } from '../../dev/testing/ledger';
import {
  createTestDevice,
  findControl,
  pressControl,
  renderApp,
} from '../../dev/testing/renderApp';

let services;
let database;

beforeEach(async () => {
  setClock('2026-03-10T12:00:00Z');
  ({ services, database } = await createTestDevice());
});

async function openStatistics() {
  await renderApp(services);
  await pressControl('Statistics');
}

/** Two orders today and one last month. */
async function addSampleOrders() {
  const balm = await addProduct(database, {
    name: 'Lip balm',
    retailPrice: 8000,
    purchasePrice: 2000,
  });
  const serum = await addProduct(database, {
    name: 'Face serum',
    retailPrice: 25_000,
    purchasePrice: 24_000,
  });
  const lin = await addContact(database, { name: 'Lin Yue' });
  const chen = await addContact(database, { name: 'Chen Jing' });
  await addOrder(database, { contactId: lin.id, lines: [{ product: balm, quantity: 2 }] });
  await addOrder(database, { contactId: chen.id, lines: [{ product: serum }], paid: true });
  await addOrder(database, {
    contactId: lin.id,
    orderDate: '2026-02-05',
    lines: [{ product: balm, quantity: 10 }],
  });
}

function findChart() {
  return screen.findByRole('adjustable');
}

async function adjustChart(actionName: 'increment' | 'decrement') {
  fireEvent(await findChart(), 'accessibilityAction', { nativeEvent: { actionName } });
}

async function touchChart(gestureId: 'chart-tap' | 'chart-drag', positions: number[]) {
  await findChart();
  const events = positions.map((x) => ({ x }));
  await act(async () => fireGestureHandler(getByGestureTestId(gestureId), events));
}

function expectRanking(expectedNames) {
  return waitFor(() => {
    const names = screen.getAllByText(/^(Lip balm|Face serum|Lin Yue|Chen Jing)$/);
    expect(names.map((name) => name.props.children)).toEqual(expectedNames);
  });
}

test("acceptance 12: Day view shows today's total only", async () => {
  await addSampleOrders();
  await openStatistics();
  await pressControl('Day');
  expect(await screen.findByLabelText('Sales ¥410.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Orders 2')).toBeOnTheScreen();
});

test("acceptance 12: Month view ranks the month's products", async () => {
  await addSampleOrders();
  await openStatistics();
  await expectRanking(['Face serum', 'Lip balm']);
  expect(within(await findControl('Lip balm')).getByText('¥160.00')).toBeOnTheScreen();
});

test('acceptance 12: an order entered on 1 February at 00:30 in Tokyo is still in February in Shanghai', async () => {
  setClock('2026-01-31T15:30:00Z', 'Asia/Tokyo');
  await addOrder(database);
  setClock('2026-01-31T15:45:00Z', 'Asia/Shanghai');
  await openStatistics();
  await screen.findByText('No orders in this period');
  expect(screen.getByText('January 2026')).toBeOnTheScreen();
  await pressControl('Next month');
  expect(await findChart()).toHaveAccessibilityValue({ text: /^1 Feb 2026, 1 order,/ });
});

test('acceptance 12: 8 March, when Los Angeles changes its clocks, is counted once', async () => {
  setClock('2026-03-11T06:30:00Z', 'America/Los_Angeles');
  await addOrder(database, { orderDate: '2026-03-08' });
  await openStatistics();
  await pressControl('Day');
  await pressControl('Jump to a date');
  await pressControl('2026-03-08');
  await pressControl('Done');
  expect(await screen.findByLabelText('Orders 1')).toBeOnTheScreen();
  for (let step = 0; step < 4; step += 1) await adjustChart('decrement');
  for (const day of [4, 5, 6, 7, 8, 9, 10]) {
    const text = new RegExp(`^${day} Mar 2026, ${day === 8 ? 1 : 0} order`);
    expect(await findChart()).toHaveAccessibilityValue({ text });
    await adjustChart('increment');
  }
});

test('a running month is compared with the same days of the previous month', async () => {
  await addSampleOrders();
  await openStatistics();
  expect(await screen.findByLabelText('Sales ¥410.00, down 49%')).toBeOnTheScreen();
  expect(screen.getByText('So far, compared with 1 Feb 2026 – 10 Feb 2026')).toBeOnTheScreen();
});

test('the ranking can be ordered by profit', async () => {
  await addSampleOrders();
  await openStatistics();
  await pressControl('Ranked by Sales');
  await pressControl('Profit');
  await expectRanking(['Lip balm', 'Face serum']);
});

test("a row of the full ranking opens that customer's figures and orders for the period", async () => {
  await addSampleOrders();
  await openStatistics();
  await pressControl('Customer ranking');
  await pressControl('See all');
  await pressControl(/Lin Yue/);
  expect(await screen.findByText('March 2026 · 2 items')).toBeOnTheScreen();
  expect(await screen.findByText('Lip balm ×2')).toBeOnTheScreen();
  expect(screen.queryByText('Lip balm ×10')).toBeNull();
});

test("bars drill down from a year to a month, a day and that day's orders", async () => {
  await addSampleOrders();
  await openStatistics();
  await pressControl('Year');
  await pressControl('Open February 2026');
  await pressControl('Open 5 Feb 2026');
  await screen.findByText('Nearby days');
  await pressControl('Open 5 Feb 2026');
  expect(await screen.findByText('Lip balm ×10')).toBeOnTheScreen();
});

test('a screen reader steps to the next bar and reads its figures', async () => {
  await addSampleOrders();
  await openStatistics();
  await pressControl('Year');
  await findControl('Open February 2026');
  await adjustChart('increment');
  expect(await findChart()).toHaveAccessibilityValue({
    text: 'March 2026, 2 orders, sales ¥410.00, cost ¥280.00, profit ¥130.00',
  });
});

test('a tap on the axis, left of every bar, selects the first bar', async () => {
  await addSampleOrders();
  await openStatistics();
  await touchChart('chart-tap', [0]);
  expect(await findControl('Open 1 Mar 2026')).toBeOnTheScreen();
});

test('a drag past the end of the chart selects the last bar', async () => {
  await addSampleOrders();
  await openStatistics();
  await touchChart('chart-drag', [100, 200, 5000]);
  expect(await findControl('Open 31 Mar 2026')).toBeOnTheScreen();
});

test('the notice about missing costs lists those orders', async () => {
  await addOrder(database, { lines: [{ name: 'Eye mask', unitCost: null }] });
  await addOrder(database);
  await openStatistics();
  await screen.findByText('1 order has items with no cost, so profit is overstated.');
  await pressControl('Review');
  expect(await screen.findByText('Eye mask ×1')).toBeOnTheScreen();
  expect(screen.queryByText('Lip balm ×1')).toBeNull();
});

test('a second sale currency has its own figures', async () => {
  await addOrder(database);
  await addOrder(database, { saleCurrency: 'HKD', lines: [{ unitSale: 7000 }] });
  await openStatistics();
  await screen.findByLabelText('Sales ¥100.00');
  await pressControl('Sales in HKD');
  expect(await screen.findByLabelText('Sales HK$70.00')).toBeOnTheScreen();
});

test('an empty period leads to the latest order', async () => {
  await addOrder(database, { orderDate: '2025-11-20' });
  await openStatistics();
  await pressControl('Go to the latest order');
  expect(await screen.findByLabelText('Sales ¥100.00')).toBeOnTheScreen();
  expect(screen.getByText('November 2025')).toBeOnTheScreen();
});

test('Day view moves to the new day when the app returns after midnight', async () => {
  await openStatistics();
  await pressControl('Day');
  await act(async () => services.appState.setState('background'));
  setClock('2026-03-11T08:00:00Z');
  await act(async () => services.appState.setState('active'));
  expect(await screen.findByText('11 Mar 2026')).toBeOnTheScreen();
});
