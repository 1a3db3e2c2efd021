import { getStringAsync, setStringAsync } from 'expo-clipboard';

import type { Clipboard } from './clipboard';

export const deviceClipboard: Clipboard = {
  async copy(text) {
    await setStringAsync(text);
  },
  paste: () => getStringAsync(),
};
