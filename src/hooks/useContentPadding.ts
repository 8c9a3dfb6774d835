import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../styles/theme';

/** Returns the padding of scrolling content. Inside a tab, the tab bar covers the bottom inset. */
export function useContentPadding() {
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const isInsideTab = use(BottomTabBarHeightContext) !== undefined;
  return {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl + (isInsideTab ? 0 : insets.bottom),
  };
}
