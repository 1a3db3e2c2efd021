import { normalizeTrackingNumber } from './trackingNumber';

describe('normalizeTrackingNumber', () => {
  test.each([
    [
      'a USPS barcode with a 5-digit ZIP code',
      '420787459400111206206406260787',
      '9400111206206406260787',
    ],
    [
      'a USPS barcode with a 9-digit ZIP code',
      '4207874512349400111206206406260787',
      '9400111206206406260787',
    ],
    [
      'a 9-digit ZIP code whose extension starts with 9',
      '4207874592349400111206206406260787',
      '9400111206206406260787',
    ],
    ['a 26-digit USPS number', '4207874592748931507708513018050063', '92748931507708513018050063'],
    [
      'GS1 prefix and separator',
      ']C142078745\u001d9400111206206406260787',
      '9400111206206406260787',
    ],
    ['a 34-digit FedEx barcode', '1001921334250001000300779017972697', '779017972697'],
    ['spaces and lower case', ' sf 1234 5678 90123 ', 'SF1234567890123'],
    ['full-width and zero-width characters', 'ＳＦ１２３\u200b4', 'SF1234'],
  ])('reduces %s', (_, barcode, expected) => {
    expect(normalizeTrackingNumber(barcode)).toBe(expected);
  });

  test.each(['000123', '420123456789', 'JD-42/7', '单号7', ''])('keeps %j', (text) => {
    expect(normalizeTrackingNumber(text)).toBe(text);
  });
});
