import { View } from 'react-native';

import { tones } from '../styles/colors';
import { createThemedStyles, type Tone, useTheme } from '../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const OVERLAY_TONE = { foreground: 'white', background: 'scrim' } as const;

interface ChipProps {
  label: string;
  /** `overlay` is for covers. */
  tone?: Tone | 'overlay';
  icon?: IconName;
  size?: 'small' | 'large';
  /** A pressable chip is 44 points high with its padding, so rows of them need no row gap. */
  onPress?: () => void;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  tone = 'neutral',
  icon,
  size = 'small',
  onPress,
  accessibilityLabel = label,
}: ChipProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = tone === 'overlay' ? OVERLAY_TONE : tones[tone];
  const isSmall = size === 'small';

  const chip = (
    <View style={[styles.chip, styles[size], { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={isSmall ? 13 : 16} color={foreground} isInline />}
      <AppText
        variant={isSmall ? 'chip' : 'label'}
        color={foreground}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );

  if (!onPress) return chip;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.target}>
      {chip}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ radii, sizes, spacing }) => ({
  target: {
    maxWidth: '100%',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.pill,
  },
  small: { paddingHorizontal: 9, paddingVertical: 3 },
  large: { paddingHorizontal: 14, paddingVertical: spacing.sm },
  label: { flexShrink: 1 },
}));
