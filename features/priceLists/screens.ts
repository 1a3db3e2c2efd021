import { PriceListEditorScreen } from './editor/PriceListEditorScreen';
import { PriceListDetailScreen } from './PriceListDetailScreen';
import { PriceListsScreen } from './PriceListsScreen';

export const priceListScreens = {
  PriceLists: PriceListsScreen,
  PriceListDetail: PriceListDetailScreen,
  PriceListEditor: PriceListEditorScreen,
};
