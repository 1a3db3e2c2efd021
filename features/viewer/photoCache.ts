import type { QueryClient, UseQueryOptions } from '@tanstack/react-query';

import type { Database } from '../../lib/database/database';
import type { SharedPriceList } from '../../lib/priceLists/priceList';
import { listViewedPhotos, type ListPhoto } from '../../lib/priceLists/viewedLists';
import { ApiError } from '../../services/api/apiError';
import type { Services } from '../../services/services';

export const VIEWER_PHOTO_DIRECTORY = 'documents/viewer';

const PHOTO_KEY = 'viewerPhoto';

type PhotoServices = Pick<Services, 'files' | 'priceLists'>;

function buildFileName({ code, photoKey }: ListPhoto): string {
  return `${code}-${photoKey}`;
}

/** Downloads the photo unless this phone has it. The data is the URI of its file. */
export function buildPhotoQuery(
  { files, priceLists }: PhotoServices,
  photo: ListPhoto,
): UseQueryOptions<string> {
  const fileName = buildFileName(photo);
  const path = `${VIEWER_PHOTO_DIRECTORY}/${fileName}` as const;
  return {
    queryKey: [PHOTO_KEY, fileName],
    async queryFn() {
      if (!(await files.exists(path)))
        await priceLists.downloadPhoto(photo.code, photo.photoKey, path);
      return files.getUri(path);
    },
    staleTime: Infinity,
  };
}

/** Stores every photo for offline use, one at a time so that visible rows load first. Never rejects. */
export async function prefetchPhotos(
  queryClient: QueryClient,
  services: PhotoServices,
  { code, items }: Pick<SharedPriceList, 'code' | 'items'>,
  signal: AbortSignal,
): Promise<void> {
  // `exists` is synchronous on a phone, so one listing replaces a check per stored photo.
  const storedNames = new Set(await services.files.list(VIEWER_PHOTO_DIRECTORY).catch(() => []));
  for (const photoKey of items.flatMap((item) => item.photoKey ?? [])) {
    if (signal.aborted) return;
    if (storedNames.has(buildFileName({ code, photoKey }))) continue;
    try {
      await queryClient.fetchQuery(buildPhotoQuery(services, { code, photoKey }));
    } catch (error) {
      // Only a 404 is particular to one photo.
      if (!(error instanceof ApiError && error.status === 404)) return;
    }
  }
}

/** Deletes the photos that no stored list shows. */
export async function prunePhotos(
  queryClient: QueryClient,
  { files }: PhotoServices,
  database: Database,
): Promise<void> {
  const fileNames = await files.list(VIEWER_PHOTO_DIRECTORY);
  if (fileNames.length === 0) return;
  const usedNames = new Set((await listViewedPhotos(database)).map(buildFileName));
  // A download in progress has this suffix.
  const unusedNames = new Set(
    fileNames.filter((name) => !usedNames.has(name.replace(/\.partial$/, ''))),
  );
  queryClient.removeQueries({
    queryKey: [PHOTO_KEY],
    predicate: ({ queryKey }) => unusedNames.has(String(queryKey[1])),
  });
  for (const name of unusedNames) await files.delete(`${VIEWER_PHOTO_DIRECTORY}/${name}`);
}
