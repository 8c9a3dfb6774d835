import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { type PropsWithChildren, useEffect, useState } from 'react';

import { createPhotoUploadQueue, type PhotoUploadQueue } from '../api/photoUploadQueue';
import { PhotoUploadContext } from '../context/PhotoUploadContext';
import { useServices } from '../context/ServicesContext';
import { strings } from '../i18n/en';
import type { ImagePicker } from '../services/imagePicker';
import { joinDetails } from '../utils/text';
import { showToast } from './Toast';

function createQueueWithToasts(queryClient: QueryClient, imagePicker: ImagePicker) {
  const text = strings.gallery.upload;
  const queue: PhotoUploadQueue = createPhotoUploadQueue({
    queryClient,
    imagePicker,
    onBatchEnd({ uploadedCount, failedCount, pointsAwarded }) {
      const message = joinDetails(
        uploadedCount > 0 ? text.added(uploadedCount) : null,
        pointsAwarded > 0 ? text.pointsAwarded(pointsAwarded) : null,
        failedCount > 0 ? text.failed(failedCount) : null,
      );
      const retryAction = {
        label: strings.common.retry,
        onPress: () => queue.retryUploads(queue.getUploads()),
      };
      if (message) showToast(message, { action: failedCount > 0 ? retryAction : undefined });
    },
  });
  return queue;
}

/** Keeps uploads running after the gallery closes, until the member's session ends. */
export function PhotoUploadProvider({ children }: PropsWithChildren) {
  const queryClient = useQueryClient();
  const { imagePicker } = useServices();
  const [queue] = useState(() => createQueueWithToasts(queryClient, imagePicker));

  useEffect(() => queue.cancelUploads, [queue]);

  return <PhotoUploadContext value={queue}>{children}</PhotoUploadContext>;
}
