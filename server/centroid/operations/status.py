from datetime import datetime, timedelta

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from centroid.events.sync import sync_events
from centroid.models.jobs import JobRun
from centroid.models.notifications import Delivery
from centroid.models.registrations import Registration, RegistrationState
from centroid.operations.schemas import ServerStatus

STUCK_AFTER = timedelta(minutes=5)


async def get_server_status(session: AsyncSession, now: datetime) -> ServerStatus:
    sync_run = await session.get(JobRun, sync_events.__name__)
    stuck_bookings = select(func.count()).where(
        Registration.state == RegistrationState.PENDING, Registration.created_at < now - STUCK_AFTER
    )
    failed_deliveries = select(func.count()).where(Delivery.next_attempt_at.is_(None))
    return ServerStatus(
        last_synced_at=sync_run.succeeded_at if sync_run else None,
        sync_error=sync_run.error if sync_run else None,
        stuck_booking_count=(await session.execute(stuck_bookings)).scalar_one(),
        failed_delivery_count=(await session.execute(failed_deliveries)).scalar_one(),
    )
