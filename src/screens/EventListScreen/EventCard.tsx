import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { EventSummary } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { AvatarStack } from '../../components/AvatarStack';
import { Card } from '../../components/Card';
import { Cover } from '../../components/Cover';
import { EventChips } from '../../components/EventChips';
import { Touchable } from '../../components/Touchable';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { formatTime } from '../../utils/dates';
import { formatAttendeeCount } from '../../utils/eventText';
import { joinDetails } from '../../utils/text';
import { useStyles } from './styles';
import { useCoverSize } from './useCoverSize';

const AVATAR_COUNT = 3;

export function EventCard({ event, now }: { event: EventSummary; now: Date }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const coverSize = useCoverSize();
  const isLargeText = useIsLargeText();
  const isCancelled = event.status === 'cancelled';

  return (
    <Touchable
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
      style={styles.row}
    >
      <Card style={styles.card}>
        {!isLargeText && (
          <Cover
            type={event.type}
            seed={event.id}
            style={[
              styles.cover,
              { width: coverSize, height: coverSize },
              isCancelled && styles.cancelledCover,
            ]}
          />
        )}
        <View style={styles.cardText}>
          <EventChips event={event} now={now} />
          <AppText variant="section" numberOfLines={3} style={isCancelled && styles.cancelledTitle}>
            {event.title}
          </AppText>
          <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
            {joinDetails(formatTime(event.startsAt, event.timeZone), event.venueName)}
          </AppText>
          {event.attendeeCount > 0 && !isCancelled && (
            <View style={styles.attendees}>
              <AvatarStack members={event.attendeeAvatars.slice(0, AVATAR_COUNT)} />
              <AppText variant="caption" color="textSecondary">
                {formatAttendeeCount(event, now)}
              </AppText>
            </View>
          )}
        </View>
      </Card>
    </Touchable>
  );
}
