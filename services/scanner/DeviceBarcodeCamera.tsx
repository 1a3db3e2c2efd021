import { CameraView, type BarcodeSettings } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { BarcodeCameraProps } from './scannerServices';

// Retail symbologies are read too, so that the scanner can say why it ignores them.
const SCANNER_SETTINGS: BarcodeSettings = {
  barcodeTypes: [
    'code128',
    'code39',
    'code93',
    'codabar',
    'itf14',
    'qr',
    'ean13',
    'ean8',
    'upc_a',
    'upc_e',
  ],
};

export function DeviceBarcodeCamera({
  isTorchOn,
  onBarcode,
  onError,
}: BarcodeCameraProps): ReactElement {
  return (
    <CameraView
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={onBarcode}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
