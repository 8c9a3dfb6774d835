import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import type { PhotoUpload } from '../../api/photoUploadQueue';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Touchable } from '../../components/Touchable';
import { usePhotoUploadQueue } from '../../context/PhotoUploadContext';
import { strings } from '../../i18n/en';
import { maxFontScales } from '../../styles/typography';
import { useStyles } from './styles';

const text = strings.gallery.upload;

export function UploadTile({ upload }: { upload: PhotoUpload }) {
  const styles = useStyles();
  const queue = usePhotoUploadQueue();

  return (
    <View style={styles.cell}>
      <View style={styles.tile}>
        <Image
          accessibilityLabel=""
          source={upload.image}
          recyclingKey={upload.uploadId}
          style={StyleSheet.absoluteFill}
        />
        {upload.status === 'failed' ? (
          <Touchable
            aria-label={text.retry}
            onPress={() => queue.retryUploads([upload])}
            style={styles.overlay}
          >
            <View style={styles.retryLabel}>
              <Icon name="refresh" size={16} color="white" />
              <AppText variant="label" color="white" maxFontSizeMultiplier={maxFontScales.compact}>
                {strings.common.retry}
              </AppText>
            </View>
          </Touchable>
        ) : (
          <UploadProgress upload={upload} />
        )}
        {upload.status !== 'uploading' && (
          <Touchable
            aria-label={text.discard}
            onPress={() => queue.removeUpload(upload.uploadId)}
            style={styles.discard}
          >
            <Icon name="close-circle" color="white" />
          </Touchable>
        )}
      </View>
    </View>
  );
}

function UploadProgress({ upload }: { upload: PhotoUpload }) {
  const styles = useStyles();
  const percent = Math.round(upload.progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={text.progressLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.overlay}
    >
      <AppText variant="label" color="white" maxFontSizeMultiplier={maxFontScales.compact}>
        {upload.status === 'queued' ? text.waiting : text.percent(percent)}
      </AppText>
      <ProgressBar fraction={upload.progress} isOnScrim />
    </View>
  );
}
