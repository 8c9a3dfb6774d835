"""Brings the registrations for unfinished events in line with the platform's bookings.

Each change is idempotent and has its own short transaction, so a long feed delays no request.
"""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import Row, select
from sqlalchemy.ext.asyncio import AsyncSession

from centroid.context import AppContext
from centroid.events.attendance import adjust_attendance
from centroid.gateways.booking_platform import Booking
from centroid.members.locking import lock_member_status
from centroid.models.events import Event
from centroid.models.members import Member, MemberStatus
from centroid.models.registrations import Registration, RegistrationState
from centroid.realtime.publishing import publish_member_change
from centroid.registrations.cancellations import find_cancelled_booking_ids, queue_cancellation
from centroid.registrations.duplicates import delete_duplicate, record_duplicate
from centroid.registrations.membership import queue_booking_import
from centroid.registrations.transitions import (
    lock_registration,
    mark_cancelled,
    mark_registered,
)


async def reconcile_bookings(context: AppContext, bookings: Sequence[Booking]) -> None:
    if not bookings:
        return
    now = context.clock.now()
    async with context.database.open_session() as session:
        events = await session.execute(
            select(Event.external_id, Event.id).where(Event.ends_at > now)
        )
        unfinished_event_ids = dict(events.all())
        for booking in bookings:
            booked_ids = {
                unfinished_event_ids[external_id]
                for external_id in booking.event_external_ids & unfinished_event_ids.keys()
            }
            for holder in await _list_holders(session, booking.id, now):
                if holder.event_id not in booked_ids or holder.email != booking.email:
                    await _release_booking(session, booking, holder.member_id, holder.event_id, now)
                    await session.commit()
            for event_id in booked_ids:
                await _adopt_booking(session, booking, event_id, now)
                await session.commit()


async def _list_holders(
    session: AsyncSession, booking_id: str, now: datetime
) -> Sequence[Row[UUID, UUID, str]]:
    """Return the registrations for unfinished events that refer to the booking."""
    rows = await session.execute(
        select(Registration.event_id, Registration.member_id, Member.email)
        .join_from(Registration, Member)
        .join_from(Registration, Event)
        .where(Registration.external_guest_id == booking_id, Event.ends_at > now)
    )
    return rows.all()


async def _release_booking(
    session: AsyncSession, booking: Booking, member_id: UUID, event_id: UUID, now: datetime
) -> None:
    await lock_member_status(session, member_id)
    registration = await lock_registration(session, member_id, event_id)
    if (
        registration is None
        or registration.external_guest_id != booking.id
        or registration.state is RegistrationState.CANCELLED
    ):
        return
    was_registered = registration.state is RegistrationState.REGISTERED
    mark_cancelled(registration)
    # The platform permits duplicates, so the member may hold another booking for the event.
    await queue_booking_import(session, member_id, now)
    await publish_member_change(session, member_id)
    if was_registered:
        await adjust_attendance(session, event_id, attendee_delta=-1)


async def _adopt_booking(
    session: AsyncSession, booking: Booking, event_id: UUID, now: datetime
) -> None:
    member_id = await session.scalar(
        select(Member.id)
        .where(Member.email == booking.email, Member.status == MemberStatus.ACTIVE)
        .with_for_update(key_share=True)
    )
    registration = await lock_registration(session, member_id, event_id) if member_id else None
    # The booking's address may have changed since it was recorded as someone's duplicate.
    await delete_duplicate(session, booking.id, event_id)
    # Checked under the row lock, so that a concurrent cancellation is seen.
    if await find_cancelled_booking_ids(session, [booking.id], event_id):
        await queue_cancellation(session, booking.id, event_id, now)
        return
    if member_id is None:
        return
    if registration is None:
        registration = Registration(member_id=member_id, event_id=event_id, created_at=now)
        session.add(registration)
    elif registration.state is RegistrationState.REGISTERED:
        if registration.external_guest_id != booking.id:
            record_duplicate(session, registration, booking.id)
        return
    await mark_registered(session, registration, booking.id, now)
    await publish_member_change(session, member_id)
    await adjust_attendance(session, event_id, attendee_delta=1)
