import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../styles/theme';
import { AppText } from './AppText';

interface TabHeaderProps {
  title: string;
  action?: ReactNode;
}

export function TabHeader({ title, action }: TabHeaderProps) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="display" style={styles.title}>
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
