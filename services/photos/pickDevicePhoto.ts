import { File } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { PhotoPicker } from './createPhotos';
import { resizePhoto } from './resizePhoto';

export const pickDevicePhoto: PhotoPicker = async (source) => {
  // The system library picker runs in its own process and needs no permission.
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
    return 'permissionDenied';
  }
  const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const asset = (await launchPicker({ mediaTypes: 'images' })).assets?.[0];
  if (!asset) return 'cancelled';

  const resizedFile = new File(await resizePhoto(asset.uri));
  const bytes = await resizedFile.bytes();
  resizedFile.delete();
  return bytes;
};
