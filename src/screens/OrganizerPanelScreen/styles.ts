import { createThemedStyles } from '../../styles/theme';

export const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  skeletonCards: { gap: spacing.lg },
  reportCard: { paddingBottom: spacing.lg },
  reportDetails: { gap: spacing.md, padding: spacing.lg },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  reportedPhoto: { width: '100%', borderRadius: radii.control, backgroundColor: colors.fill },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  identityText: { flex: 1, gap: spacing.xxs },
  reportText: {
    paddingLeft: spacing.md,
    borderLeftWidth: 3,
    borderColor: colors.border,
  },
}));
