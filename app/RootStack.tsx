import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { accountScreens } from '../features/account/screens';
import { backupScreens } from '../features/backup/screens';
import { BoxesScreen } from '../features/boxes/BoxesScreen';
import { boxScreens } from '../features/boxes/screens';
import { calculatorScreens } from '../features/calculator/screens';
import { ContactsScreen } from '../features/contacts/ContactsScreen';
import { contactScreens } from '../features/contacts/screens';
import { exportScreens } from '../features/export/screens';
import { importScreens } from '../features/import/screens';
import { lockScreens } from '../features/lock/screens';
import { OrdersScreen } from '../features/orders/list/OrdersScreen';
import { orderScreens } from '../features/orders/screens';
import { paymentScreens } from '../features/payments/screens';
import { priceListScreens } from '../features/priceLists/screens';
import { ProductsScreen } from '../features/products/ProductsScreen';
import { productScreens } from '../features/products/screens';
import { rateScreens } from '../features/rates/screens';
import { receiptScreens } from '../features/receipts/screens';
import { scannerScreens } from '../features/scanner/screens';
import { settingsScreens } from '../features/settings/screens';
import { statisticsScreens } from '../features/statistics/screens';
import { StatisticsScreen } from '../features/statistics/StatisticsScreen';
import { viewerScreens } from '../features/viewer/screens';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: (props) => <TabBar {...props} />,
  screens: {
    Orders: OrdersScreen,
    Boxes: BoxesScreen,
    Products: ProductsScreen,
    Contacts: ContactsScreen,
    Statistics: StatisticsScreen,
  },
});

/** Every screen is pushed as a card: iOS would draw a native modal above the lock screen. */
export const RootStack = createNativeStackNavigator({
  initialRouteName: 'Tabs',
  screenOptions: { headerShown: false },
  screens: {
    Tabs,
    ...orderScreens,
    ...paymentScreens,
    ...boxScreens,
    ...productScreens,
    ...contactScreens,
    ...rateScreens,
    ...statisticsScreens,
    ...calculatorScreens,
    ...receiptScreens,
    ...scannerScreens,
    ...priceListScreens,
    ...viewerScreens,
    ...settingsScreens,
    ...accountScreens,
    ...backupScreens,
    ...lockScreens,
    ...importScreens,
    ...exportScreens,
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  interface RootNavigator extends RootStackType {}
}
