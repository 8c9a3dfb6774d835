"""The queue that carries cancellations to the platform."""

from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

import structlog
from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from centroid.context import AppContext
from centroid.gateways.booking_platform import BookingPlatformError, PlatformBusyError
from centroid.models.events import Event
from centroid.models.registrations import BookingCancellation

FIRST_RETRY_DELAY = timedelta(seconds=30)
# Bounds the delay at 16 minutes.
MAX_DOUBLING_COUNT = 5
# Far longer than a booking request or a response from the platform can be in flight.
RETENTION_AFTER_DELIVERY = timedelta(hours=1)

logger = structlog.get_logger()


async def queue_cancellation(
    session: AsyncSession, booking_id: str, event_id: UUID, now: datetime
) -> None:
    """Queue it again even if delivered, for a booking that the platform created late."""
    await session.execute(
        insert(BookingCancellation)
        .values(booking_id=booking_id, event_id=event_id, created_at=now, next_attempt_at=now)
        .on_conflict_do_update(
            index_elements=[BookingCancellation.booking_id, BookingCancellation.event_id],
            set_={"next_attempt_at": now, "delivered_at": None},
        )
    )


async def find_cancelled_booking_ids(
    session: AsyncSession, booking_ids: Collection[str], event_id: UUID
) -> set[str]:
    statement = select(BookingCancellation.booking_id).where(
        BookingCancellation.booking_id.in_(booking_ids), BookingCancellation.event_id == event_id
    )
    return set(await session.scalars(statement))


async def delete_expired_cancellations(session: AsyncSession, mirrored_until: datetime) -> None:
    cutoff = mirrored_until - RETENTION_AFTER_DELIVERY
    await session.execute(
        delete(BookingCancellation).where(BookingCancellation.delivered_at < cutoff)
    )


async def deliver_cancellations(context: AppContext) -> None:
    while claim := await _claim_due_cancellation(context):
        cancellation, event_external_id = claim
        try:
            await context.booking_platform.cancel_booking(
                booking_id=cancellation.booking_id, event_external_id=event_external_id
            )
        except BookingPlatformError as error:
            logger.warning("cancellation_failed", reason=str(error))
            if isinstance(error, PlatformBusyError):
                return
        else:
            await _mark_delivered(context, cancellation)


async def _claim_due_cancellation(context: AppContext) -> tuple[BookingCancellation, str] | None:
    """Schedule the retry in advance, so that it also serves as a lease and survives a crash."""
    now = context.clock.now()
    statement = (
        select(BookingCancellation, Event.external_id)
        .join(Event)
        .where(
            BookingCancellation.delivered_at.is_(None), BookingCancellation.next_attempt_at <= now
        )
        .order_by(BookingCancellation.next_attempt_at)
        .limit(1)
        .with_for_update(of=BookingCancellation, skip_locked=True)
    )
    async with context.database.open_session() as session:
        row = (await session.execute(statement)).first()
        if row is None:
            return None
        cancellation, event_external_id = row
        doubling_count = min(cancellation.attempt_count, MAX_DOUBLING_COUNT)
        cancellation.next_attempt_at = now + FIRST_RETRY_DELAY * 2**doubling_count
        cancellation.attempt_count += 1
        await session.commit()
    return cancellation, event_external_id


async def _mark_delivered(context: AppContext, cancellation: BookingCancellation) -> None:
    async with context.database.open_session() as session:
        await session.execute(
            update(BookingCancellation)
            .where(
                BookingCancellation.booking_id == cancellation.booking_id,
                BookingCancellation.event_id == cancellation.event_id,
                # A different value means that it was queued again during the call.
                BookingCancellation.next_attempt_at == cancellation.next_attempt_at,
            )
            .values(delivered_at=context.clock.now())
        )
        await session.commit()
