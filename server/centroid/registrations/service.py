from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from centroid.context import AppContext
from centroid.core.errors import NotFoundError
from centroid.events.attendance import adjust_attendance
from centroid.events.visibility import GOING_STATES, get_visible_event
from centroid.members.locking import lock_member_status
from centroid.models.members import Member, MemberStatus
from centroid.models.registrations import Registration, RegistrationState
from centroid.registrations.booking import BookingAttempt, BookingOutcome, run_attempt
from centroid.registrations.errors import BookingFailedError, EventFullError
from centroid.registrations.transitions import (
    cancel_with_bookings,
    lock_registration,
    mark_pending,
)
from centroid.registrations.validation import get_open_event

STATES_BY_OUTCOME = {
    BookingOutcome.REGISTERED: RegistrationState.REGISTERED,
    BookingOutcome.DEFERRED: RegistrationState.PENDING,
    BookingOutcome.CANCELLED: RegistrationState.CANCELLED,
}
ERRORS_BY_OUTCOME = {BookingOutcome.FULL: EventFullError, BookingOutcome.FAILED: BookingFailedError}


async def register_member(
    session: AsyncSession, context: AppContext, member: Member, event_id: UUID
) -> RegistrationState:
    now = context.clock.now()
    event = await get_open_event(session, member.id, event_id, now)
    if await lock_member_status(session, member.id) is not MemberStatus.ACTIVE:
        raise NotFoundError
    registration = await lock_registration(session, member.id, event_id)
    if registration is None:
        registration = Registration(member_id=member.id, event_id=event_id, created_at=now)
        session.add(registration)
    elif registration.state in GOING_STATES:
        return registration.state
    booking_id = _get_reusable_booking_id(registration)
    booking_id = booking_id or context.booking_platform.generate_booking_id()
    mark_pending(registration, booking_id, now)
    # Committed before the platform call, so that no lock or connection is held during it and a
    # job can settle the row after a crash.
    await session.commit()

    outcome = await run_attempt(session, context, BookingAttempt(member, event, booking_id))
    # Committed here because an error response rolls the request back, and FAILED must persist.
    await session.commit()
    if outcome in ERRORS_BY_OUTCOME:
        raise ERRORS_BY_OUTCOME[outcome]
    return STATES_BY_OUTCOME[outcome]


async def cancel_registration(
    session: AsyncSession, member_id: UUID, event_id: UUID, now: datetime
) -> None:
    registration = await lock_registration(session, member_id, event_id)
    if registration is None:
        await get_visible_event(session, member_id, event_id)
        return
    previous_state = registration.state
    if previous_state is RegistrationState.CANCELLED:
        return
    await cancel_with_bookings(session, registration, now)
    if previous_state is RegistrationState.REGISTERED:
        await adjust_attendance(session, event_id, attendee_delta=-1, spots_delta=1)


def _get_reusable_booking_id(registration: Registration) -> str | None:
    # The platform refuses a second booking with the same id, so a failed attempt that arrives late
    # cannot become a duplicate.
    is_retry = registration.state is RegistrationState.FAILED
    return registration.external_guest_id if is_retry else None
