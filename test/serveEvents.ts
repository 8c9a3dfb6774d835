import type { EventDetail } from '../src/api/generated';
import { server } from './server';

/** Defines the event lists and each event's detail. The `registered` scope is filtered. */
export function serveEvents(events: EventDetail[]): void {
  const registeredEvents = events.filter((event) => event.registrationState === 'registered');
  server.on('GET /events', ({ query }) => ({
    items: query.scope === 'registered' ? registeredEvents : events,
    nextCursor: null,
  }));
  for (const event of events) server.on(`GET /events/${event.id}`, event);
}
