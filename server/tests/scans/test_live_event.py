from datetime import timedelta
from uuid import UUID

import pytest

from centroid.models.registrations import RegistrationState
from tests.factories import START_TIME
from tests.photos.helpers import create_started_event
from tests.scans.helpers import create_attendee, list_check_ins, list_saved_people, scan_member


async def scan_with_both_registered(factory, *events):
    scanner_client = await factory.create_client(await create_attendee(factory, *events))
    return (await scan_member(scanner_client, await create_attendee(factory, *events))).json()


async def test_scan_without_a_live_event_only_saves(factory):
    result = await scan_with_both_registered(factory, await factory.create_event())

    assert (result["outcome"], result["event"], result["pointsAwarded"]) == ("saved_only", None, 0)
    assert len(await list_saved_people(factory)) == 1
    assert await list_check_ins(factory) == []


@pytest.mark.parametrize(
    ("starts_in", "expected_outcome"),
    [
        (timedelta(hours=1, seconds=1), "saved_only"),
        (timedelta(hours=1), "checked_in"),
        (-timedelta(hours=4), "checked_in"),
        (-timedelta(hours=4, seconds=1), "saved_only"),
    ],
)
async def test_event_is_live_from_an_hour_before_until_an_hour_after(
    factory, starts_in, expected_outcome
):
    event = await factory.create_event(starts_in=starts_in)

    assert (await scan_with_both_registered(factory, event))["outcome"] == expected_outcome


async def test_cancelled_event_is_not_live(factory):
    event = await create_started_event(factory, is_cancelled=True)

    assert (await scan_with_both_registered(factory, event))["event"] is None


@pytest.mark.parametrize("state", ["pending", "failed", "cancelled"])
async def test_only_the_registered_state_counts(factory, client, member, state):
    event = await create_started_event(factory)
    await factory.create_registration(member, event, state=RegistrationState(state))

    result = (await scan_member(client, await create_attendee(factory, event))).json()

    assert result["outcome"] == "saved_only"
    assert await list_check_ins(factory) == []


async def test_result_says_that_the_scanner_is_not_registered(factory, client):
    event = await create_started_event(factory)

    result = (await scan_member(client, await create_attendee(factory, event))).json()

    assert result["event"] == {
        "id": str(event.id),
        "title": event.title,
        "isScannerRegistered": False,
        "isScannedMemberRegistered": True,
        "isRegistrationOpen": True,
    }


async def test_result_says_that_the_scanned_member_is_not_registered(factory, client, member):
    await factory.create_registration(member, await create_started_event(factory))

    result = (await scan_member(client, await factory.create_member())).json()

    assert result["outcome"] == "saved_only"
    assert result["event"]["isScannedMemberRegistered"] is False


@pytest.mark.parametrize(
    "columns",
    [
        {"starts_in": -timedelta(hours=3, minutes=30)},
        {"starts_in": timedelta(0), "sales_end_at": START_TIME},
    ],
    ids=["event ended", "sales ended"],
)
async def test_registration_is_not_offered_once_it_is_closed(factory, client, columns):
    await factory.create_event(**columns)

    result = (await scan_member(client, await factory.create_member())).json()

    assert result["event"]["isRegistrationOpen"] is False


async def test_event_that_both_registered_for_is_preferred(factory):
    await create_started_event(factory)
    shared = await factory.create_event(starts_in=timedelta(minutes=50), title="Shared")

    assert (await scan_with_both_registered(factory, shared))["event"]["title"] == "Shared"


@pytest.mark.parametrize(
    ("expected_start_minutes", "other_start_minutes"),
    [(-120, 5), (-10, -120), (10, 50), (50, -200)],
    ids=["in progress", "started last", "starts first", "nearest start"],
)
async def test_event_in_progress_is_preferred_then_the_nearest_start(
    factory, expected_start_minutes, other_start_minutes
):
    other = await factory.create_event(
        starts_in=timedelta(minutes=other_start_minutes), id=UUID(int=1)
    )
    expected = await factory.create_event(starts_in=timedelta(minutes=expected_start_minutes))

    result = await scan_with_both_registered(factory, other, expected)

    assert result["event"]["id"] == str(expected.id)


async def test_lowest_id_wins_a_tie_regardless_of_existing_check_ins(factory):
    events = [await create_started_event(factory, id=UUID(int=number)) for number in (2, 1)]
    scanner_client = await factory.create_client(await create_attendee(factory, *events))
    scanned = await create_attendee(factory, *events)
    await scan_member(scanner_client, scanned)

    result = (await scan_member(scanner_client, scanned)).json()

    assert (result["outcome"], result["event"]["id"]) == ("already_checked_in", str(UUID(int=1)))
