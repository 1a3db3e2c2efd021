import { useTranslation } from 'react-i18next';

import { showToast } from '../components/overlays/toastStore';
import { useServices } from './useServices';

/** Returns a function that copies text to the clipboard and confirms it. */
export function useCopyText(): (text: string) => Promise<void> {
  const { clipboard, haptics } = useServices();
  const { t } = useTranslation();
  return async (text) => {
    await clipboard.copy(text);
    haptics.tap();
    showToast({ message: t('common.copied') });
  };
}
