import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type ColorName, createThemedStyles, useTheme } from '../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

/** A ghost button aligns its label with an edge by a negative margin of this size. */
export const COMPACT_BUTTON_PADDING = 14;

const labelColors = {
  primary: 'white',
  secondary: 'text',
  danger: 'white',
  ghost: 'accent',
  light: 'navy',
  overlay: 'white',
} satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `light` and `overlay` are for covers and the camera. */
  variant?: keyof typeof labelColors;
  icon?: IconName;
  iconColor?: ColorName;
  isLoading?: boolean;
  isDisabled?: boolean;
  isCompact?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  iconColor,
  isLoading = false,
  isDisabled = false,
  isCompact = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelColor = isDisabled ? 'textSecondary' : labelColors[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <View style={[styles.content, isLoading && styles.hidden]}>
        {icon && (
          <Icon name={icon} size={isCompact ? 16 : 19} color={iconColor ?? labelColor} isInline />
        )}
        <AppText
          variant={isCompact ? 'label' : 'rowTitle'}
          color={labelColor}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[labelColor]} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  button: {
    minHeight: sizes.control,
    justifyContent: 'center',
    paddingHorizontal: 20,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: COMPACT_BUTTON_PADDING },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
  disabled: { backgroundColor: colors.fill },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.fill },
  danger: { backgroundColor: colors.destructive },
  ghost: { backgroundColor: 'transparent' },
  light: { backgroundColor: colors.white },
  overlay: { backgroundColor: colors.scrim, borderRadius: radii.pill },
}));
