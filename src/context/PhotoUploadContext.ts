import { createContext, use, useMemo, useSyncExternalStore } from 'react';

import type { PhotoUpload, PhotoUploadQueue } from '../api/photoUploadQueue';

export const PhotoUploadContext = createContext<PhotoUploadQueue | null>(null);

export function usePhotoUploadQueue(): PhotoUploadQueue {
  const queue = use(PhotoUploadContext);
  if (!queue) throw new Error('usePhotoUploadQueue requires a PhotoUploadContext provider');
  return queue;
}

/** Returns the event's unfinished uploads, newest first like the gallery. */
export function usePhotoUploads(eventId: string): PhotoUpload[] {
  const queue = usePhotoUploadQueue();
  const uploads = useSyncExternalStore(queue.subscribe, queue.getUploads);
  return useMemo(
    () => uploads.filter((upload) => upload.eventId === eventId).reverse(),
    [uploads, eventId],
  );
}

export function useUnfinishedUploadCount(): number {
  const queue = usePhotoUploadQueue();
  return useSyncExternalStore(queue.subscribe, () => queue.getUploads().length);
}
