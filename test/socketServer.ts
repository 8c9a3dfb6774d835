import { waitFor } from '@testing-library/react-native';
import { WebSocket, WebSocketServer } from 'ws';

import type { SocketMessage } from '../src/api/realtime/socket';
import { server } from './server';

/** Accepts the app's socket on the in-memory server for each test of the calling file. */
export function setUpSocketServer() {
  const webSocketServer = new WebSocketServer({ server: server.httpServer });
  const requestUrls: (string | undefined)[] = [];
  webSocketServer.on('connection', (_, request) => requestUrls.push(request.url));
  Object.assign(globalThis, { WebSocket });

  const waitForSocketCount = (count: number) =>
    waitFor(() => expect(webSocketServer.clients.size).toBe(count));
  const dropSockets = () => webSocketServer.clients.forEach((socket) => socket.terminate());

  beforeEach(async () => {
    dropSockets();
    await waitForSocketCount(0);
    requestUrls.length = 0;
    server.on('POST /ws/token', { token: 'socket-token' });
  });

  async function sendMessage(message: SocketMessage): Promise<void> {
    await waitForSocketCount(1);
    webSocketServer.clients.forEach((socket) => socket.send(JSON.stringify(message)));
  }

  return { requestUrls, waitForSocketCount, dropSockets, sendMessage };
}
