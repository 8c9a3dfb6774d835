import { createThemedStyles } from '../../styles/theme';

export const useStyles = createThemedStyles(({ spacing }) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  groupFooter: { minHeight: spacing.lg },
  skeleton: { gap: spacing.md, paddingTop: spacing.md },
  skeletonChips: { rowGap: spacing.sm, paddingBottom: spacing.lg },
}));
