import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PatternCheck } from './PatternCheck';
import { useUnlock } from './useUnlock';

export function LockScreen(): ReactElement {
  const { t } = useTranslation();
  const unlock = useUnlock();
  return (
    <PatternCheck
      title={t('common.appName')}
      message={t('lock.unlockMessage')}
      onVerified={unlock}
    />
  );
}
