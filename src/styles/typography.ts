// Subpath imports keep the unused weights out of the bundle.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import type { TextStyle } from 'react-native';

export const fontAssets = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  ...Ionicons.font,
};

export const fontFamilies = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
};

const { regular, semiBold, bold, extraBold } = fontFamilies;

export const typography = {
  display: { fontFamily: extraBold, fontSize: 30, lineHeight: 36, letterSpacing: -0.8 },
  title: { fontFamily: bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  heading: { fontFamily: bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.4 },
  section: { fontFamily: bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  rowTitle: { fontFamily: semiBold, fontSize: 16, lineHeight: 21, letterSpacing: -0.1 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 23 },
  secondary: { fontFamily: regular, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: semiBold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  chip: { fontFamily: semiBold, fontSize: 12, lineHeight: 16 },
  tabLabel: { fontFamily: semiBold, fontSize: 11, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

/** Has no line height, which would push the text of a one-line iOS input off centre. */
export const inputTypography = { fontFamily: regular, fontSize: 16 } satisfies TextStyle;

/**
 * Upper limits of the system's font scale. `header` is for text that never scrolls out of view, and
 * `compact` for text in a cell of fixed width, such as a tab.
 */
export const maxFontScales = { body: 2, title: 1.7, header: 1.5, icon: 1.5, compact: 1.3 };

export type TextVariant = keyof typeof typography;
