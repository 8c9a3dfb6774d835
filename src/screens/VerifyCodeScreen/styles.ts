import { createThemedStyles } from '../../styles/theme';

export const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  introduction: { gap: spacing.sm, marginBottom: spacing.sm },
  codeField: { gap: spacing.sm },
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  activeBox: { borderWidth: 2, borderColor: colors.brand },
  invalidBox: { borderColor: colors.danger },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  hiddenInput: { position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent' },
  actions: { gap: spacing.sm, marginTop: spacing.xs },
}));
