import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { EventPhoto } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { LightStatusBar } from '../../components/LightStatusBar';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { strings } from '../../i18n/en';
import { joinDetails } from '../../utils/text';
import { LightboxButton } from './LightboxButton';
import { PhotoActions } from './PhotoActions';
import { PhotoPager } from './PhotoPager';
import { styles } from './styles';
import { UploaderCredit } from './UploaderCredit';

interface LightboxProps {
  photos: EventPhoto[];
  photo: EventPhoto;
  hasMore: boolean;
  onSelect: (photo: EventPhoto) => void;
  onLoadError: () => void;
  onClose: () => void;
}

export function Lightbox({ photos, photo, hasMore, onSelect, ...pagerProps }: LightboxProps) {
  const insets = useSafeAreaInsets();
  const index = photos.indexOf(photo);
  const text = strings.gallery.viewer;
  const positionLabel = text.position(index + 1, photos.length, hasMore);
  useAnnouncement(joinDetails(positionLabel, strings.gallery.photoLabel(photo.uploader.name)));

  function selectIndex(nextIndex: number) {
    const nextPhoto = photos[nextIndex];
    if (nextPhoto) onSelect(nextPhoto);
  }

  return (
    <View
      onAccessibilityEscape={pagerProps.onClose}
      style={[styles.lightbox, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <LightStatusBar />
      <View style={styles.header}>
        <LightboxButton icon="close" label={strings.common.close} onPress={pagerProps.onClose} />
        <AppText role="heading" variant="rowTitle" color="white">
          {positionLabel}
        </AppText>
        <PhotoActions photo={photo} onPhotoRemoved={pagerProps.onClose} />
      </View>
      <PhotoPager photos={photos} photo={photo} onIndexChange={selectIndex} {...pagerProps} />
      <View style={styles.footer}>
        <UploaderCredit photo={photo} />
        <LightboxButton
          icon="chevron-back"
          label={text.previous}
          isDisabled={index === 0}
          onPress={() => selectIndex(index - 1)}
        />
        <LightboxButton
          icon="chevron-forward"
          label={text.next}
          isDisabled={index === photos.length - 1}
          onPress={() => selectIndex(index + 1)}
        />
      </View>
    </View>
  );
}
