import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Constellation } from '../../components/Constellation';
import { strings } from '../../i18n/en';
import { coverGradients } from '../../styles/colors';
import { useStyles } from './styles';

const ARTWORK_FOCUS = { x: 0.5, y: 0.5 };

export function Hero() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <LinearGradient
      colors={coverGradients.talk}
      start={{ x: 0, y: 1 }}
      end={{ x: 1, y: 0 }}
      style={[styles.hero, { paddingTop: insets.top }]}
    >
      <View style={styles.artwork}>
        <Constellation seed={strings.auth.appName} focus={ARTWORK_FOCUS} spread={0.46} />
      </View>
      <View style={styles.heroText}>
        <AppText
          role="heading"
          variant="display"
          color="white"
          allowFontScaling={false}
          style={styles.appName}
        >
          {strings.auth.appName}
        </AppText>
        <AppText color="white" style={styles.tagline}>
          {strings.auth.tagline}
        </AppText>
      </View>
    </LinearGradient>
  );
}
