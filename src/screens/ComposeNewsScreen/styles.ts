import { createThemedStyles } from '../../styles/theme';

export const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  backdrop: { padding: spacing.md, borderRadius: radii.sheet, backgroundColor: colors.brandTint },
  notification: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  icon: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  notificationText: { flex: 1, gap: spacing.xxs },
  notificationHeader: { flexDirection: 'row', gap: spacing.sm },
  notificationTitle: { flex: 1 },
  audience: { paddingTop: spacing.sm },
}));
