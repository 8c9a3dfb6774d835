"""What the creation, suspension, reinstatement and deletion of a member do to registrations."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from centroid.events.attendance import refresh_attendee_counts
from centroid.members.locking import lock_member_status
from centroid.models.events import Event
from centroid.models.registrations import (
    AvailabilityAlert,
    BookingImport,
    Registration,
    RegistrationState,
)
from centroid.registrations.transitions import cancel_with_bookings


async def queue_booking_import(session: AsyncSession, member_id: UUID, now: datetime) -> None:
    """Have the next mirror run look up the bookings that the member already holds."""
    await session.execute(
        insert(BookingImport).values(member_id=member_id, created_at=now).on_conflict_do_nothing()
    )


async def suspend_registrations(session: AsyncSession, member_id: UUID, now: datetime) -> None:
    """Free the member's future bookings. Call it after the status became SUSPENDED."""
    await _cancel_future_registrations(session, member_id, now)
    await session.execute(delete(AvailabilityAlert).where(AvailabilityAlert.member_id == member_id))
    await refresh_attendee_counts(session, await _list_event_ids(session, member_id))


async def reinstate_registrations(session: AsyncSession, member_id: UUID, now: datetime) -> None:
    """Count the member at past events again. Call it after the status became ACTIVE."""
    await queue_booking_import(session, member_id, now)
    await refresh_attendee_counts(session, await _list_event_ids(session, member_id))


async def delete_registrations(
    session: AsyncSession, member_id: UUID, now: datetime
) -> Sequence[UUID]:
    """Free the member's future bookings, delete all, and return the ids of events to recount."""
    await _cancel_future_registrations(session, member_id, now)
    event_ids = await session.scalars(
        delete(Registration)
        .where(Registration.member_id == member_id)
        .returning(Registration.event_id)
    )
    return event_ids.all()


async def _cancel_future_registrations(
    session: AsyncSession, member_id: UUID, now: datetime
) -> None:
    await lock_member_status(session, member_id)
    registrations = await session.scalars(
        select(Registration)
        .join(Event)
        .where(
            Registration.member_id == member_id,
            Registration.state != RegistrationState.CANCELLED,
            Event.ends_at > now,
        )
        .with_for_update(of=Registration)
    )
    for registration in registrations.all():
        await cancel_with_bookings(session, registration, now)


async def _list_event_ids(session: AsyncSession, member_id: UUID) -> Sequence[UUID]:
    statement = select(Registration.event_id).where(Registration.member_id == member_id)
    return (await session.scalars(statement)).all()
