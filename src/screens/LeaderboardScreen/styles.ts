import { createThemedStyles } from '../../styles/theme';

export const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => {
  const stepShape = {
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  } as const;

  return {
    podium: {
      flexDirection: 'row',
      alignItems: 'flex-end',
      gap: spacing.sm,
      paddingHorizontal: radii.card,
    },
    podiumBase: { height: 6, borderRadius: radii.pill, backgroundColor: colors.border },
    podiumColumn: { flex: 1, alignItems: 'center', gap: spacing.sm },
    step: { ...stepShape, alignItems: 'center', paddingVertical: spacing.sm },
    stepSkeleton: stepShape,
    vacantStep: { backgroundColor: colors.fill },
    vacantAvatar: {
      borderRadius: radii.pill,
      borderWidth: 1.5,
      borderStyle: 'dashed',
      borderColor: colors.inputBorder,
    },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
    rank: { minWidth: 22, fontVariant: ['tabular-nums'] },
    rowText: { flex: 1 },
    points: { fontVariant: ['tabular-nums'] },
    viewerBar: {
      paddingHorizontal: spacing.lg,
      borderTopWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      boxShadow: shadows.floating,
    },
  };
});
