import { createThemedStyles } from '../../styles/theme';

export const useStyles = createThemedStyles(({ spacing }) => ({
  introduction: { gap: spacing.xs, paddingTop: spacing.xl },
}));
