import { createThemedStyles } from '../../styles/theme';

export const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  tabs: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  skeletonCards: { gap: spacing.md },
  reportCard: { gap: spacing.md, marginBottom: spacing.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  reportedPhoto: { width: '100%', borderRadius: radii.control, backgroundColor: colors.fill },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  identityText: { flex: 1, gap: 2 },
  reportNote: {
    gap: spacing.xs,
    paddingLeft: spacing.md,
    borderLeftWidth: 3,
    borderColor: colors.border,
  },
  reportActions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  reportAction: { flexGrow: 1 },
}));
