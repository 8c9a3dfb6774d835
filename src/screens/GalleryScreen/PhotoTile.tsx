import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { EventPhoto } from '../../api/generated';
import { getPhotoSource } from '../../api/photos';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { strings } from '../../i18n/en';
import { useStyles } from './styles';

const FADE_DURATION_MS = 150;

export function PhotoTile({ photo }: { photo: EventPhoto }) {
  const styles = useStyles();
  const navigation = useNavigation();
  // A new source object can replay the fade on each render.
  const source = useMemo(() => getPhotoSource(photo.url, 'thumbnail'), [photo.url]);

  return (
    <View style={styles.cell}>
      <Touchable
        aria-label={strings.gallery.photoLabel(photo.uploader.name)}
        onPress={() =>
          navigation.navigate('PhotoViewer', { eventId: photo.eventId, photoId: photo.id })
        }
        style={styles.tile}
      >
        <Icon name="image-outline" color="inputBorder" />
        <Image
          accessibilityLabel=""
          source={source}
          recyclingKey={photo.id}
          transition={FADE_DURATION_MS}
          style={StyleSheet.absoluteFill}
        />
      </Touchable>
    </View>
  );
}
