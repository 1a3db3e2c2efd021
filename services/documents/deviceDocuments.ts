import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { readFileBytes } from '../files/deviceFiles';
import type { Documents } from './documents';

export const deviceDocuments: Documents = {
  async pick() {
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    // Some Android providers omit `asset.size`, so the cached copy is measured.
    return { name: asset.name, size: file.size, readBytes: (range) => readFileBytes(file, range) };
  },
};
