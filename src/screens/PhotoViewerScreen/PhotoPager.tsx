import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { EventPhoto } from '../../api/generated';
import { fitInside, type Size } from './geometry';
import { PhotoPage } from './PhotoPage';
import { styles } from './styles';
import { usePagerGesture } from './usePagerGesture';

interface PhotoPagerProps {
  photos: EventPhoto[];
  photo: EventPhoto;
  onIndexChange: (index: number) => void;
  onLoadError: () => void;
  onClose: () => void;
}

/** Mounts only the current photo and its neighbours. */
export function PhotoPager({
  photos,
  photo,
  onIndexChange,
  onLoadError,
  onClose,
}: PhotoPagerProps) {
  const [viewport, setViewport] = useState<Size>(useWindowDimensions());
  const index = photos.indexOf(photo);
  const firstIndex = Math.max(0, index - 1);
  const { gesture, transform } = usePagerGesture({
    index,
    count: photos.length,
    viewport,
    content: fitInside(photo, viewport),
    onIndexChange,
    onClose,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
        style={styles.pager}
      >
        {photos.slice(firstIndex, index + 2).map((pagePhoto, offset) => (
          <PhotoPage
            key={pagePhoto.id}
            photo={pagePhoto}
            index={firstIndex + offset}
            isCurrent={pagePhoto === photo}
            width={viewport.width}
            transform={transform}
            onLoadError={onLoadError}
          />
        ))}
      </View>
    </GestureDetector>
  );
}
