import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '../components/overlays/dialogStore';

/**
 * Asks before a screen with unsaved input is left by any means. Call the returned `allowLeaving`
 * after a successful save, before navigating away.
 */
export function useDiscardGuard(isDirty: boolean): { allowLeaving: () => void } {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const shouldLeave =
      isLeavingAllowed.current ||
      (await requestConfirmation({
        icon: 'create-outline',
        tone: 'danger',
        title: t('common.discardTitle'),
        message: t('common.discardMessage'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
      }));
    if (shouldLeave) navigation.dispatch(data.action);
  });

  return {
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
  };
}
