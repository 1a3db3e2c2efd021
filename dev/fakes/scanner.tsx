import { useEffect, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import type { Barcode } from '../../lib/tracking/barcode';
import type { BarcodeCameraProps, ScannerServices } from '../../services/scanner/scannerServices';

export interface FakeScanner extends ScannerServices {
  isPermissionGranted: boolean;
  /** The props of the mounted camera, or null while it is off. */
  camera: BarcodeCameraProps | null;
}

/** The dev server reports this parcel as in transit. */
const SAMPLE_BARCODE: Barcode = { type: 'code128', data: 'SF1000000000001' };
const BAR_WIDTHS = Array.from('2112141231132212311421213112241131221321', Number);

/** Its camera shows a parcel label, which is read when it is pressed. */
export function createFakeScannerServices(): FakeScanner {
  const scanner: FakeScanner = {
    isPermissionGranted: true,
    camera: null,
    requestPermission: async () => scanner.isPermissionGranted,
    hasPermission: async () => scanner.isPermissionGranted,
    BarcodeCamera: FakeBarcodeCamera,
  };

  function FakeBarcodeCamera(props: BarcodeCameraProps): ReactElement {
    useEffect(() => {
      scanner.camera = props;
      return () => {
        scanner.camera = null;
      };
    }, [props]);
    return (
      <View style={[StyleSheet.absoluteFill, styles.parcel, props.isTorchOn && styles.litParcel]}>
        <Pressable
          role="button"
          aria-label="Sample label"
          onPress={() => props.onBarcode(SAMPLE_BARCODE)}
          style={styles.label}
        >
          <View style={styles.bars}>
            {BAR_WIDTHS.map((width, index) => (
              <View key={index} style={[{ width: width * 2.4 }, index % 2 === 0 && styles.bar]} />
            ))}
          </View>
          <Text style={styles.number}>{SAMPLE_BARCODE.data}</Text>
        </Pressable>
      </View>
    );
  }

  return scanner;
}

const styles = StyleSheet.create({
  parcel: { alignItems: 'center', justifyContent: 'center', backgroundColor: 'peru' },
  litParcel: { backgroundColor: 'burlywood' },
  label: {
    alignItems: 'center',
    gap: 6,
    padding: 18,
    backgroundColor: 'white',
    transform: [{ rotate: '-2deg' }],
  },
  bars: { flexDirection: 'row', height: 64 },
  bar: { backgroundColor: 'black' },
  number: { color: 'black', letterSpacing: 2 },
});
