import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp, FadeOutUp, ZoomIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { BadgeProgress } from '../api/generated';
import { useServices } from '../context/ServicesContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { strings } from '../i18n/en';
import { createThemedStyles, darkTheme } from '../styles/theme';
import { maxFontScales } from '../styles/typography';
import { AppText } from './AppText';
import { BadgeEmblem } from './BadgeEmblem';
import { CENTER_FOCUS, Constellation } from './Constellation';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VISIBLE_DURATION_MS = 5000;
const EMBLEM_DELAY_MS = 200;
const EMBLEM_SIZE = 44;
const ARTWORK_SIZE = 88;

/** Sits at the top and is not modal, because a scan shows its result card at the same moment. */
export function BadgeBanner({ badge, onDismiss }: { badge: BadgeProgress; onDismiss: () => void }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const { haptics } = useServices();
  const dismissBanner = useEffectEvent(onDismiss);
  const label = strings.me.badgeEarnedLabel(badge.title);
  useAnnouncement(label, { isQueued: true });

  useEffect(() => {
    haptics.playSuccess();

    const timeout = setTimeout(() => dismissBanner(), VISIBLE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [haptics]);

  return (
    <Animated.View
      entering={FadeInUp}
      exiting={FadeOutUp}
      style={[styles.banner, { top: insets.top }]}
    >
      <Touchable
        aria-label={label}
        accessibilityHint={strings.me.dismissHint}
        onPress={onDismiss}
        style={[styles.content, isLargeText && styles.textOnlyContent]}
      >
        {!isLargeText && (
          <Animated.View entering={ZoomIn.delay(EMBLEM_DELAY_MS)} style={styles.artwork}>
            <Constellation seed={badge.code} focus={CENTER_FOCUS} spread={0.48} />
            <BadgeEmblem badge={badge} size={EMBLEM_SIZE} />
          </Animated.View>
        )}
        <View style={styles.text}>
          <AppText variant="label" color="toastAction" maxFontSizeMultiplier={maxFontScales.header}>
            {strings.me.badgeEarned}
          </AppText>
          <AppText variant="heading" color="white" maxFontSizeMultiplier={maxFontScales.header}>
            {badge.title}
          </AppText>
        </View>
        <Icon name="close" size={20} color="white" />
      </Touchable>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  banner: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    marginTop: spacing.sm,
    borderRadius: radii.sheet,
    // The border separates the banner from a dark camera image.
    borderWidth: 1,
    borderColor: darkTheme.colors.raised,
    backgroundColor: colors.toast,
    boxShadow: shadows.floating,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
  },
  textOnlyContent: { paddingLeft: spacing.lg },
  artwork: {
    width: ARTWORK_SIZE,
    height: ARTWORK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1, paddingVertical: spacing.md },
}));
