import type { Clipboard } from '../../services/clipboard/clipboard';
import type { FilePath, FileStore } from '../../services/files/files';
import type { Haptics } from '../../services/haptics/haptics';
import type { Links } from '../../services/links/links';
import type { ScreenPrivacy } from '../../services/screenPrivacy/screenPrivacy';
import type { KeyValueStore } from '../../services/storage/keyValueStore';
import type { ViewCapture } from '../../services/viewCapture/viewCapture';

const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];

export function createFakeKeyValueStore(): KeyValueStore & { items: Map<string, string> } {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

export function createFakeClipboard(): Clipboard & { text: string } {
  const clipboard = {
    text: '',
    async copy(text: string): Promise<void> {
      clipboard.text = text;
    },
    paste: async (): Promise<string> => clipboard.text,
  };
  return clipboard;
}

export function createFakeHaptics(): Haptics & { events: (keyof Haptics)[] } {
  const events: (keyof Haptics)[] = [];
  return {
    events,
    tap: () => void events.push('tap'),
    success: () => void events.push('success'),
    error: () => void events.push('error'),
  };
}

export function createFakeLinks(): Links & { openedUrls: string[]; settingsOpenCount: number } {
  const links = {
    openedUrls: [] as string[],
    settingsOpenCount: 0,
    openUrl: async (url: string): Promise<void> => void links.openedUrls.push(url),
    async openSystemSettings(): Promise<void> {
      links.settingsOpenCount += 1;
    },
  };
  return links;
}

export function createFakeScreenPrivacy(): ScreenPrivacy & { isEnabled: boolean } {
  const screenPrivacy = {
    isEnabled: false,
    async setEnabled(isEnabled: boolean): Promise<void> {
      screenPrivacy.isEnabled = isEnabled;
    },
  };
  return screenPrivacy;
}

export function createFakeViewCapture(
  files: FileStore,
): ViewCapture & { capturedPaths: FilePath[] } {
  const capturedPaths: FilePath[] = [];
  return {
    capturedPaths,
    async capture(_view, path) {
      await files.writeBytes(path, new Uint8Array(PNG_SIGNATURE));
      capturedPaths.push(path);
    },
  };
}
