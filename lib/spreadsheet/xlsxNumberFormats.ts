import { getAttribute, listTags } from './xlsxXml';

/** Returns the text that a cell shows, or null if its stored number can be read as it is. */
type NumberFormatter = (value: string) => string | null;

const BUILT_IN_PERCENT_FORMAT_IDS = ['9', '10'];
const CELL_STYLES = /<(?:\w+:)?cellXfs[\s>][^]*?cellXfs>/;
const STYLED_NUMBER_CELL =
  /<c r="(\w+)"(?: t="n")? s="(\d+)"(?: t="n")?>(?:<f[^>]*>(?:[^<]*<\/f>)?)?<v>([^<]+)<\/v><\/c>/g;
const LITERAL_TEXT = /"[^"]*"|\\./g;
/** Digit placeholders and separators after optional literal zeros: `000\-0000` or `"0"#`. */
const IDENTIFIER_FORMAT = /^(?:"(0+)"|\\(0))?([0#\-\\ ()"]+)$/;
/** `[$€-407]`, `[$USD]` or a literal symbol. A plain ¥ is left to the seller's choice of currency. */
const CURRENCY_MARK = /\[\$([A-Z]{3}|[A-Z]{0,2}[$€£₩])[-\]]|(?:^|["\\ ])([A-Z]{0,2}[$€£₩])/;
const JAPANESE_YEN = /\[\$[¥￥]-(?:411|ja-JP)\]/;
/** Excel keeps 15 digits, so a longer number stays numeric for the importer to reject. */
const EXACT_INTEGER = /^\d{1,15}$/;

function formatPercentage(value: string): string {
  return `${Number((Number(value) * 100).toPrecision(12))}%`;
}

function formatAmount(value: string, currencyMark: string): string {
  // A fourth decimal keeps 1.234 from being read as a grouped 1234.
  const number = String(Number(Number(value).toPrecision(15))).replace(/\.\d{3}$/, '$&0');
  return `${currencyMark} ${number}`;
}

function buildFormatter(formatCode: string): NumberFormatter | null {
  if (formatCode.replace(LITERAL_TEXT, '').includes('%')) return formatPercentage;
  const [, taggedMark, literalMark] = CURRENCY_MARK.exec(formatCode) ?? [];
  const currencyMark = JAPANESE_YEN.test(formatCode) ? 'JPY' : (taggedMark ?? literalMark);
  if (currencyMark) return (value) => formatAmount(value, currencyMark);
  const [, quotedZeros, escapedZero, placeholders] = IDENTIFIER_FORMAT.exec(formatCode) ?? [];
  const prefix = quotedZeros ?? escapedZero ?? '';
  const minDigitCount = placeholders?.replace(/[^0]/g, '').length ?? 0;
  if (prefix === '' && minDigitCount < 2) return null;
  return (value) =>
    EXACT_INTEGER.test(value) ? prefix + value.padStart(minDigitCount, '0') : null;
}

/** Returns a formatter per style index: null unless the format changes what the number means. */
export function readNumberFormatters(stylesXml: string): (NumberFormatter | null)[] {
  const formatCodes = new Map([
    ...BUILT_IN_PERCENT_FORMAT_IDS.map((id) => [id, '0%'] as const),
    // Conditional formats follow the cell styles, and have number formats of their own.
    ...listTags(stylesXml.split('cellXfs')[0] ?? '', 'numFmt').map(
      (attributes) =>
        [
          getAttribute(attributes, 'numFmtId'),
          getAttribute(attributes, 'formatCode').replace(/&quot;/g, '"'),
        ] as const,
    ),
  ]);
  return listTags(CELL_STYLES.exec(stylesXml)?.[0] ?? '', 'xf').map((attributes) =>
    buildFormatter(formatCodes.get(getAttribute(attributes, 'numFmtId')) ?? ''),
  );
}

/**
 * read-excel-file ignores number formats, so it would read the phone 0201234 as 201234, the discount
 * 10% as 0.1 and the cost €12 as 12. This rewrites such cells as the text that they show.
 */
export function convertFormattedNumbersToText(
  worksheetXml: string,
  formatters: (NumberFormatter | null)[],
): string {
  if (!formatters.some(Boolean)) return worksheetXml;
  return worksheetXml.replace(
    STYLED_NUMBER_CELL,
    (cell, address: string, styleIndex: string, value: string) => {
      const text = formatters[Number(styleIndex)]?.(value);
      return text ? `<c r="${address}" t="str"><v>${text}</v></c>` : cell;
    },
  );
}
