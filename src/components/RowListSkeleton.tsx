import { View } from 'react-native';

import { createThemedStyles } from '../styles/theme';
import { RowGroup } from './RowGroup';
import { Skeleton } from './Skeleton';

export function RowListSkeleton({ rowCount = 6 }: { rowCount?: number }) {
  const styles = useStyles();
  return (
    <RowGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={48} height={48} radius={24} />
          <View style={styles.lines}>
            <Skeleton width="50%" />
            <Skeleton width="75%" height={12} />
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
}));
