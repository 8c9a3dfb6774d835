import { createThemedStyles } from '../../styles/theme';

export const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  photoButton: {
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xs,
  },
  avatarOverlay: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  cameraBadge: {
    position: 'absolute',
    right: -spacing.sm,
    bottom: -spacing.xs,
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.brandTint,
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginTop: spacing.xs },
}));
