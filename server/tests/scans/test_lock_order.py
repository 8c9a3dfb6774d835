"""Each test stops another transaction halfway, where a wrong lock order would deadlock."""

import asyncio
from uuid import UUID

import pytest

from centroid.accounts.deletion import delete_account
from centroid.models.members import Member
from centroid.models.points import CheckIn
from tests.lock_waits import wait_for_blocked_connections
from tests.photos.helpers import create_started_event
from tests.scans.helpers import create_attendee, list_check_ins, scan_member


@pytest.fixture
async def event(factory):
    return await create_started_event(factory)


@pytest.fixture
async def scanned(factory, event):
    return await create_attendee(factory, event, id=UUID(int=1))


@pytest.fixture
async def scanner(factory, event):
    return await create_attendee(factory, event, id=UUID(int=2))


@pytest.fixture
async def scanner_client(factory, scanner):
    return await factory.create_client(scanner)


async def test_scan_waits_for_the_opposite_scan(
    database, clock, event, scanner, scanner_client, scanned
):
    async with database.open_session() as opposite_scan:
        opposite_scan.add(CheckIn(event_id=event.id, member_id=scanned.id, created_at=clock.now()))
        await opposite_scan.flush()
        request = asyncio.create_task(scan_member(scanner_client, scanned))
        await wait_for_blocked_connections(database, 1)

        opposite_scan.add(CheckIn(event_id=event.id, member_id=scanner.id, created_at=clock.now()))
        await opposite_scan.commit()

    assert (await request).json()["outcome"] == "already_checked_in"


@pytest.mark.parametrize("deleted_id", [UUID(int=1), UUID(int=2)], ids=["scanned", "scanner"])
async def test_scan_waits_for_the_deletion_of_either_member(
    factory, context, database, scanner_client, scanned, deleted_id
):
    await scanner_client.put(f"/saved/{scanned.id}", json={})
    async with database.open_session() as deletion:
        await deletion.get(Member, deleted_id, with_for_update=True)
        request = asyncio.create_task(scan_member(scanner_client, scanned))
        await wait_for_blocked_connections(database, 1)

        await delete_account(deletion, context, deleted_id)

    assert (await request).json()["code"] == "code_not_recognised"
    assert await list_check_ins(factory) == []
