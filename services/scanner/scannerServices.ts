import type { ComponentType } from 'react';

import type { Barcode } from '../../lib/tracking/barcode';

export interface BarcodeCameraProps {
  isTorchOn: boolean;
  /** Called several times a second while a barcode is in view. */
  onBarcode: (barcode: Barcode) => void;
  /** The camera could not be started. */
  onError: () => void;
}

export interface ScannerServices {
  /** Shows the system prompt if the system still allows one. Resolves true when granted. */
  requestPermission(): Promise<boolean>;
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  /** The preview of the back camera, which fills its parent. */
  BarcodeCamera: ComponentType<BarcodeCameraProps>;
}
