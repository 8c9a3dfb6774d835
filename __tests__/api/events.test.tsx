import { useQueryClient } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';

import { invalidateTags } from '../../src/api/cache/invalidateTags';
import { updateCachedEvent, useEvents } from '../../src/api/events';
import { getEventQueryKey } from '../../src/api/generated/@tanstack/react-query.gen';
import { QueryProvider } from '../../src/context/QueryProvider';
import { buildEvent } from '../../test/fixtures/events';
import { serveEvents } from '../../test/serveEvents';
import { server } from '../../test/server';

const DAY_MS = 24 * 3_600_000;

const buildRegisteredEvent = (id: string) => buildEvent({ id, registrationState: 'registered' });
const listDetailPaths = () => server.getRequests('GET /events/:id').map(({ path }) => path);

function renderUpcomingEvents() {
  const { result, unmount } = renderHook(
    () => {
      useEvents('upcoming');
      return useQueryClient();
    },
    { wrapper: QueryProvider },
  );
  const queryClient = result.current;

  async function waitForDetailRequest(eventId: string) {
    await waitFor(() => expect(listDetailPaths().at(-1)).toBe(`/events/${eventId}`));
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  }

  return { queryClient, unmount, waitForDetailRequest };
}

test('the details of registered events are prefetched, and no others', async () => {
  serveEvents([buildEvent(), buildRegisteredEvent('next'), buildRegisteredEvent('later')]);

  await renderUpcomingEvents().waitForDetailRequest('later');

  expect(listDetailPaths()).toEqual(['/events/next', '/events/later']);
});

test('at most 20 details are prefetched', async () => {
  serveEvents(Array.from({ length: 21 }, (_, index) => buildRegisteredEvent(String(index + 1))));

  await renderUpcomingEvents().waitForDetailRequest('20');

  expect(listDetailPaths()).toHaveLength(20);
});

test('a refetch of the lists requests only the detail of a new registration', async () => {
  serveEvents([buildRegisteredEvent('next')]);
  const { queryClient, waitForDetailRequest } = renderUpcomingEvents();
  await waitForDetailRequest('next');
  serveEvents([buildRegisteredEvent('next'), buildRegisteredEvent('new')]);

  await invalidateTags(queryClient, ['events']);

  await waitForDetailRequest('new');
  expect(listDetailPaths()).toEqual(['/events/next', '/events/new']);
});

test('a day-old detail is requested again, also after a live change of its count', async () => {
  const event = buildRegisteredEvent('next');
  serveEvents([event]);
  const { queryClient, waitForDetailRequest } = renderUpcomingEvents();
  const detailKey = getEventQueryKey({ path: { event_id: event.id } });
  queryClient.setQueryData(detailKey, event, { updatedAt: Date.now() - DAY_MS });

  updateCachedEvent(queryClient, event.id, { attendeeCount: 5 });

  await waitForDetailRequest('next');
});

test('no further detail is requested once the session has ended', async () => {
  serveEvents([buildRegisteredEvent('next'), buildRegisteredEvent('later')]);
  const releaseResponse = server.hold('GET /events/next');
  const { queryClient, unmount, waitForDetailRequest } = renderUpcomingEvents();
  await waitFor(() => expect(listDetailPaths()).toHaveLength(1));

  unmount();
  releaseResponse(buildRegisteredEvent('next'));

  await waitForDetailRequest('next');
  expect(
    queryClient.getQueryState(getEventQueryKey({ path: { event_id: 'later' } })),
  ).toBeUndefined();
});
