from datetime import datetime, timedelta

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from centroid.models.registrations import BookingCancellation, Registration

STUCK_AFTER = timedelta(minutes=5)


async def count_stuck_bookings(session: AsyncSession, now: datetime) -> int:
    """Count the registrations and cancellations that the platform has long left unconfirmed."""
    cutoff = now - STUCK_AFTER
    # Only pending rows have `next_attempt_at`, which is indexed, unlike the state.
    registrations = select(func.count()).where(
        Registration.next_attempt_at.is_not(None), Registration.requested_at < cutoff
    )
    cancellations = select(func.count()).where(
        BookingCancellation.delivered_at.is_(None), BookingCancellation.created_at < cutoff
    )
    counts = select(registrations.scalar_subquery(), cancellations.scalar_subquery())
    return sum((await session.execute(counts)).one())
