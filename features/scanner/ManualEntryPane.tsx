import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { getTextError } from '../../components/form/fieldErrors';
import { TextField } from '../../components/form/TextField';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { EmptyState } from '../../components/states/EmptyState';
import { useServices } from '../../hooks/useServices';
import { TEXT_LIMITS } from '../../lib/database/validation';
import { normalizeTrackingNumber } from '../../lib/tracking/trackingNumber';
import { TRACKING_INPUT_PROPS } from './trackingInputProps';

export type ManualEntryReason = 'chosen' | 'denied' | 'failed';

interface ManualEntryPaneProps {
  reason: ManualEntryReason;
  onNumber: (trackingNumber: string) => void;
  onUseCamera: () => void;
}

export function ManualEntryPane({
  reason,
  onNumber,
  onUseCamera,
}: ManualEntryPaneProps): ReactElement {
  const { t } = useTranslation();
  const { links } = useServices();
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const trackingNumber = normalizeTrackingNumber(text);
  const error = getTextError(t, trackingNumber, TEXT_LIMITS.trackingNumber, true);

  function submitNumber(): void {
    setIsSubmitted(true);
    if (!error) onNumber(trackingNumber);
  }

  return (
    <ScrollScreen
      title={t('scanner.title')}
      leading="close"
      footer={<Button grow label={t('scanner.useNumber')} onPress={submitNumber} />}
    >
      <Card>
        <TextField
          {...TRACKING_INPUT_PROPS}
          autoFocus={reason === 'chosen'}
          label={t('scanner.trackingNumber')}
          hint={t('scanner.manualHint')}
          value={text}
          onChangeText={setText}
          onSubmitEditing={submitNumber}
          error={isSubmitted ? error : undefined}
        />
      </Card>
      {reason === 'chosen' && (
        <Button
          variant="plain"
          icon="barcode-outline"
          label={t('scanner.useCamera')}
          onPress={onUseCamera}
        />
      )}
      {reason === 'denied' && (
        <EmptyState
          icon="camera-outline"
          tone="warning"
          title={t('scanner.deniedTitle')}
          message={t('scanner.deniedMessage')}
        >
          <Button
            variant="plain"
            icon="settings-outline"
            label={t('scanner.openSettings')}
            onPress={() => links.openSystemSettings()}
          />
        </EmptyState>
      )}
      {reason === 'failed' && (
        <EmptyState
          icon="camera-outline"
          tone="danger"
          title={t('scanner.failedTitle')}
          message={t('scanner.failedMessage')}
        >
          <Button variant="plain" icon="refresh" label={t('common.retry')} onPress={onUseCamera} />
        </EmptyState>
      )}
    </ScrollScreen>
  );
}
