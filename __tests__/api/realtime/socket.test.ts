import { waitFor } from '@testing-library/react-native';

import { connectSocket, getReconnectDelay } from '../../../src/api/realtime/socket';
import { createErrorReply, server } from '../../../test/server';
import { setUpSocketServer } from '../../../test/socketServer';

const socketServer = setUpSocketServer();
const handlers = { onMessage: jest.fn(), onOpen: jest.fn(), onInterruption: jest.fn() };
let disconnect = () => {};

afterEach(() => disconnect());

test('the URL carries the short-lived socket token', async () => {
  disconnect = connectSocket(handlers);

  await socketServer.waitForSocketCount(1);

  expect(socketServer.requestUrls).toEqual(['/ws?token=socket-token']);
});

test('a message reaches the handler parsed', async () => {
  disconnect = connectSocket(handlers);

  await socketServer.sendMessage({ type: 'points.updated' });

  await waitFor(() => expect(handlers.onMessage).toHaveBeenCalledWith({ type: 'points.updated' }));
});

test('a dropped socket reconnects with a new token', async () => {
  disconnect = connectSocket(handlers);
  await socketServer.waitForSocketCount(1);
  server.on('POST /ws/token', { token: 'second-token' });

  socketServer.dropSockets();

  await waitFor(() => expect(socketServer.requestUrls[1]).toBe('/ws?token=second-token'));
});

test('a failed token request is retried', async () => {
  server.on('POST /ws/token', createErrorReply(503, 'unavailable'));
  disconnect = connectSocket(handlers);
  await waitFor(() => expect(handlers.onInterruption).toHaveBeenCalledTimes(1));

  server.on('POST /ws/token', { token: 'socket-token' });

  await waitFor(() => expect(handlers.onOpen).toHaveBeenCalledTimes(1));
});

test('disconnecting closes the socket and is no interruption', async () => {
  disconnect = connectSocket(handlers);
  await waitFor(() => expect(handlers.onOpen).toHaveBeenCalled());

  disconnect();

  await socketServer.waitForSocketCount(0);
  expect(handlers.onInterruption).not.toHaveBeenCalled();
});

test.each([
  [0, 1_000, 2_000],
  [2, 4_000, 8_000],
  [2_000, 15_000, 30_000],
])('after %i failures the delay is between %i and %i ms', (failureCount, minimum, maximum) => {
  const random = jest.spyOn(Math, 'random').mockReturnValueOnce(0).mockReturnValueOnce(1);

  const delays = [getReconnectDelay(failureCount), getReconnectDelay(failureCount)];
  random.mockRestore();

  expect(delays).toEqual([minimum, maximum]);
});
