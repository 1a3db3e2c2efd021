import type { Field } from './fields';

const CHINESE_NUMERALS = '一二三四五六';

function buildAgentPriceAliases(level: number): string {
  const english = `level ${level} price|level ${level}|agent price ${level}|agent ${level} price|agent level ${level} price|agent price level ${level}|agent level ${level}|agent ${level}|l${level}`;
  const chinese = [String(level), CHINESE_NUMERALS[level - 1]].map(
    (numeral) =>
      `${numeral}级代理价|${numeral}级代理价格|${numeral}级价|${numeral}级代理|代理价${numeral}|${numeral}級代理價`,
  );
  return [english, ...chinese].join('|');
}

const PRODUCT_NAME =
  'product|product name|item|item name|goods|商品名称|商品|品名|商品名|产品名称|产品|货品|货品名称|商品名稱|產品名稱|產品';
const CUSTOMER_NAME =
  'customer|customer name|client|client name|buyer|buyer name|客户|客户名称|客户姓名|客户名|顾客|买家|买家昵称|客戶|客戶名稱|顧客';
const UNIT_COST =
  'unit cost|purchase price|cost|cost price|buying price|buy price|进价|进货价|采购价|采购单价|成本价|成本单价|成本|买入价|進價|進貨價|成本價';
const SELLING_PRICE = 'selling price|sale price|sales price|price|售价|销售价|卖价|价格|售價|價格';

/**
 * Header spellings per field, separated by "|", the most specific first. Case, width, spaces and
 * punctuation are ignored. Every header that the exporter writes must be listed here.
 */
export const HEADER_ALIASES: Record<Field, string> = {
  productName: `${PRODUCT_NAME}|name|名称|名稱|title|description`,
  purchasePrice: UNIT_COST,
  purchaseCurrency:
    'purchase currency|cost currency|进货币种|采购币种|进价币种|成本币种|currency|币种|货币|幣種|幣別',
  retailPrice: `retail price|retail|零售价|零售价格|零售價|${SELLING_PRICE}|unit price|单价|單價`,
  agentPrice1: `${buildAgentPriceAliases(1)}|agent price|代理价|代理價`,
  agentPrice2: buildAgentPriceAliases(2),
  agentPrice3: buildAgentPriceAliases(3),
  agentPrice4: buildAgentPriceAliases(4),
  agentPrice5: buildAgentPriceAliases(5),
  agentPrice6: buildAgentPriceAliases(6),
  initials: 'initials|首字母|拼音首字母|简拼|助记码',
  stockNote: 'stock note|库存备注|note|notes|remarks|备注|備註|stock|库存|庫存',
  archived: 'archived|已归档|归档',

  contactName: `name|contact name|full name|姓名|${CUSTOMER_NAME}|contact|联系人|名称|名字|昵称|聯絡人`,
  phone:
    'customer phone|phone|phone number|phone no|mobile|mobile number|mobile phone|telephone|tel|cell|客户电话|电话|手机|手机号|手机号码|电话号码|联系电话|联系方式|電話|手機',
  address: 'customer address|address|客户地址|地址|联系地址|详细地址',
  contactKind: 'type|kind|contact type|role|类型|客户类型|身份|類型',
  agentLevel: 'agent level|level|代理等级|代理级别|等级|级别|等級',
  note: 'note|notes|remark|remarks|comment|comments|memo|备注|订单备注|備註',

  orderNumber:
    'order no|order number|order id|order nr|order ref|order|invoice no|invoice number|invoice id|invoice|订单号|订单编号|单号|訂單號|訂單編號',
  sourceNumber: 'original order no|原订单号',
  recordId: 'tallybox id',
  orderDate:
    'order date|date|invoice date|order time|date ordered|created at|订单日期|下单日期|日期|下单时间|订单时间|销售日期|时间|訂單日期',
  customer: `${CUSTOMER_NAME}|姓名|name|contact|agent|代理|customer id|客户编号`,
  product: `${PRODUCT_NAME}|description|名称|sku|stock code|货号`,
  variant: 'variant|option|spec|规格|款式|型号|色号|規格|size|colour|color|尺码|颜色',
  quantity: 'quantity|qty|units|pcs|count|数量|件数|购买数量|數量',
  unitPrice: `unit price|unit sale|price each|price per unit|单价|销售单价|單價|${SELLING_PRICE}|retail price|零售价`,
  lineTotal: 'line total|line amount|amount|小计|金额|小計|金額',
  saleCurrency: 'sale currency|selling currency|销售币种|售价币种',
  priceLevel: 'price level|价格等级',
  unitCost: UNIT_COST,
  exchangeRate: 'exchange rate|rate|fx rate|汇率|匯率',
  shippingFee:
    'shipping charged|shipping fee|shipping|postage|delivery fee|收取运费|运费|邮费|快递费|運費',
  discount: 'discount|discount amount|优惠|优惠金额|折扣金额|優惠',
  otherFees: 'other fees|other costs|fees|其他费用|杂费|其他費用',
  paid: 'paid|payment received|payment status|已收款|是否收款|收款状态|收款|已付款|是否付款|付款状态|付款',
  amountPaid: 'amount paid|paid amount|amount received|已收金额|实收金额|已付金额|收款金额|实收',
  supplierPaid: 'supplier paid|paid supplier|paid to supplier|已付货款|付货款|是否付货款|已付貨款',
  shipped: 'shipped|shipping status|sent|已发货|是否发货|发货状态|发货|已發貨|已出貨',
  trackingNumber:
    'tracking number|tracking no|tracking|tracking id|快递单号|物流单号|运单号|快遞單號',
  recipientName: 'recipient|recipient name|收件人|收货人|收件人姓名|收货人姓名',
  recipientPhone: 'recipient phone|收件人电话|收货人电话|收件电话',
  recipientAddress: 'recipient address|shipping address|delivery address|收件地址|收货地址',
};

/** Spellings that belong to another field in an order file. */
export const CONTACT_HEADER_ALIASES: Partial<Record<Field, string>> = {
  contactName: HEADER_ALIASES.recipientName,
  phone: HEADER_ALIASES.recipientPhone,
  address: HEADER_ALIASES.recipientAddress,
};
