import { ScannerScreen } from './ScannerScreen';

export const scannerScreens = { Scanner: ScannerScreen };
