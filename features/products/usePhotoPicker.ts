import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '../../components/overlays/dialogStore';
import { showMenu, type MenuItem } from '../../components/overlays/menuStore';
import { showToast } from '../../components/overlays/toastStore';
import { useServices } from '../../hooks/useServices';
import type { PhotoSource } from '../../services/photos/photos';

export interface PhotoRequest {
  title: string;
  /** The current photo. The menu offers Remove only when there is one. */
  photoKey: string | null;
  /** Receives the key of the stored photo, or null for Remove. */
  onChange: (photoKey: string | null) => unknown;
}

/** Returns a function that opens the camera, library and remove menu. */
export function usePhotoPicker(): (request: PhotoRequest) => void {
  const { photos, links } = useServices();
  const { t } = useTranslation();

  async function offerSystemSettings(source: PhotoSource): Promise<void> {
    const shouldOpenSettings = await requestConfirmation({
      icon: 'lock-closed-outline',
      tone: 'warning',
      title: t(`products.photo.denied.${source}`),
      message: t('products.photo.deniedMessage'),
      confirmLabel: t('products.photo.openSettings'),
    });
    if (shouldOpenSettings) await links.openSystemSettings();
  }

  async function pickPhoto(source: PhotoSource, onChange: PhotoRequest['onChange']): Promise<void> {
    try {
      const result = await photos.pick(source);
      if (result.status === 'picked') onChange(result.key);
      if (result.status === 'permissionDenied') await offerSystemSettings(source);
    } catch {
      showToast({ tone: 'danger', message: t('products.photo.failed') });
    }
  }

  return ({ title, photoKey, onChange }) => {
    const items: MenuItem[] = [
      {
        label: t('products.photo.camera'),
        icon: 'camera-outline',
        tone: 'info',
        onPress: () => pickPhoto('camera', onChange),
      },
      {
        label: t('products.photo.library'),
        icon: 'images-outline',
        onPress: () => pickPhoto('library', onChange),
      },
    ];
    if (photoKey !== null) {
      items.push({
        label: t('products.photo.remove'),
        icon: 'trash-outline',
        tone: 'danger',
        onPress: () => onChange(null),
      });
    }
    showMenu({ title, items });
  };
}
