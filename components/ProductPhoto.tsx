import type { ReactElement } from 'react';

import { usePhotoRevision } from '../hooks/usePhotoRevision';
import { useServices } from '../hooks/useServices';
import { Thumbnail } from './Tile';

interface ProductPhotoProps {
  name: string;
  photoKey: string | null | undefined;
  size?: number;
}

/** The thumbnail of a photo that is stored on this phone. */
export function ProductPhoto({ name, photoKey, size }: ProductPhotoProps): ReactElement {
  const { photos } = useServices();
  const revision = usePhotoRevision(photoKey);
  return (
    <Thumbnail
      key={revision}
      name={name}
      uri={photoKey ? photos.getUri(photoKey) : null}
      size={size}
    />
  );
}
