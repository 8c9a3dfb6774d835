"""Each crash is simulated by an exception that no request handler catches."""

import os
from pathlib import Path

import pytest

from centroid.images.storage import ImageSize, get_image_path
from centroid.scheduler import JOB_INTERVALS_SECONDS
from tests.members.helpers import upload_profile_photo
from tests.photos.helpers import create_started_event, list_photo_files, post_photo, upload_photo
from tests.registrations.helpers import SimulatedCrashError


@pytest.fixture
async def event(factory):
    return await create_started_event(factory)


@pytest.fixture
def send_crashing_request(monkeypatch):
    """Crash once new files are on disk, or just before old ones are deleted."""

    def raise_crash(*arguments, **options):
        raise SimulatedCrashError

    async def send(request):
        with monkeypatch.context() as patch:
            patch.setattr(os, "fsync", raise_crash)
            patch.setattr(Path, "unlink", raise_crash)
            with pytest.raises(SimulatedCrashError):
                await request

    return send


async def run_jobs_after(context, **duration):
    context.clock.advance(**duration)
    for job in JOB_INTERVALS_SECONDS:
        await job(context)


async def test_files_of_an_interrupted_upload_are_deleted(
    context, client, event, send_crashing_request
):
    await send_crashing_request(post_photo(client, event))
    await send_crashing_request(upload_profile_photo(client))

    await run_jobs_after(context, hours=1)

    assert list_photo_files(context) == []


async def test_files_of_an_interrupted_account_deletion_are_deleted(
    context, client, event, send_crashing_request
):
    await upload_photo(client, event)
    await upload_profile_photo(client)
    await run_jobs_after(context, hours=1)
    await send_crashing_request(client.delete("/me"))

    await run_jobs_after(context, hours=1)

    assert list_photo_files(context) == []


async def test_files_of_an_interrupted_photo_removal_are_deleted(
    context, client, event, send_crashing_request
):
    photo = await upload_photo(client, event)
    await run_jobs_after(context, hours=1)
    await send_crashing_request(client.delete(f"/photos/{photo['id']}"))

    await run_jobs_after(context, hours=1)

    assert list_photo_files(context) == []


async def test_files_of_an_upload_that_may_still_commit_are_kept(
    context, client, event, send_crashing_request
):
    await send_crashing_request(post_photo(client, event))

    await run_jobs_after(context, minutes=59)

    assert len(list_photo_files(context)) == 2


async def test_files_in_use_are_kept(context, client, event):
    await upload_photo(client, event)
    await upload_profile_photo(client)

    await run_jobs_after(context, hours=1)

    assert len(list_photo_files(context)) == 4


async def test_files_of_another_database_are_kept(context):
    path = get_image_path(context.settings.photo_directory, "a" * 32, ImageSize.FULL)
    path.parent.mkdir()
    path.write_bytes(b"full")

    await run_jobs_after(context, days=365)

    assert list_photo_files(context) == [path]
