import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { useContext } from 'react';

import { useIsOverlayOpen } from '../../components/overlays/Overlay';
import { useLockStore } from './lockStore';

/** Editors, other screens that hold typed input, and the screen that a link opens. */
const RESUMED_ROUTE_PATTERN =
  /Editor$|^(BoxOrderPicker|Calculator|Import|ReceivePayment|ShopDetails|SignIn|PriceListViewer)$/;

/** Returns the function that removes the lock and opens Orders, unless work was in progress. */
export function useUnlock(): () => void {
  const navigation = useContext(NavigationContainerRefContext);
  const isSheetOpen = useIsOverlayOpen();

  return () => {
    // The navigator is not mounted before the first unlock, and it then starts on Orders.
    if (navigation?.isReady() && !isSheetOpen) {
      const routes = navigation.getRootState()?.routes ?? [];
      if (!routes.some(({ name }) => RESUMED_ROUTE_PATTERN.test(name))) {
        navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Orders' }));
      }
    }
    useLockStore.setState({ isLocked: false });
  };
}
