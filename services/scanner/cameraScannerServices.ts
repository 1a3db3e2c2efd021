import type { GeneralServices } from '../generalServices';
import type { ScannerServices } from './scannerServices';

export function createCameraScannerServices(_base: GeneralServices): ScannerServices {
  return {};
}
