import { View, type ViewProps } from 'react-native';

import { createThemedStyles, type ColorName } from '../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface IconLabelProps extends ViewProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  numberOfLines?: number;
}

/** A caption after a small icon of the same colour. */
export function IconLabel({
  icon,
  label,
  color = 'textSecondary',
  numberOfLines,
  style,
  ...viewProps
}: IconLabelProps) {
  const styles = useStyles();
  return (
    <View style={[styles.row, style]} {...viewProps}>
      <Icon name={icon} size={14} color={color} isInline />
      <AppText variant="caption" color={color} numberOfLines={numberOfLines} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
}));
