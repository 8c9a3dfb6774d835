import { Platform } from 'react-native';

import { createThemedStyles } from '../../styles/theme';
import { fontFamilies } from '../../styles/typography';

export const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  blocks: { gap: spacing.md },
  rows: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1 },
  quote: { paddingLeft: spacing.md, borderLeftWidth: 3, borderLeftColor: colors.border },
  rule: { height: 1, backgroundColor: colors.border },
  strong: { fontFamily: fontFamilies.semiBold },
  // Inter is bundled without italics, and iOS does not synthesize them.
  em: {
    fontFamily: Platform.select({ ios: 'System', default: 'sans-serif' }),
    fontStyle: 'italic',
  },
  del: { textDecorationLine: 'line-through' },
  link: { color: colors.accent, textDecorationLine: 'underline' },
  code: {
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    fontSize: 14,
    backgroundColor: colors.fill,
  },
  codeBlock: { padding: spacing.md, borderRadius: radii.control },
}));
