import { useEffect, useState } from 'react';

const listeners = new Set<(photoKey: string) => void>();

export function notifyPhotoDownloaded(photoKey: string): void {
  listeners.forEach((listener) => listener(photoKey));
}

/**
 * Returns a number that changes when the file of `photoKey` arrives. Use it as the React key of the
 * image, because expo-image does not load a URI again after it has failed.
 */
export function usePhotoRevision(photoKey: string | null | undefined): number {
  const [revision, setRevision] = useState(0);
  useEffect(() => {
    function handleDownload(downloadedKey: string): void {
      if (downloadedKey === photoKey) setRevision((previous) => previous + 1);
    }
    listeners.add(handleDownload);
    return () => void listeners.delete(handleDownload);
  }, [photoKey]);
  return revision;
}
