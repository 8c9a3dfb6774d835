from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from centroid.core.schemas import ApiSchema
from centroid.core.text import SingleLine, Trimmed
from centroid.models.notifications import DevicePlatform, NotificationKind


class InboxNotification(ApiSchema):
    id: UUID
    key: str
    kind: NotificationKind
    title: str
    body: str
    event_id: UUID | None
    created_at: datetime
    is_read: bool


class MarkReadRequest(ApiSchema):
    ids: Annotated[list[UUID], Field(max_length=1000)]


class Reminder(ApiSchema):
    """A reminder for the device to schedule. The server's own notification has the same `key`."""

    key: str
    event_id: UUID
    title: str
    body: str
    due_at: datetime


class ReminderList(ApiSchema):
    items: list[Reminder]


class DeviceTokenRequest(ApiSchema):
    token: Annotated[str, Field(min_length=1, max_length=500), Trimmed]
    platform: DevicePlatform


class NewsRequest(ApiSchema):
    id: Annotated[UUID, Field(description="Chosen by the client. Repeating an id sends nothing.")]
    title: Annotated[str, Field(min_length=1, max_length=60), SingleLine]
    body: Annotated[str, Field(min_length=1, max_length=200), Trimmed]
