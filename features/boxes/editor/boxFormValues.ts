import type { BoxInput } from '../../../lib/boxes/box';
import { parseAmount } from '../../../lib/money/amount';
import { formatAmountInput } from '../../../lib/money/format';
import { normalizeTrackingNumber } from '../../../lib/tracking/trackingNumber';

export interface BoxFormValues {
  name: string;
  shippingFee: string;
  feeCurrency: string;
  trackingNumber: string;
  recipientPhone: string;
}

export function buildFormValues(box: BoxInput): BoxFormValues {
  return {
    name: box.name,
    shippingFee: box.shippingFee === 0 ? '' : formatAmountInput(box.shippingFee, box.feeCurrency),
    feeCurrency: box.feeCurrency,
    trackingNumber: box.trackingNumber ?? '',
    recipientPhone: box.recipientPhone ?? '',
  };
}

/** Returns 0 for a blank or unreadable fee; the field's own validation reports the latter. */
export function readShippingFee({
  shippingFee,
  feeCurrency,
}: Pick<BoxFormValues, 'shippingFee' | 'feeCurrency'>): number {
  const result = parseAmount(shippingFee, feeCurrency);
  return result.ok ? result.value : 0;
}

/** `values` must have passed validation. */
export function applyFormValues(
  box: BoxInput,
  values: BoxFormValues,
  feeExchangeRate: string | null,
): BoxInput {
  const trackingNumber = normalizeTrackingNumber(values.trackingNumber);
  return {
    ...box,
    name: values.name,
    shippingFee: readShippingFee(values),
    feeCurrency: values.feeCurrency,
    feeExchangeRate,
    trackingNumber,
    // The chosen carrier belongs to the previous number.
    carrierCode: trackingNumber === box.trackingNumber ? box.carrierCode : null,
    recipientPhone: values.recipientPhone,
  };
}
