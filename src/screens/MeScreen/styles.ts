import { createThemedStyles } from '../../styles/theme';

export const useStyles = createThemedStyles(({ radii, spacing }) => ({
  hero: { gap: spacing.xl, padding: spacing.lg, borderRadius: radii.hero },
  // The margin keeps the text clear of the cover's dots.
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginRight: 52 },
  stackedIdentity: { gap: spacing.sm },
  identityText: { flex: 1 },

  stats: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  stat: { flexGrow: 1, minWidth: '29%' },
  badgeGrid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.lg,
    paddingHorizontal: spacing.xs,
  },
  badge: { width: '25%', alignItems: 'center' },
  halfWidthBadge: { width: '50%' },
  badgeTitle: { marginTop: spacing.sm, letterSpacing: -0.2 },
  badgeSkeleton: { gap: spacing.sm },
  badgeDetails: { alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.md },
  badgeProgress: { alignSelf: 'stretch', gap: spacing.sm, paddingHorizontal: spacing.xxl },
}));
