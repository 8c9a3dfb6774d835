import { View } from 'react-native';

import { useIsLargeText } from '../hooks/useIsLargeText';
import { useIsNarrow } from '../hooks/useIsNarrow';
import { createThemedStyles } from '../styles/theme';
import { maxFontScales } from '../styles/typography';
import { AppText } from './AppText';
import { TabButton } from './TabButton';

/** More segments than this are sized by their labels, which equal shares of 320 points would wrap. */
const MAX_EQUAL_SEGMENT_COUNT = 3;

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const hasManySegments = options.length > MAX_EQUAL_SEGMENT_COUNT;
  const isLargeText = useIsLargeText();
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <TabButton
            key={option.value}
            label={option.label}
            index={index}
            count={options.length}
            isSelected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, (hasManySegments || isLargeText) && styles.fittedSegment]}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <AppText
                variant={hasManySegments && isNarrow ? 'chip' : 'label'}
                color={isSelected ? 'text' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={maxFontScales.compact}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {option.label}
              </AppText>
            </View>
          </TabButton>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  track: {
    flexDirection: 'row',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  segment: { flexGrow: 1, flexShrink: 1, flexBasis: 0, minHeight: sizes.touchTarget, padding: 3 },
  fittedSegment: { flexBasis: 'auto' },
  thumb: { flexGrow: 1, justifyContent: 'center', borderRadius: radii.control - 3 },
  selectedThumb: { backgroundColor: colors.raised, boxShadow: shadows.raised },
}));
