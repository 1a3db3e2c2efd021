import { buildContactInput, type ContactInput } from '../../lib/contacts/contact';
import { createId } from '../../lib/database/id';
import { convertAmount } from '../../lib/money/conversion';
import { calculateAgentPrices } from '../../lib/products/pricing';
import { AGENT_LEVELS, buildProductInput, type ProductInput } from '../../lib/products/product';
import type { Random } from './random';
import { SAMPLE_LEVEL_PERCENTAGES, SAMPLE_RATES } from './sampleData';

const SURNAMES = 'Lin Chen Wang Zhao Sun Liu Huang Zhou Wu Xu Ma Gao He Guo Luo Tang'.split(' ');
const SYLLABLES = 'yue jing fang min li yu yang lei xin qian jia na shan ping ting wei'.split(' ');
const HAN_SURNAMES = Array.from('林陈王赵孙刘黄周吴徐马高何郭罗唐曾单');
const HAN_SYLLABLES = Array.from('悦静芳敏丽雨洋蕾欣倩佳娜珊萍婷薇媛嘉');
const BRANDS = 'Aoi Botan Hikari Kumo Midori Nami Sakura Tsuki Umi Yuki Maple Harbor'.split(' ');
const LINES = 'Daily Repair Hydra Bright Pure Silk Deep Mild 经典 限定 清爽 滋润'.split(' ');
const KINDS = [
  ...['serum', 'lip balm', 'sunscreen', 'eye mask', 'hand cream', 'shampoo', 'toner', 'cleanser'],
  ...['精华液', '润唇膏', '防晒霜', '面膜', '护手霜', '洗发水', '抹茶礼盒', '保温杯'],
];

function generateName(random: Random): string {
  if (random.nextBoolean(0.5)) {
    return [HAN_SURNAMES, HAN_SYLLABLES, HAN_SYLLABLES].map(random.pickItem).join('');
  }
  const givenName = random.pickItem(SYLLABLES) + random.pickItem(SYLLABLES);
  return `${random.pickItem(SURNAMES)} ${givenName.charAt(0).toUpperCase()}${givenName.slice(1)}`;
}

export function generateContact(random: Random): ContactInput {
  const agentLevel = random.nextBoolean(0.15) ? random.pickItem(AGENT_LEVELS) : null;
  return {
    ...buildContactInput(createId(), generateName(random)),
    kind: agentLevel ? 'agent' : 'customer',
    agentLevel,
    phone: `1380000${random.nextInteger(1000, 9999)}`,
    address: `${random.nextInteger(1, 999)} Garden Road, Hangzhou`,
  };
}

export function generateProduct(random: Random): ProductInput {
  const name = `${[BRANDS, LINES, KINDS].map(random.pickItem).join(' ')} ${random.nextInteger(1, 50) * 10}ml`;
  const currency = random.nextBoolean(0.8) ? 'JPY' : 'USD';
  const purchasePrice = random.nextInteger(50, 900) * 10;
  const cost = convertAmount(purchasePrice, {
    fromCurrency: currency,
    toCurrency: 'CNY',
    exchangeRate: SAMPLE_RATES[currency] ?? '1',
  });
  const retailPrice = Math.ceil((cost * random.nextInteger(130, 180)) / 10_000) * 100;
  return {
    ...buildProductInput(createId(), name, currency),
    purchasePrice: random.nextBoolean(0.01) ? null : purchasePrice,
    retailPrice,
    agentPrices: calculateAgentPrices(retailPrice, SAMPLE_LEVEL_PERCENTAGES),
  };
}
