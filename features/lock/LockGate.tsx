import { useQuery } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BrandMark } from '../../components/BrandMark';
import { Column } from '../../components/layout/Stack';
import { ErrorState } from '../../components/states/ErrorState';
import { useServices } from '../../hooks/useServices';
import { CooldownCompletion } from './CooldownCompletion';
import { LockBackground } from './LockBackground';
import { LockScreen } from './LockScreen';
import { loadLock, useHasPattern, useLockStore } from './lockStore';
import { PatternCheck } from './PatternCheck';
import { useBackgroundLock } from './useBackgroundLock';

/** Renders `children` only once the stored lock has been read; a failed read shows nothing of them. */
export function LockGate({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { isSuccess, isError, refetch } = useQuery({
    queryKey: ['lock'],
    queryFn: () => loadLock(services).then(() => null),
    staleTime: 'static',
    // Nothing times the background while the crash screen is up, so a remount locks again.
    gcTime: 0,
  });

  if (isSuccess) return <LockLayers>{children}</LockLayers>;
  return (
    <LockBackground>
      {isError && <ErrorState message={t('lock.loadFailed')} onRetry={refetch} />}
    </LockBackground>
  );
}

function LockLayers({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { screenPrivacy } = useServices();
  const hasPattern = useHasPattern();
  const isLocked = useLockStore((state) => state.isLocked);
  const settleConfirmation = useLockStore((state) => state.settleConfirmation);
  const hasCooldown = useLockStore((state) => state.cooldownEndTime > 0);
  const isActive = useBackgroundLock();
  const isHidden = isLocked || settleConfirmation !== null;

  // After the first unlock the screens stay mounted under the lock, so editors keep their input.
  const [wasUnlocked, setWasUnlocked] = useState(!isLocked);
  if (!isLocked && !wasUnlocked) setWasUnlocked(true);

  useEffect(() => void screenPrivacy.setEnabled(hasPattern), [screenPrivacy, hasPattern]);

  return (
    <View style={styles.fill}>
      <View
        collapsable={false}
        aria-hidden={isHidden}
        style={[styles.fill, isHidden && styles.hidden]}
      >
        {wasUnlocked && children}
      </View>
      {hasCooldown && <CooldownCompletion />}
      {settleConfirmation && (
        <View style={StyleSheet.absoluteFill}>
          <PatternCheck
            title={t('lock.confirmTitle')}
            message={t('lock.confirmMessage')}
            onVerified={() => settleConfirmation(true)}
            onClose={() => settleConfirmation(false)}
          />
        </View>
      )}
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <LockScreen />
        </View>
      )}
      {hasPattern && !isActive && !isLocked && (
        <View testID="privacy-cover" style={StyleSheet.absoluteFill}>
          <LockBackground>
            <Column align="center">
              <BrandMark />
            </Column>
          </LockBackground>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
