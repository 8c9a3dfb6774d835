import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../styles/theme';

interface GroupedRowProps extends PropsWithChildren {
  index: number;
  count: number;
}

/** Draws one row's slice of a card, so that virtualized rows read as a single card. */
export function GroupedRow({ index, count, children }: GroupedRowProps) {
  const styles = useStyles();
  const isLast = index === count - 1;
  return (
    <View style={[styles.row, index === 0 && styles.first, isLast ? styles.last : styles.overlap]}>
      {children}
      {!isLast && <View style={styles.divider} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  row: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  // Extends under the next row, which hides the seam that fractional row offsets leave.
  overlap: { paddingBottom: 1, marginBottom: -1 },
  divider: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.border },
}));
