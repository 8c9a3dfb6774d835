import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { LightStatusBar } from '../../components/LightStatusBar';
import { OfflineBanner } from '../../components/OfflineBanner';
import { strings } from '../../i18n/en';
import { coverScrimGradient } from '../../styles/colors';
import { darkTheme } from '../../styles/theme';
import { useStyles } from './styles';
import type { ScanState } from './useScanSession';

const CORNERS_PATH =
  'M2 24V12Q2 2 12 2H24 M76 2H88Q98 2 98 12V24 M98 76V88Q98 98 88 98H76 M24 98H12Q2 98 2 88V76';

/** In a shorter window the result card would cut through the frame. */
const MIN_HEIGHT_FOR_FRAME_AND_CARD = 740;

// The camera image is treated as dark in both themes.
const { colors } = darkTheme;
const FRAME_COLORS: Record<ScanState['status'], string> = {
  idle: colors.white,
  pending: colors.white,
  scanned: colors.success,
  failed: colors.warning,
  unrecognised: colors.danger,
  ownCode: colors.danger,
};

export function ViewfinderOverlay({ status }: { status: ScanState['status'] }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const frameSize = Math.min(width * 0.62, height * 0.3);
  const hasCard = status !== 'idle' && status !== 'pending';
  const isFrameVisible = !hasCard || height >= MIN_HEIGHT_FOR_FRAME_AND_CARD;

  return (
    <View style={[styles.overlay, { paddingTop: insets.top }]}>
      <LightStatusBar />
      <LinearGradient colors={coverScrimGradient} style={styles.headerScrim} />
      <View style={styles.header}>
        <AppText role="heading" variant="display" color="white">
          {strings.scan.title}
        </AppText>
        <Button
          label={strings.scan.myQr}
          icon="qr-code"
          variant="overlay"
          isCompact
          onPress={() => navigation.navigate('MyQr')}
        />
      </View>
      <OfflineBanner message={strings.scan.offline} />
      <View style={styles.aboveFrame} />
      {isFrameVisible && (
        <Svg
          aria-hidden
          width={frameSize}
          height={frameSize}
          viewBox="0 0 100 100"
          style={styles.frame}
        >
          <Path
            d={CORNERS_PATH}
            fill="none"
            stroke={FRAME_COLORS[status]}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </Svg>
      )}
      <View style={styles.belowFrame}>
        {!hasCard && (
          <View style={styles.hint}>
            {status === 'pending' && <ActivityIndicator aria-hidden color={colors.white} />}
            <AppText variant="label" color="white" align="center" style={styles.hintText}>
              {status === 'pending' ? strings.scan.pending : strings.scan.hint}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
}
