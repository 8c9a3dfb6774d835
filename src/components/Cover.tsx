import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { coverGradients, coverScrimGradient } from '../styles/colors';
import { Constellation, type ConstellationProps } from './Constellation';

const DIAGONAL = { start: { x: 0, y: 1 }, end: { x: 1, y: 0 } };

interface CoverProps extends PropsWithChildren, ConstellationProps {
  type: keyof typeof coverGradients;
  /** Darkens the lower left, where text sits. */
  hasScrim?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Cover({
  type,
  hasScrim = false,
  style,
  children,
  ...constellationProps
}: CoverProps) {
  return (
    <View style={[styles.cover, style]}>
      <LinearGradient colors={coverGradients[type]} {...DIAGONAL} style={StyleSheet.absoluteFill} />
      {hasScrim && (
        <LinearGradient colors={coverScrimGradient} {...DIAGONAL} style={StyleSheet.absoluteFill} />
      )}
      <Constellation {...constellationProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { overflow: 'hidden' },
});
