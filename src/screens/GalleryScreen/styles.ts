import { createThemedStyles } from '../../styles/theme';

export const COLUMN_COUNT = 3;
export const TILE_RADIUS = 8;
const CELL_PADDING = 2;

export const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  grid: { paddingHorizontal: spacing.lg - CELL_PADDING },
  notices: { gap: spacing.sm, paddingHorizontal: CELL_PADDING, paddingBottom: spacing.md },
  cell: { padding: CELL_PADDING },
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: TILE_RADIUS,
    backgroundColor: colors.fill,
  },
  overlay: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    gap: spacing.xs,
    padding: spacing.sm,
    backgroundColor: colors.scrim,
  },
  retryLabel: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  discard: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  skeletonGrid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -CELL_PADDING },
  skeletonCell: { width: '33.3%' },
}));
