import { useNavigation } from '@react-navigation/native';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CENTER_FOCUS, Constellation } from '../../components/Constellation';
import { CoverGradient } from '../../components/CoverGradient';
import { IconButton } from '../../components/IconButton';
import { LightStatusBar } from '../../components/LightStatusBar';
import { useCurrentMember } from '../../context/AuthContext';
import { strings } from '../../i18n/en';
import { useTheme } from '../../styles/theme';
import { NewCodeButton } from './NewCodeButton';
import { QrCard } from './QrCard';
import { useStyles } from './styles';
import { useRaisedBrightness } from './useRaisedBrightness';

export function MyQrScreen() {
  const styles = useStyles();
  const { spacing } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const member = useCurrentMember();
  useRaisedBrightness();

  return (
    <CoverGradient type="talk" style={styles.screen}>
      <LightStatusBar />
      <ScrollView
        onAccessibilityEscape={() => navigation.goBack()}
        style={{ marginTop: insets.top }}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <View style={styles.cardArea}>
          <View>
            <View style={styles.artwork}>
              <Constellation seed={member.id} focus={CENTER_FOCUS} spread={0.36} />
            </View>
            <QrCard member={member} />
          </View>
        </View>
        <NewCodeButton />
      </ScrollView>
      <View style={[styles.close, { top: insets.top }]}>
        <IconButton
          icon="close"
          variant="overlay"
          label={strings.common.close}
          onPress={() => navigation.goBack()}
        />
      </View>
    </CoverGradient>
  );
}
