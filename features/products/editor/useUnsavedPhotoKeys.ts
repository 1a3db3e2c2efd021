import { useEffect, useState } from 'react';

import { useServices } from '../../../hooks/useServices';

/**
 * Returns the set of photos that were picked in an editor and not saved. The files of the keys that
 * it holds when the editor closes are deleted.
 */
export function useUnsavedPhotoKeys(): Set<string> {
  const { files, photos } = useServices();
  const [photoKeys] = useState(() => new Set<string>());
  useEffect(
    () => () => {
      // A failed deletion only leaves an unused file, which the seller cannot act on.
      void Promise.allSettled(Array.from(photoKeys, (key) => files.delete(photos.getPath(key))));
    },
    [files, photos, photoKeys],
  );
  return photoKeys;
}
