import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { deviceFiles } from '../files/deviceFiles';
import type { Sharing } from './sharing';

export const deviceSharing: Sharing = {
  // expo-sharing shares files only.
  async shareText(text) {
    await Share.share({ message: text });
  },
  shareFile: (path, { mimeType, title }) =>
    shareAsync(deviceFiles.getUri(path), { mimeType, dialogTitle: title }),
};
