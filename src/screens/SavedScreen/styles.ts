import { createThemedStyles } from '../../styles/theme';

export const SWIPE_ACTION_WIDTH = 104;

export const useStyles = createThemedStyles(({ colors, spacing }) => ({
  detachedDrafts: { paddingBottom: spacing.lg },
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  rowText: { flex: 1, justifyContent: 'center', gap: spacing.xxs },
  rowHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  detail: { marginTop: spacing.xs },
  swipeContent: { backgroundColor: colors.surface },
  swipeAction: {
    width: SWIPE_ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.destructive,
  },
}));
