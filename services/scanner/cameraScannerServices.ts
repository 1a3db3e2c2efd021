import { Camera } from 'expo-camera';

import { DeviceBarcodeCamera } from './DeviceBarcodeCamera';
import type { ScannerServices } from './scannerServices';

export function createCameraScannerServices(): ScannerServices {
  return {
    requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
    hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
    BarcodeCamera: DeviceBarcodeCamera,
  };
}
