import { createThemedStyles } from '../../styles/theme';

export const useStyles = createThemedStyles(({ spacing }) => ({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  stackedChip: { flexDirection: 'row' },
  listHeader: { gap: spacing.md },
}));
