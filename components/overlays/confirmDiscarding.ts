import type { TFunction } from 'i18next';

import { requestConfirmation } from './dialogStore';

/** Asks whether typed input may be dropped. */
export function confirmDiscarding(t: TFunction): Promise<boolean> {
  return requestConfirmation({
    icon: 'create-outline',
    tone: 'danger',
    title: t('common.discardTitle'),
    message: t('common.discardMessage'),
    confirmLabel: t('common.discard'),
    cancelLabel: t('common.keepEditing'),
  });
}
