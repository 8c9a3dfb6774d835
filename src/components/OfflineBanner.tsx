import { View } from 'react-native';

import { useIsOnline } from '../hooks/useIsOnline';
import { strings } from '../i18n/en';
import { createThemedStyles } from '../styles/theme';
import { maxFontScales } from '../styles/typography';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function OfflineBanner({ message = strings.common.offlineMessage }: { message?: string }) {
  const styles = useStyles();
  const isOnline = useIsOnline();

  if (isOnline) return null;
  return (
    <View accessible role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={17} color="warning" isInline />
      <View style={styles.text}>
        <AppText variant="label" color="warning" maxFontSizeMultiplier={maxFontScales.header}>
          {strings.common.offline}
        </AppText>
        <AppText variant="secondary" color="warning" maxFontSizeMultiplier={maxFontScales.header}>
          {message}
        </AppText>
      </View>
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
  text: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
