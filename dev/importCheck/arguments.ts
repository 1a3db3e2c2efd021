import { parseArgs } from 'node:util';

import { DATE_ORDERS } from '../../lib/import/dates';
import { IMPORT_KINDS, type ImportKind } from '../../lib/import/fields';
import type { ImportOptions } from '../../lib/import/types';
import { isCurrencyCode } from '../../lib/money/currencies';
import { parseRate } from '../../lib/money/rate';
import { ENCODINGS, type Encoding } from '../../lib/spreadsheet/encoding';

const USAGE = `Usage: npm run -s import:check -- <products|contacts|orders> FILE --currency CODE
  [--encoding NAME] [--purchase-currency CODE] [--rate CODE=RATE]...
  [--date-order dmy|mdy|ymd] [--repeated-charges once|sum]`;

export interface CheckArguments {
  kind: ImportKind;
  path: string;
  encoding: Encoding;
  options: ImportOptions;
}

function parseChoice<Value extends string>(
  name: string,
  text: string,
  choices: readonly Value[],
): Value {
  const choice = choices.find((candidate) => candidate === text);
  if (!choice) throw new Error(`${name} "${text}" is not one of ${choices.join(', ')}`);
  return choice;
}

function parseCurrency(text: string): string {
  const code = text.toUpperCase();
  if (!isCurrencyCode(code)) throw new Error(`currency "${text}" is not an ISO 4217 code`);
  return code;
}

/** Accepts every WHATWG label of a supported encoding, such as "GBK", "sjis" or "cp1252". */
function parseEncoding(label: string): Encoding {
  const name = new TextDecoder(label.replace(/^shift jis$/i, 'shift_jis')).encoding;
  const aliases: Record<string, Encoding> = { gbk: 'gb18030', 'utf-16le': 'utf-16' };
  return parseChoice('--encoding', aliases[name] ?? name, ENCODINGS);
}

/** Parses "JPY=0.048", or "JPY/USD=0.0066" for a sale currency other than `saleCurrency`. */
function parseRateArgument(text: string, saleCurrency: string): [string, string] {
  const [currencies = '', rateText = ''] = text.toUpperCase().split('=');
  const rate = parseRate(rateText);
  if (!rate.ok) throw new Error(`--rate "${text}" is not of the form JPY=0.048`);
  return [currencies.includes('/') ? currencies : `${currencies}/${saleCurrency}`, rate.value];
}

export function parseCheckArguments(args: string[]): CheckArguments {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      currency: { type: 'string' },
      encoding: { type: 'string', default: 'utf-8' },
      'purchase-currency': { type: 'string' },
      rate: { type: 'string', multiple: true, default: [] },
      'date-order': { type: 'string' },
      'repeated-charges': { type: 'string' },
    },
  });
  const [kind, path] = positionals;
  if (!kind || !path || !values.currency) throw new Error(USAGE);
  const saleCurrency = parseCurrency(values.currency);
  const { 'date-order': dateOrder, 'repeated-charges': repeatedCharges } = values;
  return {
    kind: parseChoice('kind', kind, IMPORT_KINDS),
    path,
    encoding: parseEncoding(values.encoding),
    options: {
      saleCurrency,
      purchaseCurrency: parseCurrency(values['purchase-currency'] ?? saleCurrency),
      dateOrder: dateOrder ? parseChoice('--date-order', dateOrder, DATE_ORDERS) : null,
      repeatedCharges: repeatedCharges
        ? parseChoice('--repeated-charges', repeatedCharges, ['once', 'sum'] as const)
        : null,
      rates: Object.fromEntries(values.rate.map((text) => parseRateArgument(text, saleCurrency))),
    },
  };
}
