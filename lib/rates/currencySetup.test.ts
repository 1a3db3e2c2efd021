import { addProduct, createTestDatabase } from '../../dev/testing/ledger';
import { confirmCurrencies, getCurrencySetup } from './currencySetup';
import { setDefaultRate } from './rates';

describe('getCurrencySetup', () => {
  it('lists a currency that a product is bought in and that has no rate', async () => {
    const database = await createTestDatabase();
    await addProduct(database, { purchaseCurrency: 'USD' });

    expect((await getCurrencySetup(database)).otherRates).toEqual([
      { purchaseCurrency: 'USD', rate: null },
    ]);
  });

  it('ignores the rates of another sale currency', async () => {
    const database = await createTestDatabase();
    await setDefaultRate(database, {
      purchaseCurrency: 'JPY',
      saleCurrency: 'HKD',
      exchangeRate: '0.05',
    });

    expect(await getCurrencySetup(database)).toMatchObject({ rate: null, otherRates: [] });
  });
});

describe('confirmCurrencies', () => {
  it('confirms nothing when the rate is refused', async () => {
    const database = await createTestDatabase();

    await expect(
      confirmCurrencies(database, {
        purchaseCurrency: 'JPY',
        saleCurrency: 'CNY',
        exchangeRate: '0',
      }),
    ).rejects.toMatchObject({ code: 'invalidRate' });

    expect((await getCurrencySetup(database)).currenciesConfirmed).toBe(false);
  });
});
