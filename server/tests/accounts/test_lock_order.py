"""Each test starts an operation halfway through a deletion, where a wrong lock order deadlocks."""

import asyncio
from uuid import UUID

import pytest
from sqlalchemy import select

from centroid.accounts.deletion import delete_account
from centroid.events.sync import sync_events
from centroid.models.events import Event, Speaker
from centroid.models.members import Member
from centroid.models.registrations import Registration
from centroid.models.saved_people import SavedPerson
from centroid.registrations.alerts import send_availability_alerts
from centroid.registrations.settlement import settle_pending_registrations
from tests.events.helpers import get_date, get_event
from tests.lock_waits import wait_for_blocked_connections
from tests.members.helpers import upload_profile_photo
from tests.moderation.helpers import create_report, suspend_member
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


async def test_members_who_saved_each_other_can_delete_their_accounts_at_once(
    factory, database, member, client
):
    other_member = await factory.create_member()
    other_client = await factory.create_client(other_member)
    await client.put(f"/saved/{other_member.id}", json={})
    await other_client.put(f"/saved/{member.id}", json={})
    last_member = await factory.create_member(id=UUID(int=2**128 - 1))
    for owner_client in (client, other_client):
        await owner_client.put(f"/saved/{last_member.id}", json={})

    # The lock pauses a deletion after its entry about the other member, which both must remove.
    async with database.open_session() as session:
        await session.execute(
            select(SavedPerson).where(SavedPerson.saved_id == last_member.id).with_for_update()
        )
        deletions = asyncio.gather(client.delete("/me"), other_client.delete("/me"))
        await wait_for_blocked_connections(database, 2)

    assert [response.status_code for response in await deletions] == [204, 204]


async def test_reporter_can_delete_their_account_during_the_suspension_of_the_target(
    factory, database, member, client, event, organizer_client
):
    target = await factory.create_member()
    await create_report(client, "member", target.id)
    await factory.create_registration(member, event)
    registration = await factory.create_registration(target, event)

    # The lock pauses the suspension between the report and the event, which both must write.
    async with database.open_session() as session:
        await session.get(Registration, registration.id, with_for_update=True)
        suspension = asyncio.create_task(suspend_member(organizer_client, target))
        await wait_for_blocked_connections(database, 1)
        deletion = asyncio.create_task(client.delete("/me"))
        await wait_for_blocked_connections(database, 2)

    assert ((await suspension).status_code, (await deletion).status_code) == (204, 204)


async def test_speaker_can_delete_their_account_during_the_sync_that_removes_them(
    factory, context, database, pretix, member, client, event
):
    await factory.create_registration(member, event)
    await factory.insert_row(
        Speaker(event_id=event.id, position=0, name=member.name, member_id=member.id)
    )
    get_date(pretix, event).title = "Demo night"

    # The lock makes the sync the first to wait for the event, which both must write.
    async with database.open_session() as session:
        await session.get(Event, event.id, with_for_update={"key_share": True})
        sync = asyncio.create_task(sync_events(context))
        await wait_for_blocked_connections(database, 1)
        deletion = asyncio.create_task(client.delete("/me"))
        await wait_for_blocked_connections(database, 2)
    await sync

    assert (await deletion).status_code == 204
