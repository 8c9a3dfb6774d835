import { createThemedStyles } from '../../styles/theme';
import { typography } from '../../styles/typography';

export const AVATAR_SIZE = 104;

export const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  shrinkable: { flexShrink: 1 },
  skeleton: { alignItems: 'center', gap: spacing.lg },
  header: { alignItems: 'center' },
  name: { alignSelf: 'stretch', marginTop: spacing.md },
  headline: { alignSelf: 'stretch', marginTop: spacing.xxs },
  link: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginBottom: -spacing.sm,
    padding: spacing.sm,
  },
  interests: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
    marginTop: spacing.sm,
  },
  save: { gap: spacing.md },
  hint: { justifyContent: 'center' },
  cover: { width: 48, height: 48, borderRadius: radii.control },
  note: { gap: spacing.sm },
  focusedNote: { borderColor: colors.brand },
  noteHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  noteInput: {
    ...typography.body,
    minHeight: 4 * typography.body.lineHeight,
    maxHeight: 10 * typography.body.lineHeight,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    textAlignVertical: 'top',
  },
  noteFooter: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  characterCount: { marginLeft: 'auto' },
  conflict: { gap: spacing.sm, borderColor: colors.warning },
  conflictHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  conflictText: { marginBottom: spacing.sm },
}));
