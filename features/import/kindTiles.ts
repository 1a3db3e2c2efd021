import type { IconName } from '../../components/Icon';
import type { Tone } from '../../constants/colors';
import type { ImportKind } from '../../lib/import/fields';

export const KIND_TILES: Record<ImportKind, { icon: IconName; tone: Tone }> = {
  orders: { icon: 'receipt-outline', tone: 'highlight' },
  products: { icon: 'pricetags-outline', tone: 'warning' },
  contacts: { icon: 'people-outline', tone: 'info' },
};
