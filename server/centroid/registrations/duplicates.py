"""A member's further bookings for an event that they are registered for.

The platform permits them. They are recorded so that cancelling the registration frees them too.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from centroid.models.registrations import DuplicateBooking, Registration


def record_duplicate(session: AsyncSession, registration: Registration, booking_id: str) -> None:
    session.add(
        DuplicateBooking(
            booking_id=booking_id, event_id=registration.event_id, registration_id=registration.id
        )
    )


async def delete_duplicate(session: AsyncSession, booking_id: str, event_id: UUID) -> None:
    await session.execute(
        delete(DuplicateBooking).where(
            DuplicateBooking.booking_id == booking_id, DuplicateBooking.event_id == event_id
        )
    )


async def pop_duplicate_ids(session: AsyncSession, registration: Registration) -> Sequence[str]:
    booking_ids = await session.scalars(
        delete(DuplicateBooking)
        .where(DuplicateBooking.registration_id == registration.id)
        .returning(DuplicateBooking.booking_id)
    )
    return booking_ids.all()
