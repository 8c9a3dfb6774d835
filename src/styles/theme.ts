import { StyleSheet, useColorScheme } from 'react-native';

import { darkColors, lightColors, type tones } from './colors';

export type { ColorName } from './colors';
export type Tone = keyof typeof tones;

const metrics = {
  spacing: { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 },
  radii: { control: 12, card: 14, hero: 16, sheet: 24, pill: 999 },
  sizes: { touchTarget: 44, control: 50 },
  shadows: {
    raised: '0 1px 3px rgba(13, 11, 30, 0.14)',
    floating: '0 6px 20px rgba(13, 11, 30, 0.28)',
  },
};

const lightTheme = { ...metrics, colors: lightColors, isDark: false };

export type Theme = typeof lightTheme;

export const darkTheme: Theme = { ...metrics, colors: darkColors, isDark: true };

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/** Builds one style sheet per theme and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
