import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp, FadeOutUp, ZoomIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { BadgeProgress } from '../api/generated';
import { useServices } from '../context/ServicesContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { strings } from '../i18n/en';
import { createThemedStyles } from '../styles/theme';
import { AppText } from './AppText';
import { BadgeEmblem } from './BadgeEmblem';
import { Cover } from './Cover';
import { Touchable } from './Touchable';

const VISIBLE_DURATION_MS = 5000;
const EMBLEM_DELAY_MS = 200;
const FRAME_WIDTH = 3;

/** Sits at the top and is not modal, because a scan shows its result card at the same moment. */
export function BadgeBanner({ badge, onDismiss }: { badge: BadgeProgress; onDismiss: () => void }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { haptics } = useServices();
  const dismiss = useEffectEvent(onDismiss);
  const label = strings.me.badgeEarnedLabel(badge.title);
  useAnnouncement(label);

  useEffect(() => {
    haptics.playSuccess();

    const timeout = setTimeout(() => dismiss(), VISIBLE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [haptics]);

  return (
    <Animated.View
      entering={FadeInUp}
      exiting={FadeOutUp}
      style={[styles.banner, { top: insets.top }]}
    >
      <Touchable aria-label={label} accessibilityHint={strings.me.dismissHint} onPress={onDismiss}>
        <Cover
          type="talk"
          seed={badge.code}
          focus={{ x: 0.88, y: 0.5 }}
          spread={0.55}
          hasScrim
          style={styles.cover}
        >
          <Animated.View entering={ZoomIn.delay(EMBLEM_DELAY_MS)} style={styles.emblemRing}>
            <BadgeEmblem badge={badge} />
          </Animated.View>
          <View style={styles.text}>
            <AppText variant="label" color="white">
              {strings.me.badgeEarned}
            </AppText>
            <AppText variant="title" color="white">
              {badge.title}
            </AppText>
          </View>
        </Cover>
      </Touchable>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  banner: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    marginTop: spacing.sm,
    borderRadius: radii.sheet,
    padding: FRAME_WIDTH,
    backgroundColor: colors.white,
    boxShadow: shadows.floating,
  },
  cover: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.sheet - FRAME_WIDTH,
  },
  emblemRing: { padding: 2, borderRadius: 20, backgroundColor: colors.white },
  text: { flex: 1 },
}));
