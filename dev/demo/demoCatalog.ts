import { buildContactInput, type ContactInput } from '../../lib/contacts/contact';
import { createId } from '../../lib/database/id';
import { calculateAgentPrices } from '../../lib/products/pricing';
import { buildProductInput, type AgentLevel, type ProductInput } from '../../lib/products/product';
import type { Language } from '../../locales';
import { getItem } from './random';
import {
  SAMPLE_LEVEL_PERCENTAGES,
  savePicture,
  translateText,
  type DemoOptions,
  type PictureName,
  type Translated,
} from './sampleData';

type ProductSeed = [name: Translated, cost: number, currency: string, retailPrice: number];

const PRODUCTS: Record<PictureName, ProductSeed> = {
  serum: [['Face serum', '精华液'], 3200, 'JPY', 24_800],
  lipBalm: [['Lip balm', '润唇膏'], 1100, 'JPY', 8000],
  sunscreen: [['Sunscreen', '防晒霜'], 1230, 'JPY', 9800],
  matcha: [['Matcha gift set', '抹茶礼盒'], 3800, 'JPY', 26_800],
  eyeMask: [['Eye mask', '蒸汽眼罩'], 875, 'JPY', 6200],
  vitamins: [['Vitamin D', '维生素 D'], 1250, 'USD', 13_500],
  handCream: [['Hand cream duo', '护手霜两支装'], 1480, 'JPY', 11_200],
  cookies: [['Hokkaido butter cookies', '北海道黄油曲奇'], 1650, 'JPY', 12_800],
  faceCream: [['Night cream', '修护晚霜'], 6800, 'JPY', 46_800],
  thermos: [['Thermos flask', '保温杯'], 2900, 'JPY', 21_500],
  scarf: [['Wool scarf', '羊毛围巾'], 4200, 'USD', 42_800],
  perfume: [['Peony perfume', '牡丹香水'], 6800, 'USD', 69_000],
  toteBag: [['Leather tote', '真皮托特包'], 11_900, 'USD', 119_800],
  jacket: [['Long down jacket', '长款羽绒服'], 12_999, 'USD', 138_000],
};

const STOCK_NOTES: Partial<Record<PictureName, Translated>> = {
  serum: ['6 in stock', '现货 6 瓶'],
  cookies: ['Airport shop only, 5 per person', '机场限定，每人限购 5 盒'],
  jacket: ['Pre-order, about 2 weeks', '预订，约两周到货'],
};

const CONTACTS: [name: Translated, agentLevel: AgentLevel | null][] = [
  [['Lin Yue', '林悦'], 3],
  [['Chen Jing', '陈静'], null],
  [['Wang Fang', '王芳'], 1],
  [['Zhao Min', '赵敏'], null],
  [['Sun Li', '孙丽'], null],
  [['Zeng Xiaoyu', '曾小雨'], 2],
  [['Liu Yang', '刘洋'], null],
  [['Huang Lei', '黄蕾'], 5],
  [['Zhou Xin', '周欣'], null],
  [['Wu Qian', '吴倩'], null],
  [['Xu Jiayi', '徐佳怡'], 4],
  [['Ma Lina', '马丽娜'], null],
  [['Gao Shan', '高珊'], null],
  [['He Ping', '何萍'], 6],
  [['Guo Ting', '郭婷'], null],
  [['Luo Wei', '罗薇'], null],
  [['Tang Yuan', '唐媛'], null],
  [['Song Jia', '宋嘉'], null],
];

const ADDRESSES: Translated[] = [
  ['18 Garden Road, Hangzhou', '杭州市西湖区花园路 18 号'],
  ['Flat 602, 45 Maple Lane, Shanghai', '上海市徐汇区枫林巷 45 号 602 室'],
  ['7 Lakeside Street, Suzhou', '苏州市工业园区湖畔街 7 号'],
  ['Building 3, 120 Spring Avenue, Chengdu', '成都市锦江区春晓大道 120 号 3 栋'],
  ['66 Harbour Road, Shenzhen', '深圳市南山区海港路 66 号'],
];

const AGENT_NOTE: Translated = ['Settles every Friday', '每周五结算'];

/** Best sellers first. */
export async function buildDemoProducts(options: DemoOptions): Promise<ProductInput[]> {
  const products: ProductInput[] = [];
  for (const picture of Object.keys(PRODUCTS) as PictureName[]) {
    const [name, purchasePrice, currency, retailPrice] = PRODUCTS[picture];
    const stockNote = STOCK_NOTES[picture];
    // Sellers quote whole yuan. Lip balm has two levels only, which shows the retail fallback.
    const agentPrices = calculateAgentPrices(retailPrice, SAMPLE_LEVEL_PERCENTAGES).map(
      (price, index) =>
        price === null || (picture === 'lipBalm' && index >= 2) ? null : price - (price % 100),
    );
    products.push({
      ...buildProductInput(createId(), translateText(name, options.language), currency),
      photoKey: await savePicture(picture, options),
      purchasePrice,
      retailPrice,
      agentPrices,
      stockNote: stockNote ? translateText(stockNote, options.language) : null,
    });
  }
  return products;
}

/** Regular customers first. */
export function buildDemoContacts(language: Language): ContactInput[] {
  return CONTACTS.map(([name, agentLevel], index) => ({
    ...buildContactInput(createId(), translateText(name, language)),
    kind: agentLevel ? 'agent' : 'customer',
    agentLevel,
    phone: `138 0000 ${1024 + index * 317}`,
    address: translateText(getItem(ADDRESSES, index % ADDRESSES.length), language),
    note: agentLevel ? translateText(AGENT_NOTE, language) : null,
  }));
}
