import { useState } from 'react';
import { View } from 'react-native';

import { useAttendees } from '../../api/attendees';
import { useEvent } from '../../api/events';
import { BackHeader } from '../../components/BackHeader';
import { EmptyState } from '../../components/EmptyState';
import { NoMatches } from '../../components/NoMatches';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SectionTitle } from '../../components/SectionTitle';
import { SuggestedMembers } from '../../components/SuggestedMembers';
import type { RootStackScreenProps } from '../../constants/routes';
import { useNow } from '../../hooks/useNow';
import { strings } from '../../i18n/en';
import { formatAttendeeCount } from '../../utils/eventText';
import { AttendeeRow } from './AttendeeRow';
import { useStyles } from './styles';

export function AttendeesScreen({ navigation, route }: RootStackScreenProps<'Attendees'>) {
  const { eventId } = route.params;
  const text = strings.attendees;
  const styles = useStyles();
  const now = useNow();
  const [searchQuery, setSearchQuery] = useState('');
  const { data: event } = useEvent(eventId);
  const attendeesQuery = useAttendees(eventId, searchQuery);
  const isSearching = searchQuery !== '';

  const listHeader = (
    <View style={styles.listHeader}>
      <SuggestedMembers eventId={eventId} />
      <SectionTitle title={event ? formatAttendeeCount(event, now) : text.title} />
    </View>
  );
  const emptyState = isSearching ? (
    <NoMatches message={text.noMatchesMessage} />
  ) : (
    <EmptyState
      icon="people-outline"
      title={text.emptyTitle}
      message={text.emptyMessage}
      action={{ label: strings.common.backToEvent, onPress: () => navigation.goBack() }}
    />
  );

  return (
    <Screen>
      <BackHeader title={text.title} subtitle={event?.title} />
      <OfflineBanner />

      <SearchField placeholder={text.searchPlaceholder} onSearch={setSearchQuery} />

      <QueryList
        // The key returns the list to its first row when the query changes.
        key={searchQuery}
        query={attendeesQuery}
        items={attendeesQuery.data}
        isGrouped
        keyExtractor={(attendee) => attendee.id}
        renderItem={({ item }) => <AttendeeRow attendee={item} />}
        ListHeaderComponent={!isSearching && attendeesQuery.data?.length ? listHeader : null}
        empty={emptyState}
      />
    </Screen>
  );
}
