import { View } from 'react-native';

import { createThemedStyles } from '../styles/theme';

/** Decorative: the caller states the value in text. `fraction` is between 0 and 1. */
export function ProgressBar({ fraction }: { fraction: number }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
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
}));
