from collections.abc import Sequence

from centroid.core.database import Database
from centroid.gateways.push_sender import Push, PushResult
from centroid.realtime.messages import Envelope, NotificationCreated
from centroid.realtime.publishing import publish_envelopes


class SocketPushSender:
    """Pushes through the device's own WebSocket. A closed app reads the inbox when it next runs."""

    def __init__(self, database: Database) -> None:
        self._database = database

    async def send_pushes(self, pushes: Sequence[Push]) -> list[PushResult]:
        envelopes = [
            Envelope(
                recipient_id=push.session_id,
                message=NotificationCreated(notification=push.payload),
            )
            for push in pushes
        ]
        async with self._database.open_session() as session:
            await publish_envelopes(session, envelopes)
            await session.commit()
        return [PushResult.SENT] * len(pushes)
