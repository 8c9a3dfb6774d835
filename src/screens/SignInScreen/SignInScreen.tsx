import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useConfig } from '../../api/config';
import { AppText } from '../../components/AppText';
import { LightStatusBar } from '../../components/LightStatusBar';
import { KEYBOARD_CLEARANCE } from '../../components/ScreenScrollView';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../context/ServicesContext';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { strings } from '../../i18n/en';
import { EmailForm } from './EmailForm';
import { GoogleButton } from './GoogleButton';
import { Hero } from './Hero';
import { useStyles } from './styles';

export function SignInScreen() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const openUrl = useOpenUrl();
  const { googleSignIn } = useServices();
  const { data: config } = useConfig();

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      style={styles.screen}
      contentContainerStyle={styles.content}
    >
      <LightStatusBar />
      <Hero />
      <View style={[styles.panel, { paddingBottom: insets.bottom }]}>
        <EmailForm />
        {googleSignIn.isConfigured && config?.isGoogleSignInEnabled && <GoogleButton />}
        <View style={styles.footer}>
          <AppText variant="secondary" color="textSecondary">
            {strings.auth.noTracking}
          </AppText>
          {config && (
            <Touchable
              role="link"
              onPress={() => openUrl(config.privacyUrl)}
              style={styles.privacyLink}
            >
              <AppText variant="label" color="accent">
                {strings.auth.privacy}
              </AppText>
            </Touchable>
          )}
        </View>
      </View>
    </KeyboardAwareScrollView>
  );
}
