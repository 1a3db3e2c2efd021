import type { BackupServices } from './backup/backupServices';
import type { GeneralServices } from './generalServices';
import type { PriceListServices } from './priceLists/priceListServices';
import type { ScannerServices } from './scanner/scannerServices';
import type { TrackingServices } from './tracking/trackingServices';

/** Everything that the app needs from the device and the server. The entry point passes it in. */
export interface Services extends GeneralServices {
  backup: BackupServices;
  priceLists: PriceListServices;
  scanner: ScannerServices;
  tracking: TrackingServices;
}
