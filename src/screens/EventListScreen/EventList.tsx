import { useMemo } from 'react';

import { useEvents } from '../../api/events';
import type { EventScope } from '../../api/generated';
import { EmptyState } from '../../components/EmptyState';
import { QueryList } from '../../components/QueryList';
import { useNow } from '../../hooks/useNow';
import { strings } from '../../i18n/en';
import { buildRows, type Row } from './buildRows';
import { DateHeader } from './DateHeader';
import { EventCard } from './EventCard';
import { EventListSkeleton } from './EventListSkeleton';
import { LiveEventCard } from './LiveEventCard';

interface EventListProps {
  scope: EventScope;
  onChangeScope: (scope: EventScope) => void;
}

export function EventList({ scope, onChangeScope }: EventListProps) {
  const eventsQuery = useEvents(scope);
  const now = useNow();
  const rows = useMemo(() => buildRows(eventsQuery.data ?? [], now), [eventsQuery.data, now]);
  const emptyText = strings.events.empty[scope];

  function renderRow({ item: { kind, event } }: { item: Row }) {
    switch (kind) {
      case 'live':
        return <LiveEventCard event={event} now={now} />;
      case 'date':
        return <DateHeader event={event} now={now} />;
      case 'event':
        return <EventCard event={event} now={now} />;
    }
  }

  return (
    <QueryList
      query={eventsQuery}
      items={rows}
      renderItem={renderRow}
      keyExtractor={(row) => `${row.kind}:${row.event.id}`}
      getItemType={(row) => row.kind}
      skeleton={<EventListSkeleton />}
      empty={
        <EmptyState
          icon="calendar-outline"
          title={emptyText.title}
          message={emptyText.message}
          action={{
            label: emptyText.action,
            onPress: () => onChangeScope(scope === 'upcoming' ? 'past' : 'upcoming'),
          }}
        />
      }
    />
  );
}
