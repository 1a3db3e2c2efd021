import { useRef, useState, type ReactElement } from 'react';

import { useServices } from '../../hooks/useServices';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { CameraPane } from './CameraPane';
import { ManualEntryPane, type ManualEntryReason } from './ManualEntryPane';
import { deliverScan } from './scanStore';
import { useCameraPermission } from './useCameraPermission';

export function ScannerScreen(): ReactElement {
  const navigation = useStackNavigation();
  const { haptics } = useServices();
  const permission = useCameraPermission();
  const [manualReason, setManualReason] = useState<ManualEntryReason | null>(null);
  // The camera keeps reporting the barcode while the screen closes.
  const isFinished = useRef(false);

  function finishScan(trackingNumber: string): void {
    if (isFinished.current || !navigation.isFocused()) return;
    isFinished.current = true;
    haptics.success();
    deliverScan(trackingNumber);
    navigation.goBack();
  }

  const reason = permission === 'denied' ? 'denied' : manualReason;
  if (reason)
    return (
      <ManualEntryPane
        reason={reason}
        onNumber={finishScan}
        onUseCamera={() => setManualReason(null)}
      />
    );
  return (
    <CameraPane
      isPermitted={permission === 'granted'}
      onNumber={finishScan}
      onCameraError={() => setManualReason('failed')}
      onTypeInstead={() => setManualReason('chosen')}
    />
  );
}
