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

/** An item's photo at full width, with its whole name. */
export function ItemSheet({ list, item, onClose }: ItemSheetProps): ReactElement {
  const { width, height } = useWindowDimensions();
  return (
    <Sheet title={formatListPrice(item.price, list.currency)} onClose={onClose}>
      {item.photoKey !== null && (
        <Column align="center">
          <ItemPhoto
            code={list.code}
            item={item}
            size={Math.min(width - 2 * spacing.gutter, height / 2)}
          />
        </Column>
      )}
      <Text variant="heading" selectable>
        {item.name}
      </Text>
    </Sheet>
  );
}
