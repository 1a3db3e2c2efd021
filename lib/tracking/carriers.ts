export interface Carrier {
  code: string;
  names: { en: string; 'zh-Hans': string };
  /** The shape of its numbers, where no other carrier shares it. */
  pattern?: RegExp;
  /** Its public tracking page. `{number}` is absent where the page has only a search form. */
  pageUrl?: string;
  needsPhoneSuffix?: boolean;
}

/** A UPU S10 number ends with the country that issued it. */
function buildPostalPattern(countryPattern: string): RegExp {
  return new RegExp(`^[A-Z]{2}\\d{9}${countryPattern}$`);
}

/** In the order that the picker lists them. The first matching pattern wins. */
export const CARRIERS: readonly Carrier[] = [
  {
    code: 'sf',
    names: { en: 'SF Express', 'zh-Hans': '顺丰速运' },
    pattern: /^SF\d{13}$/,
    pageUrl: 'https://www.sf-express.com/chn/sc/waybill',
    needsPhoneSuffix: true,
  },
  {
    code: 'zto',
    names: { en: 'ZTO Express', 'zh-Hans': '中通快递' },
    pageUrl: 'https://www.zto.com/',
  },
  {
    code: 'yto',
    names: { en: 'YTO Express', 'zh-Hans': '圆通速递' },
    pattern: /^YT\d{13}$/,
    pageUrl: 'https://www.yto.net.cn/',
  },
  {
    code: 'sto',
    names: { en: 'STO Express', 'zh-Hans': '申通快递' },
    pageUrl: 'https://www.sto.cn/',
  },
  {
    code: 'yunda',
    names: { en: 'Yunda Express', 'zh-Hans': '韵达快递' },
    pageUrl: 'https://www.yundaex.com/',
  },
  {
    code: 'jt',
    names: { en: 'J&T Express', 'zh-Hans': '极兔速递' },
    pattern: /^JT\d{13}$/,
    pageUrl: 'https://www.jtexpress.cn/',
  },
  {
    code: 'jd',
    names: { en: 'JD Logistics', 'zh-Hans': '京东物流' },
    pattern: /^JD(?!\d{9}[A-Z]{2}$)[A-Z0-9-]{8,}$/,
    pageUrl: 'https://www.jdl.com/',
  },
  {
    code: 'china-post',
    names: { en: 'China Post EMS', 'zh-Hans': '中国邮政 EMS' },
    pattern: buildPostalPattern('CN'),
    pageUrl: 'https://www.ems.com.cn/',
  },
  {
    code: 'japan-post',
    names: { en: 'Japan Post', 'zh-Hans': '日本邮政' },
    pattern: buildPostalPattern('JP'),
    pageUrl:
      'https://trackings.post.japanpost.jp/services/srv/search/direct?locale=en&reqCodeNo1={number}',
  },
  {
    code: 'usps',
    names: { en: 'USPS', 'zh-Hans': '美国邮政 USPS' },
    pattern: /^(9[1-5]\d{20}(\d{4})?|[A-Z]{2}\d{9}US)$/,
    pageUrl: 'https://tools.usps.com/go/TrackConfirmAction?tLabels={number}',
  },
  {
    code: 'ups',
    names: { en: 'UPS', 'zh-Hans': 'UPS' },
    pattern: /^1Z[A-Z0-9]{16}$/,
    pageUrl: 'https://www.ups.com/track?tracknum={number}',
  },
  {
    code: 'fedex',
    names: { en: 'FedEx', 'zh-Hans': '联邦快递 FedEx' },
    pageUrl: 'https://www.fedex.com/fedextrack/?trknbr={number}',
  },
  {
    code: 'dhl',
    names: { en: 'DHL', 'zh-Hans': 'DHL' },
    pageUrl: 'https://www.dhl.com/global-en/home/tracking.html?tracking-id={number}',
  },
  {
    code: 'post',
    names: { en: 'International post', 'zh-Hans': '国际邮政' },
    pattern: buildPostalPattern('[A-Z]{2}'),
  },
];

/** Finds a carrier by its code or, since providers report either, by its name. */
export function findCarrier(codeOrName: string | null | undefined): Carrier | undefined {
  const key = codeOrName?.toLowerCase();
  return CARRIERS.find(({ code, names }) =>
    [code, names.en, names['zh-Hans']].some((text) => text.toLowerCase() === key),
  );
}

/** A hint from the shape of a normalized tracking number. */
export function detectCarrier(trackingNumber: string): Carrier | undefined {
  return CARRIERS.find(({ pattern }) => pattern?.test(trackingNumber));
}

export interface TrackingPage {
  url: string;
  /** False when the user has to enter the number on the page. */
  includesNumber: boolean;
}

export function buildTrackingPage(
  carrier: Carrier | undefined,
  trackingNumber: string,
): TrackingPage | null {
  if (!carrier?.pageUrl) return null;
  return {
    url: carrier.pageUrl.replace('{number}', encodeURIComponent(trackingNumber)),
    includesNumber: carrier.pageUrl.includes('{number}'),
  };
}
