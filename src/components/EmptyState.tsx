import { View } from 'react-native';

import { tones } from '../styles/colors';
import { createThemedStyles, type Tone, useTheme } from '../styles/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
  tone?: Tone;
}

export function EmptyState({ icon, title, message, action, tone = 'brand' }: EmptyStateProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.tile, { backgroundColor: colors[background] }]}>
        <Icon name={icon} size={40} color={foreground} />
      </View>
      <AppText role="heading" variant="title" align="center" style={styles.title}>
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
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  tile: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: 28,
  },
  title: { fontSize: 20, lineHeight: 26 },
  message: { maxWidth: 300 },
  action: { marginTop: spacing.md },
}));
