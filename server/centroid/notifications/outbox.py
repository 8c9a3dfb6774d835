"""Stores notifications in the caller's transaction. `delivery` sends them after it commits."""

from dataclasses import asdict, dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, literal, null, select, union_all
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from centroid.models.members import Member, MemberStatus
from centroid.models.notifications import Delivery, DeviceToken, Notification, NotificationKind

# A closed app learns of these only when it next runs, which may be after the event.
EMAILED_KINDS = {
    NotificationKind.EVENT_CHANGED,
    NotificationKind.EVENT_CANCELLED,
    NotificationKind.BOOKING_FAILED,
}
MAX_TEXT_LENGTH = 500


@dataclass(frozen=True)
class NotificationContent:
    key: str
    kind: NotificationKind
    title: str
    body: str
    event_id: UUID | None = None
    event_starts_at: datetime | None = None


async def enqueue_notification(
    session: AsyncSession, content: NotificationContent, recipient_ids: Select[UUID], now: datetime
) -> None:
    """Notify each active member in `recipient_ids` who has not yet received `content.key`."""
    # Event text has no limit on the booking platform, and a NOTIFY payload holds 8,000 bytes.
    values = asdict(content) | {
        "title": content.title[:MAX_TEXT_LENGTH],
        "body": content.body[:MAX_TEXT_LENGTH],
        "is_read": False,
        "created_at": now,
    }
    columns = Notification.__table__.columns
    rows = (
        select(Member.id, *(literal(value, columns[name].type) for name, value in values.items()))
        .where(Member.id.in_(recipient_ids.correlate(None)), Member.status == MemberStatus.ACTIVE)
        # Skips a member who is being deleted, instead of failing for all recipients.
        .with_for_update(read=True, key_share=True)
    )
    created = (
        insert(Notification)
        .from_select(["member_id", *values], rows)
        .on_conflict_do_nothing()
        .returning(Notification.id, Notification.member_id)
        .cte("created")
    )
    devices = (
        select(created.c.id, DeviceToken.token)
        .join(DeviceToken, DeviceToken.member_id == created.c.member_id)
        # Likewise skips a token that is being deleted, as at sign-out.
        .with_for_update(of=DeviceToken, read=True, key_share=True)
        .cte("devices")
    )
    pushes = select(devices.c.id, devices.c.token, literal(now))
    emails = select(created.c.id, null(), literal(now))
    await session.execute(
        insert(Delivery).from_select(
            ["notification_id", "device_token", "next_attempt_at"],
            union_all(pushes, emails) if content.kind in EMAILED_KINDS else pushes,
        )
    )
