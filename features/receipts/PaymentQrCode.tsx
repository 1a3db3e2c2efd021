import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePhotoRevision } from '../../hooks/usePhotoRevision';
import { useServices } from '../../hooks/useServices';

const MIN_ASPECT_RATIO = 0.45;

interface PaymentQrCodeProps {
  photoKey: string;
  width: number;
  onError?: () => void;
}

/** Keeps the picture's proportions: in a square, the code in a tall screenshot is too small to scan. */
export function PaymentQrCode({ photoKey, width, onError }: PaymentQrCodeProps): ReactElement {
  const { t } = useTranslation();
  const { photos } = useServices();
  const [aspectRatio, setAspectRatio] = useState(1);
  const revision = usePhotoRevision(photoKey);
  return (
    <Image
      key={revision}
      accessibilityLabel={t('receipts.shop.qrCode')}
      source={{ uri: photos.getUri(photoKey) }}
      contentFit="contain"
      onLoad={({ source }) =>
        setAspectRatio(Math.max(source.width / source.height, MIN_ASPECT_RATIO))
      }
      onError={onError}
      style={{ width, aspectRatio }}
    />
  );
}
