import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { EventSummary } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { Cover } from '../../components/Cover';
import { IconButton } from '../../components/IconButton';
import { LightStatusBar } from '../../components/LightStatusBar';
import { type Refetch, useRefresh } from '../../hooks/useRefresh';
import { strings } from '../../i18n/en';
import { coverGradients } from '../../styles/colors';
import { useTheme } from '../../styles/theme';
import { maxFontScales } from '../../styles/typography';
import { hasEventEnded } from '../../utils/eventTiming';
import { TOOLBAR_HEIGHT, useStyles } from './styles';
import { useAddToCalendar } from './useAddToCalendar';
import { useCoverLayout } from './useCoverLayout';

const TOOLBAR_FADE_DISTANCE = 40;

interface CoverScrollViewProps extends PropsWithChildren {
  event: EventSummary;
  now: Date;
  onRefresh: Refetch;
}

/** Scrolls `children` over the event's cover, under a toolbar that turns opaque as they reach it. */
export function CoverScrollView({ event, now, onRefresh, children }: CoverScrollViewProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const refreshProps = useRefresh(onRefresh);
  const addToCalendar = useAddToCalendar(event);

  const cover = useCoverLayout();
  const toolbarOpaqueOffset = cover.visibleHeight - TOOLBAR_HEIGHT;
  const scrollOffset = useSharedValue(0);
  const trackScroll = useAnimatedScrollHandler(({ contentOffset }) =>
    scrollOffset.set(contentOffset.y),
  );
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset.get(),
      [toolbarOpaqueOffset - TOOLBAR_FADE_DISTANCE, toolbarOpaqueOffset],
      [0, 1],
      'clamp',
    ),
  }));

  const isUpcoming = event.status !== 'cancelled' && !hasEventEnded(event, now);

  return (
    <View style={styles.screen}>
      <LightStatusBar />
      <Cover
        type={event.type}
        seed={event.id}
        focus={cover.focus}
        spread={cover.spread}
        aspectRatio={1.9}
        style={[styles.cover, { height: cover.height }]}
      />
      <View style={[styles.toolbar, { paddingTop: insets.top }]}>
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            { backgroundColor: coverGradients[event.type][0] },
            fadeStyle,
          ]}
        />
        <IconButton
          icon="chevron-back"
          label={strings.common.back}
          variant="overlay"
          onPress={() => navigation.goBack()}
        />
        <Animated.View aria-hidden style={[styles.toolbarTitle, fadeStyle]}>
          <AppText
            variant="section"
            color="white"
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScales.header}
          >
            {event.title}
          </AppText>
        </Animated.View>
        {isUpcoming && (
          <IconButton
            icon="calendar-outline"
            label={strings.eventDetail.addToCalendar}
            variant="overlay"
            onPress={addToCalendar}
          />
        )}
      </View>
      <Animated.ScrollView
        onScroll={trackScroll}
        contentContainerStyle={[
          styles.scrollContent,
          { paddingTop: insets.top + cover.visibleHeight },
        ]}
        refreshControl={
          <RefreshControl
            {...refreshProps}
            tintColor={colors.white}
            progressViewOffset={insets.top}
          />
        }
      >
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>{children}</View>
      </Animated.ScrollView>
    </View>
  );
}
