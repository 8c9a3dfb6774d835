import { renderHook, waitFor } from '@testing-library/react-native';

import { useEvents } from '../../src/api/events';
import { QueryProvider } from '../../src/context/QueryProvider';
import { buildEvent } from '../../test/fixtures/events';
import { server } from '../../test/server';

test("the upcoming list prefetches the detail of the member's next event only", async () => {
  const items = [
    buildEvent({ id: 'unregistered' }),
    buildEvent({ id: 'cancelled', registrationState: 'registered', status: 'cancelled' }),
    buildEvent({ id: 'next', registrationState: 'registered' }),
    buildEvent({ id: 'later', registrationState: 'registered' }),
  ];
  server.on('GET /events', { items, nextCursor: null });

  renderHook(() => useEvents('upcoming'), { wrapper: QueryProvider });

  await waitFor(() =>
    expect(server.getRequests('GET /events/:id')).toMatchObject([{ path: '/events/next' }]),
  );
});
