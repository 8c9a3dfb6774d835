from contextlib import AsyncExitStack
from datetime import datetime, timedelta
from typing import Annotated

from fastapi import APIRouter, Body

from centroid.operations.job_runner import lock_job, run_job
from centroid.scheduler import JOB_INTERVALS_SECONDS
from dev.databases import delete_all_rows
from dev.demo.community import seed_empty_database
from dev.environment import CurrentDevContext

router = APIRouter()


@router.post("/clock")
async def advance_clock(
    seconds: Annotated[float, Body(embed=True, alias="advanceSeconds")], context: CurrentDevContext
) -> dict[str, datetime]:
    context.clock.offset += timedelta(seconds=seconds)
    for job in JOB_INTERVALS_SECONDS:
        await run_job(context, job)
    return {"now": context.clock.now()}


@router.post("/reset", status_code=204)
async def reset_state(context: CurrentDevContext) -> None:
    async with AsyncExitStack() as job_locks:
        # A running job could write rows back.
        for job in JOB_INTERVALS_SECONDS:
            await job_locks.enter_async_context(lock_job(context, job))
        await delete_all_rows(context.database)
        context.pretix.reset()
        context.mailer.sent_mails.clear()
        context.push_sender.sent_pushes.clear()
        context.clock.offset = timedelta()


@router.post("/demo-data", status_code=204)
async def add_demo_data(context: CurrentDevContext) -> None:
    await seed_empty_database(context)
