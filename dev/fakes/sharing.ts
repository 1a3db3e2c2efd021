import type { FileStore } from '../../services/files/files';
import type { Sharing } from '../../services/sharing/sharing';

export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface FakeSharing extends Sharing {
  sharedTexts: string[];
  sharedFiles: SharedFile[];
}

export function createFakeSharing(
  files: FileStore,
  onShare?: (content: string | SharedFile) => void,
): FakeSharing {
  const sharedTexts: string[] = [];
  const sharedFiles: SharedFile[] = [];
  return {
    sharedTexts,
    sharedFiles,
    async shareText(text) {
      sharedTexts.push(text);
      onShare?.(text);
    },
    async shareFile(path, { mimeType }) {
      const name = path.slice(path.lastIndexOf('/') + 1);
      const file = { name, mimeType, bytes: await files.readBytes(path) };
      sharedFiles.push(file);
      onShare?.(file);
    },
  };
}
