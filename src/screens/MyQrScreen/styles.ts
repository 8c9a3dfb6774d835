import { lightColors } from '../../styles/colors';
import { createThemedStyles } from '../../styles/theme';

export const AVATAR_SIZE = 84;

// The card is white in both themes, because many scanners cannot read an inverted code.
export const useStyles = createThemedStyles(({ radii, spacing }) => ({
  screen: { flex: 1 },
  close: { position: 'absolute', left: spacing.lg, marginTop: spacing.sm },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.lg,
  },
  cardArea: { flexGrow: 1, width: '100%', maxWidth: 380, justifyContent: 'center' },
  card: {
    alignItems: 'center',
    marginTop: AVATAR_SIZE / 2,
    padding: spacing.lg,
    paddingTop: AVATAR_SIZE / 2 + spacing.xs,
    borderRadius: radii.sheet,
    backgroundColor: lightColors.surface,
  },
  avatar: { position: 'absolute', top: -AVATAR_SIZE / 2 },
  name: { color: lightColors.text },
  caption: { color: lightColors.textSecondary },
  hint: { maxWidth: 240, paddingBottom: spacing.sm },
  checkIn: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: lightColors.success,
  },
  checkInText: { flex: 1 },
}));
