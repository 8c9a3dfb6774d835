import { lightColors } from '../../styles/colors';
import { createThemedStyles } from '../../styles/theme';

export const AVATAR_SIZE = 84;
const ARTWORK_HEIGHT = 320;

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
  // Centred on the avatar, away from both buttons, and dimmed so that no dot merges with the card.
  artwork: {
    position: 'absolute',
    top: (AVATAR_SIZE - ARTWORK_HEIGHT) / 2,
    width: '100%',
    height: ARTWORK_HEIGHT,
    opacity: 0.6,
  },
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
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: lightColors.success,
  },
  checkInRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  checkInText: { flex: 1 },
}));
