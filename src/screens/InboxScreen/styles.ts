import { createThemedStyles } from '../../styles/theme';

export const useStyles = createThemedStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.lg,
  },
  text: { flex: 1, gap: spacing.xxs },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xs,
  },
  chevron: { alignSelf: 'center' },
}));
