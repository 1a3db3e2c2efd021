import { buildBoxInput } from '../../lib/boxes/box';
import { insertBoxes } from '../../lib/boxes/boxWrites';
import { buildContactInput, type ContactInput } from '../../lib/contacts/contact';
import { insertContacts } from '../../lib/contacts/contactRows';
import type { Database } from '../../lib/database/database';
import { createId } from '../../lib/database/id';
import { addDays, getToday } from '../../lib/dates/localDate';
import { insertOrders, type NewOrder } from '../../lib/orders/insertOrders';
import { ORDER_DEFAULTS } from '../../lib/orders/order';
import { calculateAgentPrices } from '../../lib/products/pricing';
import { buildProductInput, type ProductInput } from '../../lib/products/product';
import { insertProducts } from '../../lib/products/productRows';
import { writeSettings } from '../../lib/settings/settings';
import { insertStatus } from '../../lib/statuses/statuses';
import { loadDemoLedger } from './demoLedger';
import {
  buildSampleLine,
  SAMPLE_LEVEL_PERCENTAGES,
  savePicture,
  translateText,
  type DemoOptions,
  type Translated,
} from './sampleData';

const TEXTS = {
  shop: [
    'Alexandria & Bartholomew’s Worldwide Luxury Personal Shopping',
    '亚历山德拉环球奢侈品专柜正品直邮代购旗舰店',
  ],
  agent: [
    'Alexandria Catherine Featherstonehaugh-Wolfeschlegel',
    '阿依古丽·买买提明·阿卜杜热合曼（乌鲁木齐总代理）',
  ],
  customer: [
    'Bartholomew Maximilian Vanderbilt-Oyelaran III',
    '爱新觉罗·慕容雪晴（香港尖沙咀自提，下午联系）',
  ],
  address: [
    'Apartment 2708, Tower 12, Emerald Riverside International Gardens Phase 3, 1888 Century Boulevard, Pudong New Area, Shanghai',
    '上海市浦东新区世纪大道 1888 号翡翠滨江国际花园三期 12 号楼 2 单元 2708 室（放门口快递柜）',
  ],
  bag: [
    'Anniversary limited edition hand-stitched crocodile leather travel bag',
    '周年限量版手工缝制鳄鱼皮大容量旅行手提包附防尘袋礼盒装',
  ],
  cream: [
    'Advanced overnight regenerating platinum caviar concentrate 100 ml',
    '白金鱼子酱夜间密集修护紧致抗皱精华面霜一百毫升装',
  ],
  variant: ['Midnight burgundy with gold hardware', '午夜勃艮第红配香槟金五金件'],
  box: [
    'Autumn department store anniversary sale, oversize air freight',
    '秋季百货周年庆大促超大件空运专线合箱（第二批）',
  ],
  status: ['Customs hold', '海关查验中等待补交材料中'],
} satisfies Record<string, Translated>;

/**
 * Loads the demo ledger and adds, as its newest records, what breaks layouts: long names,
 * seven-digit amounts, a second sale currency and missing costs.
 */
export async function loadStressLedger(database: Database, options: DemoOptions): Promise<void> {
  function getText(key: keyof typeof TEXTS): string {
    return translateText(TEXTS[key], options.language);
  }

  await loadDemoLedger(database, options);
  const today = getToday();
  const details = { phone: '+86 138 0000 8888', address: getText('address') };
  const customer = { ...buildContactInput(createId(), getText('customer')), ...details };
  const agent: ContactInput = {
    ...buildContactInput(createId(), getText('agent')),
    ...details,
    kind: 'agent',
    agentLevel: 6,
  };
  const bag: ProductInput = {
    ...buildProductInput(createId(), getText('bag'), 'JPY'),
    photoKey: await savePicture('toteBag', options),
    purchasePrice: 18_765_432,
    retailPrice: 234_567_890,
    agentPrices: calculateAgentPrices(234_567_890, SAMPLE_LEVEL_PERCENTAGES),
  };
  const cream = { ...buildProductInput(createId(), getText('cream'), 'USD'), retailPrice: 88_800 };
  const box = {
    ...buildBoxInput(createId(), getText('box'), 'CNY', 'JPY'),
    shippingFee: 23_456_789,
    feeExchangeRate: '0.04812345',
    trackingNumber: '9400111206206406260787',
    carrierCode: 'usps',
  };

  function buildOrder(contact: ContactInput, overrides: Partial<NewOrder>): NewOrder {
    const lines = [
      buildSampleLine(bag, contact, 2, getText('variant')),
      buildSampleLine(cream, contact, 1200),
    ];
    const order = { id: createId(), contactId: contact.id, orderDate: today, lines };
    return { ...ORDER_DEFAULTS, ...order, saleCurrency: 'CNY', ...overrides };
  }

  await database.write(async (executor) => {
    await writeSettings(executor, { shopName: getText('shop') });
    const status = await insertStatus(executor, getText('status'));
    await insertContacts(executor, [customer, agent]);
    await insertProducts(executor, [bag, cream]);
    await insertBoxes(executor, [box]);
    const hongKongLines = [{ ...buildSampleLine(bag, agent, 1), exchangeRate: '0.052' }];
    await insertOrders(executor, [
      buildOrder(agent, {
        saleCurrency: 'HKD',
        lines: hongKongLines,
        orderDate: addDays(today, -1),
      }),
      buildOrder(customer, { saleCurrency: 'HKD', lines: hongKongLines }),
      buildOrder(customer, { boxId: box.id, otherFees: 765_432_100, paid: true }),
      buildOrder(agent, {
        boxId: box.id,
        statusId: status.id,
        shippingFee: 1_234_500,
        discount: 2_000_000,
        deposits: [{ amount: 123_456_789, paymentDate: today }],
        trackingNumber: 'SF1000000000001',
        carrierCode: 'sf',
        note: getText('address'),
      }),
    ]);
  });
}
