import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '../../components/layout/Stack';
import { Text } from '../../components/Text';
import type { Shop } from '../../lib/receipts/receipt';
import { PaymentQrCode } from './PaymentQrCode';

const QR_CODE_WIDTH = 180;

/** The payment instructions and QR code of a document. */
export function PaymentSection({
  shop: { paymentInstructions, paymentQrPhotoKey },
}: {
  shop: Shop;
}): ReactElement {
  const { t } = useTranslation();
  // A restore may not have downloaded the picture yet.
  const [unreadableKey, setUnreadableKey] = useState<string | null>(null);
  return (
    <>
      {paymentInstructions !== null && (
        <Column gap={2}>
          <Text role="heading" variant="label">
            {t('receipts.howToPay')}
          </Text>
          <Text variant="detail">{paymentInstructions}</Text>
        </Column>
      )}
      {paymentQrPhotoKey !== null && paymentQrPhotoKey !== unreadableKey && (
        <Column align="center" gap={4}>
          <PaymentQrCode
            photoKey={paymentQrPhotoKey}
            width={QR_CODE_WIDTH}
            onError={() => setUnreadableKey(paymentQrPhotoKey)}
          />
          <Text variant="caption" weight="medium">
            {t('receipts.scanToPay')}
          </Text>
        </Column>
      )}
    </>
  );
}
