import { OrderDetailScreen } from './detail/OrderDetailScreen';
import { OrderEditorScreen } from './editor/OrderEditorScreen';
import { RecentlyDeletedScreen } from './RecentlyDeletedScreen';

export const orderScreens = {
  OrderEditor: OrderEditorScreen,
  OrderDetail: OrderDetailScreen,
  RecentlyDeleted: RecentlyDeletedScreen,
};
