import type { PropsWithChildren } from 'react';
import { RefreshControl } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useContentPadding } from '../hooks/useContentPadding';
import { type Refetch, useRefresh } from '../hooks/useRefresh';
import { useTheme } from '../styles/theme';

/** Leaves room under a focused field for its message and for a button or a `BottomBar`. */
export const KEYBOARD_CLEARANCE = 116;

interface ScreenScrollViewProps extends PropsWithChildren {
  onRefresh?: Refetch;
}

export function ScreenScrollView({ onRefresh, children }: ScreenScrollViewProps) {
  const { spacing } = useTheme();
  const padding = useContentPadding();
  const refreshProps = useRefresh(onRefresh);
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[padding, { flexGrow: 1, gap: spacing.lg }]}
      refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
