import { Children, isValidElement, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '../hooks/useIsLargeText';
import { createThemedStyles } from '../styles/theme';

/** Gives its buttons equal widths, and stacks them with large text. */
export function ButtonRow({ children }: PropsWithChildren) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const buttons = Children.toArray(children).filter(isValidElement);

  if (isLargeText) return <View style={styles.column}>{buttons}</View>;
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <View key={button.key} style={styles.cell}>
          {button}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  column: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1 },
}));
