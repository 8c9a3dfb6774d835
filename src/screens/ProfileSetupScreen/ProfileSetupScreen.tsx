import { Controller, FormProvider } from 'react-hook-form';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ProfileFields } from '../../components/ProfileForm/ProfileFields';
import { useProfileForm } from '../../components/ProfileForm/useProfileForm';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SwitchRow } from '../../components/SwitchRow';
import { useSignOut } from '../../hooks/useSignOut';
import { strings } from '../../i18n/en';
import { useStyles } from './styles';

export function ProfileSetupScreen() {
  const styles = useStyles();
  const signOut = useSignOut();
  const { form, saveProfile, isSaving } = useProfileForm();

  return (
    <Screen>
      <ScreenScrollView>
        <View style={styles.introduction}>
          <AppText role="heading" variant="display">
            {strings.profileForm.setupTitle}
          </AppText>
          <AppText color="textSecondary">{strings.profileForm.setupMessage}</AppText>
        </View>
        <FormProvider {...form}>
          <ProfileFields />
        </FormProvider>
        <Notice tone="brand" icon="eye-outline" title={strings.profileForm.visibilityNotice} />
        <RowGroup>
          <Controller
            control={form.control}
            name="hiddenFromLists"
            render={({ field }) => (
              <SwitchRow
                title={strings.settings.hide}
                subtitle={strings.settings.hideCaption}
                value={field.value}
                onValueChange={field.onChange}
              />
            )}
          />
        </RowGroup>
        <Button label={strings.auth.useAnotherAccount} variant="ghost" onPress={signOut} />
      </ScreenScrollView>
      <BottomBar>
        <Button label={strings.common.save} isLoading={isSaving} onPress={saveProfile} />
      </BottomBar>
    </Screen>
  );
}
