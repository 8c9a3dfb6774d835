import { LinearGradient } from 'expo-linear-gradient';
import type { ViewProps } from 'react-native';

import { brandGradient } from '../styles/colors';

export function BrandGradient(viewProps: ViewProps) {
  return (
    <LinearGradient
      colors={brandGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      {...viewProps}
    />
  );
}
