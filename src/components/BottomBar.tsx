import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, useTheme } from '../styles/theme';

/** Holds a screen's main action under its scrolling content, clear of the home indicator. */
export function BottomBar({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  const { spacing } = useTheme();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  return <View style={[styles.bar, { paddingBottom }, style]} {...viewProps} />;
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
