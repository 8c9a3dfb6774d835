"""Runs a job in one server process at a time and records the outcome."""

from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager

import structlog
from sqlalchemy.dialects.postgresql import insert

from centroid.context import AppContext
from centroid.core.connections import open_unpooled_connection
from centroid.gateways.booking_platform import BookingPlatformError
from centroid.models.jobs import JobRun

Job = Callable[[AppContext], Awaitable[None]]

logger = structlog.get_logger()


@asynccontextmanager
async def lock_job(context: AppContext, job: Job) -> AsyncIterator[None]:
    """Wait for the job's advisory lock, which PostgreSQL releases when the connection closes."""
    # On pooled connections, the locks of the jobs could leave none for the jobs themselves.
    async with await open_unpooled_connection(context.settings.database_url) as connection:
        await connection.execute("SELECT pg_advisory_lock(hashtext(%s))", [job.__name__])
        yield


async def run_job(context: AppContext, job: Job) -> str | None:
    """Return None on success, or a description of the failure that organizers may read."""
    error_text = None
    async with lock_job(context, job):
        try:
            await job(context)
        except Exception as error:
            # Other errors' messages can quote members' data.
            is_safe_message = isinstance(error, BookingPlatformError)
            error_text = str(error) if is_safe_message else type(error).__name__
            logger.exception("job_failed", job=job.__name__, error=error_text)
        await _record_job_run(context, job, error_text)
    return error_text


async def _record_job_run(context: AppContext, job: Job, error_text: str | None) -> None:
    now = context.clock.now()
    values = {"finished_at": now, "error": error_text}
    if error_text is None:
        values["succeeded_at"] = now
    async with context.database.open_session() as session:
        await session.execute(
            insert(JobRun)
            .values(name=job.__name__, **values)
            .on_conflict_do_update(index_elements=[JobRun.name], set_=values)
        )
        await session.commit()
