import { screen } from '@testing-library/react-native';

import { addOrder, addProduct } from '../../dev/testing/ledger';
import {
  createTestDevice,
  fillField,
  findControl,
  openRoute,
  pressControl,
  renderApp,
} from '../../dev/testing/renderApp';
import type { Database } from '../../lib/database/database';
import { getToday } from '../../lib/dates/localDate';
import { getOrder } from '../../lib/orders/getOrder';
import { getProduct } from '../../lib/products/productQueries';
import { confirmCurrencies } from '../../lib/rates/currencySetup';
import { listDefaultRates } from '../../lib/rates/rates';
import { getSettings } from '../../lib/settings/settings';

const JPY_RATE = {
  purchaseCurrency: 'JPY',
  saleCurrency: 'CNY',
  exchangeRate: '0.048',
  rateDate: '2026-03-14',
};

async function openRates<Records>(addRecords?: (database: Database) => Promise<Records>) {
  const { services, database } = await createTestDevice();
  const records = (await addRecords?.(database)) as Records;
  await renderApp(services);
  await openRoute('Rates');
  return { database, records };
}

function addJpyRate(database: Database) {
  return confirmCurrencies(database, JPY_RATE);
}

describe('first set-up', () => {
  it('stores the rate, confirms the currencies and returns to Orders', async () => {
    const { database } = await openRates();

    await fillField('1 JPY =', '0,048');
    await pressControl('Confirm');

    await screen.findByText('No orders yet');
    expect((await getSettings(database)).currenciesConfirmed).toBe(true);
    expect(await listDefaultRates(database)).toEqual([{ ...JPY_RATE, rateDate: getToday() }]);
  });

  it('needs no rate when the seller buys in the sale currency', async () => {
    const { database } = await openRates();
    await pressControl(/You sell in/);
    await pressControl(/Japanese Yen/);
    await screen.findByText('You buy and sell in JPY, so no rate is needed.');

    await pressControl('Confirm');

    await screen.findByText('No orders yet');
    expect(await getSettings(database)).toMatchObject({
      saleCurrency: 'JPY',
      currenciesConfirmed: true,
    });
  });

  it('refuses an ambiguous rate at the field', async () => {
    const { database } = await openRates();

    await fillField('1 JPY =', '1,350');
    await pressControl('Confirm');

    expect(await screen.findByText(/This can be read two ways/)).toBeOnTheScreen();
    expect(await listDefaultRates(database)).toEqual([]);
  });
});

describe('default rates', () => {
  it.each([
    ['Per 100 JPY', '100 JPY =', '4.9', '¥49.00', '0.049'],
    ['Per 1 CNY', '1 CNY =', '20', '¥50.00', '0.05'],
  ])('stores a rate typed %s per unit', async (mode, label, text, example, exchangeRate) => {
    const { database } = await openRates(addJpyRate);
    await pressControl(mode);

    await fillField(label, text);
    expect(screen.getByText(`JP¥1,000 comes to ${example}`)).toBeOnTheScreen();
    await pressControl('Save rate');

    await screen.findByText('Updated: Today');
    expect(await listDefaultRates(database)).toMatchObject([{ exchangeRate }]);
  });

  it('keeps the last rate when a far one is not confirmed', async () => {
    const { database } = await openRates(addJpyRate);

    await fillField('1 JPY =', '0.48');
    await pressControl('Save rate');
    await pressControl('Keep editing');

    expect(await screen.findByLabelText('1 JPY =')).toHaveDisplayValue('0.48');
    expect(await listDefaultRates(database)).toEqual([JPY_RATE]);
  });

  it('saves a far rate once it is confirmed', async () => {
    const { database } = await openRates(addJpyRate);

    await fillField('1 JPY =', '0.07');
    await pressControl('Save rate');
    await pressControl('Use the new rate');

    await screen.findByText('JPY rate saved');
    expect(await listDefaultRates(database)).toMatchObject([{ exchangeRate: '0.07' }]);
  });

  it('shows every decimal of a rate that was added for another currency', async () => {
    await openRates(addJpyRate);
    await pressControl('Add a currency');
    await pressControl(/KRW/);

    await fillField('1 KRW =', '0.005234');
    await pressControl('Save rate');

    expect(await findControl(/1 KRW = 0\.005234 CNY/)).toBeOnTheScreen();
  });
});

describe('change of sale currency', () => {
  async function startChange() {
    const { database, records } = await openRates(async (database) => {
      await addJpyRate(database);
      const product = await addProduct(database, {
        agentPrices: [9000, null, null, null, null, null],
      });
      return { product, order: await addOrder(database, { lines: [{ product }] }) };
    });
    await pressControl(/You sell in/);
    await pressControl(/HKD/);
    return { database, ...records };
  }

  it('converts product prices as previewed and leaves saved orders alone', async () => {
    const { database, product, order } = await startChange();

    await fillField('1 CNY =', '1.08');
    expect(screen.getByText('HK$108.00')).toBeOnTheScreen();
    await pressControl('Switch to HKD');

    await screen.findByText('Not set');
    expect(await getProduct(database, product.id)).toMatchObject({
      purchasePrice: 6000,
      retailPrice: 10_800,
      agentPrices: [9720, null, null, null, null, null],
    });
    expect(await getOrder(database, order.id)).toEqual(order);
  });

  it('changes nothing without a rate', async () => {
    const { database } = await startChange();

    await pressControl('Switch to HKD');

    expect(await screen.findByText('Enter the exchange rate')).toBeOnTheScreen();
    expect((await getSettings(database)).saleCurrency).toBe('CNY');
  });
});
