import {
  type InfiniteData,
  type QueryClient,
  useInfiniteQuery,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';

import { getImageSource } from './client';
import { getErrorStatus } from './errors';
import { deletePhoto, type EventPhoto, type ImageSize, type ListPhotosResponse } from './generated';
import {
  listPhotosInfiniteOptions,
  listPhotosInfiniteQueryKey,
} from './generated/@tanstack/react-query.gen';
import { invalidateTags } from './cache/invalidateTags';
import { cursorPagination, selectItems } from './pagination';

export function usePhotos(eventId: string) {
  return useInfiniteQuery({
    ...listPhotosInfiniteOptions({ path: { event_id: eventId } }),
    ...cursorPagination,
    select: selectItems,
  });
}

export function getPhotoSource(url: string, size: ImageSize) {
  return getImageSource(`${url}?size=${size}`);
}

export function invalidatePhotos(queryClient: QueryClient): Promise<void> {
  return invalidateTags(queryClient, ['photos', 'points', 'me', 'events']);
}

/** Shows an uploaded photo without refetching every loaded page. */
export function prependCachedPhoto(queryClient: QueryClient, photo: EventPhoto): void {
  queryClient.setQueryData<InfiniteData<ListPhotosResponse>>(
    listPhotosInfiniteQueryKey({ path: { event_id: photo.eventId } }),
    (data) => {
      if (!data || selectItems(data).some(({ id }) => id === photo.id)) return data;
      const pages = data.pages.map((page, index) =>
        index === 0 ? { ...page, items: [photo, ...page.items] } : page,
      );
      return { ...data, pages };
    },
  );
}

async function deletePhotoIfPresent(photoId: string): Promise<void> {
  try {
    await deletePhoto({ path: { photo_id: photoId } });
  } catch (error) {
    if (getErrorStatus(error) !== 404) throw error;
  }
}

export function useDeletePhoto() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: deletePhotoIfPresent,
    onSuccess: () => void invalidatePhotos(queryClient),
  });
}
