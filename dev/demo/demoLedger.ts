import { buildBoxInput, type BoxInput } from '../../lib/boxes/box';
import { insertBoxes } from '../../lib/boxes/boxWrites';
import { readPurchaseList, writePurchaseTicks } from '../../lib/boxes/purchaseList';
import { insertContacts } from '../../lib/contacts/contactRows';
import type { SqlExecutor } from '../../lib/database/connection';
import type { Database } from '../../lib/database/database';
import { runWithoutTriggers } from '../../lib/database/derivedTables';
import { createId } from '../../lib/database/id';
import { addDays, getToday, type LocalDate } from '../../lib/dates/localDate';
import { insertOrders } from '../../lib/orders/insertOrders';
import { insertProducts } from '../../lib/products/productRows';
import { insertStatus } from '../../lib/statuses/statuses';
import type { Language } from '../../locales';
import { buildDemoContacts, buildDemoProducts } from './demoCatalog';
import { buildDemoOrders, DEMO_BOX_COUNT, DEMO_DAY_COUNT, getBoxAge } from './demoOrders';
import { getItem } from './random';
import {
  getEntryTime,
  SAMPLE_RATES,
  translateText,
  writeSampleSettings,
  type DemoOptions,
} from './sampleData';

const TICKED_ROW_COUNT = 2;

/** Newest first: one open box, one purchased, and shipped ones. */
function buildBoxes(today: LocalDate, language: Language): (BoxInput & { createdAt: number })[] {
  return Array.from({ length: DEMO_BOX_COUNT }, (_, index) => {
    const number = DEMO_BOX_COUNT - index;
    const name = translateText([`Tokyo box ${number}`, `东京第 ${number} 箱`], language);
    const isInTransit = index === 2;
    return {
      ...buildBoxInput(createId(), name, 'CNY', 'JPY'),
      shippingFee: 2500 + (index % 4) * 700,
      feeExchangeRate: SAMPLE_RATES.JPY ?? null,
      trackingNumber: isInTransit ? 'SF1000000000002' : null,
      carrierCode: isInTransit ? 'sf' : null,
      createdAt: getEntryTime(addDays(today, -getBoxAge(index))),
    };
  });
}

async function tickFirstRows(executor: SqlExecutor, boxId: string, count: number): Promise<void> {
  const { rows } = await readPurchaseList(executor, boxId);
  const ticks = rows.slice(0, count).map(({ productId, variant, quantity }) => ({
    boxId,
    productId,
    variant,
    boughtQuantity: quantity,
  }));
  await writePurchaseTicks(executor, ticks);
}

/** Fills an empty ledger with a year of a small reseller's business, up to today. */
export async function loadDemoLedger(database: Database, options: DemoOptions): Promise<void> {
  const { language } = options;
  const today = getToday();
  const products = await buildDemoProducts(options);
  const contacts = buildDemoContacts(language);
  const boxes = buildBoxes(today, language);
  const createdAt = getEntryTime(addDays(today, -DEMO_DAY_COUNT));

  async function insertLedger(executor: SqlExecutor): Promise<void> {
    await writeSampleSettings(executor, today, {
      shopName: translateText(['Momo’s Tokyo Finds', '桃桃东京代购'], language),
      paymentInstructions: translateText(
        [
          'Pay by WeChat or Alipay, and quote your order number. Thank you!',
          '支持微信、支付宝转账，请备注订单号，谢谢！',
        ],
        language,
      ),
    });
    const rush = await insertStatus(executor, translateText(['Rush', '加急'], language));
    const gift = await insertStatus(executor, translateText(['Gift', '赠品'], language));
    const preorder = await insertStatus(executor, translateText(['Pre-order', '预订'], language));
    await insertProducts(
      executor,
      products.map((product) => ({ ...product, createdAt })),
    );
    await insertContacts(
      executor,
      contacts.map((contact) => ({ ...contact, createdAt })),
    );
    await insertBoxes(executor, boxes);
    const statusIds = { rush: rush.id, gift: gift.id, preorder: preorder.id };
    const boxIds = boxes.map((box) => box.id);
    await insertOrders(
      executor,
      buildDemoOrders({ today, language, products, contacts, statusIds, boxIds }),
    );
    await tickFirstRows(executor, getItem(boxIds, 0), TICKED_ROW_COUNT);
    for (const boxId of boxIds.slice(1)) await tickFirstRows(executor, boxId, Infinity);
  }

  await database.write((executor) => runWithoutTriggers(executor, () => insertLedger(executor)));
}
