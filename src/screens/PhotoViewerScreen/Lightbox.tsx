import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { EventPhoto } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { LightStatusBar } from '../../components/LightStatusBar';
import { Touchable } from '../../components/Touchable';
import { strings } from '../../i18n/en';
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

  function selectIndex(nextIndex: number) {
    const nextPhoto = photos[nextIndex];
    if (nextPhoto) onSelect(nextPhoto);
  }

  return (
    <View style={[styles.lightbox, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <LightStatusBar />
      <View style={styles.header}>
        <IconButton
          icon="close"
          label={strings.common.close}
          variant="overlay"
          onPress={pagerProps.onClose}
        />
        <AppText role="heading" aria-live="polite" variant="rowTitle" color="white">
          {text.position(index + 1, photos.length, hasMore)}
        </AppText>
        <PhotoActions photo={photo} onPhotoRemoved={pagerProps.onClose} />
      </View>
      <PhotoPager photos={photos} photo={photo} onIndexChange={selectIndex} {...pagerProps} />
      <View style={styles.footer}>
        <UploaderCredit photo={photo} />
        <StepButton
          icon="chevron-back"
          label={text.previous}
          isDisabled={index === 0}
          onPress={() => selectIndex(index - 1)}
        />
        <StepButton
          icon="chevron-forward"
          label={text.next}
          isDisabled={index === photos.length - 1}
          onPress={() => selectIndex(index + 1)}
        />
      </View>
    </View>
  );
}

interface StepButtonProps {
  icon: IconName;
  label: string;
  isDisabled: boolean;
  onPress: () => void;
}

function StepButton({ icon, label, isDisabled, onPress }: StepButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.stepButton, isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={20} color="white" />
    </Touchable>
  );
}
