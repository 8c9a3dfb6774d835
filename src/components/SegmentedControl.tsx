import { View } from 'react-native';

import { createThemedStyles } from '../styles/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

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
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <AppText
                variant="label"
                color={isSelected ? 'text' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={1.3}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  track: { flexDirection: 'row', borderRadius: radii.control, backgroundColor: colors.fill },
  segment: { flex: 1, minHeight: sizes.touchTarget, padding: 3 },
  thumb: { flexGrow: 1, justifyContent: 'center', borderRadius: radii.control - 3 },
  selectedThumb: { backgroundColor: colors.raised, boxShadow: '0 1px 3px rgba(13, 11, 30, 0.14)' },
}));
