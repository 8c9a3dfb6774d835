"""Tells registered members that their event was changed, cancelled or restored."""

from dataclasses import dataclass
from datetime import datetime
from uuid import uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from centroid.events.visibility import GOING_STATES
from centroid.models.events import Event
from centroid.models.notifications import NotificationKind
from centroid.models.registrations import Registration
from centroid.notifications.formatting import format_event_time
from centroid.notifications.outbox import NotificationContent, enqueue_notification


@dataclass(frozen=True)
class EventSnapshot:
    """The values whose change warrants a notice."""

    is_cancelled: bool
    times: tuple[datetime, datetime]
    venue: str


def take_snapshot(event: Event) -> EventSnapshot:
    venue = ", ".join(part for part in (event.venue_name, event.venue_address) if part)
    return EventSnapshot(event.is_cancelled, (event.starts_at, event.ends_at), venue)


async def notify_of_change(
    session: AsyncSession, event: Event, previous: EventSnapshot, now: datetime
) -> None:
    current = take_snapshot(event)
    remains_cancelled = previous.is_cancelled and current.is_cancelled
    if current == previous or remains_cancelled or event.ends_at <= now:
        return
    kind = (
        NotificationKind.EVENT_CANCELLED if event.is_cancelled else NotificationKind.EVENT_CHANGED
    )
    content = NotificationContent(
        # The notice commits with the change, so it needs no key to prevent a duplicate, and an
        # event that moves back to an earlier time is announced again.
        key=f"{kind}:{uuid4()}",
        kind=kind,
        title=f"{_describe_change(previous, current)}: {event.title}",
        body=_format_body(event, previous, current),
        event_id=event.id,
    )
    recipient_ids = select(Registration.member_id).where(
        Registration.event_id == event.id, Registration.state.in_(GOING_STATES)
    )
    await enqueue_notification(session, content, recipient_ids, now)


def _describe_change(previous: EventSnapshot, current: EventSnapshot) -> str:
    if current.is_cancelled:
        return "Cancelled"
    if previous.is_cancelled:
        return "Back on"
    if current.venue == previous.venue:
        return "New time"
    return "New venue" if current.times == previous.times else "New time and venue"


def _format_body(event: Event, previous: EventSnapshot, current: EventSnapshot) -> str:
    if current.is_cancelled:
        announced_start, _ = previous.times
        start = format_event_time(announced_start, event.time_zone)
        return f"The event on {start} won't take place."
    start = format_event_time(event.starts_at, event.time_zone)
    end = event.ends_at.astimezone(ZoneInfo(event.time_zone))
    venue = current.venue or "to be announced"
    return f"{start}, until {end:%H:%M}. Venue: {venue}."
