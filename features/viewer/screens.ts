import { PriceListLookupScreen } from './PriceListLookupScreen';
import { PriceListViewerScreen } from './PriceListViewerScreen';

export const viewerScreens = {
  PriceListLookup: PriceListLookupScreen,
  PriceListViewer: PriceListViewerScreen,
};
