import { buildKeyword } from './text';

function buildKeywordSet(words: string): Set<string> {
  return new Set(words.split('|').map(buildKeyword));
}

const TRUE_WORDS = buildKeywordSet(
  'yes|y|true|t|1|ok|done|paid|received|shipped|sent|delivered|archived|✓|✔|✔️|√|✅|是|对|有|已|已付|已付款|已付清|付清|已支付|已收|已收款|已结清|已付货款|已付貨款|已发|已发货|已發貨|已出貨|已寄出|已签收|已完成|完成|已归档',
);
/** "x" is in neither set: it is a tick in some sheets and a cross in others. */
const FALSE_WORDS = buildKeywordSet(
  '|no|n|false|f|0|unpaid|not paid|due|pending|unshipped|not shipped|not sent|not yet|✗|✘|×|❌|—|否|无|没有|未|未付|未付款|待付款|未支付|未收|未收款|待收款|未付货款|未付貨款|未发|未发货|待发货|未發貨|未出貨',
);
const AGENT_WORDS = buildKeywordSet('agent|reseller|代理|代理商|分销|分销商');
const CUSTOMER_WORDS = buildKeywordSet('customer|client|retail|客户|顾客|零售|散客|客戶|顧客');
const EMPTY_WORDS = buildKeywordSet(
  '|–|—|n/a|null|none|nan|无|無|包邮|包郵|免邮|免运费|免運|free shipping',
);
/** These match a keyword. An English label must be whole: "Total Effects" is a product. */
const CHINESE_TOTAL =
  /^.{0,8}(?:[合总總小共累][计計]|汇总|[总總]金?[额額])(?:$|\d|金[额額]|人民币)/;
const ENGLISH_TOTAL =
  /^(?:sum|(?:grand|sub|order|daily|monthly|(?:jan|feb|mar|apr|may|jun|jul|aug|sept?|oct|nov|dec)(?:r?uary|ch|il|e|y|ust|[oe]m?ber)?\d*)?totals?(?:sales|amount|\d+(?:items|rows|records|products|contacts|orders))?)$/;
const MAX_TOTAL_LABEL_LENGTH = 30;
const CHINESE_NUMERALS = '一二三四五六';

/** An empty cell is false. Returns null for an unknown word. */
export function parseFlag(text: string): boolean | null {
  const keyword = buildKeyword(text);
  if (TRUE_WORDS.has(keyword) || text === '1.0') return true;
  if (text.includes('?')) return null;
  return FALSE_WORDS.has(keyword) || text === '0.0' ? false : null;
}

export function parseContactKind(text: string): 'customer' | 'agent' | null {
  const keyword = buildKeyword(text);
  if (AGENT_WORDS.has(keyword)) return 'agent';
  return CUSTOMER_WORDS.has(keyword) ? 'customer' : null;
}

/** Reads "3", "Level 3", "L3" or "三级代理" as 3, and "Retail" as 0. */
export function parseLevel(text: string): number | null {
  const keyword = buildKeyword(text.replace(/[.,]0+$/, ''));
  if (CUSTOMER_WORDS.has(keyword)) return 0;
  const numeral = /^(?:agent)?(?:level|lv|l)?([0-6一二三四五六])(?:[级級](?:代理)?)?$/.exec(
    keyword,
  )?.[1];
  if (numeral === undefined || text.startsWith('-')) return null;
  return /\d/.test(numeral) ? Number(numeral) : CHINESE_NUMERALS.indexOf(numeral) + 1;
}

/** True for what people type in a numeric column to mean "no value", such as "-" or "N/A". */
export function isEmptyMarker(text: string): boolean {
  return !/^[#?\d]/.test(text) && EMPTY_WORDS.has(buildKeyword(text));
}

export function isTotalLabel(text: string): boolean {
  if (text.length > MAX_TOTAL_LABEL_LENGTH) return false;
  const keyword = buildKeyword(text);
  return CHINESE_TOTAL.test(keyword) || ENGLISH_TOTAL.test(keyword);
}
