from datetime import timedelta

import pytest

from centroid.models.points import CheckIn
from centroid.models.registrations import RegistrationState
from tests.events.helpers import list_events, list_titles


async def test_item_holds_what_the_detail_screen_needs_to_open(factory, client, member):
    event = await factory.create_event(spots_left=4, lat=51.5, lng=-0.1)
    await factory.create_registration(member, event)

    assert await list_events(client) == [
        {
            "id": str(event.id),
            "type": "talk",
            "title": "Evals that survive production",
            "status": "scheduled",
            "startsAt": "2027-03-17T12:00:00Z",
            "endsAt": "2027-03-17T15:00:00Z",
            "timeZone": "Europe/London",
            "venueName": "Foundry Hall",
            "venueAddress": "1 Sample Street",
            "lat": 51.5,
            "lng": -0.1,
            "liveFrom": "2027-03-17T11:00:00Z",
            "liveUntil": "2027-03-17T16:00:00Z",
            "uploadsOpenAt": "2027-03-17T12:00:00Z",
            "uploadsCloseAt": "2027-03-24T15:00:00Z",
            "attendeeCount": 1,
            "attendeeAvatars": [{"id": str(member.id), "name": "Alex Moreno", "photoUrl": None}],
            "spotsLeft": 4,
            "isRegistrationOpen": True,
            "registrationOpensAt": None,
            "registrationState": "registered",
            "isCheckedIn": False,
            "hasAvailabilityAlert": False,
        }
    ]


@pytest.mark.parametrize(
    ("scope", "expected_titles"), [("upcoming", ["Day 1", "Day 2"]), ("past", ["Day -1", "Day -2"])]
)
async def test_events_nearest_to_now_come_first(factory, client, scope, expected_titles):
    for days in (2, -2, 1, -1):
        await factory.create_event(title=f"Day {days}", starts_in=timedelta(days=days))

    assert await list_titles(client, scope) == expected_titles


@pytest.mark.parametrize(
    ("time_since_start", "scope", "status"),
    [
        (timedelta(minutes=5), "upcoming", "scheduled"),
        (timedelta(hours=3, minutes=30), "upcoming", "scheduled"),
        (timedelta(hours=4), "upcoming", "scheduled"),
        (timedelta(hours=4, seconds=1), "past", "past"),
        (timedelta(days=3), "past", "past"),
    ],
)
async def test_event_is_upcoming_until_its_live_window_closes(
    factory, client, time_since_start, scope, status
):
    await factory.create_event(starts_in=-time_since_start)

    assert [event["status"] for event in await list_events(client, scope)] == [status]


async def test_going_holds_registered_and_pending_events(factory, client, member):
    for days, state in enumerate(RegistrationState, start=1):
        event = await factory.create_event(title=state.value, starts_in=timedelta(days=days))
        await factory.create_registration(member, event, state=state)

    assert await list_titles(client, "registered") == ["pending", "registered"]


@pytest.mark.parametrize("columns", [{"is_cancelled": True}, {"is_public": False}])
async def test_cancelled_or_private_event_is_listed_only_for_its_attendees(
    factory, client, member, organizer_client, columns
):
    event = await factory.create_event(**columns)
    await factory.create_registration(member, event)

    assert await list_titles(client) == [event.title]
    assert await list_titles(organizer_client) == []


async def test_check_in_is_shown_only_to_its_member(
    factory, client, member, organizer_client, clock
):
    event = await factory.create_event(starts_in=timedelta(0))
    await factory.insert_row(
        CheckIn(event_id=event.id, member_id=member.id, created_at=clock.now())
    )

    assert (await list_events(client))[0]["isCheckedIn"] is True
    assert (await list_events(organizer_client))[0]["isCheckedIn"] is False


async def test_avatars_are_the_first_four_listed_attendees(factory, client, member, clock):
    event = await factory.create_event()
    blocked = await factory.create_member(name="Blocked")
    await factory.create_block(member, blocked)
    hidden = await factory.create_member(name="Hidden", hidden_from_lists=True)
    listed = [await factory.create_member(name=name) for name in ("Eve", "Di", "Cy", "Bo", "Al")]
    for attendee in (blocked, hidden, *listed):
        await factory.create_registration(attendee, event)
        clock.advance(seconds=1)

    [item] = await list_events(client)

    assert [avatar["name"] for avatar in item["attendeeAvatars"]] == ["Eve", "Di", "Cy", "Bo"]
    assert item["attendeeCount"] == 7


async def test_pages_cover_events_with_the_same_start_once(factory, client):
    events = [await factory.create_event() for _ in range(21)]

    first_page = (await client.get("/events")).json()
    second_page = (await client.get("/events", params={"cursor": first_page["nextCursor"]})).json()

    listed_ids = [item["id"] for item in first_page["items"] + second_page["items"]]
    assert listed_ids == sorted(str(event.id) for event in events)
    assert second_page["nextCursor"] is None


async def test_list_takes_one_statement_besides_the_session_lookup(factory, client, count_queries):
    attendee = await factory.create_member()
    for _ in range(3):
        await factory.create_registration(attendee, await factory.create_event())

    assert await count_queries(client.get("/events")) == 2
