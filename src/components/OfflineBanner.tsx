import { View } from 'react-native';

import { useIsOnline } from '../hooks/useIsOnline';
import { strings } from '../i18n/en';
import { createThemedStyles } from '../styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function OfflineBanner({ message = strings.common.offlineMessage }: { message?: string }) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={17} color="warning" />
      <AppText variant="label" color="warning">
        {strings.common.offline}
      </AppText>
      <AppText variant="secondary" color="warning" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.warningTint,
  },
  message: { flex: 1 },
}));
