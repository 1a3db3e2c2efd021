import { Keyboard } from 'react-native';

import { useStackNavigation } from '../../hooks/useStackNavigation';
import { setScanListener, type ScanListener } from './scanStore';

/** Returns a function that opens the scanner. `onScan` is called once, or never if it is closed. */
export function useOpenScanner(): (onScan: ScanListener) => void {
  const navigation = useStackNavigation();
  return (onScan) => {
    Keyboard.dismiss();
    setScanListener(onScan);
    navigation.navigate('Scanner');
  };
}
