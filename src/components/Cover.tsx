import { StyleSheet } from 'react-native';

import { Constellation, type ConstellationProps } from './Constellation';
import { CoverGradient, type CoverGradientProps } from './CoverGradient';

type CoverProps = CoverGradientProps & ConstellationProps;

export function Cover({ type, hasScrim, style, children, ...constellationProps }: CoverProps) {
  return (
    <CoverGradient type={type} hasScrim={hasScrim} style={[styles.cover, style]}>
      <Constellation {...constellationProps} />
      {children}
    </CoverGradient>
  );
}

const styles = StyleSheet.create({
  cover: { overflow: 'hidden' },
});
