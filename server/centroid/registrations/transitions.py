"""State changes of a registration, whose row the caller has locked."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from centroid.models.registrations import Registration, RegistrationState
from centroid.registrations.alerts import delete_alert
from centroid.registrations.cancellations import queue_cancellation
from centroid.registrations.duplicates import pop_duplicate_ids

# After this long, the process that started an attempt is presumed to have crashed.
ATTEMPT_LEASE = timedelta(seconds=30)
UNCONFIRMED_STATES = (RegistrationState.PENDING, RegistrationState.FAILED)

LOCK_REGISTRATION = (
    select(Registration)
    .where(
        Registration.member_id == bindparam("member_id"),
        Registration.event_id == bindparam("event_id"),
    )
    .with_for_update()
    .execution_options(populate_existing=True)
)


async def lock_registration(
    session: AsyncSession, member_id: UUID, event_id: UUID
) -> Registration | None:
    result = await session.scalars(
        LOCK_REGISTRATION, {"member_id": member_id, "event_id": event_id}
    )
    return result.first()


def mark_pending(registration: Registration, booking_id: str, now: datetime) -> None:
    registration.state = RegistrationState.PENDING
    registration.external_guest_id = booking_id
    registration.requested_at = now
    registration.next_attempt_at = now + ATTEMPT_LEASE


async def mark_registered(
    session: AsyncSession, registration: Registration, booking_id: str, now: datetime
) -> None:
    requested_id = registration.external_guest_id
    if registration.state in UNCONFIRMED_STATES and requested_id and requested_id != booking_id:
        # Another booking is adopted, so the requested one would be a duplicate if it exists.
        await queue_cancellation(session, requested_id, registration.event_id, now)
    registration.state = RegistrationState.REGISTERED
    registration.external_guest_id = booking_id
    registration.registered_at = now
    registration.next_attempt_at = None
    await delete_alert(session, registration.member_id, registration.event_id)


def mark_failed(registration: Registration) -> None:
    registration.state = RegistrationState.FAILED
    registration.next_attempt_at = None


def mark_cancelled(registration: Registration) -> None:
    registration.state = RegistrationState.CANCELLED
    registration.next_attempt_at = None


async def cancel_with_bookings(
    session: AsyncSession, registration: Registration, now: datetime
) -> None:
    """Cancel at once here, and through the queue on the platform."""
    mark_cancelled(registration)
    duplicate_ids = await pop_duplicate_ids(session, registration)
    for booking_id in (registration.external_guest_id, *duplicate_ids):
        if booking_id is not None:
            await queue_cancellation(session, booking_id, registration.event_id, now)
