import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmDiscarding } from '../components/overlays/confirmDiscarding';

/**
 * Asks before a screen with unsaved input is left by any means; `confirmLeaving` replaces the
 * default question. Call `allowLeaving` after a successful save, before navigating away.
 */
export function useDiscardGuard(
  isDirty: boolean,
  confirmLeaving?: () => Promise<boolean>,
): { allowLeaving: () => void } {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isLeavingAllowed.current || (await (confirmLeaving?.() ?? confirmDiscarding(t)))) {
      navigation.dispatch(data.action);
    }
  });

  return {
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
  };
}
