import { ReceiptScreen } from './ReceiptScreen';
import { ShopDetailsScreen } from './ShopDetailsScreen';
import { StatementScreen } from './StatementScreen';

export const receiptScreens = {
  Receipt: ReceiptScreen,
  Statement: StatementScreen,
  ShopDetails: ShopDetailsScreen,
};
