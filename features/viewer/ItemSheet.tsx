import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Column } from '../../components/layout/Stack';
import { Sheet } from '../../components/overlays/Sheet';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import {
  formatListPrice,
  type PriceListItem,
  type SharedPriceList,
} from '../../lib/priceLists/priceList';
import { ItemPhoto } from './ItemPhoto';

interface ItemSheetProps {
  list: SharedPriceList;
  item: PriceListItem;
  onClose: () => void;
}

/** An item's photo at full width. */
export function ItemSheet({ list, item, onClose }: ItemSheetProps): ReactElement {
  const { width, height } = useWindowDimensions();
  return (
    <Sheet title={item.name} onClose={onClose}>
      <Column align="center">
        <ItemPhoto
          code={list.code}
          item={item}
          size={Math.min(width - 2 * spacing.gutter, height / 2)}
        />
      </Column>
      <Text variant="display" color="primary">
        {formatListPrice(item.price, list.currency)}
      </Text>
    </Sheet>
  );
}
