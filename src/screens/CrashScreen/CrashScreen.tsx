import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { strings } from '../../i18n/en';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  // The navigator hides the splash screen, and an error can occur before it mounts.
  useEffect(() => hideSplashScreen(), []);

  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          icon="bug-outline"
          tone="danger"
          title={strings.errors.crashTitle}
          message={strings.errors.crashMessage}
          action={{ label: strings.errors.reload, onPress: resetErrorBoundary }}
        />
      </ScreenScrollView>
    </Screen>
  );
}
