"""Messages of the WebSocket. Broadcasts carry no member id."""

from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import Field

from centroid.core.schemas import ApiSchema


class AttendeesUpdated(ApiSchema):
    type: Literal["attendees.updated"] = "attendees.updated"
    event_id: UUID
    attendee_count: int


class PointsUpdated(ApiSchema):
    """The leaderboard changed."""

    type: Literal["points.updated"] = "points.updated"


class MemberUpdated(ApiSchema):
    """The recipient's own points, check-ins or registrations changed."""

    type: Literal["member.updated"] = "member.updated"


class NotificationCreated(ApiSchema):
    type: Literal["notification.created"] = "notification.created"
    # An item of GET /notifications.
    notification: dict[str, Any]


class AccessEnded(ApiSchema):
    """The recipient signed out or was suspended or deleted. The server closes the socket."""

    type: Literal["access.ended"] = "access.ended"


SocketMessage = Annotated[
    AttendeesUpdated | PointsUpdated | MemberUpdated | NotificationCreated | AccessEnded,
    Field(discriminator="type"),
]


class Envelope(ApiSchema):
    """A message and its recipient, as sent between server processes."""

    # A member id or a session id; None addresses every socket.
    recipient_id: UUID | None
    message: SocketMessage
