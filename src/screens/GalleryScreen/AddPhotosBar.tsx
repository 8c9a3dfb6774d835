import { useState } from 'react';

import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { showToast } from '../../components/Toast';
import { usePhotoUploadQueue } from '../../context/PhotoUploadContext';
import { useServices } from '../../context/ServicesContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { strings } from '../../i18n/en';

const MAX_PICKED_IMAGE_COUNT = 10;

export function AddPhotosBar({ eventId, onAdd }: { eventId: string; onAdd: () => void }) {
  const { imagePicker } = useServices();
  const queue = usePhotoUploadQueue();
  const isOnline = useIsOnline();
  const [isPicking, setIsPicking] = useState(false);

  async function pickImages() {
    setIsPicking(true);
    try {
      const images = await imagePicker.pickImages(MAX_PICKED_IMAGE_COUNT);
      queue.addImages(eventId, images);
      if (images.length > 0) onAdd();
    } catch {
      showToast(strings.gallery.pickerFailed);
    }
    setIsPicking(false);
  }

  return (
    <BottomBar>
      <Button
        label={strings.gallery.addPhotos}
        icon="add"
        isDisabled={!isOnline}
        isLoading={isPicking}
        onPress={() => void pickImages()}
      />
    </BottomBar>
  );
}
