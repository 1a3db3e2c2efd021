import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Screen } from '../../components/layout/Screen';
import { Text } from '../../components/Text';
import { radii } from '../../constants/theme';
import { useAppStatus } from '../../hooks/useAppStatus';
import { useServices } from '../../hooks/useServices';
import { createThemedStyles } from '../../hooks/useTheme';
import { parseBarcode, type Barcode, type BarcodeRejection } from '../../lib/tracking/barcode';
import { useLockStore } from '../lock/lockStore';
import { Viewfinder } from './Viewfinder';

interface CameraPaneProps {
  isPermitted: boolean;
  onNumber: (trackingNumber: string) => void;
  onCameraError: () => void;
  onTypeInstead: () => void;
}

const REJECTION_HINT_MS = 4000;

export function CameraPane({
  isPermitted,
  onNumber,
  onCameraError,
  onTypeInstead,
}: CameraPaneProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { BarcodeCamera } = useServices().scanner;
  const isInBackground = useAppStatus() === 'background';
  // A scan under the lock screen would change an order without the pattern.
  const isLocked = useLockStore((state) => state.isLocked);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [rejection, setRejection] = useState<BarcodeRejection | null>(null);

  useEffect(() => {
    if (!rejection) return;
    const timer = setTimeout(() => setRejection(null), REJECTION_HINT_MS);
    return () => clearTimeout(timer);
  }, [rejection]);

  function handleBarcode(barcode: Barcode): void {
    const result = parseBarcode(barcode);
    if (result.ok) onNumber(result.value);
    else setRejection(result.reason);
  }

  return (
    <Screen
      title={t('scanner.title')}
      leading="close"
      footer={
        <>
          <Button
            grow
            variant={isTorchOn ? 'accent' : 'secondary'}
            icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
            label={t(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn')}
            disabled={!isPermitted}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
          <Button
            grow
            variant="secondary"
            icon="keypad-outline"
            label={t('scanner.typeInstead')}
            onPress={onTypeInstead}
          />
        </>
      }
    >
      <View style={styles.preview}>
        {isPermitted && !isInBackground && !isLocked && (
          <BarcodeCamera isTorchOn={isTorchOn} onBarcode={handleBarcode} onError={onCameraError} />
        )}
        <Viewfinder>
          <View style={styles.hint}>
            <Text
              variant="detail"
              weight="medium"
              color={rejection ? 'toastAction' : 'onHeader'}
              align="center"
              aria-live="polite"
            >
              {rejection ? t(`scanner.ignored.${rejection}`) : t('scanner.hint')}
            </Text>
          </View>
        </Viewfinder>
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  preview: { flex: 1, overflow: 'hidden', backgroundColor: colors.header },
  hint: {
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: radii.card,
    backgroundColor: colors.header,
  },
}));
