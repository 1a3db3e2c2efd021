import { useEffect, useEffectEvent } from 'react';

import { useLockStore } from '../lock/lockStore';
import { useRecoveryStore } from './recoveryStore';
import { useRecoveryOffer } from './useRecoveryOffer';

/** Offers recovery when damage is first detected in the open ledger, and after each later unlock. */
export function RecoveryPrompt(): null {
  const offerRecovery = useEffectEvent(useRecoveryOffer());
  const isCorruptionDetected = useRecoveryStore((state) => state.isCorruptionDetected);
  const isLocked = useLockStore((state) => state.isLocked);
  useEffect(() => {
    if (isCorruptionDetected && !isLocked) void offerRecovery();
  }, [isCorruptionDetected, isLocked]);
  return null;
}
