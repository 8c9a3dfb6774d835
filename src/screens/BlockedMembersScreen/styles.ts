import { createThemedStyles } from '../../styles/theme';

export const useStyles = createThemedStyles(({ spacing }) => ({
  explanation: { paddingBottom: spacing.lg },
}));
