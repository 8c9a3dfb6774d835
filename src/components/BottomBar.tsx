import type { PropsWithChildren } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, useTheme } from '../styles/theme';

/** Holds a screen's main action under its content, above the home indicator or the keyboard. */
export function BottomBar({ children }: PropsWithChildren) {
  const styles = useStyles();
  const { spacing } = useTheme();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);

  return (
    <KeyboardStickyView
      offset={{ opened: paddingBottom - spacing.md }}
      style={[styles.bar, { paddingBottom }]}
    >
      {children}
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  bar: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
