"""Fans messages out to the sockets of one server process."""

import asyncio
from collections import defaultdict
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from uuid import UUID

from centroid.realtime.messages import AccessEnded, AttendeesUpdated, Envelope

# Holds JSON messages for one socket. None tells the socket to close.
SocketQueue = asyncio.Queue[str | None]

ATTENDEES_INTERVAL_SECONDS = 1
# Longer, because each of these broadcasts makes every open leaderboard refetch.
POINTS_INTERVAL_SECONDS = 5


class Coalescer:
    """Sends a message at once, then only the latest one per key in each interval."""

    def __init__(self, send_message: Callable[[str], None], interval_seconds: float) -> None:
        self._send_message = send_message
        self._interval_seconds = interval_seconds
        self._pending_messages: dict[UUID | None, str] = {}
        self._is_throttled = False

    def add_message(self, key: UUID | None, message: str) -> None:
        self._pending_messages[key] = message
        if not self._is_throttled:
            self._flush_messages()

    def _flush_messages(self) -> None:
        self._is_throttled = bool(self._pending_messages)
        if self._is_throttled:
            asyncio.get_running_loop().call_later(self._interval_seconds, self._flush_messages)
        for message in self._pending_messages.values():
            self._send_message(message)
        self._pending_messages.clear()


class Hub:
    def __init__(self) -> None:
        self.is_listening = asyncio.Event()
        # Every socket is indexed by its member id, its session id and None.
        self._queues: defaultdict[UUID | None, set[SocketQueue]] = defaultdict(set)
        self._attendee_updates = Coalescer(self._broadcast_message, ATTENDEES_INTERVAL_SECONDS)
        self._points_updates = Coalescer(self._broadcast_message, POINTS_INTERVAL_SECONDS)

    @contextmanager
    def subscribe(self, member_id: UUID, session_id: UUID) -> Iterator[SocketQueue]:
        queue = SocketQueue()
        recipient_ids = (member_id, session_id, None)
        for recipient_id in recipient_ids:
            self._queues[recipient_id].add(queue)
        try:
            yield queue
        finally:
            for recipient_id in recipient_ids:
                self._queues[recipient_id].remove(queue)
                if not self._queues[recipient_id]:
                    del self._queues[recipient_id]

    def dispatch_envelope(self, envelope: Envelope) -> None:
        message = envelope.message
        if isinstance(message, AccessEnded):
            self._enqueue_message(envelope.recipient_id, None)
        elif envelope.recipient_id is not None:
            self._enqueue_message(envelope.recipient_id, message.model_dump_json())
        elif isinstance(message, AttendeesUpdated):
            self._attendee_updates.add_message(message.event_id, message.model_dump_json())
        else:
            self._points_updates.add_message(None, message.model_dump_json())

    def close_all_sockets(self) -> None:
        self._enqueue_message(None, None)

    def _broadcast_message(self, message: str) -> None:
        self._enqueue_message(None, message)

    def _enqueue_message(self, recipient_id: UUID | None, message: str | None) -> None:
        for queue in self._queues.get(recipient_id, ()):
            queue.put_nowait(message)
