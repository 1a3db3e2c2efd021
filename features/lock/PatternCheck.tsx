import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useServices } from '../../hooks/useServices';
import { MAXIMUM_FAILURE_COUNT } from '../../lib/lock/lockRecord';
import { MINIMUM_DOT_COUNT, type Pattern } from '../../lib/lock/pattern';
import { useLockStore, verifyPattern } from './lockStore';
import { PatternPrompt, type PatternPromptProps } from './PatternPrompt';
import { useCooldownSeconds } from './useCooldownSeconds';

interface PatternCheckProps extends Pick<
  PatternPromptProps,
  'title' | 'message' | 'onClose' | 'action'
> {
  onVerified: () => void;
}

/** Asks for the current pattern. Without `onClose`, Android Back does nothing. */
export function PatternCheck({ onVerified, ...promptProps }: PatternCheckProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const failureCount = useLockStore((state) => state.record?.failureCount ?? 0);
  const cooldownSeconds = useCooldownSeconds();
  const [isTooShort, setIsTooShort] = useState(false);
  useAndroidBack(() => promptProps.onClose?.());

  async function handleSubmit(pattern: Pattern): Promise<boolean> {
    // A stroke too short to be any pattern is a stray touch and does not count as an attempt.
    const isLongEnough = pattern.length >= MINIMUM_DOT_COUNT;
    setIsTooShort(!isLongEnough);
    const isMatch = isLongEnough && (await verifyPattern(services, pattern));
    if (isMatch) onVerified();
    return isMatch;
  }

  function describeError(): string | null {
    if (cooldownSeconds > 0) return t('lock.cooldown', { seconds: cooldownSeconds });
    if (isTooShort) return t('lock.tooShort', { minimum: MINIMUM_DOT_COUNT });
    if (failureCount === 0 || failureCount === MAXIMUM_FAILURE_COUNT) return null;
    return t('lock.wrongPattern', { count: MAXIMUM_FAILURE_COUNT - failureCount });
  }

  return (
    <PatternPrompt
      {...promptProps}
      error={describeError()}
      isDisabled={cooldownSeconds > 0}
      onSubmit={handleSubmit}
    />
  );
}
