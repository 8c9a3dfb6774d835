"""Runs a job in one server process at a time and records the outcome."""

from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager

import structlog
from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from centroid.context import AppContext
from centroid.core.database import Database
from centroid.gateways.booking_platform import BookingPlatformError
from centroid.models.jobs import JobRun

Job = Callable[[AppContext], Awaitable[None]]

logger = structlog.get_logger()


@asynccontextmanager
async def lock_job(database: Database, job: Job) -> AsyncIterator[None]:
    """Wait for the job's advisory lock, which PostgreSQL also releases if this process dies."""
    lock_id = func.hashtext(job.__name__)
    async with database.engine.connect() as connection:
        await connection.execution_options(isolation_level="AUTOCOMMIT")
        await connection.execute(select(func.pg_advisory_lock(lock_id)))
        try:
            yield
        finally:
            await connection.execute(select(func.pg_advisory_unlock(lock_id)))


async def run_job(context: AppContext, job: Job) -> str | None:
    """Return None on success, or a description of the failure that organizers may read."""
    error_text = None
    async with lock_job(context.database, job):
        try:
            await job(context)
        except Exception as error:
            # Other errors' messages can quote members' data.
            is_safe_message = isinstance(error, BookingPlatformError)
            error_text = str(error) if is_safe_message else type(error).__name__
            logger.exception("job_failed", job=job.__name__, error=error_text)
        await record_job_run(context, job, error_text)
    return error_text


async def record_job_run(context: AppContext, job: Job, error_text: str | None) -> None:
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
