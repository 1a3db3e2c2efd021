import type { Documents } from '../../services/documents/documents';
import type { PhotoPicker } from '../../services/photos/createPhotos';
import { resizePhoto } from '../../services/photos/resizePhoto';

export const browserDocuments: Documents = {
  async pick() {
    const file = await chooseFile('');
    if (!file) return null;
    return {
      name: file.name,
      size: file.size,
      async readBytes(range) {
        const part = range ? file.slice(range.offset, range.offset + range.length) : file;
        return new Uint8Array(await part.arrayBuffer());
      },
    };
  },
};

export const pickBrowserPhoto: PhotoPicker = async () => {
  const file = await chooseFile('image/*');
  return file ? readUriBytes(await resizePhoto(URL.createObjectURL(file))) : 'cancelled';
};

export async function readUriBytes(uri: string): Promise<Uint8Array> {
  const response = await fetch(uri);
  return new Uint8Array(await response.arrayBuffer());
}

function chooseFile(accept: string): Promise<File | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}
