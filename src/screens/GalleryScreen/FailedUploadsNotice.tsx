import { isAxiosError } from 'axios';

import { getErrorMessage } from '../../api/errors';
import type { PhotoUpload } from '../../api/photoUploadQueue';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { usePhotoUploadQueue } from '../../context/PhotoUploadContext';
import { strings } from '../../i18n/en';
import { ImageTooLargeError } from '../../services/imagePicker';

const text = strings.gallery.upload;

function getUploadErrorMessage(error: unknown): string {
  if (error instanceof ImageTooLargeError) return text.tooLarge;
  // Any other error without a request comes from decoding the picked file.
  if (!isAxiosError(error)) return text.unreadable;
  return getErrorMessage(error, {
    image_too_large: text.tooLarge,
    unsupported_image: text.unreadable,
    uploads_not_open: text.windowClosed,
    uploads_closed: text.windowClosed,
    photo_limit_reached: text.limitReached,
  });
}

export function FailedUploadsNotice({ uploads }: { uploads: PhotoUpload[] }) {
  const queue = usePhotoUploadQueue();
  const failedUploads = uploads.filter(({ status }) => status === 'failed');
  if (failedUploads.length === 0) return null;

  const messages = new Set(failedUploads.map(({ error }) => getUploadErrorMessage(error)));
  return (
    <Notice
      tone="danger"
      icon="alert-circle"
      title={text.failed(failedUploads.length)}
      message={[...messages].join('\n')}
      trailing={
        failedUploads.length > 1 && (
          <IconButton
            icon="refresh"
            label={text.retryAll}
            onPress={() => queue.retryUploads(failedUploads)}
          />
        )
      }
    />
  );
}
