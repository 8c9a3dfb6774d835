import { screen } from '@testing-library/react-native';

import { buildEvent } from '../../../test/fixtures/events';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/render';
import { server } from '../../../test/server';

test('an empty gallery that takes no photos leads back to its event', async () => {
  const event = buildEvent({ uploadsOpenAt: '2099-01-22T09:30:00Z' });
  server.on('GET /events/:id', event);
  server.on('GET /events/:id/photos', { items: [], nextCursor: null });
  await renderScreen('EventDetail', { eventId: event.id });
  await pressButton(/Gallery/);

  await pressButton('Back to the event');

  expect(screen.queryByText("The gallery isn't open yet")).toBeNull();
  expect(screen.getByText(event.description)).toBeOnTheScreen();
});
