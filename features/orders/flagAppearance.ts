import type { IconName } from '../../components/Icon';
import type { Tone } from '../../constants/colors';
import type { OrderFlag } from '../../lib/orders/order';

export const ORDER_FLAGS: readonly OrderFlag[] = ['paid', 'supplierPaid', 'shipped'];

/** `tone` is the colour of a flag that is set. */
export const flagAppearance: Record<OrderFlag, { icon: IconName; tone: Tone }> = {
  paid: { icon: 'wallet-outline', tone: 'success' },
  supplierPaid: { icon: 'bag-handle-outline', tone: 'info' },
  shipped: { icon: 'airplane-outline', tone: 'highlight' },
};
