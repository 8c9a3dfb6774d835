import { StyleSheet } from 'react-native';

import { createThemedStyles, darkTheme } from '../../styles/theme';
import { fontFamilies } from '../../styles/typography';

export const EMBLEM_SIZE = 88;

export const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  screen: { flex: 1, justifyContent: 'flex-end', backgroundColor: darkTheme.colors.background },
  pill: { borderRadius: radii.pill },

  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  headerScrim: { ...StyleSheet.absoluteFill, bottom: '70%', pointerEvents: 'none' },
  aboveFrame: { flex: 1, pointerEvents: 'none' },
  frame: { alignSelf: 'center', pointerEvents: 'none' },
  hidden: { opacity: 0 },
  belowFrame: { flex: 3, alignItems: 'center', pointerEvents: 'none' },
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    margin: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.scrim,
  },
  hintText: { flexShrink: 1 },

  cardArea: { maxHeight: '86%' },
  cardContainer: { flexShrink: 1, paddingTop: EMBLEM_SIZE / 2 },
  card: {
    flexShrink: 1,
    paddingTop: EMBLEM_SIZE / 2,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    // The outline separates a dark card from a dark camera image.
    boxShadow: `0 -1px 0 ${colors.raised}`,
    backgroundColor: colors.surface,
  },
  cardContent: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  cardHeading: { gap: spacing.xxs, paddingBottom: spacing.xs },
  emblem: { position: 'absolute', top: 0, alignSelf: 'center' },
  errorIcon: {
    width: EMBLEM_SIZE,
    height: EMBLEM_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
    borderWidth: spacing.xs,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  points: { minWidth: 48, fontFamily: fontFamilies.extraBold },
}));
