import { createThemedStyles } from '../../styles/theme';

export const useStyles = createThemedStyles(({ spacing }) => ({
  permissionNotice: { marginBottom: spacing.md },
}));
