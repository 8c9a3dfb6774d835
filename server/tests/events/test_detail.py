from datetime import timedelta
from uuid import uuid4

import pytest

from centroid.events.sync import sync_events
from tests.events.helpers import get_date, get_event
from tests.factories import START_TIME


@pytest.fixture
async def speaker(factory):
    return await factory.create_member(name="Priya R.", email="priya@example.com")


@pytest.fixture
async def event(factory, context, pretix, speaker):
    event = await factory.create_event()
    get_date(pretix, event).speakers = "Priya Raman | CTO | Priya@example.com; Guest"
    await sync_events(context)
    return event


async def test_speaker_links_to_the_member_with_that_address(client, event, speaker):
    speakers = (await get_event(client, event))["speakers"]

    assert speakers == [
        {
            "name": "Priya Raman",
            "title": "CTO",
            "member": {
                "id": str(speaker.id),
                "name": "Priya R.",
                "role": None,
                "company": None,
                "photoUrl": None,
            },
        },
        {"name": "Guest", "title": None, "member": None},
    ]


async def test_block_removes_the_speaker_link_and_keeps_the_text(
    factory, client, member, event, speaker
):
    await factory.create_block(speaker, member)

    speakers = (await get_event(client, event))["speakers"]

    assert speakers[0] == {"name": "Priya Raman", "title": "CTO", "member": None}


async def test_speaker_who_joins_later_is_linked_by_the_next_sync(
    factory, context, client, pretix, event
):
    get_date(pretix, event).speakers = "Ben | | ben@example.com"
    await sync_events(context)
    ben = await factory.create_member(email="ben@example.com")

    await sync_events(context)

    assert (await get_event(client, event))["speakers"][0]["member"]["id"] == str(ben.id)


async def test_detail_takes_two_statements_besides_the_session_lookup(client, event, count_queries):
    assert await count_queries(client.get(f"/events/{event.id}")) == 3


async def test_unknown_event_is_not_found(client):
    assert (await client.get(f"/events/{uuid4()}")).status_code == 404


async def test_private_event_is_found_only_by_its_attendees(
    factory, client, member, organizer_client
):
    event = await factory.create_event(is_public=False)
    await factory.create_registration(member, event)

    assert (await client.get(f"/events/{event.id}")).status_code == 200
    assert (await organizer_client.get(f"/events/{event.id}")).status_code == 404


@pytest.mark.parametrize(
    ("columns", "expected"),
    [
        ({"starts_in": timedelta(hours=-2)}, True),
        ({"sales_start_at": START_TIME}, True),
        ({"starts_in": timedelta(hours=-3)}, False),
        ({"sales_start_at": START_TIME + timedelta(seconds=1)}, False),
        ({"sales_end_at": START_TIME}, False),
        ({"is_cancelled": True}, False),
    ],
)
async def test_registration_is_open_until_the_end_within_the_sales_period(
    factory, client, columns, expected
):
    event = await factory.create_event(**columns)

    assert (await get_event(client, event))["isRegistrationOpen"] is expected
