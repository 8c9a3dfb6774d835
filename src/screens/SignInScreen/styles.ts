import { createThemedStyles } from '../../styles/theme';

export const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  screen: { backgroundColor: colors.surface },
  content: { flexGrow: 1 },
  hero: { flexGrow: 1, paddingBottom: radii.sheet + spacing.xl },
  artwork: { flexGrow: 1, minHeight: 96, marginTop: spacing.sm },
  heroText: { gap: spacing.xs, paddingHorizontal: spacing.xl },
  appName: { fontSize: 42, lineHeight: 48, letterSpacing: -1.4 },
  tagline: { maxWidth: 280 },
  panel: {
    gap: spacing.md,
    marginTop: -radii.sheet,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  footer: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
    marginTop: -spacing.xs,
    marginBottom: spacing.sm,
  },
  privacyLink: { minHeight: sizes.touchTarget, justifyContent: 'center' },
}));
