import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { clearPersistedQueries } from './src/api/cache/queryPersistence';
import { ToastHost } from './src/components/Toast';
import { AppProviders } from './src/context/AppProviders';
import { AuthProvider } from './src/context/AuthProvider';
import { AppNavigationContainer } from './src/navigations/AppNavigationContainer';
import { RootNavigator } from './src/navigations/RootNavigator';
import { SignedInHosts } from './src/navigations/SignedInHosts';
import { CrashScreen } from './src/screens/CrashScreen/CrashScreen';
import type { Services } from './src/services/types';
import { fontAssets } from './src/styles/typography';

export function App({ services, children }: PropsWithChildren<{ services: Services }>) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <AppProviders services={services}>
      <StatusBar style="auto" />
      {/* A cached response that caused the error would cause it again after the reload. */}
      <ErrorBoundary FallbackComponent={CrashScreen} onReset={() => void clearPersistedQueries()}>
        <AuthProvider>
          <AppNavigationContainer>
            <RootNavigator />
            <SignedInHosts />
            {children}
          </AppNavigationContainer>
        </AuthProvider>
      </ErrorBoundary>
      <ToastHost />
    </AppProviders>
  );
}
