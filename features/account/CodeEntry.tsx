import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Column, Row } from '../../components/layout/Stack';
import { LinkButton } from '../../components/LinkButton';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useLanguage } from '../../hooks/useLanguage';
import { useServices } from '../../hooks/useServices';
import { CODE_LENGTH, extractCode } from '../../lib/backup/signInInput';
import { ApiError } from '../../services/api/apiError';
import { CodeField } from './CodeField';
import { describeApiError } from './describeApiError';
import { useCountdown } from './useCountdown';
import { saveSession } from './useSession';

const RESEND_DELAY_SECONDS = 60;

interface CodeEntryProps {
  /** The address to which a code has just been sent. */
  email: string;
  /** Runs once the server has accepted a code and the new session is stored. */
  onSignedIn: () => unknown;
}

/** The second step of signing in. The sixth digit submits the code. */
export function CodeEntry({ email, onSignedIn }: CodeEntryProps): ReactElement {
  const { backup, clipboard, haptics, secureStore } = useServices();
  const { t } = useTranslation();
  const language = useLanguage();
  const { remainingSeconds, restart } = useCountdown(RESEND_DELAY_SECONDS);
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();

  const verification = useMutation({
    async mutationFn(completeCode: string) {
      const token = await backup.verifyCode(email, completeCode);
      await saveSession(secureStore, { status: 'signedIn', email, token });
    },
    onSuccess() {
      haptics.success();
      return onSignedIn();
    },
    onError(cause) {
      haptics.error();
      if (cause instanceof ApiError && cause.code === 'invalid_code') setCode('');
      setError(describeApiError(cause, t));
    },
  });

  const resending = useMutation({
    mutationFn: () => backup.requestCode(email, language),
    onSuccess() {
      restart();
      setCode('');
      setError(undefined);
    },
    onError: (cause) => setError(describeApiError(cause, t)),
  });

  function changeCode(nextCode: string): void {
    if (verification.isPending || nextCode === code) return;
    setCode(nextCode);
    setError(undefined);
    if (nextCode.length === CODE_LENGTH) verification.mutate(nextCode);
  }

  async function pasteCode(): Promise<void> {
    const pastedCode = extractCode(await clipboard.paste());
    if (pastedCode.length === CODE_LENGTH) changeCode(pastedCode);
    else setError(t('account.code.nothingToPaste'));
  }

  return (
    <Column gap={14}>
      <CodeField code={code} error={error} onChange={changeCode} />
      <Row justify="space-between" wrap style={styles.links}>
        <LinkButton label={t('account.code.paste')} icon="clipboard-outline" onPress={pasteCode} />
        {remainingSeconds > 0 || resending.isPending ? (
          <Text variant="detail" color="muted">
            {resending.isPending
              ? t('account.code.sending')
              : t('account.code.resendIn', { seconds: remainingSeconds })}
          </Text>
        ) : (
          <LinkButton label={t('account.code.resend')} onPress={() => resending.mutate()} />
        )}
      </Row>
      {resending.isSuccess && !error && (
        <Notice tone="success" message={t('account.code.resent')} />
      )}
      <Button
        label={t(verification.isPending ? 'account.code.checking' : 'account.code.submit')}
        disabled={code.length < CODE_LENGTH || verification.isPending}
        onPress={() => verification.mutate(code)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ links: { minHeight: 22 } });
