import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { coverGradients, coverScrimGradient } from '../styles/colors';

const DIAGONAL = { start: { x: 0, y: 1 }, end: { x: 1, y: 0 } };

export interface CoverGradientProps extends PropsWithChildren {
  type: keyof typeof coverGradients;
  /** Darkens the lower left, where text sits. */
  hasScrim?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function CoverGradient({ type, hasScrim = false, style, children }: CoverGradientProps) {
  return (
    <LinearGradient colors={coverGradients[type]} {...DIAGONAL} style={style}>
      {hasScrim && (
        <LinearGradient colors={coverScrimGradient} {...DIAGONAL} style={StyleSheet.absoluteFill} />
      )}
      {children}
    </LinearGradient>
  );
}
