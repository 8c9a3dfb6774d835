import { useEvent } from '../../api/events';
import { BackHeader } from '../../components/BackHeader';
import { EmptyState } from '../../components/EmptyState';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import type { RootStackScreenProps } from '../../constants/routes';
import { strings } from '../../i18n/en';
import { EventContent } from './EventContent';
import { EventDetailSkeleton } from './EventDetailSkeleton';

export function EventDetailScreen({ navigation, route }: RootStackScreenProps<'EventDetail'>) {
  const eventQuery = useEvent(route.params.eventId);

  if (eventQuery.isMissing) {
    return (
      <Screen>
        <BackHeader />
        <ScreenScrollView>
          <EmptyState
            icon="calendar-clear-outline"
            title={strings.eventDetail.notFoundTitle}
            message={strings.eventDetail.notFoundMessage}
            action={{
              label: strings.common.browseEvents,
              onPress: () => navigation.popTo('Tabs', { screen: 'Events' }),
            }}
          />
        </ScreenScrollView>
      </Screen>
    );
  }
  if (eventQuery.data) {
    // A notification tap can replace the `eventId` of a screen that is already open.
    return <EventContent key={eventQuery.data.id} event={eventQuery.data} query={eventQuery} />;
  }
  return (
    <Screen>
      <BackHeader />
      <QueryPlaceholder query={eventQuery} skeleton={<EventDetailSkeleton />} />
    </Screen>
  );
}
