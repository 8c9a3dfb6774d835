import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useIsNarrow } from '../hooks/useIsNarrow';
import { createThemedStyles } from '../styles/theme';
import { AppText } from './AppText';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;
const SLIDE_DURATION_MS = 150;

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** The whole row is the control, because a switch alone is smaller than a touch target. */
export function SwitchRow({ title, subtitle, value, onValueChange }: SwitchRowProps) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: SLIDE_DURATION_MS }) },
    ],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={subtitle}
      onPress={() => onValueChange(!value)}
    >
      <ListRow
        title={title}
        subtitle={isNarrow ? null : subtitle}
        trailing={
          <View style={[styles.track, value && styles.activeTrack]}>
            <Animated.View style={[styles.thumb, slideStyle]} />
          </View>
        }
      />
      {isNarrow && subtitle ? (
        <AppText variant="secondary" color="textSecondary" style={styles.fullWidthSubtitle}>
          {subtitle}
        </AppText>
      ) : null}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  fullWidthSubtitle: {
    marginTop: -spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  track: { width: 51, padding: 3, borderRadius: radii.pill, backgroundColor: colors.inputBorder },
  activeTrack: { backgroundColor: colors.primary },
  thumb: { width: 25, height: 25, borderRadius: radii.pill, backgroundColor: colors.white },
}));
