import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { EventReference } from '../../api/generated';
import { useSavedEntry } from '../../api/savedPeople';
import { Cover } from '../../components/Cover';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionTitle } from '../../components/SectionTitle';
import { useNow } from '../../hooks/useNow';
import { strings } from '../../i18n/en';
import { formatDayMonth } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { useStyles } from './styles';

interface SharedEventsProps {
  memberId: string;
  events: EventReference[];
}

/** The event where the two met comes first, and is known offline from the saved entry. */
export function SharedEvents({ memberId, events }: SharedEventsProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const now = useNow();
  const meetingEvent = useSavedEntry(memberId)?.event;
  const otherEvents = events.filter((event) => event.id !== meetingEvent?.id);
  const listedEvents = meetingEvent ? [meetingEvent, ...otherEvents] : otherEvents;

  function describeEvent(event: EventReference): string {
    if (event === meetingEvent) return strings.memberProfile.metHere;
    const hasEnded = new Date(event.endsAt) < now;
    return hasEnded ? strings.memberProfile.bothRegistered : strings.memberProfile.bothGoing;
  }

  if (listedEvents.length === 0) return null;
  return (
    <View>
      <SectionTitle title={strings.memberProfile.sharedEvents} />
      <RowGroup>
        {listedEvents.map((event) => (
          <ListRow
            key={event.id}
            title={event.title}
            subtitle={joinDetails(
              formatDayMonth(event.startsAt, event.timeZone),
              describeEvent(event),
            )}
            numberOfLines={2}
            leading={<Cover type={event.type} seed={event.id} style={styles.cover} />}
            trailing={null}
            onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
          />
        ))}
      </RowGroup>
    </View>
  );
}
