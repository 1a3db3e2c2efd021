import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { EmptyState } from '../../components/states/EmptyState';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useLanguage } from '../../hooks/useLanguage';
import { useServices } from '../../hooks/useServices';
import { maskEmail } from '../../lib/lock/maskEmail';
import { CodeEntry } from '../account/CodeEntry';
import { describeApiError } from '../account/describeApiError';
import { useSession } from '../account/useSession';
import { cancelTask } from '../backup/backupStore';
import { PatternResetStatus } from './PatternResetStatus';
import { useBackgroundTimeout } from './useBackgroundTimeout';
import { usePatternReset } from './usePatternReset';

/** Drawn in the lock's layer, above the dialogs and toasts, so it shows every message itself. */
export function ForgotPatternScreen({ onBack }: { onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  const email = useSession((session) => session.email);

  function handleBack(): void {
    void cancelTask();
    onBack();
  }
  useAndroidBack(handleBack);

  return (
    <ScrollScreen title={t('lock.forgot.title')} onLeadingPress={handleBack}>
      {email === null ? (
        <EmptyState
          icon="lock-closed-outline"
          tone="warning"
          title={t('lock.forgot.unavailableTitle')}
          message={t('lock.forgot.unavailableMessage')}
          action={{ label: t('lock.forgot.backToLock'), onPress: onBack }}
        />
      ) : (
        <EmailRecovery email={email} onExpired={handleBack} />
      )}
    </ScrollScreen>
  );
}

/** A stored session proves nothing here: only a new code sent to `email` starts the reset. */
function EmailRecovery({
  email,
  onExpired,
}: {
  email: string;
  onExpired: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { backup } = useServices();
  const language = useLanguage();
  const reset = usePatternReset();
  const codeRequest = useMutation({ mutationFn: () => backup.requestCode(email, language) });
  // A verified code opens the ledger as the pattern does, so it expires in the background too.
  useBackgroundTimeout(() => {
    if (!reset.isIdle) onExpired();
  });

  if (!reset.isIdle) return <PatternResetStatus reset={reset} />;
  if (codeRequest.isSuccess) {
    return (
      <Card gap={14}>
        <ListRow
          icon="mail-unread-outline"
          tone="info"
          title={maskEmail(email)}
          subtitle={t('account.code.sentTo')}
        />
        <CodeEntry email={email} onSignedIn={() => reset.mutate('restoreBackup')} />
      </Card>
    );
  }
  return (
    <>
      {codeRequest.isError && (
        <Notice tone="danger" message={describeApiError(codeRequest.error, t)} />
      )}
      <Card>
        <EmptyState
          icon="mail-outline"
          title={t('lock.forgot.introTitle')}
          message={t('lock.forgot.introMessage', { email: maskEmail(email) })}
          action={{
            label: t('lock.forgot.sendCode'),
            // The notice above shows a failure; the promise only keeps the button busy.
            onPress: () => Promise.allSettled([codeRequest.mutateAsync()]),
          }}
        />
      </Card>
      <Notice message={t('lock.forgot.undoNotice')} />
    </>
  );
}
