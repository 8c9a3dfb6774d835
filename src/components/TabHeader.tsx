import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type ColorName, createThemedStyles } from '../styles/theme';
import { AppText } from './AppText';

interface TabHeaderProps {
  title: string;
  color?: ColorName;
  action?: ReactNode;
}

export function TabHeader({ title, color, action }: TabHeaderProps) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="display" color={color} style={styles.title}>
        {title}
      </AppText>
      {action}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
}));
