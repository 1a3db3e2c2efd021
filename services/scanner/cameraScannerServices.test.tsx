import { render } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';

import { createCameraScannerServices } from './cameraScannerServices';

jest.mock('expo-camera', () => ({
  CameraView: jest.fn(() => null),
  Camera: {
    requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
    getCameraPermissionsAsync: jest.fn(async () => ({ granted: false })),
  },
}));

test('only requestPermission prompts', async () => {
  const scanner = createCameraScannerServices();
  expect(await scanner.hasPermission()).toBe(false);
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  expect(await scanner.requestPermission()).toBe(true);
});

test('the back camera reads courier symbologies and follows the torch', () => {
  const { BarcodeCamera } = createCameraScannerServices();
  const onBarcode = jest.fn();
  const onError = jest.fn();
  render(<BarcodeCamera isTorchOn onBarcode={onBarcode} onError={onError} />);
  expect(jest.mocked(CameraView).mock.calls[0]?.[0]).toMatchObject({
    facing: 'back',
    enableTorch: true,
    onBarcodeScanned: onBarcode,
    onMountError: onError,
    barcodeScannerSettings: {
      barcodeTypes: expect.arrayContaining(['code128', 'code39', 'codabar']),
    },
  });
});
