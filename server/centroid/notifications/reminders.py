"""Reminders before an event: sent by a job, and listed for the device to schedule as well."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from centroid.context import AppContext
from centroid.models.events import Event
from centroid.models.members import Member
from centroid.models.notifications import NotificationKind
from centroid.models.registrations import Registration, RegistrationState
from centroid.notifications.formatting import format_event_time
from centroid.notifications.outbox import NotificationContent, enqueue_notification
from centroid.notifications.schemas import Reminder

OFFSETS = (timedelta(hours=24), timedelta(hours=2))

# Joins an event to the members who get its reminders.
IS_REMINDED = and_(
    Registration.event_id == Event.id,
    Registration.member_id == Member.id,
    Registration.state == RegistrationState.REGISTERED,
    Member.reminders_enabled,
    ~Event.is_cancelled,
)


def _build_reminder(event: Event, offset: timedelta) -> Reminder:
    # The text names the time, not "in 2 hours", because a reminder can arrive late.
    body = f"Starts {format_event_time(event.starts_at, event.time_zone)}"
    offset_hours = offset // timedelta(hours=1)
    return Reminder(
        key=f"reminder:{event.id}:{offset_hours}h:{event.starts_at.timestamp():.0f}",
        event_id=event.id,
        title=event.title,
        body=f"{body} · {event.venue_name}" if event.venue_name else body,
        due_at=event.starts_at - offset,
    )


async def list_future_reminders(
    session: AsyncSession, member_id: UUID, now: datetime
) -> list[Reminder]:
    events = await session.scalars(
        select(Event).where(IS_REMINDED, Member.id == member_id, Event.starts_at > now)
    )
    reminders = [_build_reminder(event, offset) for event in events for offset in OFFSETS]
    future_reminders = [reminder for reminder in reminders if reminder.due_at > now]
    return sorted(future_reminders, key=lambda reminder: (reminder.due_at, reminder.key))


async def enqueue_due_reminders(context: AppContext) -> None:
    now = context.clock.now()
    async with context.database.open_session() as session:
        events = await session.scalars(
            select(Event).where(Event.starts_at > now, Event.starts_at <= now + max(OFFSETS))
        )
        for event in events.all():
            await _enqueue_latest_reminder(session, event, now)
            await session.commit()


async def _enqueue_latest_reminder(session: AsyncSession, event: Event, now: datetime) -> None:
    """Send only the later reminder when downtime has left both due."""
    offset = min(offset for offset in OFFSETS if event.starts_at - offset <= now)
    reminder = _build_reminder(event, offset)
    content = NotificationContent(
        key=reminder.key,
        kind=NotificationKind.REMINDER,
        title=reminder.title,
        body=reminder.body,
        event_id=event.id,
        event_starts_at=event.starts_at,
    )
    recipient_ids = select(Member.id).where(
        IS_REMINDED, Event.id == event.id, Registration.registered_at <= reminder.due_at
    )
    await enqueue_notification(session, content, recipient_ids, now)
