from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from centroid.models.base import Base, EventId, MemberId, PrimaryKey


class NotificationKind(StrEnum):
    REMINDER = "reminder"
    EVENT_CHANGED = "event_changed"
    EVENT_CANCELLED = "event_cancelled"
    BOOKING_FAILED = "booking_failed"
    CAPACITY_AVAILABLE = "capacity_available"
    NEWS = "news"


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class Notification(Base):
    """One entry of a member's inbox."""

    __tablename__ = "notifications"
    __table_args__ = (
        UniqueConstraint("member_id", "key"),
        Index(None, "member_id", "created_at", "id"),
    )

    id: Mapped[PrimaryKey]
    member_id: Mapped[MemberId]
    # Names the occasion. A member gets one notification per key, and the device shows it once.
    key: Mapped[str]
    kind: Mapped[NotificationKind]
    title: Mapped[str]
    body: Mapped[str]
    event_id: Mapped[EventId | None]
    # The start time that a reminder announces.
    event_starts_at: Mapped[datetime | None]
    is_read: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]


class DeviceToken(Base):
    __tablename__ = "device_tokens"

    token: Mapped[str] = mapped_column(primary_key=True)
    member_id: Mapped[MemberId] = mapped_column(index=True)
    # Signing out deletes the session, and the token with it.
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), unique=True
    )
    platform: Mapped[DevicePlatform]
    updated_at: Mapped[datetime]


class Delivery(Base):
    """An outbox row: a push to `device_token`, or an email where that is null.

    A sent delivery is deleted. One that ran out of attempts stays, without `next_attempt_at`.
    """

    __tablename__ = "deliveries"

    id: Mapped[PrimaryKey]
    notification_id: Mapped[UUID] = mapped_column(
        ForeignKey("notifications.id", ondelete="CASCADE"), index=True
    )
    device_token: Mapped[str | None] = mapped_column(
        ForeignKey("device_tokens.token", ondelete="CASCADE"), index=True
    )
    attempt_count: Mapped[int] = mapped_column(server_default="0")
    next_attempt_at: Mapped[datetime | None] = mapped_column(index=True)


class NewsPost(Base):
    __tablename__ = "news_posts"

    # The client chooses the id, so that a repeated submit sends once.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    title: Mapped[str]
    body: Mapped[str]
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id", ondelete="SET NULL"))
    sent_at: Mapped[datetime]
    # Members from this id upwards have yet to get the post. None once all of them have it.
    next_recipient_id: Mapped[UUID | None]
