"""Maintains `Event.attendee_count` and `Event.spots_left`.

These functions lock event rows until the commit. Call them last in a transaction, so that the lock
is short and follows the order in `members.locking`.
"""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import bindparam, case, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from centroid.events.visibility import is_registered_for
from centroid.models.events import Event
from centroid.models.members import Member, MemberStatus
from centroid.realtime.messages import AttendeesUpdated, Envelope
from centroid.realtime.publishing import publish_attendee_count, publish_envelopes

ADJUSTED_SPOTS_LEFT = Event.spots_left + bindparam("spots_delta")
ADJUST_ATTENDANCE = (
    update(Event)
    .where(Event.id == bindparam("event_id"))
    .values(
        attendee_count=Event.attendee_count + bindparam("attendee_delta"),
        spots_left=case((ADJUSTED_SPOTS_LEFT < 0, 0), else_=ADJUSTED_SPOTS_LEFT),
    )
    .returning(Event.attendee_count)
    .execution_options(synchronize_session=False)
)

ATTENDEE_COUNT = (
    select(func.count())
    .where(is_registered_for(Event.id), Member.status == MemberStatus.ACTIVE)
    .scalar_subquery()
)


async def adjust_attendance(
    session: AsyncSession, event_id: UUID, *, attendee_delta: int, spots_delta: int = 0
) -> None:
    parameters = {
        "event_id": event_id,
        "attendee_delta": attendee_delta,
        "spots_delta": spots_delta,
    }
    attendee_count = (await session.execute(ADJUST_ATTENDANCE, parameters)).scalar_one()
    await publish_attendee_count(session, event_id, attendee_count)


async def refresh_attendee_counts(session: AsyncSession, event_ids: Collection[UUID]) -> None:
    """Recount after registrations or member statuses changed in bulk."""
    is_selected = Event.id.in_(event_ids)
    # Counting in a later statement than the lock includes the commits of earlier lock holders.
    await session.execute(
        select(Event.id).where(is_selected).order_by(Event.id).with_for_update(key_share=True)
    )
    changed_counts = await session.execute(
        update(Event)
        .where(is_selected, Event.attendee_count != ATTENDEE_COUNT)
        .values(attendee_count=ATTENDEE_COUNT)
        .returning(Event.id, Event.attendee_count)
        .execution_options(synchronize_session=False)
    )
    messages = [
        AttendeesUpdated(event_id=event_id, attendee_count=attendee_count)
        for event_id, attendee_count in changed_counts
    ]
    await publish_envelopes(
        session, [Envelope(recipient_id=None, message=message) for message in messages]
    )


async def set_spots_left(session: AsyncSession, event_id: UUID, spots_left: int | None) -> None:
    await session.execute(
        update(Event)
        .where(Event.id == event_id, Event.spots_left.is_distinct_from(spots_left))
        .values(spots_left=spots_left)
        .execution_options(synchronize_session=False)
    )
