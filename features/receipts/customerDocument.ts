import type { TFunction } from 'i18next';

import type { PaymentStatus } from '../../lib/payments/payment';
import type { Shop } from '../../lib/receipts/receipt';

export interface DocumentField {
  label: string;
  value: string;
}

export interface DocumentRow {
  title: string;
  details: string[];
  amount: string;
}

/** A receipt or a statement in the user's language. The picture and the text both show all of it. */
export interface CustomerDocument {
  title: string;
  /** ASCII, without an extension. */
  fileName: string;
  shop: Shop;
  status: PaymentStatus;
  fields: DocumentField[];
  columnLabels: { rows: string; amounts: string };
  rows: DocumentRow[];
  /** The steps from the rows to `balance`. */
  totals: (DocumentField & { isEmphasized?: boolean })[];
  balance: DocumentField;
  /** Payment instructions are shown only while something is owed. */
  requestsPayment: boolean;
}

// Both platforms capture into one uncompressed bitmap. 300 text lines are about 7,000 points,
// which is 90 MB at 3 pixels per point.
const MAX_IMAGE_TEXT_LINE_COUNT = 300;

/** Returns how many of the leading `rows` one picture can hold. */
export function countImageRows(rows: readonly DocumentRow[]): number {
  let textLineCount = 0;
  for (const [index, row] of rows.entries()) {
    textLineCount += 1 + row.details.length;
    if (textLineCount > MAX_IMAGE_TEXT_LINE_COUNT) return index;
  }
  return rows.length;
}

/** Writes plain text for a chat app, whose proportional font would misalign columns. */
export function formatDocumentText(document: CustomerDocument, t: TFunction): string {
  const { shopName, paymentInstructions } = document.shop;
  const status = { label: t('receipts.status'), value: t(`receipts.statuses.${document.status}`) };

  function formatField({ label, value }: DocumentField): string {
    return t('receipts.field', { label, value });
  }

  const paragraphs = [
    [
      shopName === null ? document.title : `${shopName} · ${document.title}`,
      ...document.fields.map(formatField),
    ],
    document.rows.flatMap(({ title, details, amount }) => [
      formatField({ label: title, value: amount }),
      ...details.map((detail) => `  ${detail}`),
    ]),
    [...document.totals, document.balance, status].map(formatField),
    ...(document.requestsPayment && paymentInstructions !== null
      ? [[t('receipts.howToPay'), paymentInstructions]]
      : []),
    [t('receipts.thanks')],
  ];
  return paragraphs.map((lines) => lines.join('\n')).join('\n\n');
}
