import { parseBarcode } from './barcode';

describe('parseBarcode', () => {
  test.each([
    ['code128', '4901234567894', '4901234567894'],
    ['code128', '420787459400111206206406260787', '9400111206206406260787'],
    ['codabar', 'a123456789012a', '123456789012'],
    ['itf14', '123456789012', '123456789012'],
    ['qr', 'sf1234567890123', 'SF1234567890123'],
  ])('accepts %s %s', (type, data, value) => {
    expect(parseBarcode({ type, data })).toEqual({ ok: true, value });
  });

  test.each([
    ['ean13', '4901234567894', 'productCode'],
    ['upc_a', '036000291452', 'productCode'],
    ['itf14', '14901234567891', 'productCode'],
    ['qr', 'https://example.com/SF1234567890123', 'link'],
    ['qr', 'WWW.example.com', 'link'],
    ['qr', "MMM={'k1':'755'}", 'otherContent'],
    ['code128', '42078745', 'otherContent'],
    ['code128', ' ', 'otherContent'],
    ['code128', '7'.repeat(101), 'otherContent'],
  ])('ignores %s %s', (type, data, reason) => {
    expect(parseBarcode({ type, data })).toEqual({ ok: false, reason });
  });
});
