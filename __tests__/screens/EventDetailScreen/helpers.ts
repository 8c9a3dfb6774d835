import { screen } from '@testing-library/react-native';

import type { EventDetail } from '../../../src/api/generated';
import { buildEvent } from '../../../test/fixtures/events';
import { renderScreen } from '../../../test/render';
import { server } from '../../../test/server';

export async function renderEventDetail(overrides: Partial<EventDetail> = {}) {
  const event = buildEvent(overrides);
  /** Changes what the server returns from the next request on. */
  const updateEvent = (changes: Partial<EventDetail>) =>
    server.on('GET /events/:id', { ...event, ...changes });
  updateEvent({});

  const rendered = await renderScreen('EventDetail', { eventId: event.id });
  await screen.findByRole('heading', { name: event.title });
  return { ...rendered, event, updateEvent };
}
