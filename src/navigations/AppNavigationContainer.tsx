import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useMemo, type ReactNode } from 'react';

import { useTheme } from '../styles/theme';

interface AppNavigationContainerProps {
  children: ReactNode;
  initialState?: InitialState;
}

export function AppNavigationContainer(props: AppNavigationContainerProps) {
  const { colors, isDark } = useTheme();

  // The root view shows behind screen transitions and the keyboard.
  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors]);

  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );

  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={hideSplashScreen}
      {...props}
    />
  );
}
