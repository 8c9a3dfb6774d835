"""Each test starts an operation halfway through a deletion, where a wrong lock order deadlocks."""

import asyncio

import pytest

from centroid.accounts.deletion import delete_account
from centroid.events.sync import sync_events
from centroid.models.members import Member
from centroid.registrations.alerts import send_availability_alerts
from centroid.registrations.settlement import settle_pending_registrations
from tests.events.helpers import get_date, get_event
from tests.lock_waits import wait_for_blocked_connections
from tests.members.helpers import upload_profile_photo
from tests.moderation.helpers import create_report
from tests.registrations.helpers import register_for_event


@pytest.fixture
async def event(factory):
    return await factory.create_event()


@pytest.fixture
def run_during_deletion(context, database, member):
    async def run(operation):
        async with database.open_session() as session:
            await session.get(Member, member.id, with_for_update=True)
            task = asyncio.create_task(operation)
            await wait_for_blocked_connections(database, 1)
            await delete_account(session, context, member.id)
        return await task

    return run


async def test_sync_that_notifies_the_member_waits_for_the_deletion(
    factory, context, pretix, member, event, organizer_client, run_during_deletion
):
    await factory.create_registration(member, event)
    get_date(pretix, event).location = "Canal Yard"

    await run_during_deletion(sync_events(context))

    assert (await get_event(organizer_client, event))["venueName"] == "Canal Yard"


async def test_sync_that_links_the_member_as_a_speaker_waits_for_the_deletion(
    factory, context, pretix, member, event, organizer_client, run_during_deletion
):
    await factory.create_registration(member, event)
    get_date(pretix, event).title = "Renamed"
    get_date(pretix, event).speakers = f"Alex | {member.email}"

    await run_during_deletion(sync_events(context))

    speakers = (await get_event(organizer_client, event))["speakers"]
    assert speakers == [{"name": "Alex", "title": None, "member": None}]


async def test_availability_alert_waits_for_the_deletion(
    factory, context, client, organizer_client, run_during_deletion
):
    event = await factory.create_event(capacity=1, spots_left=0)
    await client.put(f"/events/{event.id}/availability-alert")

    await run_during_deletion(send_availability_alerts(context))

    assert (await get_event(organizer_client, event))["spotsLeft"] == 1


async def test_failed_settlement_waits_for_the_deletion(
    context, clock, pretix, client, event, run_during_deletion
):
    pretix.behaviour = "busy"
    await register_for_event(client, event)
    pretix.behaviour = "full"
    clock.advance(minutes=1)

    await run_during_deletion(settle_pending_registrations(context))

    assert (await client.get("/me")).status_code == 401


@pytest.mark.parametrize(("method", "action"), [("POST", "dismiss"), ("DELETE", "profile-photo")])
async def test_answer_to_a_report_waits_for_the_deletion(
    client, member, organizer_client, run_during_deletion, method, action
):
    await upload_profile_photo(client)
    report_id = await create_report(organizer_client, "member", member.id)

    response = await run_during_deletion(
        organizer_client.request(method, f"/organizer/reports/{report_id}/{action}")
    )

    assert (response.status_code, response.json()["code"]) == (404, "report_not_open")
