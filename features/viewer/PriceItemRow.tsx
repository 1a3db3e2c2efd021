import type { ReactElement, ReactNode } from 'react';

import { Column, Row } from '../../components/layout/Stack';
import { Text } from '../../components/Text';
import { formatListPrice, type PriceListItem } from '../../lib/priceLists/priceList';

export const ITEM_PHOTO_SIZE = 68;

interface PriceItemRowProps {
  item: PriceListItem;
  currency: string | null;
  photo: ReactNode;
  /** Shown beside the price. */
  mark?: ReactNode;
}

/** One product as an agent sees it, in the viewer and in the seller's preview. */
export function PriceItemRow({ item, currency, photo, mark }: PriceItemRowProps): ReactElement {
  return (
    <Row gap={12}>
      {photo}
      <Column grow gap={4}>
        <Text variant="label">{item.name}</Text>
        <Row gap={6} justify="space-between" wrap>
          <Text variant="title" weight="bold" color="primary">
            {formatListPrice(item.price, currency)}
          </Text>
          {mark}
        </Row>
      </Column>
    </Row>
  );
}
