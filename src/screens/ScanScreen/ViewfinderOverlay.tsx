import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { LightStatusBar } from '../../components/LightStatusBar';
import { OfflineBanner } from '../../components/OfflineBanner';
import { strings } from '../../i18n/en';
import { coverScrimGradient } from '../../styles/colors';
import { darkTheme } from '../../styles/theme';
import { maxFontScales } from '../../styles/typography';
import { ScanHeader } from './ScanHeader';
import { useStyles } from './styles';
import type { ScanState } from './useScanSession';

const FRAME_WIDTH_RATIO = 0.62;
const FRAME_HEIGHT_RATIO = 0.3;
const MIN_FRAME_CLEARANCE = 24;
const CORNERS_PATH =
  'M2 24V12Q2 2 12 2H24 M76 2H88Q98 2 98 12V24 M98 76V88Q98 98 88 98H76 M24 98H12Q2 98 2 88V76';

// The camera image is treated as dark in both themes.
const { colors } = darkTheme;
const frameColors: Record<ScanState['status'], string> = {
  idle: colors.white,
  pending: colors.white,
  scanned: colors.success,
  failed: colors.warning,
  unrecognised: colors.danger,
  ownCode: colors.danger,
};

interface ViewfinderOverlayProps {
  status: ScanState['status'];
  /** The offset of the result card's top edge, or null without a card. */
  cardTop: number | null;
}

export function ViewfinderOverlay({ status, cardTop }: ViewfinderOverlayProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [frameTop, setFrameTop] = useState(0);
  const frameSize = Math.min(width * FRAME_WIDTH_RATIO, height * FRAME_HEIGHT_RATIO);
  const isFrameCovered = cardTop !== null && cardTop < frameTop + frameSize + MIN_FRAME_CLEARANCE;

  return (
    <View style={[styles.overlay, { paddingTop: insets.top }]}>
      <LightStatusBar />
      <LinearGradient colors={coverScrimGradient} style={styles.headerScrim} />
      <ScanHeader isOverCamera />
      <OfflineBanner message={strings.scan.offline} />
      <View
        style={styles.aboveFrame}
        onLayout={({ nativeEvent: { layout } }) => setFrameTop(layout.y + layout.height)}
      />
      <Svg
        aria-hidden
        width={frameSize}
        height={frameSize}
        viewBox="0 0 100 100"
        style={[styles.frame, isFrameCovered && styles.hidden]}
      >
        <Path
          d={CORNERS_PATH}
          fill="none"
          stroke={frameColors[status]}
          strokeWidth={2}
          strokeLinecap="round"
        />
      </Svg>
      <View style={styles.belowFrame}>
        {cardTop === null && (
          <View style={styles.hint}>
            {status === 'pending' && <ActivityIndicator aria-hidden color={colors.white} />}
            <AppText
              variant="label"
              color="white"
              align="center"
              maxFontSizeMultiplier={maxFontScales.header}
              style={styles.hintText}
            >
              {status === 'pending' ? strings.scan.pending : strings.scan.hint}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
}
