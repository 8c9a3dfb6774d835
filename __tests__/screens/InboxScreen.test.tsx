import { screen, waitFor } from '@testing-library/react-native';

import type { InboxNotification } from '../../src/api/generated';
import { InboxButton } from '../../src/components/InboxButton';
import { buildNotification } from '../../test/fixtures/notifications';
import { pressButton } from '../../test/pressButton';
import { renderComponent, renderScreen, setOnline } from '../../test/render';
import { createErrorReply, server } from '../../test/server';

function serveInbox(...items: InboxNotification[]) {
  server.on('GET /notifications', { items, nextCursor: null });
}

test('an empty inbox says what will appear', async () => {
  serveInbox();

  await renderScreen('Inbox');

  expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  server.on('GET /notifications', createErrorReply(500, 'internal_error'));
  const { user } = await renderScreen('Inbox');
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  serveInbox(buildNotification({ isRead: true }));

  await user.press(retryButton);

  expect(await screen.findByText('New venue for spring')).toBeOnTheScreen();
});

test('loaded notifications stay readable offline', async () => {
  serveInbox(buildNotification({ isRead: true }));
  await renderScreen('Inbox');
  await screen.findByText('New venue for spring');

  setOnline(false);

  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText('We move to Canal Yard in March.')).toBeOnTheScreen();
});

test('opening the inbox marks only the unread notifications as read', async () => {
  serveInbox(buildNotification({ id: 'unread' }), buildNotification({ id: 'read', isRead: true }));
  server.on('POST /notifications/read', null);

  await renderScreen('Inbox');

  await waitFor(() =>
    expect(server.getBodies('POST /notifications/read')).toEqual([{ ids: ['unread'] }]),
  );
});

test('a notification keeps its New mark for the rest of the visit', async () => {
  serveInbox(buildNotification());
  const releaseRead = server.hold('POST /notifications/read');
  await renderScreen('Inbox');
  await screen.findByText('New');

  serveInbox(buildNotification({ isRead: true, title: 'Refetched' }));
  releaseRead(null);

  await screen.findByText('Refetched');
  expect(screen.getByText('New')).toBeOnTheScreen();
});

test('a notification about an event opens the event', async () => {
  serveInbox(buildNotification({ kind: 'reminder', title: 'Demo night', eventId: 'event-1' }));
  await renderScreen('Inbox');

  await pressButton(/Demo night/);

  await waitFor(() => expect(server.getRequests('GET /events/event-1')).toHaveLength(1));
});

test('the bell is marked while a notification is unread', async () => {
  serveInbox(buildNotification());

  await renderComponent(<InboxButton />);

  expect(await screen.findByRole('button', { name: 'Notifications, new' })).toBeOnTheScreen();
});
