import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ForgotPatternScreen } from './ForgotPatternScreen';
import { PatternCheck } from './PatternCheck';
import { useUnlock } from './useUnlock';

export function LockScreen(): ReactElement {
  const { t } = useTranslation();
  const unlock = useUnlock();
  const [isForgotten, setIsForgotten] = useState(false);

  if (isForgotten) return <ForgotPatternScreen onBack={() => setIsForgotten(false)} />;
  return (
    <PatternCheck
      title={t('common.appName')}
      message={t('lock.unlockMessage')}
      onVerified={unlock}
      action={{ label: t('lock.forgot.link'), onPress: () => setIsForgotten(true) }}
    />
  );
}
