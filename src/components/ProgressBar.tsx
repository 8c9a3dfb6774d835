import { View } from 'react-native';

import { createThemedStyles } from '../styles/theme';

interface ProgressBarProps {
  /** Between 0 and 1. */
  fraction: number;
  isOnScrim?: boolean;
}

/** Decorative: the caller states the value in text. */
export function ProgressBar({ fraction, isOnScrim = false }: ProgressBarProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.track, isOnScrim && styles.scrimTrack]}>
      <View style={[styles.fill, isOnScrim && styles.scrimFill, { width: `${fraction * 100}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  track: {
    alignSelf: 'stretch',
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.accent },
  scrimTrack: { backgroundColor: colors.translucentWhite },
  scrimFill: { backgroundColor: colors.white },
}));
