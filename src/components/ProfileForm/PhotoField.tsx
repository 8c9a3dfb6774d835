import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { ActivityIndicator, View } from 'react-native';

import { useDeleteProfilePhoto, useUploadProfilePhoto } from '../../api/me';
import { useCurrentMember } from '../../context/AuthContext';
import { useServices } from '../../context/ServicesContext';
import { strings } from '../../i18n/en';
import { useTheme } from '../../styles/theme';
import { ActionSheet } from '../ActionSheet';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Icon } from '../Icon';
import { showErrorToast, showToast } from '../Toast';
import { Touchable } from '../Touchable';
import type { ProfileValues } from './profileSchema';
import { useStyles } from './styles';

const AVATAR_SIZE = 96;

const text = strings.profileForm;

/** A photo is saved as soon as it is picked, independently of the form. */
export function PhotoField() {
  const styles = useStyles();
  const { colors } = useTheme();
  const { imagePicker } = useServices();
  const member = useCurrentMember();
  const name = useWatch<ProfileValues, 'name'>({ name: 'name' });
  const upload = useUploadProfilePhoto();
  const deletion = useDeleteProfilePhoto();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isBusy = upload.isPending || deletion.isPending;
  const label = member.photoUrl ? text.changePhoto : text.addPhoto;

  async function pickPhoto() {
    try {
      const [image] = await imagePicker.pickImages(1);
      if (!image) return;
      const file = await imagePicker
        .prepareUpload(image)
        .finally(() => imagePicker.deleteFile(image));
      await upload.mutateAsync(file).catch(showErrorToast);
      imagePicker.deleteFile(file);
    } catch {
      showToast(text.photoUnreadable);
    }
  }

  function removePhoto() {
    deletion.mutate(undefined, { onError: showErrorToast });
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-busy={isBusy}
        disabled={isBusy}
        onPress={member.photoUrl ? () => setIsSheetVisible(true) : pickPhoto}
        style={styles.photoButton}
      >
        <View>
          <Avatar member={{ ...member, name }} size={AVATAR_SIZE} />
          {!member.photoUrl && name.trim() === '' && (
            <View style={styles.avatarOverlay}>
              <Icon name="person" size={44} color="white" />
            </View>
          )}
          <View style={styles.cameraBadge}>
            {isBusy ? (
              <ActivityIndicator aria-hidden color={colors.brand} />
            ) : (
              <Icon name="camera" size={17} color="brand" />
            )}
          </View>
        </View>
        <AppText variant="label" color="accent">
          {label}
        </AppText>
      </Touchable>
      <ActionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={text.photoTitle}
        actions={[
          { label: text.choosePhoto, icon: 'image-outline', onPress: pickPhoto },
          {
            label: text.removePhoto,
            icon: 'trash-outline',
            onPress: removePhoto,
            isDestructive: true,
          },
        ]}
      />
    </>
  );
}
