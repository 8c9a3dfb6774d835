import { createThemedStyles } from '../../styles/theme';

export const COVER_SIZE = 92;

export const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  scopes: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  row: { marginBottom: 10 },
  dateHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  date: { fontSize: 15 },
  card: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  cover: { width: COVER_SIZE, height: COVER_SIZE, borderRadius: radii.control },
  smallCover: { width: 60, height: 60 },
  cancelledCover: { opacity: 0.4 },
  cancelledTitle: { textDecorationLine: 'line-through' },
  cardText: { flex: 1, gap: spacing.xs },
  attendees: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  skeletonLines: { flex: 1, gap: spacing.md },
  liveCard: { marginBottom: 10, borderRadius: radii.hero },
  liveSummary: {
    minHeight: 120,
    justifyContent: 'space-between',
    gap: spacing.lg,
    padding: spacing.lg,
    paddingBottom: 0,
  },
  liveChip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.white,
  },
  liveDot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.accent },
  liveTitle: { maxWidth: '72%', fontSize: 22, lineHeight: 27 },
  liveFooter: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    paddingTop: spacing.sm,
  },
  liveDetails: { flexGrow: 1, flexBasis: 110 },
}));
