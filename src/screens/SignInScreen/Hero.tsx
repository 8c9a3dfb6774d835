import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { CENTER_FOCUS, Constellation } from '../../components/Constellation';
import { CoverGradient } from '../../components/CoverGradient';
import { strings } from '../../i18n/en';
import { useStyles } from './styles';

export function Hero() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <CoverGradient type="talk" style={[styles.hero, { paddingTop: insets.top }]}>
      <View style={styles.artwork}>
        <Constellation seed={strings.auth.appName} focus={CENTER_FOCUS} spread={0.46} />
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
    </CoverGradient>
  );
}
