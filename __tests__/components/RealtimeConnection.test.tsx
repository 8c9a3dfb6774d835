import { screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { useEvents } from '../../src/api/events';
import { useLeaderboard, useMyProgress } from '../../src/api/points';
import { RealtimeConnection } from '../../src/components/RealtimeConnection';
import { setAppState } from '../../test/appState';
import { buildEvent } from '../../test/fixtures/events';
import { buildNotification } from '../../test/fixtures/notifications';
import { buildProgress } from '../../test/fixtures/points';
import { renderComponent, setOnline } from '../../test/render';
import { serveEvents } from '../../test/serveEvents';
import { server } from '../../test/server';
import { setUpSocketServer } from '../../test/socketServer';

const socketServer = setUpSocketServer();

function LiveQueries() {
  useLeaderboard('season');
  useMyProgress();
  const { data: events = [] } = useEvents('upcoming');
  return <Text>{events.map((event) => event.attendeeCount).join(' and ')}</Text>;
}

function serveCounts(firstCount: number, secondCount: number) {
  serveEvents([
    buildEvent({ id: 'first', attendeeCount: firstCount }),
    buildEvent({ id: 'second', attendeeCount: secondCount }),
  ]);
}

async function renderConnected() {
  serveCounts(1, 2);
  server.on('GET /leaderboard', { items: [], viewerEntry: null });
  server.on('GET /me/progress', buildProgress());
  const rendered = await renderComponent(<LiveQueries />, { hosts: <RealtimeConnection /> });
  await screen.findByText('1 and 2');
  await waitFor(() => expect(rendered.queryClient.isFetching()).toBe(0));
  await socketServer.waitForSocketCount(1);
  return rendered;
}

test("attendees.updated changes that event's count without a request", async () => {
  const { queryClient } = await renderConnected();
  const requestCount = server.getRequests('GET /events').length;

  await socketServer.sendMessage({
    type: 'attendees.updated',
    eventId: 'second',
    attendeeCount: 3,
  });

  expect(await screen.findByText('1 and 3')).toBeOnTheScreen();
  expect(queryClient.isFetching()).toBe(0);
  expect(server.getRequests('GET /events')).toHaveLength(requestCount);
});

test('points.updated refetches the open leaderboard and nothing else', async () => {
  await renderConnected();

  await socketServer.sendMessage({ type: 'points.updated' });

  await waitFor(() => expect(server.getRequests('GET /leaderboard')).toHaveLength(2));
  expect(server.getRequests('GET /me/progress')).toHaveLength(1);
});

test("member.updated refetches the member's progress", async () => {
  await renderConnected();

  await socketServer.sendMessage({ type: 'member.updated' });

  await waitFor(() => expect(server.getRequests('GET /me/progress')).toHaveLength(2));
});

test('notification.created is shown on the device', async () => {
  const { services } = await renderConnected();
  const notification = buildNotification();

  await socketServer.sendMessage({ type: 'notification.created', notification });

  const { key, title, body } = notification;
  await waitFor(() =>
    expect(services.localNotifications.show).toHaveBeenCalledWith({
      key,
      title,
      body,
      eventId: null,
    }),
  );
});

test('a change notice refetches the events', async () => {
  await renderConnected();
  serveCounts(5, 2);

  const notification = buildNotification({ kind: 'event_changed', eventId: 'first' });
  await socketServer.sendMessage({ type: 'notification.created', notification });

  expect(await screen.findByText('5 and 2')).toBeOnTheScreen();
});

test('the socket closes in the background', async () => {
  await renderConnected();

  setAppState('background');

  await socketServer.waitForSocketCount(0);
});

test('the socket closes while offline', async () => {
  await renderConnected();

  setOnline(false);

  await socketServer.waitForSocketCount(0);
});

test('a return to the foreground catches up', async () => {
  await renderConnected();
  setAppState('background');
  serveCounts(7, 8);

  setAppState('active');

  expect(await screen.findByText('7 and 8')).toBeOnTheScreen();
});

test('a reconnection catches up', async () => {
  await renderConnected();
  serveCounts(7, 8);

  socketServer.dropSockets();

  expect(await screen.findByText('7 and 8')).toBeOnTheScreen();
});
