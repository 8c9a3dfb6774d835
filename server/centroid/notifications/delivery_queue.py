"""Claims and settles outbox rows. No transaction stays open while a delivery is being sent."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, case, delete, exists, select, true, update

from centroid.context import AppContext
from centroid.models.events import Event
from centroid.models.members import Member, MemberStatus
from centroid.models.notifications import Delivery, DeviceToken, Notification, NotificationKind
from centroid.notifications.reminders import IS_REMINDED

# The delay after each failed attempt. A delivery gets one attempt more than there are delays.
RETRY_DELAYS = [timedelta(minutes=minutes) for minutes in (1, 2, 5, 15, 30, 60, 120)]


@dataclass(frozen=True)
class ClaimedDelivery:
    id: UUID
    notification: Notification
    email: str
    device: DeviceToken | None


def _is_eligible(now: datetime) -> ColumnElement[bool]:
    """Match the notifications that their member should still get after waiting in the queue."""
    is_current_reminder = (
        exists()
        .where(
            IS_REMINDED,
            Event.id == Notification.event_id,
            Event.starts_at == Notification.event_starts_at,
            Event.starts_at > now,
        )
        .correlate(Member, Notification)
    )
    return and_(
        Member.status == MemberStatus.ACTIVE,
        case(
            (Notification.kind == NotificationKind.REMINDER, is_current_reminder),
            (Notification.kind == NotificationKind.NEWS, Member.news_enabled),
            else_=true(),
        ),
    )


async def discard_ineligible_deliveries(context: AppContext) -> None:
    now = context.clock.now()
    async with context.database.open_session() as session:
        await session.execute(
            delete(Delivery).where(
                Delivery.next_attempt_at <= now,
                Notification.id == Delivery.notification_id,
                Member.id == Notification.member_id,
                ~_is_eligible(now),
            )
        )
        await session.commit()


async def claim_deliveries(
    context: AppContext, channel_condition: ColumnElement[bool], batch_size: int
) -> list[ClaimedDelivery]:
    """Schedule each row's retry in advance, so that a failure or a crash needs no further write."""
    now = context.clock.now()
    retry_times = {attempt_index: now + delay for attempt_index, delay in enumerate(RETRY_DELAYS)}
    due = (
        select(Delivery.id)
        .where(channel_condition, Delivery.next_attempt_at <= now)
        .order_by(Delivery.next_attempt_at)
        .limit(batch_size)
        .with_for_update(skip_locked=True)
        .cte("due")
    )
    claimed = (
        update(Delivery)
        .where(Delivery.id == due.c.id)
        .values(
            attempt_count=Delivery.attempt_count + 1,
            next_attempt_at=case(retry_times, value=Delivery.attempt_count),
        )
        .returning(Delivery.id, Delivery.notification_id, Delivery.device_token)
        .cte("claimed")
    )
    async with context.database.open_session() as session:
        rows = await session.execute(
            select(claimed.c.id, Notification, Member.email, DeviceToken)
            .select_from(claimed)
            .join(Notification, Notification.id == claimed.c.notification_id)
            .join(Member, Member.id == Notification.member_id)
            .outerjoin(DeviceToken, DeviceToken.token == claimed.c.device_token)
        )
        deliveries = [ClaimedDelivery(*row) for row in rows]
        await session.commit()
    return deliveries


async def delete_deliveries(context: AppContext, delivery_ids: list[UUID]) -> None:
    async with context.database.open_session() as session:
        await session.execute(delete(Delivery).where(Delivery.id.in_(delivery_ids)))
        await session.commit()
