import type { QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import type { ImagePicker, PickedImage } from '../services/imagePicker';
import { uploadPhoto } from './generated';
import { createUploadOptions } from './multipart';
import { invalidatePhotos, prependCachedPhoto } from './photos';

export interface PhotoUpload {
  /** Kept across retries, so that the server stores one photo even if a response was lost. */
  uploadId: string;
  eventId: string;
  image: PickedImage;
  status: 'queued' | 'uploading' | 'failed';
  /** The fraction of the request body that was sent. */
  progress: number;
  error: unknown;
}

interface BatchResult {
  uploadedCount: number;
  failedCount: number;
  pointsAwarded: number;
}

interface QueueOptions {
  queryClient: QueryClient;
  imagePicker: ImagePicker;
  /** Called when no queued upload is left. */
  onBatchEnd: (result: BatchResult) => void;
}

export type PhotoUploadQueue = ReturnType<typeof createPhotoUploadQueue>;

const QUEUED = { status: 'queued', progress: 0, error: null } as const;

/** Uploads one photo at a time, which bounds the memory that decoding takes. */
export function createPhotoUploadQueue({ queryClient, imagePicker, onBatchEnd }: QueueOptions) {
  const listeners = new Set<() => void>();
  let uploads: PhotoUpload[] = [];
  let activeBatch: AbortController | null = null;

  function setUploads(nextUploads: PhotoUpload[]) {
    uploads = nextUploads;
    listeners.forEach((listener) => listener());
  }

  function updateUpload(uploadId: string, changes: Partial<PhotoUpload>) {
    setUploads(
      uploads.map((item) => (item.uploadId === uploadId ? { ...item, ...changes } : item)),
    );
  }

  function removeUpload(uploadId: string) {
    const upload = uploads.find((item) => item.uploadId === uploadId);
    if (!upload) return;
    setUploads(uploads.filter((item) => item !== upload));
    imagePicker.deleteFile(upload.image);
  }

  const findQueuedUpload = () => uploads.find(({ status }) => status === 'queued');

  async function sendUpload({ uploadId, eventId, image }: PhotoUpload, signal: AbortSignal) {
    updateUpload(uploadId, { status: 'uploading' });
    const file = await imagePicker.prepareUpload(image);
    const { data: photo } = await uploadPhoto({
      path: { event_id: eventId },
      ...createUploadOptions({ file, uploadId }),
      signal,
      // React Native reports more bytes sent than the total on some platforms.
      onUploadProgress: ({ progress = 0 }) =>
        updateUpload(uploadId, { progress: Math.min(progress, 1) }),
    }).finally(() => imagePicker.deleteFile(file));
    prependCachedPhoto(queryClient, photo);
    removeUpload(uploadId);
    return photo;
  }

  async function runBatch() {
    if (activeBatch || !findQueuedUpload()) return;
    activeBatch = new AbortController();
    const { signal } = activeBatch;
    const result = { uploadedCount: 0, failedCount: 0, pointsAwarded: 0 };

    for (let upload = findQueuedUpload(); upload; upload = findQueuedUpload()) {
      try {
        const photo = await sendUpload(upload, signal);
        result.uploadedCount += 1;
        result.pointsAwarded += photo.pointsAwarded;
      } catch (error) {
        updateUpload(upload.uploadId, { status: 'failed', error });
      }
    }

    activeBatch = null;
    if (signal.aborted) return;
    void invalidatePhotos(queryClient);
    onBatchEnd({ ...result, failedCount: uploads.length });
  }

  return {
    getUploads: () => uploads,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    addImages(eventId: string, images: PickedImage[]) {
      const added = images.map((image) => ({ uploadId: randomUUID(), eventId, image, ...QUEUED }));
      setUploads([...uploads, ...added]);
      void runBatch();
    },
    retryUploads(selection: PhotoUpload[]) {
      for (const { uploadId, status } of selection) {
        if (status === 'failed') updateUpload(uploadId, QUEUED);
      }
      void runBatch();
    },
    removeUpload,
    cancelUploads() {
      setUploads([]);
      activeBatch?.abort();
    },
  };
}
