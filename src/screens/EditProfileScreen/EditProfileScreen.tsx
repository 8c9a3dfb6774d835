import { useEffect } from 'react';
import { FormProvider } from 'react-hook-form';

import { BackHeader } from '../../components/BackHeader';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ProfileFields } from '../../components/ProfileForm/ProfileFields';
import { useProfileForm } from '../../components/ProfileForm/useProfileForm';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { showToast } from '../../components/Toast';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import type { RootStackScreenProps } from '../../constants/routes';
import { strings } from '../../i18n/en';

export function EditProfileScreen({ navigation }: RootStackScreenProps<'EditProfile'>) {
  const { form, saveProfile, isSaving, isSaved } = useProfileForm();

  // An effect, so that the guard has been released before the screen closes.
  useEffect(() => {
    if (!isSaved) return;
    showToast(strings.profileForm.saved);
    navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <Screen>
      <BackHeader title={strings.profileForm.editTitle} />
      <OfflineBanner message={strings.profileForm.offlineMessage} />
      <ScreenScrollView>
        <FormProvider {...form}>
          <ProfileFields />
        </FormProvider>
      </ScreenScrollView>
      <BottomBar>
        <Button label={strings.common.save} isLoading={isSaving} onPress={saveProfile} />
      </BottomBar>
      <UnsavedChangesGuard hasChanges={form.formState.isDirty && !isSaved} />
    </Screen>
  );
}
