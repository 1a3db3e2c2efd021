import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/overlays/toastStore';
import { useServices } from '../../hooks/useServices';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { MINIMUM_DOT_COUNT, type Pattern, serializePattern } from '../../lib/lock/pattern';
import { savePattern } from './lockStore';
import { PatternPrompt } from './PatternPrompt';

export function PatternSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useStackNavigation();
  const [firstPattern, setFirstPattern] = useState<Pattern | null>(null);
  const [error, setError] = useState<string | null>(null);

  function rejectPattern(message: string): false {
    setError(message);
    return false;
  }

  function startStep(pattern: Pattern | null): void {
    setError(null);
    setFirstPattern(pattern);
  }

  async function handleSubmit(pattern: Pattern): Promise<boolean> {
    if (pattern.length < MINIMUM_DOT_COUNT) {
      return rejectPattern(t('lock.tooShort', { minimum: MINIMUM_DOT_COUNT }));
    }
    if (!firstPattern) {
      startStep(pattern);
      return true;
    }
    if (serializePattern(pattern) !== serializePattern(firstPattern)) {
      return rejectPattern(t('lock.setup.mismatch'));
    }
    try {
      await savePattern(services, pattern);
    } catch {
      return rejectPattern(t('lock.setup.saveFailed'));
    }
    showToast({ message: t('lock.setup.saved'), tone: 'success' });
    navigation.goBack();
    return true;
  }

  return (
    <PatternPrompt
      title={t(firstPattern ? 'lock.setup.repeatTitle' : 'lock.setup.title')}
      message={
        firstPattern
          ? t('lock.setup.repeatMessage')
          : t('lock.setup.message', { minimum: MINIMUM_DOT_COUNT })
      }
      error={error}
      onSubmit={handleSubmit}
      onClose={() => navigation.goBack()}
      action={
        firstPattern
          ? { label: t('lock.setup.startAgain'), onPress: () => startStep(null) }
          : undefined
      }
    />
  );
}
