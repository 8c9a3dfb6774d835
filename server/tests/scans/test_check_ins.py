import asyncio

import pytest
from sqlalchemy import select

from centroid.models.points import PointEvent
from tests.photos.helpers import create_started_event
from tests.points.helpers import get_points
from tests.registrations.helpers import cancel_registration
from tests.scans.helpers import create_attendee, list_check_ins, list_saved_people, scan_member


@pytest.fixture
async def event(factory, member):
    event = await create_started_event(factory)
    await factory.create_registration(member, event)
    return event


@pytest.fixture
async def scanned(factory, event):
    return await create_attendee(factory, event, name="Mei Lin")


async def test_scan_returns_the_member_the_event_and_the_points(client, event, scanned):
    result = (await scan_member(client, scanned)).json()

    assert (result["outcome"], result["pointsAwarded"]) == ("checked_in", 10)
    assert (result["member"]["name"], result["event"]["id"]) == ("Mei Lin", str(event.id))


async def test_scan_checks_in_each_member_via_the_other(factory, client, member, scanned):
    await scan_member(client, scanned)

    pairs = {(row.member_id, row.via_member_id) for row in await list_check_ins(factory)}
    assert pairs == {(member.id, scanned.id), (scanned.id, member.id)}


async def test_both_members_earn_ten_points(factory, client, scanned):
    await scan_member(client, scanned)

    assert await get_points(client) == 10
    assert await get_points(await factory.create_client(scanned)) == 10


async def test_check_in_and_its_points_persist_after_a_cancellation(
    factory, client, event, scanned
):
    await scan_member(client, scanned)

    (await cancel_registration(client, event)).raise_for_status()

    assert (len(await list_check_ins(factory)), await get_points(client)) == (2, 10)


async def test_only_the_scanner_saves(factory, client, member, event, scanned):
    await scan_member(client, scanned)

    [entry] = await list_saved_people(factory)
    assert (entry.owner_id, entry.saved_id) == (member.id, scanned.id)
    assert (entry.source, entry.event_id) == ("scan", event.id)


async def test_repeat_scan_awards_no_points(client, scanned):
    await scan_member(client, scanned)

    result = (await scan_member(client, scanned)).json()

    assert (result["outcome"], result["pointsAwarded"]) == ("already_checked_in", 0)
    assert await get_points(client) == 10


async def test_checked_in_scanner_checks_in_a_newcomer_without_points(
    factory, client, event, scanned
):
    await scan_member(client, scanned)

    result = (await scan_member(client, await create_attendee(factory, event))).json()

    assert (result["outcome"], result["pointsAwarded"]) == ("checked_in", 0)


async def test_newcomer_earns_points_by_scanning_a_checked_in_member(
    factory, client, event, scanned
):
    await scan_member(client, scanned)
    newcomer_client = await factory.create_client(await create_attendee(factory, event))

    result = (await scan_member(newcomer_client, scanned)).json()

    assert (result["outcome"], result["pointsAwarded"]) == ("checked_in", 10)


async def test_rescan_keeps_the_note_and_the_event_where_they_met(
    factory, clock, client, member, event, scanned
):
    await scan_member(client, scanned)
    await client.put(f"/saved/{scanned.id}", json={"note": "Likes evals"})
    clock.advance(days=7)
    next_event = await create_started_event(factory)
    await factory.create_registration(member, next_event)
    await factory.create_registration(scanned, next_event)

    await scan_member(client, scanned)

    [entry] = await list_saved_people(factory)
    assert (entry.note, entry.event_id) == ("Likes evals", event.id)


async def test_hidden_member_can_be_scanned(factory, client, scanned):
    await factory.update_row(scanned, hidden_from_lists=True)

    assert (await scan_member(client, scanned)).json()["outcome"] == "checked_in"


async def test_simultaneous_mutual_scans_give_one_check_in_each(factory, event):
    attendees = [await create_attendee(factory, event) for _ in range(30)]
    clients = [await factory.create_client(attendee) for attendee in attendees]
    # Indexes 0 and 1 scan each other, 2 and 3 do, and so on.
    requests = [scan_member(client, attendees[index ^ 1]) for index, client in enumerate(clients)]

    responses = await asyncio.gather(*requests)

    assert {response.status_code for response in responses} == {200}
    assert len(await list_check_ins(factory)) == 30
    assert await factory.fetch_all(select(PointEvent.points)) == [10] * 30


async def test_check_in_takes_seven_statements(client, scanned, count_queries):
    assert await count_queries(scan_member(client, scanned)) == 7
