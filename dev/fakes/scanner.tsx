import type { GeneralServices } from '../../services/generalServices';
import type { ScannerServices } from '../../services/scanner/scannerServices';

export function createFakeScannerServices(_base: GeneralServices): ScannerServices {
  return {};
}
