from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from centroid.events.sync import sync_events
from centroid.models.jobs import JobRun
from centroid.models.notifications import Delivery
from centroid.operations.schemas import ServerStatus
from centroid.registrations.monitoring import count_stuck_bookings


async def get_server_status(session: AsyncSession, now: datetime) -> ServerStatus:
    sync_run = await session.get(JobRun, sync_events.__name__)
    failed_deliveries = select(func.count()).where(Delivery.next_attempt_at.is_(None))
    return ServerStatus(
        last_synced_at=sync_run.succeeded_at if sync_run else None,
        sync_error=sync_run.error if sync_run else None,
        stuck_booking_count=await count_stuck_bookings(session, now),
        failed_delivery_count=(await session.execute(failed_deliveries)).scalar_one(),
    )
