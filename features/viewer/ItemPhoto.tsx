import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Thumbnail } from '../../components/Tile';
import { useServices } from '../../hooks/useServices';
import type { PriceListItem } from '../../lib/priceLists/priceList';
import { buildPhotoQuery } from './photoCache';

/** The photo of an item in the list `code`, from this phone's copy or the server. */
export function ItemPhoto({
  code,
  item,
  size,
}: {
  code: string;
  item: PriceListItem;
  size: number;
}): ReactElement {
  const services = useServices();
  const { data: uri } = useQuery({
    ...buildPhotoQuery(services, { code, photoKey: item.photoKey ?? '' }),
    enabled: item.photoKey !== null,
  });
  return <Thumbnail name={item.name} uri={uri} size={size} />;
}
