import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getTextError } from '../../components/form/fieldErrors';
import { TextField } from '../../components/form/TextField';
import { IconButton } from '../../components/IconButton';
import { useLanguage } from '../../hooks/useLanguage';
import { TEXT_LIMITS } from '../../lib/database/validation';
import { detectCarrier } from '../../lib/tracking/carriers';
import { normalizeTrackingNumber } from '../../lib/tracking/trackingNumber';
import { TRACKING_INPUT_PROPS } from './trackingInputProps';
import { useOpenScanner } from './useOpenScanner';

interface TrackingNumberFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** A text field with a button that fills it from the scanner. */
export function TrackingNumberField({
  value,
  onChangeText,
}: TrackingNumberFieldProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const openScanner = useOpenScanner();
  return (
    <TextField
      {...TRACKING_INPUT_PROPS}
      label={t('scanner.trackingNumber')}
      placeholder={t('scanner.placeholder')}
      value={value}
      onChangeText={onChangeText}
      hint={detectCarrier(normalizeTrackingNumber(value))?.names[language]}
      error={getTextError(t, value, TEXT_LIMITS.trackingNumber)}
      trailing={
        <IconButton
          icon="barcode-outline"
          label={t('scanner.scan')}
          onPress={() => openScanner(onChangeText)}
        />
      }
    />
  );
}
