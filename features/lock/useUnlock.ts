import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { useContext } from 'react';

import { useIsOverlayOpen } from '../../components/overlays/Overlay';
import { useLockStore } from './lockStore';

/** Besides the editors: screens that hold typed input, and the screen that a link opens. */
const RESUMED_ROUTES = new Set([
  'BoxOrderPicker',
  'Calculator',
  'Import',
  'PriceListViewer',
  'Rates',
  'ReceivePayment',
  'SaleCurrencyChange',
  'ShopDetails',
  'SignIn',
]);

function isResumedRoute({ name }: { name: string }): boolean {
  return name.endsWith('Editor') || RESUMED_ROUTES.has(name);
}

/**
 * Returns the function that removes the lock and opens Orders. Work in progress is resumed
 * instead, unless the ledger to which it refers has been replaced.
 */
export function useUnlock(): (options?: { isLedgerReplaced: boolean }) => void {
  const navigation = useContext(NavigationContainerRefContext);
  const isSheetOpen = useIsOverlayOpen();

  return (options) => {
    // The navigator is not mounted before the first unlock, and it then starts on Orders.
    if (navigation?.isReady()) {
      const hasWork = isSheetOpen || navigation.getRootState()?.routes.some(isResumedRoute);
      if (options?.isLedgerReplaced || !hasWork) {
        navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Orders' }));
      }
    }
    useLockStore.setState({ isLocked: false });
  };
}
