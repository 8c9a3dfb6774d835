import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import UTC, datetime

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler

from centroid.auth.codes import delete_old_codes
from centroid.auth.sessions import delete_expired_sessions
from centroid.context import AppContext
from centroid.events.sync import sync_events
from centroid.images.lifecycle import delete_orphaned_images
from centroid.notifications.delivery import deliver_emails, deliver_pushes
from centroid.notifications.inbox import delete_old_notifications
from centroid.notifications.news import enqueue_remaining_news
from centroid.notifications.reminders import enqueue_due_reminders
from centroid.operations.job_runner import Job, run_job
from centroid.registrations.alerts import send_availability_alerts
from centroid.registrations.cancellations import deliver_cancellations
from centroid.registrations.mirroring import mirror_bookings
from centroid.registrations.settlement import settle_pending_registrations

# Each job precedes those that act on its results.
JOB_INTERVALS_SECONDS: dict[Job, int] = {
    sync_events: 60,
    settle_pending_registrations: 5,
    deliver_cancellations: 5,
    mirror_bookings: 30,
    send_availability_alerts: 60,
    enqueue_due_reminders: 30,
    enqueue_remaining_news: 5,
    deliver_pushes: 3,
    deliver_emails: 10,
    delete_old_codes: 3600,
    delete_expired_sessions: 3600,
    delete_old_notifications: 3600,
    delete_orphaned_images: 3600,
}
SHUTDOWN_TIMEOUT_SECONDS = 15

logger = structlog.get_logger()


@asynccontextmanager
async def schedule_jobs(context: AppContext) -> AsyncIterator[None]:
    """Run every job at once and then at its interval. On exit, let running jobs finish."""
    running_tasks: dict[Job, asyncio.Task[None]] = {}

    async def start_job(job: Job) -> None:
        if job not in running_tasks or running_tasks[job].done():
            running_tasks[job] = asyncio.create_task(_run_scheduled_job(context, job))

    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job, seconds in JOB_INTERVALS_SECONDS.items():
        scheduler.add_job(
            start_job, "interval", [job], seconds=seconds, next_run_time=datetime.now(UTC)
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
        if running_tasks:
            await asyncio.wait(running_tasks.values(), timeout=SHUTDOWN_TIMEOUT_SECONDS)


async def _run_scheduled_job(context: AppContext, job: Job) -> None:
    try:
        await run_job(context, job)
    except Exception:
        # Without the database, `run_job` can neither take the lock nor record the failure.
        logger.exception("job_unavailable", job=job.__name__)
