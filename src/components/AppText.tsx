import { Text, type TextProps, type TextStyle } from 'react-native';

import { type ColorName, useTheme } from '../styles/theme';
import { maxFontScales, type TextVariant, typography } from '../styles/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  const isLargeVariant = variant === 'display' || variant === 'title' || variant === 'heading';
  return (
    <Text
      maxFontSizeMultiplier={isLargeVariant ? maxFontScales.title : maxFontScales.body}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
