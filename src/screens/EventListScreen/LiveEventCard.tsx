import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { EventSummary } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { BrandGradient } from '../../components/BrandGradient';
import { Button } from '../../components/Button';
import { Cover } from '../../components/Cover';
import { EventChips } from '../../components/EventChips';
import { Touchable } from '../../components/Touchable';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { strings } from '../../i18n/en';
import { formatTime } from '../../utils/dates';
import { hasEventEnded, hasEventStarted } from '../../utils/eventTiming';
import { joinDetails } from '../../utils/text';
import { useStyles } from './styles';

const COVER_FOCUS = { x: 0.87, y: 0.46 };

function formatProgress(event: EventSummary, now: Date): string {
  if (!hasEventStarted(event, now))
    return strings.events.startsAt(formatTime(event.startsAt, event.timeZone));
  const endTime = formatTime(event.endsAt, event.timeZone);
  return hasEventEnded(event, now)
    ? strings.events.endedAt(endTime)
    : strings.events.until(endTime);
}

export function LiveEventCard({ event, now }: { event: EventSummary; now: Date }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrow();
  const progress = formatProgress(event, now);
  const openEvent = () => navigation.navigate('EventDetail', { eventId: event.id });

  return (
    <Cover
      type={event.type}
      seed={event.id}
      focus={COVER_FOCUS}
      spread={isLargeText ? 0 : 0.23}
      hasScrim
      style={styles.liveCard}
    >
      <Touchable onPress={openEvent} style={styles.liveSummary}>
        <EventChips event={event} now={now} isOnCover>
          <View style={styles.liveChip}>
            <BrandGradient style={styles.liveDot} />
            <AppText variant="chip" color="navy">
              {strings.events.liveNow}
            </AppText>
          </View>
        </EventChips>
        <AppText
          variant="heading"
          color="white"
          numberOfLines={3}
          style={!isLargeText && styles.liveTitle}
        >
          {event.title}
        </AppText>
      </Touchable>
      <View style={styles.liveFooter}>
        <AppText
          variant="secondary"
          color="white"
          numberOfLines={2}
          style={[styles.liveDetails, isLargeText && styles.fullWidth]}
        >
          {isNarrow
            ? `${progress}\n${event.venueName}`.trim()
            : joinDetails(progress, event.venueName)}
        </AppText>
        {event.registrationState === 'registered' ? (
          <Button
            label={event.isCheckedIn ? strings.events.scan : strings.events.checkIn}
            icon="scan"
            variant="light"
            isCompact
            onPress={() => navigation.navigate('Tabs', { screen: 'Scan' })}
          />
        ) : (
          <Button label={strings.events.details} variant="light" isCompact onPress={openEvent} />
        )}
      </View>
    </Cover>
  );
}
