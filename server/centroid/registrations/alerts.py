"""Availability alerts: one notification when a full event has capacity again."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from centroid.context import AppContext
from centroid.events.attendance import set_spots_left
from centroid.events.sales import IS_REGISTRATION_OPEN
from centroid.models.events import Event
from centroid.models.members import Member
from centroid.models.notifications import NotificationKind
from centroid.models.registrations import AvailabilityAlert
from centroid.notifications.outbox import NotificationContent, enqueue_notification
from centroid.registrations.validation import get_open_event

OPEN_EVENTS_WITH_ALERTS = select(Event).where(
    Event.is_public, IS_REGISTRATION_OPEN, Event.id.in_(select(AvailabilityAlert.event_id))
)
DELETE_ALERT = (
    delete(AvailabilityAlert)
    .where(
        AvailabilityAlert.member_id == bindparam("member_id"),
        AvailabilityAlert.event_id == bindparam("event_id"),
    )
    .execution_options(synchronize_session=False)
)


async def create_alert(
    session: AsyncSession, member_id: UUID, event_id: UUID, now: datetime
) -> None:
    await get_open_event(session, member_id, event_id, now)
    await session.execute(
        insert(AvailabilityAlert)
        .values(member_id=member_id, event_id=event_id)
        .on_conflict_do_nothing()
    )


async def delete_alert(session: AsyncSession, member_id: UUID, event_id: UUID) -> None:
    await session.execute(DELETE_ALERT, {"member_id": member_id, "event_id": event_id})


async def send_availability_alerts(context: AppContext) -> None:
    now = context.clock.now()
    async with context.database.open_session() as session:
        ended_event_ids = select(Event.id).where(Event.ends_at <= now)
        await session.execute(
            delete(AvailabilityAlert).where(AvailabilityAlert.event_id.in_(ended_event_ids))
        )
        open_events = (await session.scalars(OPEN_EVENTS_WITH_ALERTS, {"now": now})).all()
        await session.commit()
    for event in open_events:
        # `Event.spots_left` can lag, and a false positive would consume the member's one alert.
        spots_left = await context.booking_platform.get_spots_left(event.external_id)
        async with context.database.open_session() as session:
            if spots_left != 0:
                await _notify_subscribers(session, event, now)
            await set_spots_left(session, event.id, spots_left)
            await session.commit()


async def _notify_subscribers(session: AsyncSession, event: Event, now: datetime) -> None:
    is_for_event = AvailabilityAlert.event_id == event.id
    # Members are locked before their alerts: see `members.locking`.
    locked_ids = await session.scalars(
        select(Member.id)
        .join(AvailabilityAlert)
        .where(is_for_event)
        .with_for_update(of=Member, read=True, key_share=True)
    )
    member_ids = await session.scalars(
        delete(AvailabilityAlert)
        .where(is_for_event, AvailabilityAlert.member_id.in_(locked_ids.all()))
        .returning(AvailabilityAlert.member_id)
    )
    content = NotificationContent(
        # Deleting the alerts prevents a duplicate; a member who subscribes again is told again.
        key=f"{NotificationKind.CAPACITY_AVAILABLE}:{uuid4()}",
        kind=NotificationKind.CAPACITY_AVAILABLE,
        title=f"A spot opened: {event.title}",
        body="It isn't held for you, so register soon if you'd like it.",
        event_id=event.id,
    )
    recipient_ids = select(Member.id).where(Member.id.in_(member_ids.all()))
    await enqueue_notification(session, content, recipient_ids, now)
