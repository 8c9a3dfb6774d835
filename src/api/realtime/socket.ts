import { buildApiUrl } from '../client';
import { createSocketToken, type InboxNotification } from '../generated';

export type SocketMessage =
  | { type: 'attendees.updated'; eventId: string; attendeeCount: number }
  | { type: 'points.updated' }
  | { type: 'member.updated' }
  | { type: 'notification.created'; notification: InboxNotification };

interface SocketHandlers {
  onMessage: (message: SocketMessage) => void;
  onOpen: () => void;
  /** Called when a connection is lost or an attempt fails, but not after `disconnect`. */
  onInterruption: () => void;
}

const BASE_DELAY_MS = 2_000;
const MAX_DELAY_MS = 30_000;
/** A shorter connection counts as a failed attempt, so that immediate closes also back off. */
const STABLE_CONNECTION_MS = 10_000;

/** The jitter keeps clients that disconnected together from reconnecting together. */
export function getReconnectDelay(failureCount: number): number {
  const maxDelayMs = Math.min(MAX_DELAY_MS, BASE_DELAY_MS * 2 ** failureCount);
  return (maxDelayMs * (1 + Math.random())) / 2;
}

async function fetchSocketUrl(signal: AbortSignal): Promise<string> {
  const { data } = await createSocketToken({ signal });
  return buildApiUrl(`/ws?token=${encodeURIComponent(data.token)}`).replace(/^http/, 'ws');
}

/** Keeps a socket open until the returned `disconnect` function is called. */
export function connectSocket({ onMessage, onOpen, onInterruption }: SocketHandlers): () => void {
  const abortController = new AbortController();
  const { signal } = abortController;
  let socket: WebSocket | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function scheduleReconnect(): void {
    if (signal.aborted) return;
    onInterruption();
    reconnectTimer = setTimeout(connect, getReconnectDelay(failureCount));
    failureCount += 1;
  }

  function openSocket(url: string): void {
    if (signal.aborted) return;
    let openedAt = Infinity;
    socket = new WebSocket(url);
    socket.onopen = () => {
      openedAt = Date.now();
      onOpen();
    };
    socket.onmessage = ({ data }) => {
      if (!signal.aborted) onMessage(JSON.parse(data as string) as SocketMessage);
    };
    socket.onclose = () => {
      if (Date.now() - openedAt >= STABLE_CONNECTION_MS) failureCount = 0;
      scheduleReconnect();
    };
  }

  function connect(): void {
    fetchSocketUrl(signal).then(openSocket).catch(scheduleReconnect);
  }

  connect();
  return () => {
    abortController.abort();
    clearTimeout(reconnectTimer);
    socket?.close();
  };
}
