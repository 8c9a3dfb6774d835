import { View } from 'react-native';

import { type ColorName, createThemedStyles } from '../styles/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'filled' | 'overlay';
  color?: ColorName;
  hasBadge?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'overlay' ? 'white' : 'text',
  hasBadge = false,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      <Icon name={icon} color={color} />
      {hasBadge && <View style={styles.badge} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  plain: { backgroundColor: 'transparent' },
  filled: { backgroundColor: colors.fill },
  overlay: { backgroundColor: colors.scrim },
  badge: {
    position: 'absolute',
    top: 8,
    right: 9,
    width: 12,
    height: 12,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.fill,
    backgroundColor: colors.accent,
  },
}));
