import Ionicons from '@expo/vector-icons/Ionicons';

import { type ColorName, useTheme } from '../styles/theme';
import { maxFontScales } from '../styles/typography';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Follows the system's font scale, as the label beside it does. */
  isInline?: boolean;
}

export function Icon({ name, size = 22, color = 'text', isInline = false }: IconProps) {
  const { colors } = useTheme();
  return (
    <Ionicons
      name={name}
      size={size}
      color={colors[color]}
      allowFontScaling={isInline}
      maxFontSizeMultiplier={maxFontScales.icon}
      aria-hidden
    />
  );
}
