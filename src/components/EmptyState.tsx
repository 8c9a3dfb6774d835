import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { createThemedStyles, type Tone } from '../styles/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
  tone?: Tone;
}

export function EmptyState({ icon, title, message, action, tone = 'brand' }: EmptyStateProps) {
  const styles = useStyles();
  // Centred in the screen, the text would be behind the keyboard of a search field.
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);

  return (
    <View style={[styles.container, isKeyboardVisible && styles.topAligned]}>
      <IconTile icon={icon} tone={tone} size={88} />
      <AppText role="heading" variant="heading" align="center" style={styles.title}>
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" align="center" style={styles.message}>
          {message}
        </AppText>
      ) : null}
      {action && (
        <Button
          label={action.label}
          variant="secondary"
          onPress={action.onPress}
          style={styles.action}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xl,
  },
  topAligned: { justifyContent: 'flex-start' },
  title: { marginTop: spacing.md },
  message: { maxWidth: 300 },
  action: { minWidth: 140, marginTop: spacing.md },
}));
