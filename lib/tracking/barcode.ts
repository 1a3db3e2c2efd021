import { TEXT_LIMITS } from '../database/validation';
import { normalizeTrackingNumber } from './trackingNumber';

export interface Barcode {
  /** The symbology, as expo-camera names it: `code128`, `ean13`, `qr`. */
  type: string;
  data: string;
}

export type BarcodeRejection = 'productCode' | 'link' | 'otherContent';
export type BarcodeResult = { ok: true; value: string } | { ok: false; reason: BarcodeRejection };

const RETAIL_TYPES = ['ean13', 'ean8', 'upc_a', 'upc_e'];
const CARTON_CODE_LENGTH = 14;
const URL_PATTERN = /:\/\/|^\s*www\./i;
/** Japanese carriers use Codabar, whose start and stop letters are not part of the number. */
const CODABAR_DELIMITERS = /^[A-D]|[A-D]$/gi;
/** UPS labels carry the destination's ZIP code as a barcode of its own. */
const POSTAL_CODE_ONLY = /^420\d{5}$/;
const PLAIN_NUMBER = /^[A-Z0-9-]+$/;

function isProductCode({ type, data }: Barcode): boolean {
  return RETAIL_TYPES.includes(type) || (type === 'itf14' && data.length === CARTON_CODE_LENGTH);
}

/** Returns the tracking number in a scanned barcode, or the reason why it holds none. */
export function parseBarcode(barcode: Barcode): BarcodeResult {
  const { type, data } = barcode;
  if (isProductCode(barcode)) return { ok: false, reason: 'productCode' };
  if (URL_PATTERN.test(data)) return { ok: false, reason: 'link' };

  const value = normalizeTrackingNumber(
    type === 'codabar' ? data.replace(CODABAR_DELIMITERS, '') : data,
  );
  const isOtherContent =
    value === '' ||
    value.length > TEXT_LIMITS.trackingNumber ||
    POSTAL_CODE_ONLY.test(value) ||
    (type === 'qr' && !PLAIN_NUMBER.test(value));
  return isOtherContent ? { ok: false, reason: 'otherContent' } : { ok: true, value };
}
