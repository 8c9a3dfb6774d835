import asyncio

import pytest

from centroid.operations.job_runner import lock_job, run_job
from centroid.scheduler import JOB_INTERVALS_SECONDS, schedule_jobs
from tests.lock_waits import wait_for_blocked_connections


async def fail_with_private_text(context):
    raise ValueError("mina@example.org")


async def test_job_waits_while_another_process_runs_it(context, database):
    steps = []

    async def record_run(context):
        steps.append("second run")

    async with lock_job(context, record_run):
        task = asyncio.create_task(run_job(context, record_run))
        await wait_for_blocked_connections(database, 1)
        steps.append("first run")
    await task

    assert steps == ["first run", "second run"]


@pytest.mark.usefixtures("single_connection_database")
@pytest.mark.parametrize("job", JOB_INTERVALS_SECONDS)
async def test_job_needs_only_one_pooled_connection(app, job):
    assert await run_job(app.state.context, job) is None


async def test_unexpected_failure_is_reported_without_its_message(context):
    assert await run_job(context, fail_with_private_text) == "ValueError"


async def test_shutdown_lets_a_running_job_finish(context, monkeypatch):
    has_started, may_finish, has_finished = asyncio.Event(), asyncio.Event(), asyncio.Event()

    async def wait_for_signal(context):
        has_started.set()
        await may_finish.wait()
        has_finished.set()

    monkeypatch.setattr("centroid.scheduler.JOB_INTERVALS_SECONDS", {wait_for_signal: 60})

    async with schedule_jobs(context):
        await has_started.wait()
        may_finish.set()

    assert has_finished.is_set()
