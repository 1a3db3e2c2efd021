const SYMBOLOGY_PREFIX = /^\][A-Z]\d/;
/** Whitespace, control characters such as the GS1 separator, and zero-width characters. */
const INVISIBLE_CHARACTERS = /[\s\p{Cc}\p{Cf}]/gu;
const USPS_WITH_LONG_ZIP = /^420\d{9}(9\d{21})$/;
const USPS_WITH_SHORT_ZIP = /^420\d{5}(9\d{19}|9\d{21}|9\d{25})$/;
const FEDEX_ROUTING = /^\d{22}(\d{12})$/;

/** The modulo 10 check of USPS, whose weights alternate 1 and 3 from the check digit leftwards. */
function hasValidCheckDigit(digits: string): boolean {
  const weightedSum = Array.from(digits)
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3), 0);
  return weightedSum % 10 === 0;
}

function extractUspsNumber(text: string): string | undefined {
  const afterLongZip = USPS_WITH_LONG_ZIP.exec(text)?.[1];
  const afterShortZip = USPS_WITH_SHORT_ZIP.exec(text)?.[1];
  // 34 digits can be a 9-digit ZIP code and 22 digits, or a 5-digit ZIP code and 26.
  if (afterLongZip && hasValidCheckDigit(afterLongZip)) return afterLongZip;
  return afterShortZip ?? afterLongZip;
}

/** Reduces a barcode or typed text to the number printed on the label. It refuses no shape. */
export function normalizeTrackingNumber(barcode: string): string {
  const text = barcode
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .toUpperCase()
    .replace(SYMBOLOGY_PREFIX, '');
  return extractUspsNumber(text) ?? FEDEX_ROUTING.exec(text)?.[1] ?? text;
}
