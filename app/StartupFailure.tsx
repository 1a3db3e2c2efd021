import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { Notice } from '../components/Notice';
import { Text } from '../components/Text';
import { relaunchApp } from '../features/recovery/recoveryStore';
import { useServices } from '../hooks/useServices';
import { isCorruptionError } from '../lib/database/corruption';
import { LedgerError } from '../lib/database/ledgerError';
import { quarantineLedger } from '../services/backup/damagedLedgers';
import { FailureScreen } from './FailureScreen';

/**
 * This is shown before the lock, so it must not reveal or share the file. The pattern is in the
 * secure store and also locks the empty ledger.
 */
function RecoveryCard(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const queryClient = useQueryClient();
  const { mutate, isPending, isError } = useMutation({
    mutationFn: () => quarantineLedger(services),
    onSuccess: () => relaunchApp(queryClient),
  });
  return (
    <Card title={t('recovery.heading')} style={styles.card}>
      <Text variant="detail" color="muted">
        {t('recovery.explanation')}
      </Text>
      {isError && <Notice tone="danger" message={t('recovery.failed')} />}
      <Button
        variant="secondary"
        label={t('recovery.startEmpty')}
        disabled={isPending}
        onPress={() => mutate()}
      />
    </Card>
  );
}

/** Offers an empty ledger only for a damaged file, which neither a retry nor an update can open. */
export function StartupFailure({
  error,
  onRetry,
}: {
  error: Error;
  onRetry: () => unknown;
}): ReactElement {
  if (isCorruptionError(error)) {
    return (
      <FailureScreen titleKey="recovery.title" messageKey="recovery.message" onRetry={onRetry}>
        <RecoveryCard />
      </FailureScreen>
    );
  }
  const isTooNew = error instanceof LedgerError && error.code === 'schemaTooNew';
  return (
    <FailureScreen
      titleKey={isTooNew ? 'recovery.updateTitle' : undefined}
      messageKey={isTooNew ? 'errors.ledger.schemaTooNew' : 'common.openFailedMessage'}
      onRetry={onRetry}
    />
  );
}

const styles = StyleSheet.create({ card: { alignSelf: 'stretch', marginTop: 18 } });
