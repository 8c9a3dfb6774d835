import { createThemedStyles } from '../../styles/theme';

export const useStyles = createThemedStyles(({ spacing }) => ({
  stackedChip: { flexDirection: 'row' },
  listHeader: { gap: spacing.md },
}));
