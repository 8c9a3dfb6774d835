"""Takes a committed PENDING registration to the platform and records the result.

No transaction is open during a platform call. Meanwhile the registration may be cancelled,
requested again, adopted by the mirror or deleted, so each result is checked against its row.
"""

import asyncio
from dataclasses import dataclass
from datetime import datetime
from enum import Enum, auto
from uuid import UUID

import structlog
from sqlalchemy.ext.asyncio import AsyncSession

from centroid.context import AppContext
from centroid.events.attendance import adjust_attendance, set_spots_left
from centroid.gateways.booking_platform import BookingPlatformError, PlatformBusyError, SoldOutError
from centroid.members.locking import lock_member_status
from centroid.models.events import Event
from centroid.models.members import Member
from centroid.models.registrations import Registration, RegistrationState
from centroid.registrations.cancellations import find_cancelled_booking_ids, queue_cancellation
from centroid.registrations.transitions import (
    UNCONFIRMED_STATES,
    lock_registration,
    mark_failed,
    mark_registered,
)

BOOKING_TIMEOUT_SECONDS = 10

logger = structlog.get_logger()


class BookingOutcome(Enum):
    REGISTERED = auto()
    DEFERRED = auto()
    CANCELLED = auto()
    FULL = auto()
    FAILED = auto()


@dataclass(frozen=True)
class BookingAttempt:
    member: Member
    event: Event
    booking_id: str


async def run_attempt(
    session: AsyncSession, context: AppContext, attempt: BookingAttempt
) -> BookingOutcome:
    """Book with no transaction open on `session`, and record a result that the caller commits."""
    try:
        async with asyncio.timeout(BOOKING_TIMEOUT_SECONDS):
            booking_id = await _find_or_create_booking(context, attempt)
    except (BookingPlatformError, TimeoutError) as error:
        return await _record_error(session, attempt, error, context.clock.now())
    return await _record_booking(session, attempt, booking_id, context.clock.now())


async def _find_or_create_booking(context: AppContext, attempt: BookingAttempt) -> str:
    platform = context.booking_platform
    event_external_id = attempt.event.external_id
    # Also on a first attempt: the member may have booked on the platform's site moments ago.
    bookings = await platform.list_bookings(
        email=attempt.member.email, event_external_id=event_external_id
    )
    booking_ids = [booking.id for booking in bookings]
    cancelled_ids = await _find_cancelled_ids(context, booking_ids, attempt.event.id)
    for booking_id in booking_ids:
        if booking_id not in cancelled_ids:
            return booking_id
        # Its cancellation is still queued, and it may hold the last spot.
        await platform.cancel_booking(booking_id=booking_id, event_external_id=event_external_id)
    # Once the event looks full, a read spares the platform an order that it would refuse.
    if attempt.event.spots_left == 0 and await platform.is_sold_out(event_external_id):
        raise SoldOutError(f"event {event_external_id} is sold out")
    booking = await platform.create_booking(
        booking_id=attempt.booking_id,
        event_external_id=event_external_id,
        email=attempt.member.email,
        name=attempt.member.name,
    )
    return booking.id


async def _find_cancelled_ids(
    context: AppContext, booking_ids: list[str], event_id: UUID
) -> set[str]:
    if not booking_ids:
        return set()
    async with context.database.open_session() as session:
        return await find_cancelled_booking_ids(session, booking_ids, event_id)


async def _record_booking(
    session: AsyncSession, attempt: BookingAttempt, booking_id: str, now: datetime
) -> BookingOutcome:
    registration = await lock_registration(session, attempt.member.id, attempt.event.id)
    if registration is not None and _is_awaiting(registration, attempt):
        await mark_registered(session, registration, booking_id, now)
        spots_delta = -1 if booking_id == attempt.booking_id else 0
        await adjust_attendance(
            session, attempt.event.id, attendee_delta=1, spots_delta=spots_delta
        )
        return BookingOutcome.REGISTERED
    outcome = _get_superseding_outcome(registration)
    is_replaced = (
        registration is not None
        and registration.external_guest_id != booking_id
        and booking_id == attempt.booking_id
    )
    if outcome is BookingOutcome.CANCELLED or is_replaced:
        await queue_cancellation(session, booking_id, attempt.event.id, now)
    return outcome


async def _record_error(
    session: AsyncSession, attempt: BookingAttempt, error: Exception, now: datetime
) -> BookingOutcome:
    # The caller may notify the member of the failure, which would lock the member out of order.
    await lock_member_status(session, attempt.member.id)
    registration = await lock_registration(session, attempt.member.id, attempt.event.id)
    if registration is None or not _is_awaiting(registration, attempt):
        return _get_superseding_outcome(registration)
    if isinstance(error, PlatformBusyError):
        registration.state = RegistrationState.PENDING
        registration.next_attempt_at = now + error.retry_after
        return BookingOutcome.DEFERRED
    mark_failed(registration)
    if isinstance(error, SoldOutError):
        if attempt.event.spots_left != 0:
            await set_spots_left(session, attempt.event.id, 0)
        return BookingOutcome.FULL
    logger.warning("booking_failed", reason=repr(error))
    return BookingOutcome.FAILED


def _is_awaiting(registration: Registration, attempt: BookingAttempt) -> bool:
    return (
        registration.state in UNCONFIRMED_STATES
        and registration.external_guest_id == attempt.booking_id
    )


def _get_superseding_outcome(registration: Registration | None) -> BookingOutcome:
    match registration and registration.state:
        case RegistrationState.REGISTERED:
            return BookingOutcome.REGISTERED
        case RegistrationState.PENDING:
            return BookingOutcome.DEFERRED
        case RegistrationState.FAILED:
            return BookingOutcome.FAILED
        case _:
            return BookingOutcome.CANCELLED
