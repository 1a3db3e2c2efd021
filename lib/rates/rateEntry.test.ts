import {
  buildRateEntry,
  buildRateExample,
  changeRateEntryMode,
  suggestRateEntry,
} from './rateEntry';

describe('buildRateEntry', () => {
  it.each(['0.048', '0.05', '0.005234', '7.2'])('shows %s per unit', (exchangeRate) => {
    expect(buildRateEntry(exchangeRate)).toEqual({ text: exchangeRate, mode: 'perUnit' });
  });

  it('shows a rate that was typed inverted as it was typed', () => {
    expect(buildRateEntry('0.00540541')).toEqual({ text: '185', mode: 'inverted' });
  });
});

describe('changeRateEntryMode', () => {
  it('keeps the rate of a valid entry', () => {
    expect(changeRateEntryMode({ text: '0.048', mode: 'perUnit' }, 'perHundred')).toEqual({
      text: '4.8',
      mode: 'perHundred',
    });
  });

  it('keeps the text of an invalid entry', () => {
    expect(changeRateEntryMode({ text: '1,350', mode: 'perUnit' }, 'inverted')).toEqual({
      text: '1,350',
      mode: 'inverted',
    });
  });
});

describe('buildRateExample', () => {
  it.each([
    ['USD', '7.2', 10_000, 72_000],
    ['JPY', '0.048', 1000, 4800],
    ['KRW', '0.005234', 10_000, 5234],
    ['VND', '0.00000001', 1_000_000, 1],
  ])(
    'converts a round amount of %s at %s',
    (fromCurrency, exchangeRate, amount, convertedAmount) => {
      expect(buildRateExample({ fromCurrency, toCurrency: 'CNY', exchangeRate })).toEqual({
        amount,
        convertedAmount,
      });
    },
  );
});

describe('suggestRateEntry', () => {
  it('inverts the stored rate of the opposite direction', () => {
    const rates = [
      { purchaseCurrency: 'USD', saleCurrency: 'CNY', exchangeRate: '7.2', rateDate: '2026-03-14' },
    ];

    expect(suggestRateEntry(rates, { purchaseCurrency: 'CNY', saleCurrency: 'USD' })).toEqual({
      text: '7.2',
      mode: 'inverted',
    });
  });
});
