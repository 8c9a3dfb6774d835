import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../styles/theme';
import { AppText } from './AppText';

interface SectionTitleProps {
  title: string;
  action?: ReactNode;
}

export function SectionTitle({ title, action }: SectionTitleProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="section" style={styles.title}>
        {title}
      </AppText>
      {action}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  title: { flex: 1 },
}));
