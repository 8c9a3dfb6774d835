import { StyleSheet } from 'react-native';

import { darkTheme } from '../../styles/theme';

// The viewer is dark in both themes.
const { colors, radii, sizes, spacing } = darkTheme;

export const styles = StyleSheet.create({
  lightbox: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  pager: { flex: 1, overflow: 'hidden' },
  page: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
  },
  // A system image drag would cancel the pager's gesture.
  image: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
  credit: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  creditText: { flex: 1 },
  creditDate: { color: colors.textSecondary },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.fill,
  },
  disabled: { opacity: 0.35 },
});
