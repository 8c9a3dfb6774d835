import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { EventPhoto } from '../../api/generated';
import { getPhotoSource } from '../../api/photos';
import { Button } from '../../components/Button';
import { strings } from '../../i18n/en';
import { styles } from './styles';
import type { PagerTransform } from './usePagerGesture';

const PAGE_GAP = 16;

interface PhotoPageProps {
  photo: EventPhoto;
  index: number;
  isCurrent: boolean;
  width: number;
  transform: PagerTransform;
  onLoadError: () => void;
}

export function PhotoPage(props: PhotoPageProps) {
  const { photo, index, isCurrent, width, transform, onLoadError } = props;
  const { position, scale, offset } = transform;
  const thumbnailSource = getPhotoSource(photo.url, 'thumbnail');
  const fullSource = getPhotoSource(photo.url, 'full');
  const [hasFailed, setHasFailed] = useState(false);

  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = isCurrent ? offset.get() : { x: 0, y: 0 };
    return {
      transform: [
        { translateX: (index - position.get()) * (width + PAGE_GAP) + x },
        { translateY: y },
        { scale: isCurrent ? scale.get() : 1 },
      ],
    };
  });

  function handleLoadError() {
    setHasFailed(true);
    onLoadError();
  }

  return (
    <Animated.View aria-hidden={!isCurrent} style={[styles.page, animatedStyle]}>
      <View
        accessible
        role="img"
        aria-label={strings.gallery.photoLabel(photo.uploader.name)}
        style={StyleSheet.absoluteFill}
      >
        <Image
          accessibilityLabel=""
          source={thumbnailSource}
          contentFit="contain"
          style={styles.image}
        />
        {!hasFailed && (
          // Downscaling to the view's size would blur the photo when it is zoomed.
          <Image
            testID="full-size-photo"
            accessibilityLabel=""
            source={fullSource}
            contentFit="contain"
            allowDownscaling={false}
            onError={handleLoadError}
            style={styles.image}
          />
        )}
      </View>
      {hasFailed && isCurrent && (
        <Button
          label={strings.gallery.viewer.loadFailed}
          icon="refresh"
          variant="overlay"
          isCompact
          onPress={() => setHasFailed(false)}
        />
      )}
    </Animated.View>
  );
}
